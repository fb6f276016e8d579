import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { timerText } from '@tea/core/text/messages/timer';
import { unitText } from '@tea/core/text/messages/units';
import { useText } from '@/hooks/useText';
import { Text } from '../ui/Text';

/** What a screen reader gets in place of the digits, which would interrupt it every second. */
export function SpokenMinutes({ minutes }: { minutes: number }) {
  const t = useText();
  const words =
    minutes > 0
      ? t(timerText.left, { duration: t(unitText.minutes, { count: minutes }) })
      : t(timerText.done);

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(words);
  }, [words]);

  return (
    <Text aria-live="polite" testID="minutes-left" style={styles.unseen}>
      {words}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: '100%', height: 1, overflow: 'hidden' },
});
