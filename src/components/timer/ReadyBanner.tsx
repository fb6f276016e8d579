import BellOff from 'lucide-react-native/icons/bell-off';
import { View } from 'react-native';

import { milkOffset } from '@tea/core/steep/milkOffset';
import type { DoneSteep } from '@tea/core/steep/steep';
import { timerText } from '@tea/core/text/messages/timer';
import { sayDuration } from '@tea/core/text/sayDuration';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useSecondsWaited } from '@/hooks/useSteepClock';
import { useText } from '@/hooks/useText';
import { selectSteep } from '@/redux/steepSlice';
import { silenceSteep } from '@/redux/steepThunks';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { makeStyles, radius, space } from '../ui/theme';
import { MilkCue } from './MilkCue';

/** Says that the tea is ready and how long it has waited, and stops the ring. */
export function ReadyBanner() {
  const t = useText();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const steep = useAppSelector(selectSteep);
  if (steep?.phase !== 'done') return null;
  return (
    <Column gap="sm" testID="ready-banner" style={styles.banner}>
      <Row gap="md">
        <View style={styles.words}>
          <Text variant="heading" color="teaInk">
            {t(timerText.done)}
          </Text>
          <Waited steep={steep} />
        </View>
      </Row>
      {milkOffset(steep.pot) === steep.totalSec && <MilkCue steep={steep} />}
      {steep.ringing && (
        <Button
          large
          icon={BellOff}
          label={t(timerText.silence)}
          testID="stop-ring"
          onPress={() => dispatch(silenceSteep())}
        />
      )}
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
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.teaWash,
  },
  words: { flex: 1 },
}));
