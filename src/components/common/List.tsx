import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { space } from '../ui/theme';

/** The body of a `Page` that does not scroll by itself. Only the rows near the view are drawn. */
export function List<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
});
