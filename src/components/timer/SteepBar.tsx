import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';

import type { Steep } from '@tea/core/steep/steep';
import { timerText } from '@tea/core/text/messages/timer';
import { useScreenSelector } from '@/hooks/useScreenSelector';
import { useSecondsLeft } from '@/hooks/useSteepClock';
import { useText } from '@/hooks/useText';
import { selectSteep } from '@/redux/steepSlice';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { makeStyles, space, TARGET } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

/** Leads from the tabs back to Timer, or to Rate once the tea is ready. */
export function SteepBar() {
  const steep = useScreenSelector(selectSteep);
  return steep && <Bar steep={steep} />;
}

function Bar({ steep }: { steep: Steep }) {
  const t = useText();
  const styles = useStyles();
  const isOver = steep.phase === 'done';
  return (
    <Touchable
      testID="steep-bar"
      style={styles.bar}
      onPress={() => router.navigate(isOver ? '/rate' : '/timer')}
    >
      <Icon glyph={Timer} color="teaInk" />
      <Text variant="strong" color="teaInk" style={styles.state}>
        {t(timerText[steep.phase])}
      </Text>
      {!isOver && <TimeLeft steep={steep} />}
      <Icon glyph={ChevronLeft} color="teaInk" />
    </Touchable>
  );
}

function TimeLeft({ steep }: { steep: Steep }) {
  const t = useText();
  const styles = useStyles();
  const secondsLeft = useSecondsLeft(steep);
  return (
    <>
      <Text aria-hidden variant="heading" color="teaInk" style={styles.time}>
        {t.clock(secondsLeft)}
      </Text>
      <View style={[styles.progress, { end: `${(100 * secondsLeft) / steep.totalSec}%` }]} />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.teaWash,
  },
  state: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
  progress: { position: 'absolute', start: 0, bottom: 0, height: 3, backgroundColor: colors.tea },
}));
