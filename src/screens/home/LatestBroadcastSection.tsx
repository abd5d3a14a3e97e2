import { LatestBroadcastCard } from '../../components/broadcasts/LatestBroadcastCard';
import { QueryStatus, SkeletonCards } from '../../components/common';
import { useRecentBroadcasts } from '../../queries/broadcasts';
import { refreshPublicQueries } from '../../queries/publicQuery';
import { useIsOnline } from '../../queries/useIsOnline';

export function LatestBroadcastSection() {
  const query = useRecentBroadcasts();
  const isOnline = useIsOnline();
  const latestBroadcast = query.data?.[0];

  return (
    <>
      {/* This is Home's only Retry while the server is down, so it refreshes everything. */}
      {isOnline && (
        <QueryStatus query={{ ...query, refresh: refreshPublicQueries }} />
      )}
      {query.isLoading && <SkeletonCards count={1} />}
      {latestBroadcast && <LatestBroadcastCard broadcast={latestBroadcast} />}
    </>
  );
}
