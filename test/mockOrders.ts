import { http, HttpResponse } from 'msw';

import type { EvacuationOrder } from '../src/api/evacuationOrders';
import { languages } from '../src/i18n/languages';
import { getApiUrl, mockGetResponse, mockServer } from './mockServer';

export const ORDERS_PATH = '/staff/evacuation-orders';

export function mockActiveOrders(...orders: EvacuationOrder[]) {
  mockGetResponse(ORDERS_PATH, {
    revision: 1,
    items: orders.map(order => ({ ...order, sentDeviceCount: 3940 })),
  });
}

/** Answers the nth preview with revision n, and returns the request bodies. */
export function mockPreviews(): unknown[] {
  const bodies: unknown[] = [];
  mockServer.use(
    http.post(getApiUrl(`${ORDERS_PATH}/preview`), async ({ request }) => {
      const revision = bodies.push(await request.json());
      const buildTexts = (kind: string) =>
        Object.fromEntries(
          languages.map(language => [
            language,
            { title: 'Title', body: `${kind} ${language} ${revision}` },
          ]),
        );
      return HttpResponse.json({
        revision,
        broadcasts: buildTexts('Broadcast'),
        notifications: buildTexts('Notification'),
      });
    }),
  );
  return bodies;
}
