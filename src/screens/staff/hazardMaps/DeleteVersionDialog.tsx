import { useTranslation } from 'react-i18next';

import { toApiError } from '../../../api/errors';
import type { HazardMap } from '../../../api/hazardMaps';
import {
  ConfirmDialog,
  FieldError,
  showToast,
} from '../../../components/common';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useDeleteHazardMap } from '../../../queries/staffHazardMaps';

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
  const deleteHazardMap = useDeleteHazardMap();
  const remainingVersion = versions.find(({ id }) => id !== version.id);

  function handleDeleted() {
    showToast(t('staffShelters.maps.deleted'), 'success');
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('staffShelters.maps.deleteTitle', { number: version.version })}
      message={
        remainingVersion
          ? t('staffShelters.maps.deleteMessage', {
              number: remainingVersion.version,
            })
          : t('staffShelters.maps.deleteLastMessage')
      }
      confirmLabel={t('common.delete')}
      isBusy={deleteHazardMap.isPending}
      onConfirm={() =>
        deleteHazardMap.mutate(version.id, { onSuccess: handleDeleted })
      }
      onCancel={onClose}
    >
      {deleteHazardMap.error && (
        <FieldError
          message={getErrorMessage(toApiError(deleteHazardMap.error))}
        />
      )}
    </ConfirmDialog>
  );
}
