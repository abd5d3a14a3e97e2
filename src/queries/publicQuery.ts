import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { toApiError, type ApiError } from '../api/errors';
import type { Snapshot } from '../api/snapshot';
import { useNow } from '../utils/useNow';
import { getFreshness, type Freshness } from './freshness';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { useIsOnline } from './useIsOnline';

const STALE_TIME_MS = 10_000;
const REFRESH_INTERVAL_MS = minutesToMilliseconds(5);
const RECOVERY_INTERVAL_MS = 30_000;

export type PublicQueryOptions<Data> = UseQueryOptions<Snapshot<Data>>;

/** What a screen needs to tell current, stale and never-loaded data apart. */
export interface PublicQueryResult<Data> {
  data: Data | undefined;
  asOf: number | undefined;
  freshness: Freshness;
  /** The last request's failure. `data` keeps the cached content. */
  error: ApiError | null;
  /** There is no data yet, and no failure. */
  isLoading: boolean;
  isRefreshing: boolean;
  refresh: () => Promise<void>;
}

/** Returns the options of a query that revalidates its cached snapshot. */
export function createPublicQuery<Data>(
  queryKey: QueryKey,
  fetchData: (previous?: Snapshot<Data>) => Promise<Snapshot<Data>>,
): PublicQueryOptions<Data> {
  return {
    queryKey,
    queryFn: () =>
      fetchData(queryClient.getQueryData<Snapshot<Data>>(queryKey)),
    staleTime: STALE_TIME_MS,
    refetchInterval: ({ state }) =>
      state.error || state.data?.isServerStale
        ? RECOVERY_INTERVAL_MS
        : REFRESH_INTERVAL_MS,
  };
}

export function usePublicQuery<Data>(
  options: PublicQueryOptions<Data>,
): PublicQueryResult<Data> {
  const {
    data: snapshot,
    error,
    isPending,
    isFetching,
    refetch,
  } = useQuery(options);
  const isOnline = useIsOnline();
  const now = useNow();

  const asOf = snapshot?.asOf;
  const isUnconfirmed =
    !isOnline || error !== null || snapshot?.isServerStale === true;
  return {
    data: snapshot?.data,
    asOf,
    freshness: getFreshness({ asOf, isUnconfirmed, now }),
    error: error && toApiError(error),
    isLoading: isPending,
    isRefreshing: isFetching,
    refresh: async () => {
      await refetch();
    },
  };
}

/** Refetches every public query that is on screen. */
export function refreshPublicQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.allPublic });
}
