import {
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import {
  deleteBroadcast,
  deleteBroadcastAudio,
  fetchStaffBroadcast,
  fetchStaffBroadcasts,
  type StaffBroadcast,
  withdrawBroadcast,
} from '../api/staffBroadcasts';
import type { Schemas } from '../api/types';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const DELIVERY_POLL_INTERVAL_MS = 1_000;
const DELIVERY_POLL_DURATION_MS = 60_000;

export function useStaffBroadcasts(status?: Schemas['BroadcastStatus']) {
  return useInfiniteQuery({
    queryKey: queryKeys.staff('broadcasts', 'list', status),
    queryFn: ({ pageParam }) =>
      fetchStaffBroadcasts({ status, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
  });
}

export function getStaffBroadcastQuery(id: string) {
  return queryOptions({
    queryKey: queryKeys.staff('broadcasts', 'detail', id),
    queryFn: () => fetchStaffBroadcast(id),
  });
}

/** The server counts the notified devices just after it responds, so a new push is polled. */
export function useStaffBroadcast(id: string) {
  return useQuery({
    ...getStaffBroadcastQuery(id),
    refetchInterval: ({ state: { data } }) =>
      data && isDeliveryPending(data) ? DELIVERY_POLL_INTERVAL_MS : false,
  });
}

export async function withdrawPublishedBroadcast(id: string): Promise<void> {
  cacheSavedBroadcast(await withdrawBroadcast(id));
}

export async function deleteDraftBroadcast(id: string): Promise<void> {
  await deleteBroadcast(id);
  invalidateBroadcastLists();
}

export async function removeBroadcastAudio(id: string): Promise<void> {
  cacheSavedBroadcast(await deleteBroadcastAudio(id));
}

/** Applies a write's response to every view that shows the broadcast. */
export function cacheSavedBroadcast(broadcast: StaffBroadcast): void {
  const { queryKey } = getStaffBroadcastQuery(broadcast.id);
  // A read that began before the write would overwrite its result.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, broadcast);
  invalidateBroadcastLists();
}

function invalidateBroadcastLists(): void {
  for (const queryKey of [
    queryKeys.staff('broadcasts', 'list'),
    queryKeys.staff('systemStatus'),
    queryKeys.public('broadcasts'),
  ]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

function isDeliveryPending({
  airedAt,
  sendPush,
  sentDeviceCount,
}: StaffBroadcast): boolean {
  return (
    sendPush &&
    sentDeviceCount === null &&
    airedAt !== null &&
    Date.now() - Date.parse(airedAt) < DELIVERY_POLL_DURATION_MS
  );
}
