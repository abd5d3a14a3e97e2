import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../components/common';

interface UnreadableMapStateProps {
  onOpenInAnotherApp: () => void;
  onRetry: () => void;
}

/** Replaces the viewer when it cannot draw a saved file. */
export function UnreadableMapState({
  onOpenInAnotherApp,
  onRetry,
}: UnreadableMapStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="broken-image"
      title={t('hazardMaps.viewer.renderFailed')}
      message={t('hazardMaps.viewer.renderFailedMessage')}
    >
      <Button
        icon="open-in-new"
        label={t('hazardMaps.viewer.openInAnotherApp')}
        onPress={onOpenInAnotherApp}
      />
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
