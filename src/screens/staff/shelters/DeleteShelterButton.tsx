import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shelter } from '../../../api/shelters';
import { Button, Notice, showToast } from '../../../components/common';
import { RemovalDialog } from '../../../components/staff/RemovalDialog';
import { useLanguage } from '../../../i18n';
import { removeShelter } from '../../../queries/staffShelters';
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
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDeleted() {
    showToast(t('staffShelters.editor.deleted'));
    onDeleted();
  }

  return (
    <>
      <Button
        variant="dangerSecondary"
        icon="delete-outline"
        label={t('staffShelters.editor.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RemovalDialog
          title={t('staffShelters.editor.deleteTitle', {
            name: getShelterName(shelter, language).text,
          })}
          message={t('staffShelters.editor.deleteMessage')}
          confirmLabel={t('common.delete')}
          sendRequest={() => removeShelter(shelter.id)}
          onRemoved={handleDeleted}
          onClose={() => setIsConfirming(false)}
        >
          {shelter.isOpen && (
            <Notice
              tone="caution"
              message={t('staffShelters.editor.deleteOpen')}
            />
          )}
        </RemovalDialog>
      )}
    </>
  );
}
