import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { space, TARGET } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Partial<TouchableProps> & {
  title: string;
  detail?: string;
  icon?: Glyph;
  /** Shown at the row's end. A row that can be pressed has a chevron unless this is given. */
  end?: ReactNode;
};

export function ListRow({ title, detail, icon, end, onPress, style, ...props }: ListRowProps) {
  const content = (
    <>
      {icon && <Icon glyph={icon} color="brassInk" />}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="caption" color="inkMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      {end === undefined && onPress ? <Icon glyph={ChevronLeft} color="inkMuted" /> : end}
    </>
  );
  if (!onPress)
    return (
      <View testID={props.testID} style={[styles.row, style]}>
        {content}
      </View>
    );
  return (
    <Touchable {...props} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
