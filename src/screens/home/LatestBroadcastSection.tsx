import { LatestBroadcastCard } from '../../components/broadcasts/LatestBroadcastCard';
import { QueryStatus, SkeletonCards } from '../../components/common';
import { useRecentBroadcasts } from '../../queries/broadcasts';

export function LatestBroadcastSection() {
  const query = useRecentBroadcasts();
  const latestBroadcast = query.data?.[0];

  return (
    <>
      <QueryStatus query={query} />
      {query.isLoading && <SkeletonCards count={1} />}
      {latestBroadcast && <LatestBroadcastCard broadcast={latestBroadcast} />}
    </>
  );
}
