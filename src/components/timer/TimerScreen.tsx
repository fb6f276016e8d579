import { useIsFocused } from 'expo-router';
import { StyleSheet } from 'react-native';

import { commonText } from '@tea/core/text/messages/common';
import { timerText } from '@tea/core/text/messages/timer';
import { goToBrew } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { selectSteep } from '@/redux/steepSlice';
import { TimerAlerts } from '../alerts/TimerAlerts';
import { TeaSetDrawing } from '../art/TeaSetDrawing';
import { Page } from '../common/Page';
import { Teapot } from '../teapot/Teapot';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/layout';
import { Countdown } from './Countdown';
import { KeepAwake } from './KeepAwake';
import { MilkCue } from './MilkCue';
import { PotLine } from './PotLine';
import { TimerControls } from './TimerControls';

export function TimerScreen() {
  const t = useText();
  const steep = useAppSelector(selectSteep);
  const isFocused = useIsFocused();

  if (!steep) {
    return (
      <Page title={t(timerText.title)}>
        <EmptyState art={<TeaSetDrawing size={220} />} title={t(timerText.idle)}>
          <Button large label={t(commonText.toBrew)} testID="to-brew" onPress={goToBrew} />
        </EmptyState>
      </Page>
    );
  }

  return (
    <Page title={t(timerText[steep.phase])} footer={<TimerControls steep={steep} />}>
      <Column gap="xs" style={styles.content}>
        <PotLine pot={steep.pot} />
        <Teapot key={steep.brewId} steep={steep} />
        <Countdown steep={steep} />
        <MilkCue steep={steep} />
        <TimerAlerts />
      </Column>
      {isFocused && steep.phase === 'running' && <KeepAwake />}
    </Page>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'space-evenly' } });
