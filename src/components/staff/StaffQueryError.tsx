import type { UseQueryResult } from '@tanstack/react-query';

import { toApiError } from '../../api/errors';
import { getErrorMessage } from '../../i18n/errorMessages';
import { InlineError } from '../common';

interface StaffQueryErrorProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & {
    refetch: () => unknown;
  };
  message?: string;
}

/** Shows a staff query's failure with Retry, and nothing otherwise. */
export function StaffQueryError({ query, message }: StaffQueryErrorProps) {
  if (!query.error) {
    return null;
  }
  return (
    <InlineError
      title={getErrorMessage(toApiError(query.error))}
      message={message}
      isRetrying={query.isFetching}
      onRetry={query.refetch}
    />
  );
}
