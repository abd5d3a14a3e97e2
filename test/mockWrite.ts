import { http, HttpResponse, type JsonBodyType } from 'msw';

import { getApiUrl, mockServer } from './mockServer';

/** Answers a write with `status` and `body`. Returns the live list of request bodies. */
export function mockWriteResponse(
  method: 'post' | 'put',
  path: string,
  status: number,
  body?: JsonBodyType,
): unknown[] {
  const requestBodies: unknown[] = [];
  mockServer.use(
    http[method](getApiUrl(path), async ({ request }) => {
      requestBodies.push(await request.json());
      return HttpResponse.json(body, { status });
    }),
  );
  return requestBodies;
}
