import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  fetchWithdrawnBroadcasts,
  type WithdrawnBroadcastList,
} from '../api/broadcasts';
import { createSnapshot, type Snapshot } from '../api/snapshot';
import { removeHeardMarks } from '../stores/heardMarksStore';
import { createPublicQuery } from './publicQuery';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

type WithdrawnSnapshot = Snapshot<WithdrawnBroadcastList>;

const queryKey = queryKeys.public('broadcasts', 'withdrawn');

export const withdrawnBroadcastsQuery = createPublicQuery(
  queryKey,
  async (previous?: WithdrawnSnapshot) => {
    const snapshot = await fetchWithdrawnBroadcasts(previous);
    removeHeardMarks(snapshot.data.items);
    return snapshot;
  },
);

/** Updates the withdrawn ids and removes their heard marks. Never rejects. */
export function refreshWithdrawnBroadcasts(): Promise<void> {
  return queryClient.prefetchQuery({
    ...withdrawnBroadcastsQuery,
    staleTime: 0,
  });
}

export function getWithdrawnBroadcastIds(): string[] {
  return (
    queryClient.getQueryData<WithdrawnSnapshot>(queryKey)?.data.items ?? []
  );
}

/** Records one withdrawal that the server has reported with a 410. */
export function recordWithdrawal(broadcastId: string): void {
  const items = [...new Set([broadcastId, ...getWithdrawnBroadcastIds()])];
  queryClient.setQueryData(queryKey, createSnapshot({ items }));
  removeHeardMarks([broadcastId]);
}

/** Undoes a withdrawal: retracting an order can republish the one before it. */
export function forgetWithdrawal(broadcastId: string): void {
  const withdrawnIds = getWithdrawnBroadcastIds();
  if (withdrawnIds.includes(broadcastId)) {
    const items = withdrawnIds.filter(id => id !== broadcastId);
    queryClient.setQueryData(queryKey, createSnapshot({ items }));
  }
}

/** Observes the cached ids, which each refresh of the recent broadcasts updates. */
export function useWithdrawnBroadcastIds(): ReadonlySet<string> {
  const { data: snapshot } = useQuery({
    ...withdrawnBroadcastsQuery,
    enabled: false,
  });
  const broadcastIds = snapshot?.data.items;
  return useMemo(() => new Set(broadcastIds), [broadcastIds]);
}
