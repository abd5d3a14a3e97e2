import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { PublicQueryResult } from '../../queries/publicQuery';
import { useIsOnline } from '../../queries/useIsOnline';
import { InlineError, QueryStatus } from '../common';

interface FeedErrorProps extends PropsWithChildren {
  query: PublicQueryResult<unknown>;
  /** The title when the town's server answers but its provider does not. */
  providerErrorTitle: string;
  /** The server answered with data that the provider has not confirmed. */
  isBackup?: boolean;
}

/** Says which link in the chain failed, with Retry. Its children are further buttons. */
export function FeedError({
  query,
  providerErrorTitle,
  isBackup = false,
  children,
}: FeedErrorProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isOnline = useIsOnline();
  const { asOf, error, isRefreshing, refresh } = query;
  const isProviderError = error
    ? error.code === 'upstream_unavailable'
    : isBackup;

  if (!isOnline || !isProviderError) {
    return error && <QueryStatus query={query}>{children}</QueryStatus>;
  }
  return (
    <InlineError
      title={providerErrorTitle}
      message={
        asOf
          ? t('common.showingSaved', { time: formatTimestamp(asOf) })
          : undefined
      }
      isRetrying={isRefreshing}
      onRetry={refresh}
    >
      {children}
    </InlineError>
  );
}
