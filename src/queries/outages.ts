import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { fetchOutages, type OutageSummary } from '../api/outages';
import { townConfig } from '../town/townConfig';
import { useFeedQuery } from './feedQuery';
import {
  createPublicQuery,
  type PublicQueryOptions,
  type PublicQueryResult,
} from './publicQuery';
import { queryKeys } from './queryKeys';

const REFRESH_INTERVAL_MS = minutesToMilliseconds(5);

export const outagesQuery: PublicQueryOptions<OutageSummary> = {
  ...createPublicQuery(queryKeys.public('outages'), fetchOutages),
  staleTime: REFRESH_INTERVAL_MS,
  refetchInterval: REFRESH_INTERVAL_MS,
};

/** Without a provider the app only links to the electricity company's page. */
export function hasOutageProvider(): boolean {
  return Boolean(townConfig.outage.provider);
}

export function useOutages(): PublicQueryResult<OutageSummary> {
  return useFeedQuery({ ...outagesQuery, enabled: hasOutageProvider() });
}
