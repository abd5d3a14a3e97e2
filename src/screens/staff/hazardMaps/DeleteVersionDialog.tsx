import { useTranslation } from 'react-i18next';

import type { HazardMap } from '../../../api/hazardMaps';
import { showToast } from '../../../components/common';
import { RemovalDialog } from '../../../components/staff/RemovalDialog';
import { removeHazardMapVersion } from '../../../queries/staffHazardMaps';

interface DeleteVersionDialogProps {
  version: HazardMap;
  /** Every version of the same kind, newest first. */
  versions: HazardMap[];
  onClose: () => void;
}

/** Says which version residents will see once `version` is deleted. */
export function DeleteVersionDialog({
  version,
  versions,
  onClose,
}: DeleteVersionDialogProps) {
  const { t } = useTranslation();
  const remainingVersion = versions.find(({ id }) => id !== version.id);

  return (
    <RemovalDialog
      title={t('staffShelters.maps.deleteTitle', { number: version.version })}
      message={
        remainingVersion
          ? t('staffShelters.maps.deleteMessage', {
              number: remainingVersion.version,
            })
          : t('staffShelters.maps.deleteLastMessage')
      }
      confirmLabel={t('common.delete')}
      sendRequest={() => removeHazardMapVersion(version.id)}
      onRemoved={() => showToast(t('staffShelters.maps.deleted'))}
      onClose={onClose}
    />
  );
}
