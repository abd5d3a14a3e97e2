import { http, HttpResponse } from 'msw';

import type { Broadcast } from '../../src/api/broadcasts';
import { getApiUrl, mockServer } from '../mockServer';

const PAGE_SIZE = 20;
const NEWEST_AIRED_AT = Date.parse('2026-10-10T03:00:00Z');

let revisionCount = 0;

export function buildBroadcast(overrides: Partial<Broadcast> = {}): Broadcast {
  return {
    id: 'broadcast-1',
    titleJa: '断水のお知らせ',
    bodyJa: '午前9時から断水します。',
    category: 'general',
    status: 'published',
    translations: {
      en: { title: 'Water outage', body: 'Water is off from 9:00.' },
    },
    audioUrl: null,
    audioDurationSec: 0,
    airedAt: '2026-10-10T03:00:00Z',
    updatedAt: '2026-10-10T03:00:00Z',
    correctedAt: null,
    ...overrides,
  };
}

/** Builds `broadcast-1` to `broadcast-<count>`, newest first and an hour apart. */
export function buildBroadcasts(count: number): Broadcast[] {
  return Array.from({ length: count }, (_, index) =>
    buildBroadcast({
      id: `broadcast-${index + 1}`,
      airedAt: new Date(NEWEST_AIRED_AT - index * 3_600_000).toISOString(),
    }),
  );
}

/** Serves `broadcasts` and `withdrawnIds` from the public broadcast endpoints. */
export function mockBroadcasts(
  broadcasts: Broadcast[],
  withdrawnIds: string[] = [],
): void {
  const published = broadcasts.filter(({ id }) => !withdrawnIds.includes(id));
  revisionCount += 1;
  const recentRevision = String(revisionCount);

  mockServer.use(
    http.get(getApiUrl('/broadcasts'), ({ request }) => {
      const { searchParams } = new URL(request.url);
      const category = searchParams.get('category');
      const startIndex =
        published.findIndex(({ id }) => id === searchParams.get('cursor')) + 1;
      const remaining = published
        .slice(startIndex)
        .filter(broadcast => !category || broadcast.category === category);
      const items = remaining.slice(0, PAGE_SIZE);
      const page = {
        items,
        nextCursor: remaining.length > PAGE_SIZE ? items.at(-1)?.id : null,
      };
      const isFirstPage = startIndex === 0 && !category;
      return HttpResponse.json(
        isFirstPage ? { ...page, recentRevision } : page,
        { headers: { ETag: `"${recentRevision}"` } },
      );
    }),
    http.get(getApiUrl('/broadcasts/withdrawn'), () =>
      HttpResponse.json({ items: withdrawnIds }),
    ),
    http.get<{ id: string }>(getApiUrl('/broadcasts/:id'), ({ params }) => {
      if (withdrawnIds.includes(params.id)) {
        return HttpResponse.json(
          { code: 'broadcast_withdrawn' },
          { status: 410 },
        );
      }
      const broadcast = published.find(({ id }) => id === params.id);
      return broadcast
        ? HttpResponse.json(broadcast)
        : HttpResponse.json({ code: 'not_found' }, { status: 404 });
    }),
  );
}
