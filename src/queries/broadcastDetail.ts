import { type Broadcast, fetchBroadcast } from '../api/broadcasts';
import { toApiError } from '../api/errors';
import type { Snapshot } from '../api/snapshot';
import { onDemandBroadcastsKey, useRecentBroadcasts } from './broadcasts';
import {
  createPublicQuery,
  type PublicQueryResult,
  usePublicQuery,
} from './publicQuery';
import {
  forgetWithdrawal,
  recordWithdrawal,
  useWithdrawnBroadcastIds,
} from './withdrawnBroadcasts';

const WITHDRAWN_CODE = 'broadcast_withdrawn';

interface BroadcastResult extends PublicQueryResult<Broadcast> {
  isWithdrawn: boolean;
  isNotFound: boolean;
}

/** Returns the newer of a broadcast's own response and its copy in the recent list. */
export function useBroadcast(broadcastId: string): BroadcastResult {
  const detail = usePublicQuery(
    createPublicQuery<Broadcast>(
      [...onDemandBroadcastsKey, 'detail', broadcastId],
      previous => fetchBroadcastAndSyncWithdrawal(broadcastId, previous),
    ),
  );
  const recent = useRecentBroadcasts();
  const isWithdrawn =
    useWithdrawnBroadcastIds().has(broadcastId) ||
    detail.error?.code === WITHDRAWN_CODE;

  const listedBroadcast = recent.data?.find(({ id }) => id === broadcastId);
  const isListedNewer =
    listedBroadcast !== undefined &&
    (!detail.data ||
      Date.parse(listedBroadcast.updatedAt) >
        Date.parse(detail.data.updatedAt));

  return {
    ...detail,
    ...(isListedNewer && {
      data: listedBroadcast,
      asOf: recent.asOf,
      freshness: recent.freshness,
      isLoading: false,
    }),
    isWithdrawn,
    isNotFound: detail.error?.status === 404,
  };
}

async function fetchBroadcastAndSyncWithdrawal(
  broadcastId: string,
  previous?: Snapshot<Broadcast>,
) {
  try {
    const snapshot = await fetchBroadcast(broadcastId, previous);
    if (!snapshot.isServerStale) {
      forgetWithdrawal(broadcastId);
    }
    return snapshot;
  } catch (error) {
    if (toApiError(error).code === WITHDRAWN_CODE) {
      recordWithdrawal(broadcastId);
    }
    throw error;
  }
}
