import {
  fetchEvacuationOrders,
  type EvacuationOrderList,
} from '../api/evacuationOrders';
import type { Snapshot } from '../api/snapshot';
import {
  createPublicQuery,
  usePublicQuery,
  type PublicQueryResult,
} from './publicQuery';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

type OrdersSnapshot = Snapshot<EvacuationOrderList>;

/** How long after a change one server instance may still answer with the old state. */
const MAX_INSTANCE_LAG_MS = 30_000;

const queryKey = queryKeys.public('evacuationOrders');

export const evacuationOrdersQuery = createPublicQuery(
  queryKey,
  fetchNewestOrders,
);

export function useEvacuationOrders(): PublicQueryResult<EvacuationOrderList> {
  return usePublicQuery(evacuationOrdersQuery);
}

/** Caches the state that came with a live event or a notification, if it is newer. */
export function applyEvacuationOrders(delivered: OrdersSnapshot): void {
  const cached = queryClient.getQueryData<OrdersSnapshot>(queryKey);
  if (!cached || delivered.data.revision > cached.data.revision) {
    queryClient.setQueryData(queryKey, { ...delivered, etag: null });
  }
}

/**
 * Keeps the cached state when the response is behind it. A fresh response that
 * is still behind much later comes from a restored database, and is accepted.
 */
async function fetchNewestOrders(
  previous?: OrdersSnapshot,
): Promise<OrdersSnapshot> {
  const requestedAt = Date.now();
  const fetched = await fetchEvacuationOrders(previous);
  const cached = queryClient.getQueryData<OrdersSnapshot>(queryKey);
  if (!cached || fetched.data.revision >= cached.data.revision) {
    return fetched;
  }
  if (fetched.isServerStale) {
    return { ...cached, isServerStale: true };
  }
  return requestedAt - cached.asOf > MAX_INSTANCE_LAG_MS ? fetched : cached;
}
