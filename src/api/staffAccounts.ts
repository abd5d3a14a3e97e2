import { apiClient } from './client';
import type { Schemas } from './types';

export type StaffUser = Schemas['StaffUser'];
export type StaffRole = Schemas['StaffRole'];

export async function fetchStaffUsers(): Promise<StaffUser[]> {
  const { data } =
    await apiClient.get<Schemas['StaffUserList']>('/staff/users');
  return data.items;
}

export async function inviteStaffUser(
  invitation: Schemas['StaffInvitation'],
  idempotencyKey: string,
) {
  const { data } = await apiClient.post<Schemas['StaffInvitationResult']>(
    '/staff/users',
    invitation,
    { headers: { 'Idempotency-Key': idempotencyKey } },
  );
  return data;
}

export async function updateStaffUser({
  uid,
  role,
  isActive,
  version,
}: StaffUser): Promise<StaffUser> {
  const update: Schemas['StaffUserUpdate'] = { role, isActive, version };
  const { data } = await apiClient.put<StaffUser>(
    `/staff/users/${uid}`,
    update,
  );
  return data;
}

export async function changePassword(
  change: Schemas['PasswordChange'],
): Promise<void> {
  await apiClient.put('/staff/password', change);
}

export async function requestPasswordReset(email: string): Promise<void> {
  const request: Schemas['PasswordResetRequest'] = { email };
  await apiClient.post('/staff/password-resets', request);
}

export async function confirmPasswordReset(
  confirmation: Schemas['PasswordResetConfirmation'],
): Promise<void> {
  await apiClient.post('/staff/password-resets/confirm', confirmation);
}
