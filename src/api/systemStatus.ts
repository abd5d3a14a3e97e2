import { apiClient } from './client';
import type { Schemas } from './types';

export async function fetchSystemStatus() {
  const response = await apiClient.get<Schemas['SystemStatus']>(
    '/staff/system-status',
  );
  return response.data;
}
