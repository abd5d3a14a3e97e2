import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api/types';
import {
  Button,
  ChipSelect,
  EmptyState,
  Screen,
  SkeletonCards,
  useRefreshControl,
  useScreenContentStyle,
} from '../../../components/common';
import { StaffQueryError } from '../../../components/staff/StaffQueryError';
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

  return (
    <Screen
      title={t('broadcasts.listTitle')}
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
      <RecordList key={status} status={status} />
    </Screen>
  );
}

function RecordList({ status }: { status: Status | undefined }) {
  const { t } = useTranslation();
  const query = useStaffBroadcasts(status);
  const refreshControl = useRefreshControl(query.refetch);
  const contentStyle = useScreenContentStyle({ hasFooter: true });

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  };

  return (
    <FlatList
      tabIndex={0}
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <StaffBroadcastCard broadcast={item} />}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        query.isError && !query.isFetchNextPageError ? (
          <StaffQueryError query={query} />
        ) : null
      }
      ListEmptyComponent={
        query.isSuccess ? (
          <EmptyState
            icon="campaign"
            title={t(status ? 'staff.broadcasts.noMatch' : 'broadcasts.empty')}
          />
        ) : null
      }
      ListFooterComponent={
        <>
          {query.isPending && <SkeletonCards count={4} />}
          {query.isFetchingNextPage && <SkeletonCards count={1} />}
          {query.isFetchNextPageError && (
            <StaffQueryError query={{ ...query, refetch: loadNextPage }} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
