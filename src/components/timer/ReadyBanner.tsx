import BellOff from 'lucide-react-native/icons/bell-off';
import { View } from 'react-native';

import { servedDrink } from '@tea/core/art/infusionAt';
import { istikanaAlone } from '@tea/core/art/teaSet';
import { milkOffset } from '@tea/core/steep/milkOffset';
import type { DoneSteep } from '@tea/core/steep/steep';
import { timerText } from '@tea/core/text/messages/timer';
import { sayDuration } from '@tea/core/text/sayDuration';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useSecondsWaited } from '@/hooks/useSteepClock';
import { useText } from '@/hooks/useText';
import { selectSteep } from '@/redux/steepSlice';
import { silenceSteep } from '@/redux/steepThunks';
import { Drawing } from '../art/Drawing';
import { Button } from '../ui/Button';
import { Column, Wrap } from '../ui/layout';
import { Text } from '../ui/Text';
import { makeStyles, radius, space, useScheme } from '../ui/theme';
import { MilkCue } from './MilkCue';

const ROW_HEIGHT = 56;

/** Says that the tea is ready and how long it has waited, and stops the ring. */
export function ReadyBanner() {
  const t = useText();
  const styles = useStyles();
  const scheme = useScheme();
  const dispatch = useAppDispatch();
  const steep = useAppSelector(selectSteep);
  if (steep?.phase !== 'done') return null;
  return (
    <Column gap="sm" testID="ready-banner" style={styles.banner}>
      <Wrap style={styles.row}>
        <Drawing art={istikanaAlone(scheme, servedDrink(steep))} width={44} />
        <View style={styles.words}>
          <Text variant="heading" color="teaInk">
            {t(timerText.done)}
          </Text>
          <Waited steep={steep} />
        </View>
        {steep.ringing && (
          <Button
            icon={BellOff}
            label={t(timerText.silence)}
            testID="stop-ring"
            style={styles.stop}
            onPress={() => dispatch(silenceSteep())}
          />
        )}
      </Wrap>
      {milkOffset(steep.pot) === steep.totalSec && <MilkCue steep={steep} />}
    </Column>
  );
}

function Waited({ steep }: { steep: DoneSteep }) {
  const t = useText();
  const minutes = Math.floor(useSecondsWaited(steep) / 60);
  return (
    <Text variant="caption" testID="waited">
      {minutes === 0
        ? t(timerText.justReady)
        : t(timerText.waiting, { duration: sayDuration(t, minutes * 60, 'governed') })}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    padding: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.teaWash,
  },
  // As tall without the button as with it, so that nothing moves under a finger when the ring stops.
  row: { minHeight: ROW_HEIGHT },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  stop: { minHeight: ROW_HEIGHT, paddingHorizontal: space.md },
}));
