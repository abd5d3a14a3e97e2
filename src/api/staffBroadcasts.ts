import { apiClient } from './client';
import { deleteRecord } from './deleteRecord';
import type { Schemas } from './types';
import { uploadDocument, type UploadOptions } from './upload';

export type StaffBroadcast = Schemas['StaffBroadcast'];

const PATH = '/staff/broadcasts';

export async function fetchStaffBroadcasts(params: {
  status?: Schemas['BroadcastStatus'];
  cursor?: string;
}) {
  const response = await apiClient.get<Schemas['StaffBroadcastPage']>(PATH, {
    params,
  });
  return response.data;
}

export async function fetchStaffBroadcast(id: string) {
  const response = await apiClient.get<StaffBroadcast>(`${PATH}/${id}`);
  return response.data;
}

export async function createBroadcast(
  input: Schemas['BroadcastInput'],
  idempotencyKey: string,
) {
  const response = await apiClient.post<StaffBroadcast>(PATH, input, {
    headers: { 'Idempotency-Key': idempotencyKey },
  });
  return response.data;
}

export async function updateBroadcast(
  id: string,
  update: Schemas['BroadcastUpdate'],
  idempotencyKey: string,
) {
  const response = await apiClient.put<StaffBroadcast>(
    `${PATH}/${id}`,
    update,
    { headers: { 'Idempotency-Key': idempotencyKey } },
  );
  return response.data;
}

export async function withdrawBroadcast(id: string) {
  const response = await apiClient.post<StaffBroadcast>(
    `${PATH}/${id}/withdraw`,
  );
  return response.data;
}

export function deleteBroadcast(id: string): Promise<void> {
  return deleteRecord(`${PATH}/${id}`);
}

export function uploadBroadcastAudio(id: string, options: UploadOptions) {
  return uploadDocument<StaffBroadcast>({
    method: 'PUT',
    path: `${PATH}/${id}/audio`,
    ...options,
  });
}

export async function deleteBroadcastAudio(id: string) {
  const response = await apiClient.delete<StaffBroadcast>(
    `${PATH}/${id}/audio`,
  );
  return response.data;
}
