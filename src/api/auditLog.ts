import { apiClient } from './client';
import type { Schemas } from './types';

export async function fetchAuditEntries(cursor: string | undefined) {
  const { data } = await apiClient.get<Schemas['AuditEntryPage']>(
    '/staff/audit-log',
    { params: { cursor } },
  );
  return data;
}
