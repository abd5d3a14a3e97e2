import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/native';

import { TEST_SERVER_URL } from './fakes';

/** Intercepts every request of a test. One without a handler fails as a network error. */
export const mockServer = setupServer();

/** Returns the absolute URL of `path`, for an msw handler. */
export function getApiUrl(path: string): string {
  return TEST_SERVER_URL + path;
}

/** Answers `GET path` with `body` until the end of the test. */
export function mockGetResponse(
  path: string,
  body: JsonBodyType,
  init?: ResponseInit,
): void {
  mockServer.use(
    http.get(getApiUrl(path), () => HttpResponse.json(body, init)),
  );
}

export function resetMockServer(): void {
  mockServer.resetHandlers(http.all('*', () => HttpResponse.error()));
}
