import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import type { BroadcastCategory } from '../../api/broadcasts';
import { BroadcastRow } from '../../components/broadcasts/BroadcastRow';
import {
  EmptyState,
  InlineError,
  QueryStatus,
  SkeletonCards,
  Spinner,
  Text,
  useRefreshControl,
  useScreenContentStyle,
} from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useBroadcastList } from '../../queries/broadcastList';
import { spacing } from '../../theme';
import { groupByDay } from './groupByDay';

export function BroadcastList({
  category,
}: {
  category: BroadcastCategory | undefined;
}) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const list = useBroadcastList(category);
  const refreshControl = useRefreshControl(list.recent.refresh);
  const contentStyle = useScreenContentStyle();

  function renderFooter() {
    if (list.recent.isLoading) {
      return <SkeletonCards count={5} />;
    }
    if (list.hasNextPageFailed) {
      return (
        <InlineError
          message={t('broadcasts.olderUnavailable')}
          onRetry={list.retryNextPage}
        />
      );
    }
    if (list.hasNextPage) {
      return <Spinner />;
    }
    if (list.recent.data && list.broadcasts.length === 0) {
      return (
        <EmptyState
          icon="campaign"
          title={
            category ? t('broadcasts.emptyCategory') : t('broadcasts.empty')
          }
          message={t('broadcasts.emptyHint')}
        />
      );
    }
    if (!list.recent.data) {
      return (
        <EmptyState
          icon="cloud-off"
          title={t('orders.unconfirmed.broadcasts')}
          message={t('orders.unconfirmed.advice')}
        />
      );
    }
    return null;
  }

  return (
    <SectionList
      sections={groupByDay(list.broadcasts)}
      keyExtractor={broadcast => broadcast.id}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      onEndReached={list.showNextPage}
      onEndReachedThreshold={0.5}
      contentContainerStyle={[contentStyle, styles.content]}
      ListHeaderComponent={<QueryStatus query={list.recent} />}
      ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
      renderSectionHeader={({ section }) => (
        <Text
          role="heading"
          variant="label"
          color="textSecondary"
          style={styles.dayHeading}
        >
          {formatDay(section.airedAt)}
        </Text>
      )}
      renderItem={({ item, index, section }) => (
        <BroadcastRow
          broadcast={item}
          isFirstOfDay={index === 0}
          isLastOfDay={index === section.data.length - 1}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  dayHeading: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  footer: { paddingTop: spacing.lg },
});
