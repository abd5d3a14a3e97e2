import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { PublicQueryResult } from '../../queries/publicQuery';
import { useIsOnline } from '../../queries/useIsOnline';
import { AsOfLabel } from './AsOfLabel';
import { InlineError } from './InlineError';

interface QueryStatusProps {
  query: PublicQueryResult<unknown>;
}

/**
 * Goes above a query's content: Retry after a failure, "as of" for stale data,
 * nothing for current data. Offline, the Screen's bar dates the cached content.
 */
export function QueryStatus({ query }: QueryStatusProps) {
  const isOnline = useIsOnline();

  if (query.error) {
    return <QueryError query={query} />;
  }
  return isOnline && query.freshness === 'stale' ? (
    <AsOfLabel asOf={query.asOf} />
  ) : null;
}

interface QueryErrorProps extends QueryStatusProps, PropsWithChildren {
  /** Replaces "Can't reach the town's server" while the device is online. */
  title?: string;
}

/** Reports that `query` could not be refreshed, with Retry. Its children are further buttons. */
export function QueryError({ query, title, children }: QueryErrorProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isOnline = useIsOnline();
  const { asOf, isRefreshing, refresh } = query;

  if (!isOnline && asOf) {
    return null;
  }
  return (
    <InlineError
      title={title}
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
