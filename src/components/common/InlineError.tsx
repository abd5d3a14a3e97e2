import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../queries/useIsOnline';
import { Button } from './Button';
import { Notice } from './Notice';

interface InlineErrorProps extends PropsWithChildren {
  /** Replaces "Can't reach the town's server" while the device is online. */
  title?: string;
  message?: string;
  onRetry: () => unknown;
  isRetrying?: boolean;
}

/** Reports a failed request, with Retry. Its children are further buttons. */
export function InlineError({
  title,
  message,
  onRetry,
  isRetrying,
  children,
}: InlineErrorProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Notice
      isAlert
      tone="caution"
      icon={isOnline ? 'error-outline' : 'cloud-off'}
      title={
        isOnline
          ? (title ?? t('common.serverUnreachable'))
          : t('common.noConnection')
      }
      message={message}
    >
      <Button
        icon="refresh"
        label={t('common.retry')}
        isBusy={isRetrying}
        onPress={onRetry}
      />
      {children}
    </Notice>
  );
}
