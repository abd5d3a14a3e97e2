import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { Schemas } from '../../../api/types';
import {
  EmptyState,
  Screen,
  Section,
  SkeletonCards,
  useRefreshControl,
  useScreenContentStyle,
} from '../../../components/common';
import { StaffQueryError } from '../../../components/staff/StaffQueryError';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAuditLog } from '../../../queries/auditLog';
import { spacing } from '../../../theme';
import { getDayIndex } from '../../../utils/time';
import { AuditEntryCard } from './AuditEntryCard';

export function StaffAuditLogScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const query = useAuditLog();
  const refreshControl = useRefreshControl(query.refetch);
  const contentStyle = useScreenContentStyle();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  function renderEntry(entry: Schemas['AuditEntry'], index: number) {
    const previous = query.data?.[index - 1];
    const isFirstOfDay =
      !previous ||
      getDayIndex(previous.occurredAt) !== getDayIndex(entry.occurredAt);
    const card = <AuditEntryCard entry={entry} />;
    return isFirstOfDay ? (
      <Section title={formatDay(entry.occurredAt)}>{card}</Section>
    ) : (
      card
    );
  }

  return (
    <Screen title={t('staff.console.auditLog')} isScrollable={false}>
      <FlatList
        tabIndex={0}
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderEntry(item, index)}
        contentContainerStyle={[contentStyle, styles.content]}
        refreshControl={refreshControl}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          query.isError && !query.isFetchNextPageError ? (
            <StaffQueryError query={query} />
          ) : null
        }
        ListEmptyComponent={
          query.isSuccess ? (
            <EmptyState icon="history" title={t('staffAccounts.log.empty')} />
          ) : null
        }
        ListFooterComponent={
          <>
            {query.isPending && <SkeletonCards count={5} />}
            {query.isFetchingNextPage && <SkeletonCards count={1} />}
            {query.isFetchNextPageError && (
              <StaffQueryError query={{ ...query, refetch: loadNextPage }} />
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
