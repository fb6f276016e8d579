import { useState } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { space } from '../ui/theme';

// When the edge of its window falls between two rows, a FlatList goes on to draw all it was given.
// So rows have no `gap`; and since rounding can still leave one, they are given a batch at a time.
const BATCH_ROWS = 20;

const Separator = () => <View style={styles.separator} />;

type Props<Item> = Omit<FlatListProps<Item>, 'data' | 'onEndReached'> & {
  data: readonly Item[] | undefined;
  onEndReached?: () => unknown;
};

/** The body of a `Page` that does not scroll by itself. Only the rows near the view are drawn. */
export function List<Item>({ data = [], onEndReached, ...props }: Props<Item>) {
  const [mostRows, setMostRows] = useState(BATCH_ROWS);
  const rows = data.slice(0, mostRows);

  function showMore() {
    setMostRows(rows.length + BATCH_ROWS);
    if (rows.length === data.length) onEndReached?.();
  }

  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      {...props}
      data={rows}
      onEndReached={showMore}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  header: { paddingBottom: space.sm },
  separator: { height: space.sm },
  footer: { paddingTop: space.sm },
});
