import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/common';
import { useServices } from '../../services';

/** Returns a function that opens the dialler with `number` entered. */
export function useDialNumber(): (number: string) => Promise<void> {
  const { t } = useTranslation();
  const { linking } = useServices();

  return async number => {
    try {
      await linking.openUrl(`tel:${number}`);
    } catch {
      showToast(t('guide.calls.unavailable', { number }), 'error');
    }
  };
}
