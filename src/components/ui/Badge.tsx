import { View } from 'react-native';

import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

export function Badge({ label, tone = 'info' }: { label: string; tone?: 'info' | 'error' }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      <Text variant="label" color={tone === 'error' ? 'danger' : 'brassInk'}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: { flexShrink: 1, paddingHorizontal: space.sm, borderRadius: radius.sm },
  info: { backgroundColor: colors.brassWash },
  error: { backgroundColor: colors.dangerWash },
}));
