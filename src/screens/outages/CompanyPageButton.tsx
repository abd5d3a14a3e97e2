import { useTranslation } from 'react-i18next';

import { Button, showToast } from '../../components/common';
import { useServices } from '../../services';

interface CompanyPageButtonProps {
  url: string;
  variant?: 'primary' | 'secondary';
}

export function CompanyPageButton({
  url,
  variant = 'secondary',
}: CompanyPageButtonProps) {
  const { t } = useTranslation();
  const { linking } = useServices();

  return (
    <Button
      variant={variant}
      icon="open-in-new"
      label={t('outages.openCompanyPage')}
      onPress={() =>
        linking
          .openUrl(url)
          .catch(() => showToast(t('outages.cannotOpenPage', { url }), 'error'))
      }
    />
  );
}
