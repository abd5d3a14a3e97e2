import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Notice, Screen } from '../../components/common';
import { clearOfflineCache } from '../../queries/offlineCache';

/** Replaces the navigator after a rendering error. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();

  // A cached response that cannot be rendered would fail every restart.
  const restartWithoutCache = () => {
    clearOfflineCache();
    resetErrorBoundary();
  };

  return (
    <Screen header={<></>}>
      <EmptyState
        icon="error-outline"
        tone="caution"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button
          icon="refresh"
          label={t('common.crash.restart')}
          onPress={resetErrorBoundary}
        />
        <Button
          variant="secondary"
          label={t('common.crash.restartWithoutCache')}
          onPress={restartWithoutCache}
        />
      </EmptyState>
      <Notice
        tone="emergency"
        icon="call"
        message={t('common.crash.emergencyNumbers')}
      />
    </Screen>
  );
}
