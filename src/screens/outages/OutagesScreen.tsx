import { useTranslation } from 'react-i18next';

import type { OutageSummary } from '../../api/outages';
import { EmptyState, Screen, SkeletonCards } from '../../components/common';
import { Attribution } from '../../components/feeds/Attribution';
import { FeedError } from '../../components/feeds/FeedError';
import { useFormatters } from '../../hooks/useFormatters';
import { hasOutageProvider, useOutages } from '../../queries/outages';
import type { PublicQueryResult } from '../../queries/publicQuery';
import { townConfig } from '../../town/townConfig';
import { CompanyPageButton } from './CompanyPageButton';
import { OutageList } from './OutageList';
import { SafetyTips } from './SafetyTips';

export function OutagesScreen() {
  return hasOutageProvider() ? <OutageFeedScreen /> : <OutageLinkScreen />;
}

function OutageFeedScreen() {
  const { t } = useTranslation();
  const outages = useOutages();
  const { provider, sourceUrl } = townConfig.outage;
  const companyPageButton = (
    <CompanyPageButton url={outages.data?.sourceUrl ?? sourceUrl} />
  );

  return (
    <Screen
      title={t('home.tiles.outages')}
      asOf={outages.asOf}
      onRefresh={outages.refresh}
    >
      <FeedError
        query={outages}
        providerErrorTitle={t('outages.companyUnreachable')}
      >
        {companyPageButton}
      </FeedError>
      <OutageContent outages={outages} />
      <SafetyTips />
      {!outages.error && companyPageButton}
      {(provider === 'tepco' || provider === 'tohoku') && (
        <Attribution text={t(`outages.attribution.${provider}`)} />
      )}
    </Screen>
  );
}

function OutageContent({
  outages,
}: {
  outages: PublicQueryResult<OutageSummary>;
}) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { data: summary, freshness, isLoading } = outages;

  if (isLoading) {
    return <SkeletonCards count={2} />;
  }
  if (!summary) {
    return <EmptyState icon="cloud-off" title={t('outages.unknown')} />;
  }
  if (summary.areas.length > 0) {
    return <OutageList summary={summary} />;
  }
  const time = formatTimestamp(summary.fetchedAt);
  return freshness === 'current' ? (
    <EmptyState
      icon="bolt"
      tone="success"
      title={t('outages.empty.title')}
      message={`${t('common.asOf', { time })}\n${t('outages.empty.message')}`}
    />
  ) : (
    <EmptyState
      icon="history"
      title={t('outages.staleEmpty.title', { time })}
      message={t('outages.staleEmpty.message')}
    />
  );
}

/** For a town whose electricity company has no feed that the server can read. */
function OutageLinkScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('home.tiles.outages')}>
      <EmptyState
        icon="bolt"
        tone="info"
        title={t('outages.noProvider.title')}
        message={t('outages.noProvider.message')}
      >
        <CompanyPageButton
          variant="primary"
          url={townConfig.outage.sourceUrl}
        />
      </EmptyState>
      <SafetyTips />
    </Screen>
  );
}
