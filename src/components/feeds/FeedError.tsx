import type { PropsWithChildren } from 'react';

import type { PublicQueryResult } from '../../queries/publicQuery';
import { QueryError } from '../common';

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
  const { error } = query;

  if (!error && !isBackup) {
    return null;
  }
  const isServerError = error !== null && error.code !== 'upstream_unavailable';
  return (
    <QueryError
      query={query}
      title={isServerError ? undefined : providerErrorTitle}
    >
      {children}
    </QueryError>
  );
}
