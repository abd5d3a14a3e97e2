import { randomUUID } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import logins from '../../dev/logins.json';
import type { paths } from '../../src/api/schema.gen';
import type { Schemas } from '../../src/api/types';

export type StaffRole = keyof typeof logins;

/** A signed-in client for the whole API. It throws on any error response. */
export type StaffApi = Client<paths>;

export async function createStaffApi(
  serverUrl: string,
  role: StaffRole,
): Promise<StaffApi> {
  const client = createClient<paths>({ baseUrl: serverUrl });
  client.use({
    async onResponse({ request, response }) {
      if (!response.ok) {
        throw new Error(
          `${request.method} ${request.url} returned ${response.status}: ${await response.text()}`,
        );
      }
    },
  });

  const { token } = await getData(
    client.POST('/staff/session', { body: logins[role] }),
  );
  client.use({
    onRequest({ request }) {
      request.headers.set('Authorization', `Bearer ${token}`);
    },
  });
  return client;
}

/** Returns the body of a response that must have one. */
export async function getData<Data>(
  request: Promise<{ data?: Data; response: Response }>,
): Promise<Data> {
  const { data, response } = await request;
  if (data === undefined) {
    throw new Error(`${response.url} returned no body`);
  }
  return data;
}

/** Returns the `params` of a request that requires an `Idempotency-Key`. */
export function createIdempotencyParams() {
  return { header: { 'Idempotency-Key': randomUUID() } };
}

/** Publishes a general broadcast without a push, unless `overrides` says otherwise. */
export function publishBroadcast(
  staffApi: StaffApi,
  overrides: Partial<Schemas['BroadcastInput']> = {},
) {
  return getData(
    staffApi.POST('/staff/broadcasts', {
      params: createIdempotencyParams(),
      body: {
        titleJa: '防災訓練のお知らせ',
        bodyJa: '日曜日の午前9時から、町内全域で防災訓練を行います。',
        category: 'general',
        status: 'published',
        sendPush: false,
        ...overrides,
      },
    }),
  );
}
