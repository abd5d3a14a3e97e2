import { createSnapshot, type Snapshot } from '../api/snapshot';
import { useNow } from '../utils/useNow';
import { getFreshness } from './freshness';
import {
  usePublicQuery,
  type PublicQueryOptions,
  type PublicQueryResult,
} from './publicQuery';
import { queryClient } from './queryClient';

/** Data that the server relays from an outside provider. */
interface FeedData {
  fetchedAt: string;
}

/**
 * Like `usePublicQuery`, but dates the data by when the server read it from the
 * provider: a successful request can return data that is hours old.
 */
export function useFeedQuery<Data extends FeedData>(
  options: PublicQueryOptions<Data>,
  isUnconfirmed?: (data: Data) => boolean,
): PublicQueryResult<Data> {
  const result = usePublicQuery(options);
  const now = useNow();
  if (!result.data) {
    return result;
  }
  const asOf = Date.parse(result.data.fetchedAt);
  const freshness = getFreshness({
    asOf,
    isUnconfirmed:
      result.freshness !== 'current' || isUnconfirmed?.(result.data) === true,
    now,
  });
  return { ...result, asOf, freshness };
}

/** Caches the data of a live event, which no earlier request may overwrite. */
export async function storeFeedData<Data>(
  { queryKey }: PublicQueryOptions<Data>,
  data: Data,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, createSnapshot(data));
}

/**
 * Fetches regardless of the refresh interval. It returns what is cached
 * afterwards, because a live event may have replaced the response.
 */
export async function refreshFeedData<Data>(
  options: PublicQueryOptions<Data>,
): Promise<Snapshot<Data> | undefined> {
  await queryClient.fetchQuery({ ...options, staleTime: 0 });
  return queryClient.getQueryData<Snapshot<Data>>(options.queryKey);
}
