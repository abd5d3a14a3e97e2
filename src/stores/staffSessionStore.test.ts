import { http, HttpResponse } from 'msw';

import { bootstrapApp } from '../../test/bootstrapApp';
import { getApiUrl, mockServer } from '../../test/mockServer';
import { buildProblemResponse } from '../../test/mockWrites';
import { signInAsStaff, TEST_STAFF_TOKEN } from '../../test/staffSession';
import { apiClient } from '../api/client';
import {
  endStaffSession,
  restoreStaffSession,
  useStaffSessionStore,
} from './staffSessionStore';

async function getSentAuthorization(path: string): Promise<unknown> {
  mockServer.use(
    http.get(getApiUrl(path), ({ request }) =>
      HttpResponse.json(request.headers.get('Authorization')),
    ),
  );
  return (await apiClient.get<unknown>(path)).data;
}

it('sends the token to staff paths only', async () => {
  await bootstrapApp();
  signInAsStaff();

  expect(await getSentAuthorization('/staff/users')).toBe(
    `Bearer ${TEST_STAFF_TOKEN}`,
  );
  expect(await getSentAuthorization('/broadcasts')).toBeNull();
});

it.each([
  ['unauthenticated', 'expired'],
  ['invalid_credentials', 'signedIn'],
])('after a 401 %s has the status %s', async (code, expectedStatus) => {
  await bootstrapApp();
  signInAsStaff();
  mockServer.use(http.get('*', () => buildProblemResponse(401, code)));

  await expect(apiClient.get('/staff/users')).rejects.toThrow();

  expect(useStaffSessionStore.getState().status).toBe(expectedStatus);
});

it('treats a corrupt stored session as signed out', async () => {
  const { secureStorage } = await bootstrapApp();
  await secureStorage.setItem('staffSession', '{"token":');

  await restoreStaffSession(secureStorage);

  expect(useStaffSessionStore.getState().status).toBe('signedOut');
});

it('erases the token at sign-out and keeps the device token', async () => {
  const { secureStorage } = await bootstrapApp();
  signInAsStaff();

  await endStaffSession(secureStorage);

  const storedSession = await secureStorage.getItem('staffSession');
  expect(storedSession).not.toContain(TEST_STAFF_TOKEN);
  expect(storedSession).toContain('test-device-token');
});
