import { act, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import {
  buildBroadcast,
  buildBroadcasts,
  mockBroadcasts,
} from '../../test/factories/broadcasts';
import { getApiUrl, mockGetResponse, mockServer } from '../../test/mockServer';
import { renderHookWithProviders } from '../../test/render';
import { markAsHeard, useHeardMarksStore } from '../stores/heardMarksStore';
import { useBroadcastList } from './broadcastList';
import { useRecentBroadcasts } from './broadcasts';

/** Replaces the response to every request that has a cursor. */
function mockLaterPages(createResponse: () => Response | Promise<Response>) {
  mockServer.use(
    http.get(getApiUrl('/broadcasts'), ({ request }) =>
      request.url.includes('cursor=') ? createResponse() : undefined,
    ),
  );
}

async function renderLoadedBroadcasts(count: number) {
  mockBroadcasts(buildBroadcasts(count));
  const { result } = await renderHookWithProviders(useRecentBroadcasts);
  await waitFor(() =>
    expect(result.current).toMatchObject({
      freshness: 'current',
      isRefreshing: false,
    }),
  );
  return result;
}

describe('useRecentBroadcasts', () => {
  it('loads the newest 100 broadcasts', async () => {
    const result = await renderLoadedBroadcasts(130);

    expect(result.current.data).toEqual(buildBroadcasts(100));
  });

  it('shows the first page while the second is still loading', async () => {
    mockBroadcasts(buildBroadcasts(30));
    mockLaterPages(() => new Promise(() => {}));

    const { result } = await renderHookWithProviders(useRecentBroadcasts);

    await waitFor(() => expect(result.current.data).toHaveLength(20));
  });

  it('keeps the cached older broadcasts without a gap when a later page fails', async () => {
    const result = await renderLoadedBroadcasts(50);
    const expectedBroadcasts = [
      buildBroadcast({ id: 'newest' }),
      ...buildBroadcasts(50),
    ];
    mockBroadcasts(expectedBroadcasts);
    mockLaterPages(() => HttpResponse.error());

    await act(result.current.refresh);

    await waitFor(() =>
      expect(result.current.data).toEqual(expectedBroadcasts),
    );
  });

  it('requests no later page while the revision is unchanged', async () => {
    const result = await renderLoadedBroadcasts(50);
    const createResponse = jest.fn(() => HttpResponse.error());
    mockLaterPages(createResponse);

    await act(result.current.refresh);

    expect(createResponse).not.toHaveBeenCalled();
  });

  it('loads a correction on a later page', async () => {
    const result = await renderLoadedBroadcasts(50);
    const expectedBroadcasts = buildBroadcasts(50).map(broadcast =>
      broadcast.id === 'broadcast-45'
        ? { ...broadcast, titleJa: '訂正' }
        : broadcast,
    );
    mockBroadcasts(expectedBroadcasts);

    await act(result.current.refresh);

    await waitFor(() =>
      expect(result.current.data).toEqual(expectedBroadcasts),
    );
  });

  it('marks the cached broadcasts as stale when the first page fails', async () => {
    const result = await renderLoadedBroadcasts(3);
    mockGetResponse('/broadcasts', {}, { status: 503 });

    await act(result.current.refresh);

    await waitFor(() =>
      expect(result.current).toMatchObject({
        freshness: 'stale',
        data: buildBroadcasts(3),
      }),
    );
  });

  it('drops a withdrawn broadcast whose page failed to load', async () => {
    const result = await renderLoadedBroadcasts(50);
    mockBroadcasts(buildBroadcasts(50), ['broadcast-50']);
    mockLaterPages(() => HttpResponse.error());

    await act(result.current.refresh);

    await waitFor(() =>
      expect(result.current.data).toEqual(buildBroadcasts(49)),
    );
  });

  it('removes the heard mark of a withdrawn broadcast beyond the last 100', async () => {
    const result = await renderLoadedBroadcasts(130);
    markAsHeard(
      buildBroadcast({ id: 'broadcast-129' }),
      buildBroadcast({ id: 'broadcast-130' }),
    );
    mockBroadcasts(buildBroadcasts(130), ['broadcast-130']);

    await act(result.current.refresh);

    expect(useHeardMarksStore.getState().marks).toMatchObject([
      { broadcastId: 'broadcast-129' },
    ]);
  });
});

describe('useBroadcastList', () => {
  it('adds 20 broadcasts for each page', async () => {
    mockBroadcasts(buildBroadcasts(70));
    const { result } = await renderHookWithProviders(() =>
      useBroadcastList(undefined),
    );
    await waitFor(() => expect(result.current.recent.data).toHaveLength(70));

    act(result.current.showNextPage);

    expect(result.current.broadcasts).toEqual(buildBroadcasts(40));
  });

  it('finds a category that occurs only before the last 100', async () => {
    const emergency = buildBroadcast({
      id: 'emergency',
      category: 'emergency',
    });
    mockBroadcasts([...buildBroadcasts(150), emergency]);

    const { result } = await renderHookWithProviders(() =>
      useBroadcastList('emergency'),
    );

    await waitFor(() => expect(result.current.recent.data).toHaveLength(100));
    await waitFor(() =>
      expect(result.current).toMatchObject({
        broadcasts: [emergency],
        hasNextPage: false,
      }),
    );
  });

  it('reports a failure, not an empty category, when older pages cannot be loaded', async () => {
    mockBroadcasts(buildBroadcasts(30));
    mockLaterPages(() => HttpResponse.error());

    const { result } = await renderHookWithProviders(() =>
      useBroadcastList('emergency'),
    );

    await waitFor(() =>
      expect(result.current).toMatchObject({
        hasNextPage: true,
        hasNextPageFailed: true,
      }),
    );
  });
});
