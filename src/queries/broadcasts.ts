import { useMemo } from 'react';

import {
  type Broadcast,
  type BroadcastPage,
  fetchBroadcastPage,
} from '../api/broadcasts';
import type { Snapshot } from '../api/snapshot';
import {
  createPublicQuery,
  type PublicQueryResult,
  usePublicQuery,
} from './publicQuery';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import {
  getWithdrawnBroadcastIds,
  refreshWithdrawnBroadcasts,
  useWithdrawnBroadcastIds,
} from './withdrawnBroadcasts';

type PageSnapshot = Snapshot<BroadcastPage>;

/** Five pages of 20 are the 100 broadcasts that can be read offline. */
const RECENT_PAGE_COUNT = 5;

const queryKey = queryKeys.public('broadcasts', 'recent');

/** The key prefix of single broadcasts and of pages beyond the recent ones. */
export const onDemandBroadcastsKey = queryKeys.public('broadcasts', 'onDemand');

export const recentBroadcastsQuery = createPublicQuery(
  queryKey,
  fetchRecentPages,
);

interface RecentBroadcastsResult extends PublicQueryResult<Broadcast[]> {
  /** Continues the list after `data`; null when there is nothing older. */
  nextCursor: string | null;
}

/** Returns the last 100 published broadcasts, newest first. */
export function useRecentBroadcasts(): RecentBroadcastsResult {
  const { data: pages, ...result } = usePublicQuery(recentBroadcastsQuery);
  const withdrawnIds = useWithdrawnBroadcastIds();
  const data = useMemo(
    () =>
      pages && listBroadcasts(pages).filter(({ id }) => !withdrawnIds.has(id)),
    [pages, withdrawnIds],
  );
  return { ...result, data, nextCursor: pages ? getNextCursor(pages) : null };
}

/**
 * Revalidates each page against its own ETag. The first page alone decides
 * success and freshness, and is displayed before the others are requested.
 */
async function fetchRecentPages(
  previous?: Snapshot<PageSnapshot[]>,
): Promise<Snapshot<PageSnapshot[]>> {
  const cachedPages = previous?.data ?? [];
  const withdrawalRefresh = refreshWithdrawnBroadcasts();
  const firstPage = await fetchBroadcastPage({}, cachedPages[0]);
  const createResult = (pages: PageSnapshot[]) => ({
    ...firstPage,
    data: appendCachedRemainder(pages, cachedPages),
  });

  // A refresh that started later may already have stored a newer first page.
  queryClient.setQueryData<Snapshot<PageSnapshot[]>>(queryKey, cached =>
    cached === previous ? createResult([firstPage]) : cached,
  );
  const pages = areCachedPagesCurrent(firstPage, cachedPages)
    ? [firstPage, ...cachedPages.slice(1)]
    : await fetchFollowingPages(firstPage, cachedPages);
  await withdrawalRefresh;
  queryClient.removeQueries({
    queryKey: onDemandBroadcastsKey,
    type: 'inactive',
  });
  return createResult(pages);
}

/** A page without an ETag is a remainder from before the cached revision. */
function areCachedPagesCurrent(
  firstPage: PageSnapshot,
  cachedPages: PageSnapshot[],
): boolean {
  const { recentRevision } = firstPage.data;
  return (
    recentRevision !== undefined &&
    recentRevision === cachedPages[0]?.data.recentRevision &&
    isComplete(cachedPages) &&
    cachedPages.every(page => page.etag !== null && !page.isServerStale)
  );
}

/** Returns `firstPage` and the pages after it, up to the first failed request. */
async function fetchFollowingPages(
  firstPage: PageSnapshot,
  cachedPages: PageSnapshot[],
): Promise<PageSnapshot[]> {
  const pages = [firstPage];
  while (!isComplete(pages)) {
    try {
      pages.push(
        await fetchBroadcastPage(
          { cursor: getNextCursor(pages) },
          cachedPages[pages.length],
        ),
      );
    } catch {
      break;
    }
  }
  return pages;
}

/** Completes `pages` with the cached broadcasts that follow them without a gap. */
function appendCachedRemainder(
  pages: PageSnapshot[],
  cachedPages: PageSnapshot[],
): PageSnapshot[] {
  const lastCachedPage = cachedPages.at(-1);
  const cachedBroadcasts = listBroadcasts(cachedPages);
  const lastId = listBroadcasts(pages).at(-1)?.id;
  const overlapIndex = cachedBroadcasts.findIndex(({ id }) => id === lastId);
  if (isComplete(pages) || !lastCachedPage || overlapIndex === -1) {
    return pages;
  }
  const withdrawnIds = getWithdrawnBroadcastIds();
  const items = cachedBroadcasts
    .slice(overlapIndex + 1)
    .filter(({ id }) => !withdrawnIds.includes(id));
  return [
    ...pages,
    { ...lastCachedPage, data: { ...lastCachedPage.data, items }, etag: null },
  ];
}

function isComplete(pages: PageSnapshot[]): boolean {
  return pages.length >= RECENT_PAGE_COUNT || getNextCursor(pages) === null;
}

function getNextCursor(pages: PageSnapshot[]): string | null {
  return pages.at(-1)?.data.nextCursor ?? null;
}

function listBroadcasts(pages: PageSnapshot[]): Broadcast[] {
  return pages.flatMap(page => page.data.items);
}
