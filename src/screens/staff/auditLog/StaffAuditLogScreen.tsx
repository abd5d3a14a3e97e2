import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../api/types';
import {
  EmptyState,
  Screen,
  Section,
  useScreenContentStyle,
} from '../../../components/common';
import { PagedList } from '../../../components/staff/PagedList';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAuditLog } from '../../../queries/auditLog';
import { spacing } from '../../../theme';
import { getDayIndex } from '../../../utils/time';
import { AuditEntryCard } from './AuditEntryCard';

export function StaffAuditLogScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const query = useAuditLog();
  const contentStyle = useScreenContentStyle();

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
    <Screen
      title={t('staff.console.auditLog')}
      asOf={query.dataUpdatedAt}
      isScrollable={false}
    >
      <PagedList
        query={query}
        contentStyle={[contentStyle, styles.content]}
        renderItem={({ item, index }) => renderEntry(item, index)}
        emptyState={
          <EmptyState icon="history" title={t('staffAccounts.log.empty')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
