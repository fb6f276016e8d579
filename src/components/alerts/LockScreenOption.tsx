import Smartphone from 'lucide-react-native/icons/smartphone';

import { FREE_LIMITS } from '@tea/core/book/freeLimits';
import type { Steep } from '@tea/core/steep/steep';
import { lockScreenText } from '@tea/core/text/messages/lockScreen';
import { openPaywall } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useSetting } from '@/hooks/useSetting';
import { useText } from '@/hooks/useText';
import { selectLockScreenRefused, selectLockTimerUsesLeft } from '@/redux/alertsSlice';
import { selectIsPremium } from '@/redux/entitlementSlice';
import { stepSteep } from '@/redux/steepThunks';
import { Button } from '../ui/Button';
import { CheckRow } from '../ui/CheckRow';

/** The choice for the steeps to come. Given the steep under way, it also acts on that one. */
export function LockScreenOption({ steep }: { steep?: Steep }) {
  const t = useText();
  const dispatch = useAppDispatch();
  const [preferred, setPreferred] = useSetting('lockScreenTimer');
  const isPremium = useAppSelector(selectIsPremium);
  const usesLeft = useAppSelector(selectLockTimerUsesLeft);
  const refused = useAppSelector(selectLockScreenRefused);
  const usedUp = !isPremium && usesLeft === 0 && steep?.lockScreen !== 'started';
  const allowance = isPremium
    ? undefined
    : t(lockScreenText.usesLeft, { count: usesLeft, limit: FREE_LIMITS.lockTimerUses });

  async function choose(wanted: boolean) {
    await setPreferred(wanted);
    const lockScreen = wanted ? 'wanted' : 'off';
    if (steep) await dispatch(stepSteep((current) => ({ ...current, lockScreen })));
  }

  return (
    <>
      <CheckRow
        icon={Smartphone}
        title={t(lockScreenText.option)}
        detail={refused ? t(lockScreenText.refused) : allowance}
        testID="lock-screen-timer"
        disabled={usedUp}
        checked={!usedUp && (steep ? steep.lockScreen !== 'off' : preferred)}
        onChange={choose}
      />
      {usedUp && (
        <Button
          kind="quiet"
          label={t(lockScreenText.unlock)}
          testID="unlock-lock-screen-timer"
          onPress={() => openPaywall('lockTimer')}
        />
      )}
    </>
  );
}
