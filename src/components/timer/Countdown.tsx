import { useWindowDimensions, View } from 'react-native';

import type { Steep } from '@tea/core/steep/steep';
import { timerText } from '@tea/core/text/messages/timer';
import { sayTime } from '@tea/core/text/sayTime';
import type { Translator } from '@tea/core/text/translator';
import { useSecondsLeft } from '@/hooks/useSteepClock';
import { useText } from '@/hooks/useText';
import { Text } from '../ui/Text';
import { COLUMN_WIDTH } from '../ui/theme';
import { SpokenMinutes } from './SpokenMinutes';

function sayOutlook(t: Translator, steep: Steep) {
  if (steep.phase === 'running') return t(timerText.readyAt, { time: sayTime(t, steep.endsAt) });
  return t(steep.phase === 'paused' ? timerText.onHold : timerText.justReady);
}

export function Countdown({ steep }: { steep: Steep }) {
  'use no memo'; // The finishing time follows the time zone, which is no prop or state.
  const t = useText();
  const secondsLeft = useSecondsLeft(steep);
  const { width, height } = useWindowDimensions();
  // The digits are already as large as the screen allows, so they ignore the text size setting.
  const fontSize = Math.max(56, Math.min(Math.min(width, COLUMN_WIDTH) / 3.8, height / 8));
  return (
    <View>
      <Text
        aria-hidden
        variant="figure"
        color={steep.phase === 'paused' ? 'inkMuted' : 'ink'}
        centered
        allowFontScaling={false}
        testID="time-left"
        style={{ fontSize, lineHeight: fontSize * 1.3, marginBottom: -fontSize * 0.25 }}
      >
        {t.clock(secondsLeft)}
      </Text>
      <SpokenMinutes minutes={Math.ceil(secondsLeft / 60)} />
      <Text color="inkMuted" centered testID="ready-at">
        {sayOutlook(t, steep)}
      </Text>
    </View>
  );
}
