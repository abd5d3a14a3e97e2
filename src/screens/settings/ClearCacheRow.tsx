import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListRow, showToast } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useCachedData } from '../../queries/cachedData';

export function ClearCacheRow() {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { byteCount, clear } = useCachedData();
  const [isConfirming, setIsConfirming] = useState(false);

  function clearCache() {
    setIsConfirming(false);
    clear().then(
      () => showToast(t('settings.cache.cleared')),
      () => showToast(t('common.errors.unexpected'), 'error'),
    );
  }

  return (
    <>
      <ListRow
        icon="cleaning-services"
        title={t('settings.cache.title')}
        value={byteCount === undefined ? undefined : formatFileSize(byteCount)}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('settings.cache.confirmTitle')}
        message={t('settings.cache.confirmMessage')}
        confirmLabel={t('settings.cache.confirm')}
        onConfirm={clearCache}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
