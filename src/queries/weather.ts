import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import {
  fetchWeather,
  type WeatherNotice,
  type WeatherReport,
} from '../api/weather';
import { useFeedQuery } from './feedQuery';
import {
  createPublicQuery,
  type PublicQueryOptions,
  type PublicQueryResult,
} from './publicQuery';
import { queryKeys } from './queryKeys';

/** Live events deliver the changes in between. */
const REFRESH_INTERVAL_MS = minutesToMilliseconds(10);

export const weatherQuery: PublicQueryOptions<WeatherReport> = {
  ...createPublicQuery(queryKeys.public('weather'), fetchWeather),
  staleTime: REFRESH_INTERVAL_MS,
  refetchInterval: REFRESH_INTERVAL_MS,
};

/** The report is `current` only while the agency itself has confirmed it lately. */
export function useWeather({
  shouldRefreshOnMount = false,
} = {}): PublicQueryResult<WeatherReport> {
  return useFeedQuery(
    { ...weatherQuery, refetchOnMount: shouldRefreshOnMount ? 'always' : true },
    report => report.source !== 'agency',
  );
}

/** Every level above an advisory is a warning. */
export function isWarning(notice: WeatherNotice): boolean {
  return notice.level !== 'advisory';
}

export function hasActiveWarning(report: WeatherReport | undefined): boolean {
  return report?.items.some(isWarning) ?? false;
}
