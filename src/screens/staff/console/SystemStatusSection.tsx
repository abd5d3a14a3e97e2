import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api/types';
import {
  Badge,
  Icon,
  type IconName,
  ListGroup,
  ListRow,
  Section,
  SkeletonCards,
  Text,
} from '../../../components/common';
import { StaffQueryError } from '../../../components/staff/StaffQueryError';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSystemStatus } from '../../../queries/systemStatus';
import { useIsOnline } from '../../../queries/useIsOnline';
import { sizes, spacing, type Tone, useIsLargeText } from '../../../theme';

type FeedStatus = Schemas['FeedStatus'];

const feedTones: Record<FeedStatus['state'], Tone> = {
  current: 'success',
  stale: 'caution',
  failing: 'caution',
  neverFetched: 'caution',
  notConfigured: 'neutral',
};

/** Offline or after a failed refresh the rows are hidden, because "Current" might no longer be true. */
export function SystemStatusSection() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const query = useSystemStatus();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return null;
  }
  return (
    <Section title={t('staff.status.title')}>
      <StaffQueryError query={query} />
      {query.isPending && <SkeletonCards count={1} />}
      {query.isSuccess && (
        <ListGroup>
          <FeedRow
            icon="cloud"
            title={t('staff.status.weather')}
            status={query.data.weather}
          />
          <FeedRow
            icon="bolt"
            title={t('staff.status.outages')}
            status={query.data.outages}
          />
          <ListRow
            icon="smartphone"
            title={t('staff.status.connectedDevices')}
            value={formatNumber(query.data.connectedDeviceCount)}
          />
        </ListGroup>
      )}
    </Section>
  );
}

interface FeedRowProps {
  icon: IconName;
  title: string;
  status: FeedStatus;
}

function FeedRow({ icon, title, status }: FeedRowProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isLargeText = useIsLargeText();
  const since = status.failingSince ?? status.lastSuccessAt;

  return (
    <View accessible style={styles.row}>
      {!isLargeText && <Icon name={icon} />}
      <View style={styles.content}>
        <Text style={styles.title}>{title}</Text>
        <Badge
          tone={feedTones[status.state]}
          label={t(`staff.status.states.${status.state}`, {
            time: since && formatTimestamp(since),
          })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flexShrink: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
