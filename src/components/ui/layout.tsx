import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from './theme';

type Props = ViewProps & { gap?: keyof typeof space; grow?: boolean };

// None is built on another: a screen has dozens, and each extra layer is one more render.

export function Column({ gap = 'md', grow, style, ...props }: Props) {
  return <View {...props} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', grow, style, ...props }: Props) {
  return <View {...props} style={[gaps[gap], grow && styles.grow, styles.row, style]} />;
}

export function Wrap({ gap = 'sm', grow, style, ...props }: Props) {
  return (
    <View {...props} style={[gaps[gap], grow && styles.grow, styles.row, styles.wrap, style]} />
  );
}

/** Equal columns that stack when each would be narrower than `minWidth`. */
export function Columns({ children, minWidth = 120 }: { children: ReactNode; minWidth?: number }) {
  return (
    <Wrap gap="md" style={styles.top}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis: minWidth }]}>{child}</View>,
      )}
    </Wrap>
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  column: { flexGrow: 1, flexShrink: 1 },
});
