import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Pot } from '@tea/core/dosing/pot';
import { commonText } from '@tea/core/text/messages/common';
import { readWidgetLink } from '@tea/core/widgets/widgetLink';
import { goToBrew } from '@/hooks/navigation';
import { useAppDispatch } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { startSteep } from '@/redux/steepThunks';
import { followWidgetLink } from '@/redux/widgetThunks';
import { SecondSteepConfirm } from '../brew/SecondSteepConfirm';
import { Loading } from '../common/Loading';
import { Page } from '../common/Page';

const GO_TO = {
  brew: goToBrew,
  timer: () => router.dismissTo('/timer'),
  paywall: () => router.replace('/paywall?reason=widgets'),
};

/** Where a tap on a widget lands. It stays only to ask about a steep that is under way. */
export function WidgetLinkScreen() {
  const t = useText();
  const dispatch = useAppDispatch();
  const { doseId, waterMl, startTicket } = useLocalSearchParams();
  const [secondPot, setSecondPot] = useState<Pot>();

  useEffect(() => {
    dispatch(followWidgetLink(readWidgetLink({ doseId, waterMl, startTicket }))).then(
      (outcome) => (typeof outcome === 'string' ? GO_TO[outcome]() : setSecondPot(outcome)),
      goToBrew,
    );
  }, [dispatch, doseId, waterMl, startTicket]);

  async function answer(pot?: Pot) {
    setSecondPot(undefined);
    if (pot) await dispatch(startSteep(pot));
    GO_TO.timer();
  }

  return (
    <Page title={t(commonText.appName)}>
      {secondPot ? (
        <SecondSteepConfirm onConfirm={() => answer(secondPot)} onDismiss={() => void answer()} />
      ) : (
        <Loading />
      )}
    </Page>
  );
}
