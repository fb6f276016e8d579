import Check from 'lucide-react-native/icons/check';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { canExtend, type Steep } from '@tea/core/steep/steep';
import { commonText } from '@tea/core/text/messages/common';
import { timerText } from '@tea/core/text/messages/timer';
import { goToBrew } from '@/hooks/navigation';
import { useAppDispatch } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { clearSteep, extendSteep, finishSteep, pauseSteep, resumeSteep } from '@/redux/steepThunks';
import { Confirm } from '../common/Confirm';
import { Wrap } from '../ui/layout';
import { makeStyles, radius } from '../ui/theme';
import { ControlButton } from './ControlButton';

const PAUSE = { id: 'pause', icon: Pause, step: pauseSteep } as const;
const RESUME = { id: 'resume', icon: Play, step: resumeSteep } as const;

export function TimerControls({ steep }: { steep: Steep }) {
  const t = useText();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const isOver = steep.phase === 'done';
  const main = steep.phase === 'paused' ? RESUME : PAUSE;

  async function cancel() {
    setAsking(false);
    if (await dispatch(clearSteep())) goToBrew();
  }

  return (
    <Wrap style={styles.tray}>
      <ControlButton
        primary
        icon={main.icon}
        label={t(timerText[main.id])}
        testID={main.id}
        disabled={isOver}
        onPress={() => dispatch(main.step())}
      />
      <ControlButton
        icon={ClockPlus}
        label={t(timerText.extend)}
        testID="extend"
        disabled={!canExtend(steep)}
        onPress={() => dispatch(extendSteep())}
      />
      <ControlButton
        icon={Check}
        label={t(timerText.finish)}
        testID="finish"
        disabled={isOver}
        onPress={() => dispatch(finishSteep())}
      />
      <ControlButton
        icon={X}
        label={t(commonText.cancel)}
        testID="cancel"
        disabled={isOver}
        onPress={() => setAsking(true)}
      />
      {asking && !isOver && (
        <Confirm
          destructive
          title={t(timerText.cancelTitle)}
          body={t(timerText.cancelBody)}
          confirmLabel={t(timerText.cancelConfirm)}
          dismissLabel={t(timerText.cancelDismiss)}
          onConfirm={cancel}
          onDismiss={() => setAsking(false)}
        />
      )}
    </Wrap>
  );
}

const useStyles = makeStyles((colors) => ({
  tray: { gap: 0, borderRadius: radius.lg, backgroundColor: colors.sunken },
}));
