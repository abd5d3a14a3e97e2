import { act, waitFor } from '@testing-library/react-native';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { http, HttpResponse } from 'msw';

import { buildOutageSummary } from '../../test/factories/outages';
import { buildWeatherReport } from '../../test/factories/weather';
import { getApiUrl, mockServer } from '../../test/mockServer';
import { renderHookWithProviders } from '../../test/render';
import { useOutages } from './outages';
import { useWeather } from './weather';

const feeds = [
  {
    path: '/weather',
    useFeed: () => useWeather().freshness,
    buildBody: buildWeatherReport,
    intervalMinutes: 10,
  },
  {
    path: '/outages',
    useFeed: () => useOutages().freshness,
    buildBody: buildOutageSummary,
    intervalMinutes: 5,
  },
];

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it.each(feeds)(
  'refreshes $path once in $intervalMinutes minutes',
  async ({ path, useFeed, buildBody, intervalMinutes }) => {
    const requestTimes: number[] = [];
    mockServer.use(
      http.get(getApiUrl(path), () => {
        requestTimes.push(Date.now());
        return HttpResponse.json(buildBody());
      }),
    );
    const { result } = await renderHookWithProviders(useFeed);
    await waitFor(() => expect(result.current).toBe('current'));
    const intervalMs = minutesToMilliseconds(intervalMinutes);

    await act(() => jest.advanceTimersByTimeAsync(intervalMs));

    await waitFor(() => expect(requestTimes).toHaveLength(2));
    const [firstTime = 0, secondTime = 0] = requestTimes;
    expect(secondTime - firstTime).toBeGreaterThanOrEqual(intervalMs);
  },
);
