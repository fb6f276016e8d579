import Coffee from 'lucide-react-native/icons/coffee';
import { View } from 'react-native';

import { useText } from '@/hooks/useText';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { makeStyles, radius, space, TARGET } from '../../ui/theme';

const MARK_SIZE = 36;

export function PinMark({ count }: { count: number }) {
  const t = useText();
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={styles.mark}>
        {count === 1 ? (
          <Icon glyph={Coffee} color="onTea" size={18} />
        ) : (
          <Text variant="label" color="onTea" allowFontScaling={false} style={styles.count}>
            {t.number(count)}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  mark: {
    minWidth: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.onTea,
    backgroundColor: colors.tea,
  },
  // Pins are spaced for one size, so, like a map's own labels, they keep it.
  count: { fontSize: 13, lineHeight: 20 },
}));
