import { useTranslation } from 'react-i18next';

import {
  AsOfLabel,
  InlineError,
  ListGroup,
  ListRow,
  Section,
  SkeletonCards,
} from '../../../components/common';
import { StaffQueryError } from '../../../components/staff/StaffQueryError';
import { useStaffOrders } from '../../../queries/staffOrders';
import { useIsOnline } from '../../../queries/useIsOnline';
import { ActiveOrderCard } from '../orders/ActiveOrderCard';

/** The active evacuation orders, with their actions. */
export function ActiveOrdersSection() {
  const { t } = useTranslation();
  const query = useStaffOrders();
  const isOnline = useIsOnline();
  const isConfirmed = isOnline && query.isSuccess;
  const orders = query.data?.items ?? [];

  return (
    <Section title={t('staffOrders.active.title')}>
      <StaffQueryError query={query} />
      {!isOnline && query.isSuccess && (
        <InlineError isRetrying={query.isFetching} onRetry={query.refetch} />
      )}
      {query.isPending && <SkeletonCards count={1} />}
      {!isConfirmed && orders.length > 0 && (
        <AsOfLabel asOf={query.dataUpdatedAt} />
      )}
      {isConfirmed && orders.length === 0 && (
        <ListGroup>
          <ListRow
            icon="check-circle-outline"
            title={t('staffOrders.active.none')}
            titleColor="textSecondary"
          />
        </ListGroup>
      )}
      {orders.map(order => (
        <ActiveOrderCard key={order.broadcastId} order={order} />
      ))}
    </Section>
  );
}
