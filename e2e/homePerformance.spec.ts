import type { Request } from '@playwright/test';

import { getStoredText, publishNumberedBroadcasts } from './broadcastSteps';
import { type Device, expect, publishBroadcast, test } from './support';
import { issueOrder } from './support/orders';

const MAX_REFRESH_BYTES = 10_000;
const RECENT_BROADCAST_COUNT = 100;
/** The request headers that only a browser sends. */
const BROWSER_HEADER_PATTERN = /^(sec-.+|origin|referer)$/i;

/** Sorted. The reconnect scenario of server/benchmark sends the same requests. */
const REFRESH_PATHS = [
  '/broadcasts',
  '/broadcasts/withdrawn',
  '/evacuation-orders',
  '/hazard-maps',
  '/notifications',
  '/outages',
  '/shelters',
  '/weather',
];

async function waitUntilStored(device: Device, text: string): Promise<void> {
  await expect.poll(() => getStoredText(device)).toContain(text);
}

/** Returns a list that grows by each request to the server that finishes from now on. */
function recordRequests({ page }: Device, serverUrl: string): Request[] {
  const requests: Request[] = [];
  page.on('requestfinished', request => {
    if (request.url().startsWith(serverUrl)) {
      requests.push(request);
    }
  });
  return requests;
}

function listPaths(requests: Request[]): string[] {
  return requests.map(request => new URL(request.url()).pathname).sort();
}

/** Counts the headers and bodies of both directions, as a phone would transfer them. */
async function countTransferredBytes(request: Request): Promise<number> {
  const browserHeaders = (await request.headersArray())
    .filter(({ name }) => BROWSER_HEADER_PATTERN.test(name))
    .map(({ name, value }) => `${name}: ${value}\r\n`);
  const sizes = Object.values(await request.sizes());
  return sum(sizes) - browserHeaders.join('').length;
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

test('Home renders from the cache while every request hangs', async ({
  device,
  server,
  staffApi,
}) => {
  const { page } = device;
  const order = await issueOrder(staffApi);
  await publishBroadcast(staffApi, { titleJa: '給水車のお知らせ' });
  await device.launch();
  await waitUntilStored(device, '給水車のお知らせ');
  await waitUntilStored(device, `"revision":${order.orders.revision}`);
  await page.route(`${server.url}/**`, () => undefined);
  await page.routeWebSocket(/\/live/, () => undefined);

  await device.launch();

  await expect(page.getByRole('region', { name: /^Level 4/ })).toBeVisible();
  await expect(page.getByText('給水車のお知らせ')).toBeVisible();
});

test('a refresh with nothing changed transfers under 10 KB', async ({
  device,
  server,
  staffApi,
}) => {
  await publishNumberedBroadcasts(staffApi, RECENT_BROADCAST_COUNT);
  await issueOrder(staffApi);
  await device.launch();
  await waitUntilStored(device, '"放送2"');
  await device.page.waitForLoadState('networkidle');
  await device.setOnline(false);
  const requests = recordRequests(device, server.url);

  await device.setOnline(true);

  await expect.poll(() => listPaths(requests)).toEqual(REFRESH_PATHS);
  const byteCount = sum(await Promise.all(requests.map(countTransferredBytes)));
  expect(byteCount).toBeLessThan(MAX_REFRESH_BYTES);
});
