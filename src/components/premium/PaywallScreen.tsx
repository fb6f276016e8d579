import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Message } from '@tea/core/text/message';
import { commonText } from '@tea/core/text/messages/common';
import { paywallReasonText, paywallText } from '@tea/core/text/messages/paywall';
import { premiumText } from '@tea/core/text/messages/premium';
import { goBack, type PaywallReason } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { usePlans } from '@/hooks/usePlans';
import { usePremiumStatus } from '@/hooks/usePremiumStatus';
import { useText } from '@/hooks/useText';
import { selectEntitlement } from '@/redux/entitlementSlice';
import { purchasePlan, restorePurchases } from '@/redux/entitlementThunks';
import type { Plan } from '@/redux/services/billing/types';
import type { AppThunk } from '@/redux/store';
import { Loading } from '../common/Loading';
import { Page } from '../common/Page';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Benefits } from './Benefits';

// A map, since the reason comes from the address and can be any word.
const REASONS = new Map(Object.entries(paywallReasonText satisfies Record<PaywallReason, Message>));

export function PaywallScreen() {
  const t = useText();
  const dispatch = useAppDispatch();
  const reason = REASONS.get(useLocalSearchParams<{ reason: string }>().reason);
  const { premium, premiumUntil } = useAppSelector(selectEntitlement);
  const status = usePremiumStatus();
  const { plans, retry } = usePlans();
  const [chosenId, setChosenId] = useState<Plan['id']>();
  const [busy, setBusy] = useState(false);

  const onOffer = Array.isArray(plans) ? plans : [];
  const chosen = onOffer.find(({ id }) => id === chosenId) ?? onOffer[0];
  const subscribe = premium ? paywallText.extend : paywallText.subscribe;

  async function unlockBy(thunk: AppThunk<boolean>) {
    setBusy(true);
    if (await dispatch(thunk)) goBack();
    else setBusy(false);
  }

  return (
    <Page
      title={t(premiumText.title)}
      testID="paywall"
      footer={
        <>
          <Text variant="caption" color="inkMuted" centered>
            {t(paywallText.noMoney)}
          </Text>
          <Button
            label={t(chosen?.id === 'trial' ? paywallText.startTrial : subscribe)}
            testID="purchase"
            busy={busy}
            disabled={!chosen}
            onPress={() => chosen && unlockBy(purchasePlan(chosen.id))}
          />
        </>
      }
    >
      {reason && !premium && <Banner testID="paywall-reason" text={t(reason)} />}
      <Benefits />
      <Section title={t(paywallText.plans)} hint={premiumUntil === null ? undefined : status}>
        {plans === 'loading' && <Loading />}
        {plans === 'failed' && (
          <Banner tone="error" text={t(paywallText.plansFailed)}>
            <Button kind="quiet" label={t(commonText.retry)} testID="retry" onPress={retry} />
          </Banner>
        )}
        {chosen && (
          <Card flush role="radiogroup" aria-label={t(paywallText.plans)}>
            {onOffer.map(({ id, days }) => (
              <CheckRow
                key={id}
                role="radio"
                title={t(paywallText[id])}
                detail={t(paywallText.days, { count: days })}
                testID={`plan-${id}`}
                checked={id === chosen.id}
                onChange={() => setChosenId(id)}
              />
            ))}
          </Card>
        )}
        <Text variant="caption" color="inkMuted">
          {t(paywallText.terms)}
        </Text>
      </Section>
      <Button
        kind="quiet"
        label={t(paywallText.restore)}
        testID="restore"
        disabled={busy}
        onPress={() => unlockBy(restorePurchases())}
      />
    </Page>
  );
}
