import { apiClient } from './client';
import type { Schemas } from './types';

const PATH = '/staff/session';

export async function createSession(credentials: Schemas['Credentials']) {
  const response = await apiClient.post<Schemas['StaffSession']>(
    PATH,
    credentials,
  );
  return response.data;
}

export async function fetchSessionUser() {
  const response = await apiClient.get<Schemas['StaffUser']>(PATH);
  return response.data;
}

export async function deleteSession(): Promise<void> {
  await apiClient.delete(PATH);
}
