import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api/types';
import {
  Button,
  ChipSelect,
  EmptyState,
  Screen,
  useScreenContentStyle,
} from '../../../components/common';
import { PagedList } from '../../../components/staff/PagedList';
import type { ScreenProps } from '../../../navigation/routes';
import { useStaffBroadcasts } from '../../../queries/staffBroadcasts';
import { spacing } from '../../../theme';
import { StaffBroadcastCard } from './StaffBroadcastCard';

type Status = Schemas['BroadcastStatus'];

const statuses: Status[] = ['draft', 'published', 'withdrawn'];

export function StaffBroadcastsScreen({
  navigation,
}: ScreenProps<'StaffBroadcasts'>) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Status>();
  const query = useStaffBroadcasts(status);
  const contentStyle = useScreenContentStyle({ hasFooter: true });

  return (
    <Screen
      title={t('broadcasts.listTitle')}
      asOf={query.dataUpdatedAt}
      isScrollable={false}
      footer={
        <Button
          icon="add"
          label={t('staff.broadcasts.new')}
          onPress={() => navigation.navigate('StaffBroadcastEditor')}
        />
      }
    >
      <View style={styles.filter}>
        <ChipSelect
          isScrollable
          label={t('staff.broadcasts.statusFilter')}
          options={[
            { value: undefined, label: t('common.all') },
            ...statuses.map(value => ({
              value,
              label: t(`staff.broadcasts.statuses.${value}`),
            })),
          ]}
          value={status}
          onChange={setStatus}
        />
      </View>
      <PagedList
        key={status}
        query={query}
        contentStyle={contentStyle}
        renderItem={({ item }) => <StaffBroadcastCard broadcast={item} />}
        emptyState={
          <EmptyState
            icon="campaign"
            title={t(status ? 'staff.broadcasts.noMatch' : 'broadcasts.empty')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
