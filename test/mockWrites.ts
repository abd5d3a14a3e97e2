import { http, HttpResponse } from 'msw';

import { getApiUrl, mockServer } from './mockServer';

export function buildProblemResponse(status: number, code: string): Response {
  return HttpResponse.json({ status, code }, { status });
}

interface RecordedWrite {
  idempotencyKey: string | null;
  body: unknown;
}

/** Answers JSON writes with `responses` in turn, and returns the requests as they arrive. */
export function mockWrites(
  method: 'post' | 'put',
  path: string,
  ...responses: Response[]
): RecordedWrite[] {
  const writes: RecordedWrite[] = [];
  mockServer.use(
    http[method](getApiUrl(path), async ({ request }) => {
      writes.push({
        idempotencyKey: request.headers.get('Idempotency-Key'),
        body: await request.json(),
      });
      return responses[writes.length - 1] ?? HttpResponse.error();
    }),
  );
  return writes;
}
