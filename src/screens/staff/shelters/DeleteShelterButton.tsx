import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '../../../api/errors';
import type { Shelter } from '../../../api/shelters';
import {
  Button,
  ConfirmDialog,
  FieldError,
  Notice,
  showToast,
} from '../../../components/common';
import { useLanguage } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useDeleteShelter } from '../../../queries/staffShelters';
import { getShelterName } from '../../../shelters/shelterName';

interface DeleteShelterButtonProps {
  shelter: Shelter;
  onDeleted: () => void;
}

export function DeleteShelterButton({
  shelter,
  onDeleted,
}: DeleteShelterButtonProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const deleteShelter = useDeleteShelter();
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog() {
    deleteShelter.reset();
    setIsConfirming(true);
  }

  function handleDeleted() {
    setIsConfirming(false);
    showToast(t('staffShelters.editor.deleted'), 'success');
    onDeleted();
  }

  return (
    <>
      <Button
        variant="dangerSecondary"
        icon="delete-outline"
        label={t('staffShelters.editor.delete')}
        onPress={openDialog}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('staffShelters.editor.deleteTitle', {
          name: getShelterName(shelter, language).text,
        })}
        message={t('staffShelters.editor.deleteMessage')}
        confirmLabel={t('common.delete')}
        isBusy={deleteShelter.isPending}
        onConfirm={() =>
          deleteShelter.mutate(shelter.id, { onSuccess: handleDeleted })
        }
        onCancel={() => setIsConfirming(false)}
      >
        {shelter.isOpen && (
          <Notice
            tone="caution"
            message={t('staffShelters.editor.deleteOpen')}
          />
        )}
        {deleteShelter.error && (
          <FieldError
            message={getErrorMessage(toApiError(deleteShelter.error))}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
