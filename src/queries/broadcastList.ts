import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { type BroadcastCategory, fetchBroadcastPage } from '../api/broadcasts';
import { onDemandBroadcastsKey, useRecentBroadcasts } from './broadcasts';
import { useWithdrawnBroadcastIds } from './withdrawnBroadcasts';

const PAGE_SIZE = 20;

/**
 * Pages through the broadcasts of `category`, 20 at a time: first the recent
 * ones, which are on the device, then older ones from the server.
 */
export function useBroadcastList(category: BroadcastCategory | undefined) {
  const recent = useRecentBroadcasts();
  const withdrawnIds = useWithdrawnBroadcastIds();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const recentBroadcasts = (recent.data ?? []).filter(
    broadcast => category === undefined || broadcast.category === category,
  );
  const needsOlder =
    recent.nextCursor !== null && visibleCount > recentBroadcasts.length;

  const older = useInfiniteQuery({
    queryKey: [
      ...onDemandBroadcastsKey,
      'pages',
      category ?? 'all',
      recent.nextCursor,
    ],
    queryFn: async ({ pageParam: cursor }) =>
      (await fetchBroadcastPage({ cursor, category })).data,
    initialPageParam: recent.nextCursor,
    getNextPageParam: page => page.nextCursor,
    enabled: needsOlder,
  });
  const olderBroadcasts = (older.data?.pages ?? [])
    .flatMap(page => page.items)
    .filter(({ id }) => !withdrawnIds.has(id));

  const loadedBroadcasts = [...recentBroadcasts, ...olderBroadcasts];
  const hasUnloaded = older.data
    ? older.hasNextPage
    : recent.nextCursor !== null;

  function showNextPage() {
    if (visibleCount <= loadedBroadcasts.length) {
      setVisibleCount(visibleCount + PAGE_SIZE);
    }
    if (
      visibleCount >= loadedBroadcasts.length &&
      older.hasNextPage &&
      !older.isFetching
    ) {
      void older.fetchNextPage();
    }
  }

  return {
    recent,
    broadcasts: loadedBroadcasts.slice(0, visibleCount),
    hasNextPage: hasUnloaded || visibleCount < loadedBroadcasts.length,
    hasNextPageFailed: needsOlder && older.isError && !older.isFetching,
    showNextPage,
    retryNextPage: () =>
      older.isFetchNextPageError ? older.fetchNextPage() : older.refetch(),
  };
}
