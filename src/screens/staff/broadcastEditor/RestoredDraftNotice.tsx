import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  deleteLocalDraft,
  type LocalDraft,
} from '../../../broadcastEditing/localDraftStore';
import { Button, ConfirmDialog, Notice } from '../../../components/common';

export function RestoredDraftNotice({ draft }: { draft: LocalDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [mayHaveBeenSent] = useState(draft.unconfirmedAttempts.length > 0);

  const discard = () => {
    setIsConfirming(false);
    deleteLocalDraft(draft.id);
    navigation.dispatch(
      StackActions.replace('StaffBroadcastEditor', {
        broadcastId: draft.base?.broadcastId,
      }),
    );
  };

  return (
    <>
      <Notice
        icon="restore"
        tone={mayHaveBeenSent ? 'caution' : 'info'}
        title={t('staff.unsent.restored')}
        message={mayHaveBeenSent ? t('staff.problem.unconfirmed') : undefined}
      >
        <Button
          variant="secondary"
          label={t('staff.unsent.discard')}
          onPress={() => setIsConfirming(true)}
        />
      </Notice>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('staff.unsent.discardTitle')}
        message={t('staff.record.irreversible')}
        confirmLabel={t('staff.unsent.discard')}
        onConfirm={discard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
