import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StaffBroadcast } from '../../../api/staffBroadcasts';
import {
  Card,
  CategoryBadge,
  Notice,
  Screen,
  SkeletonCards,
  Text,
} from '../../../components/common';
import { SentDeviceCount } from '../../../components/staff/SentDeviceCount';
import { StaffQueryError } from '../../../components/staff/StaffQueryError';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ScreenProps } from '../../../navigation/routes';
import { useStaffBroadcast } from '../../../queries/staffBroadcasts';
import { spacing } from '../../../theme';
import { BroadcastPreview } from './BroadcastPreview';
import { RecordActions } from './RecordActions';
import { RecordAudio } from './RecordAudio';
import { StatusBadge } from './StatusBadge';

/** One broadcast as the server has it: its delivery, audio, text and actions. */
export function StaffBroadcastScreen({ route }: ScreenProps<'StaffBroadcast'>) {
  const { t } = useTranslation();
  const query = useStaffBroadcast(route.params.broadcastId);
  const broadcast = query.data;
  const isWithdrawn = broadcast?.status === 'withdrawn';

  return (
    <Screen
      title={t('broadcasts.detailTitle')}
      asOf={query.dataUpdatedAt}
      onRefresh={query.refetch}
      footer={
        broadcast &&
        !isWithdrawn &&
        !hasActiveOrder(broadcast) && <RecordActions broadcast={broadcast} />
      }
    >
      <StaffQueryError query={query} />
      {query.isPending && <SkeletonCards count={2} />}
      {broadcast && (
        <>
          <StatusCard broadcast={broadcast} />
          {hasActiveOrder(broadcast) && (
            <Notice icon="lock" message={t('staff.record.orderActive')} />
          )}
          {!isWithdrawn && <RecordAudio broadcast={broadcast} />}
          <BroadcastPreview content={broadcast} />
        </>
      )}
    </Screen>
  );
}

function StatusCard({ broadcast }: { broadcast: StaffBroadcast }) {
  const { t } = useTranslation();
  const { formatDateTime, formatTimestamp } = useFormatters();
  const { status, airedAt, updatedAt, correctedAt, sendPush } = broadcast;
  const isPushed = status === 'published' && sendPush;

  return (
    <Card style={styles.card}>
      <View style={styles.statusRow}>
        <CategoryBadge category={broadcast.category} />
        <StatusBadge status={status} />
        <Text variant="secondary" color="textSecondary">
          {formatDateTime(airedAt ?? updatedAt)}
        </Text>
      </View>
      {isPushed && <SentDeviceCount count={broadcast.sentDeviceCount} />}
      <Text variant="secondary" color="textSecondary">
        {t(
          isPushed
            ? 'staff.delivery.catchUp'
            : `staff.record.visibility.${status}`,
        )}
      </Text>
      {correctedAt && (
        <Text variant="secondary" color="textSecondary">
          {t('staff.record.correctedAt', {
            time: formatTimestamp(correctedAt),
          })}
        </Text>
      )}
    </Card>
  );
}

function hasActiveOrder({ orderLevel, orderStatus }: StaffBroadcast): boolean {
  return (
    orderLevel !== undefined &&
    (orderStatus === 'current' || orderStatus === 'partlySuperseded')
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
