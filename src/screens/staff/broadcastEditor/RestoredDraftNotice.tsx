import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  deleteLocalDraft,
  type LocalDraft,
} from '../../../broadcastEditing/localDraftStore';
import { Button, ConfirmDialog, Notice } from '../../../components/common';
import type { RouteParams } from '../../../navigation/routes';

/** Offers to discard restored text, or to keep it for later and start another broadcast. */
export function RestoredDraftNotice({ draft }: { draft: LocalDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [mayHaveBeenSent] = useState(draft.unconfirmedAttempts.length > 0);

  const replaceEditor = (params: RouteParams['StaffBroadcastEditor']) =>
    navigation.dispatch(StackActions.replace('StaffBroadcastEditor', params));

  const discardDraft = () => {
    setIsConfirming(false);
    deleteLocalDraft(draft.id);
    replaceEditor(
      draft.base ? { broadcastId: draft.base.broadcastId } : { isBlank: true },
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
          variant="dangerSecondary"
          label={t('staff.unsent.discard')}
          onPress={() => setIsConfirming(true)}
        />
        {draft.base === null && (
          <Button
            variant="secondary"
            label={t('staff.broadcasts.new')}
            onPress={() => replaceEditor({ isBlank: true })}
          />
        )}
      </Notice>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('staff.unsent.discardTitle')}
        message={t('staff.record.irreversible')}
        confirmLabel={t('staff.unsent.discard')}
        onConfirm={discardDraft}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
