import Milk from 'lucide-react-native/icons/milk';

import { quantitiesOf } from '@tea/core/dosing/pot';
import { milkOffset } from '@tea/core/steep/milkOffset';
import type { Steep } from '@tea/core/steep/steep';
import { timerText } from '@tea/core/text/messages/timer';
import { useSecondsLeft } from '@/hooks/useSteepClock';
import { useText } from '@/hooks/useText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { makeStyles, radius, space } from '../ui/theme';

const CUE_SHOWN_SEC = 60;

/** Counts down to the milk, calls for it, and then only notes it. */
export function MilkCue({ steep }: { steep: Steep }) {
  const t = useText();
  const steepedSec = steep.totalSec - useSecondsLeft(steep);
  const offset = milkOffset(steep.pot);
  if (offset === null) return null;

  const amount = quantitiesOf(steep.pot, steep.pot.waterMl).milkMl;
  if (steepedSec < offset)
    return <MilkLine text={t(timerText.milkIn, { time: t.clock(offset - steepedSec) })} />;
  if (steepedSec < offset + CUE_SHOWN_SEC)
    return <MilkLine key="due" due text={t(timerText.addMilk, { amount })} />;
  return <MilkLine text={t(timerText.withMilk, { amount })} />;
}

function MilkLine({ text, due }: { text: string; due?: boolean }) {
  const styles = useStyles();
  const ink = due ? 'ground' : 'brassInk';
  return (
    <Row
      role={due ? 'alert' : undefined}
      testID={due ? 'milk-cue' : 'milk-line'}
      style={[styles.pill, due && styles.due]}
    >
      <Icon glyph={Milk} color={ink} size={20} />
      <Text variant="strong" color={ink} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.brassWash,
  },
  due: { backgroundColor: colors.brassInk },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
