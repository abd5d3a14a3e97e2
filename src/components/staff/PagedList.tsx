import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import {
  FlatList,
  type ListRenderItem,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SkeletonCards, useRefreshControl } from '../common';
import { StaffQueryError } from './StaffQueryError';

interface PagedListProps<Item> {
  /** Its `select` flattens the pages. */
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: ListRenderItem<Item>;
  emptyState: ReactElement;
  contentStyle: StyleProp<ViewStyle>;
}

/** A staff list that loads page by page, with its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  contentStyle,
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlatList
      tabIndex={0}
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        query.isError && !query.isFetchNextPageError ? (
          <StaffQueryError query={query} />
        ) : null
      }
      ListEmptyComponent={query.isSuccess ? emptyState : null}
      ListFooterComponent={
        <>
          {query.isPending && <SkeletonCards count={4} />}
          {query.isFetchingNextPage && <SkeletonCards count={1} />}
          {query.isFetchNextPageError && (
            <StaffQueryError query={{ ...query, refetch: loadNextPage }} />
          )}
        </>
      }
    />
  );
}
