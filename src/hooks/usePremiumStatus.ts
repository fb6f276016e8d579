import { sayDate } from '@tea/core/text/dates';
import { premiumText } from '@tea/core/text/messages/premium';
import { selectEntitlement } from '@/redux/entitlementSlice';
import { useAppSelector } from './store';
import { useText } from './useText';

/** The user's plan, in one line. */
export function usePremiumStatus(): string {
  const t = useText();
  const { premium, premiumUntil, trialEndsAt } = useAppSelector(selectEntitlement);
  if (premiumUntil === null) return t(premiumText.onFreePlan);
  const inForce = premiumUntil === trialEndsAt ? premiumText.trialUntil : premiumText.activeUntil;
  return t(premium ? inForce : premiumText.endedOn, { date: sayDate(t, premiumUntil) });
}
