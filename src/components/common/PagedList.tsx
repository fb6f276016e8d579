import type { ReactElement, ReactNode } from 'react';

import type { PageOf } from '@tea/core/api/paging';
import { useAttempt } from '@/hooks/useAttempt';
import { useOnReturn } from '@/hooks/useOnReturn';
import { Column } from '../ui/layout';
import { List } from './List';
import { QueryState, type Query } from './QueryState';

type Props<Item> = {
  query: Query & {
    data?: { pages: PageOf<Item>[] };
    hasNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => unknown;
  };
  header?: ReactNode;
  empty: ReactElement | null;
  renderItem: (item: Item) => ReactElement;
};

/** A list from the server. It loads more as it is scrolled, and again when it is returned to. */
export function PagedList<Item extends { id: string }>({
  query,
  header,
  empty,
  renderItem,
}: Props<Item>) {
  const { data, error, isFetching, hasNextPage, isFetchNextPageError } = query;
  const pull = useAttempt();
  useOnReturn(query.refetch);

  const items =
    error && !isFetchNextPageError ? undefined : data?.pages.flatMap((page) => page.items);
  return (
    <List
      data={items}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header ? <Column gap="sm">{header}</Column> : null}
      ListEmptyComponent={items ? empty : <QueryState query={query} />}
      ListFooterComponent={items && hasNextPage ? <QueryState query={query} /> : null}
      onEndReached={() => hasNextPage && !isFetching && !error && query.fetchNextPage()}
      refreshing={pull.busy}
      onRefresh={() => pull.attempt(async () => query.refetch())}
    />
  );
}
