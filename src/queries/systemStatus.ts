import { useQuery } from '@tanstack/react-query';

import { fetchSystemStatus } from '../api/systemStatus';
import { queryKeys } from './queryKeys';

const REFRESH_INTERVAL_MS = 15_000;

export function useSystemStatus() {
  return useQuery({
    queryKey: queryKeys.staff('systemStatus'),
    queryFn: fetchSystemStatus,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
