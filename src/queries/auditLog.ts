import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchAuditEntries } from '../api/auditLog';
import { queryKeys } from './queryKeys';

/** Returns the loaded entries, newest first. */
export function useAuditLog() {
  return useInfiniteQuery({
    queryKey: queryKeys.staff('auditLog'),
    queryFn: ({ pageParam }) => fetchAuditEntries(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    // The next visit would otherwise refetch every page that this one loaded.
    gcTime: 0,
  });
}
