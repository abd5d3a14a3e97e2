import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { PublicQueryResult } from '../../queries/publicQuery';
import { useIsOnline } from '../../queries/useIsOnline';
import { AsOfLabel } from './AsOfLabel';
import { InlineError } from './InlineError';

interface QueryStatusProps extends PropsWithChildren {
  query: PublicQueryResult<unknown>;
}

/**
 * Goes above a query's content: Retry after a failure, "as of" for stale data,
 * nothing for current data. Offline, the Screen's bar dates the cached content.
 */
export function QueryStatus({ query, children }: QueryStatusProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isOnline = useIsOnline();
  const { asOf, error, freshness, isRefreshing, refresh } = query;

  if (!isOnline && asOf) {
    return null;
  }
  if (error) {
    return (
      <InlineError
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
  return freshness === 'stale' ? <AsOfLabel asOf={asOf} /> : null;
}
