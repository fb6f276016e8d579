import { View } from 'react-native';

import { Column } from '../ui/layout';
import { Text } from '../ui/Text';
import { makeStyles, radius, space } from '../ui/theme';

export function ProgressBar({ label, share }: { label: string; share: number }) {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <Column
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID="backup-progress"
    >
      <Text variant="label">{label}</Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.line },
  done: { height: space.sm, backgroundColor: colors.tea },
}));
