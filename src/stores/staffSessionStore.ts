import { isAxiosError } from 'axios';
import { z } from 'zod';
import { create } from 'zustand';

import { apiClient } from '../api/client';
import { toApiError } from '../api/errors';
import type { Schemas } from '../api/types';
import type { SecureStorage } from '../services';

const STORAGE_KEY = 'staffSession';

const storedSessionSchema = z.object({
  /** Null after sign-out. */
  token: z.string().nullable(),
  /** Outlives the session: it keeps a stranger from locking this device out. */
  deviceToken: z.string(),
  email: z.string(),
  role: z.enum(['editor', 'admin']),
});

type StoredSession = z.infer<typeof storedSessionSchema>;

export interface StaffSessionState {
  /** `unknown` until restored; `expired` once the server has refused the token. */
  status: 'unknown' | 'signedOut' | 'signedIn' | 'expired';
  /** The current session, or what remains of the last one. */
  session: StoredSession | null;
}

export const useStaffSessionStore = create<StaffSessionState>(() => ({
  status: 'unknown',
  session: null,
}));

/** Reads the session from `storage`. An unreadable one counts as signed out. */
export async function restoreStaffSession(
  storage: SecureStorage,
): Promise<void> {
  const session = await readStoredSession(storage).catch(() => null);
  if (useStaffSessionStore.getState().status === 'unknown') {
    useStaffSessionStore.setState({
      status: session?.token ? 'signedIn' : 'signedOut',
      session,
    });
  }
}

export async function startStaffSession(
  storage: SecureStorage,
  { token, deviceToken, user }: Schemas['StaffSession'],
): Promise<void> {
  const session = { token, deviceToken, email: user.email, role: user.role };
  // A failing keystore must not keep an officer out: the session then lasts until the app closes.
  await storage.setItem(STORAGE_KEY, JSON.stringify(session)).catch(() => null);
  useStaffSessionStore.setState({ status: 'signedIn', session });
}

export async function endStaffSession(storage: SecureStorage): Promise<void> {
  const current = useStaffSessionStore.getState().session;
  const session = current && { ...current, token: null };
  useStaffSessionStore.setState({ status: 'signedOut', session });
  await storage.setItem(STORAGE_KEY, JSON.stringify(session));
}

async function readStoredSession(storage: SecureStorage) {
  const json = await storage.getItem(STORAGE_KEY);
  return json === null ? null : storedSessionSchema.parse(JSON.parse(json));
}

function getAuthorizationHeader(): string | undefined {
  const token = useStaffSessionStore.getState().session?.token;
  return token ? `Bearer ${token}` : undefined;
}

// Public requests never carry the token, so analytics cannot be linked to a person.
apiClient.interceptors.request.use(request => {
  if (request.url?.startsWith('/staff/')) {
    request.headers.Authorization = getAuthorizationHeader();
  }
  return request;
});

// The header comparison ignores a late refusal of an earlier session's token.
apiClient.interceptors.response.use(undefined, (error: unknown) => {
  if (
    isAxiosError(error) &&
    toApiError(error).code === 'unauthenticated' &&
    error.config?.headers.Authorization === getAuthorizationHeader() &&
    useStaffSessionStore.getState().status === 'signedIn'
  ) {
    useStaffSessionStore.setState({ status: 'expired' });
  }
  throw error;
});
