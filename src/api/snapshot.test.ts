import { http, HttpResponse } from 'msw';

import { bootstrapApp } from '../../test/bootstrapApp';
import { getApiUrl, mockGetResponse, mockServer } from '../../test/mockServer';
import { fetchSnapshot } from './snapshot';

const previous = {
  data: { items: ['cached'] },
  asOf: 1,
  isServerStale: false,
  etag: '"v1"',
};

function mockNotModified(headers: Record<string, string> = {}) {
  mockServer.use(
    http.get(getApiUrl('/shelters'), ({ request }) =>
      request.headers.get('If-None-Match') === previous.etag
        ? new HttpResponse(null, { status: 304, headers })
        : HttpResponse.json({ items: ['downloaded'] }),
    ),
  );
}

beforeEach(() => bootstrapApp());

it('keeps the previous data when its ETag still matches', async () => {
  mockNotModified();

  const snapshot = await fetchSnapshot('/shelters', previous);

  expect(snapshot.data).toBe(previous.data);
});

it('dates a revalidated snapshot to now', async () => {
  mockNotModified();
  const requestedAt = Date.now();

  const snapshot = await fetchSnapshot('/shelters', previous);

  expect(snapshot.asOf).toBeGreaterThanOrEqual(requestedAt);
});

it('dates a stale 304 by X-Stale-Since', async () => {
  mockNotModified({ 'X-Stale-Since': '2026-10-10T17:00:00Z' });

  const snapshot = await fetchSnapshot('/shelters', previous);

  expect(snapshot).toMatchObject({
    asOf: Date.parse('2026-10-10T17:00:00Z'),
    isServerStale: true,
  });
});

it('reads an empty X-Stale-Since as fresh', async () => {
  mockGetResponse(
    '/shelters',
    { items: [] },
    { headers: { 'X-Stale-Since': '' } },
  );

  const snapshot = await fetchSnapshot('/shelters');

  expect(snapshot.isServerStale).toBe(false);
});

it('rejects the HTML of a Wi-Fi sign-in page', async () => {
  mockServer.use(
    http.get(getApiUrl('/shelters'), () =>
      HttpResponse.html('<h1>Sign in</h1>'),
    ),
  );

  await expect(fetchSnapshot('/shelters', previous)).rejects.toThrow(
    'not a JSON object',
  );
});
