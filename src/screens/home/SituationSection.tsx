import { LatestBroadcastCard } from '../../components/broadcasts/LatestBroadcastCard';
import { InlineError } from '../../components/common';
import { NoOrdersCard } from '../../components/orders/NoOrdersCard';
import {
  findUrgentBroadcast,
  getSituationWithoutOrders,
} from '../../orders/situation';
import { useRecentBroadcasts } from '../../queries/broadcasts';
import { useEvacuationOrders } from '../../queries/evacuationOrders';
import { refreshPublicQueries } from '../../queries/publicQuery';
import { useIsOnline } from '../../queries/useIsOnline';
import { hasActiveWarning, useWeather } from '../../queries/weather';
import { useNow } from '../../utils/useNow';
import { ActiveOrders } from './ActiveOrders';
import { UnconfirmedSituation } from './UnconfirmedSituation';

/** The top of Home: the active orders, the all-clear, or what cannot be checked. */
export function SituationSection() {
  const now = useNow();
  const isOnline = useIsOnline();
  const orders = useEvacuationOrders();
  const weather = useWeather();
  const broadcasts = useRecentBroadcasts();

  // When the server fails the broadcasts too, their section has Home's one Retry.
  const hasRetryButton = !isOnline || broadcasts.error === null;
  const urgentBroadcast = findUrgentBroadcast(broadcasts.data ?? [], now);
  // The latest broadcast has its own card further down.
  const urgentCard = urgentBroadcast &&
    urgentBroadcast !== broadcasts.data?.[0] && (
      <LatestBroadcastCard broadcast={urgentBroadcast} />
    );

  if (orders.data && orders.data.items.length > 0) {
    return (
      <>
        <ActiveOrders
          orders={orders.data.items}
          staleAsOf={orders.freshness === 'stale' ? orders.asOf : undefined}
        />
        {isOnline && orders.error && hasRetryButton && (
          <InlineError
            onRetry={refreshPublicQueries}
            isRetrying={orders.isRefreshing}
          />
        )}
        {urgentCard}
      </>
    );
  }

  const situation = getSituationWithoutOrders({
    freshness: {
      orders: orders.freshness,
      weather: weather.freshness,
      broadcasts: broadcasts.freshness,
    },
    hasWeatherWarning: hasActiveWarning(weather.data),
    hasUrgentBroadcast: urgentBroadcast !== undefined,
  });
  return (
    <>
      {situation.kind === 'clear' && (
        <NoOrdersCard checkedAt={orders.asOf ?? now} />
      )}
      {situation.kind === 'unconfirmed' && (
        <UnconfirmedSituation
          source={situation.source}
          query={{ orders, weather, broadcasts }[situation.source]}
          ordersAsOf={orders.asOf}
          hasRetryButton={hasRetryButton}
        />
      )}
      {urgentCard}
    </>
  );
}
