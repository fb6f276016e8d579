import { View, type ViewProps } from 'react-native';

import { makeStyles, radius, space } from './theme';

/** `flush` drops the padding, for a card of list rows. */
export function Card({ flush, style, ...props }: ViewProps & { flush?: boolean }) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, !flush && styles.padded, style]} />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  padded: { padding: space.lg, gap: space.md },
}));
