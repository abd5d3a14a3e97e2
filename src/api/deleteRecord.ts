import { apiClient } from './client';

/** Accepts a 404, which is what a retry gets after the first response was lost. */
export async function deleteRecord(path: string): Promise<void> {
  await apiClient.delete(path, {
    validateStatus: status => status === 204 || status === 404,
  });
}
