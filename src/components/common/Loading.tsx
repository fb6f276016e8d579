import { ActivityIndicator, StyleSheet } from 'react-native';

import { commonText } from '@tea/core/text/messages/common';
import { useText } from '@/hooks/useText';
import { space, useColors } from '../ui/theme';

export function Loading() {
  const t = useText();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t(commonText.loading)}
      size="large"
      color={colors.brass}
      style={styles.loading}
    />
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: space.xl } });
