import { useTranslation } from 'react-i18next';

import { Button, EmptyState, SkeletonCards } from '../../components/common';
import type { SheltersResult } from '../../queries/shelters';
import type { ShelterFilters } from '../../shelters/shelterFilters';

interface ShelterListEmptyStateProps {
  query: SheltersResult;
  filters: ShelterFilters;
  onClearFilters: () => void;
}

export function ShelterListEmptyState({
  query,
  filters,
  onClearFilters,
}: ShelterListEmptyStateProps) {
  const { t } = useTranslation();

  if (query.shelters.length === 0) {
    return <EmptyState icon="night-shelter" title={t('shelters.empty.none')} />;
  }

  if (
    filters.isOpenOnly &&
    query.freshness !== 'current' &&
    query.isRefreshing
  ) {
    return <SkeletonCards count={2} />;
  }

  // Without current data, an empty result does not mean that nothing is open.
  const openOnlyTitle =
    query.freshness === 'current'
      ? t('shelters.empty.noneOpen')
      : t('shelters.notice.unknown');
  return (
    <EmptyState
      icon="search-off"
      title={filters.isOpenOnly ? openOnlyTitle : t('shelters.empty.noMatch')}
    >
      <Button
        variant="secondary"
        label={t('shelters.empty.showAll')}
        onPress={onClearFilters}
      />
    </EmptyState>
  );
}
