import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { uploadSelectedAudio } from '../../../broadcastEditing/audioUploadStore';
import type {
  LocalDraft,
  SaveAttempt,
} from '../../../broadcastEditing/localDraftStore';
import { submitLocalDraft } from '../../../broadcastEditing/submitLocalDraft';
import { showToast } from '../../../components/common';
import { cacheSavedBroadcast } from '../../../queries/staffBroadcasts';
import { useOpenRecord } from './useOpenRecord';

/** Saves a draft's text, then starts its audio upload and opens the record. */
export function useSubmitDraft(status: SaveAttempt['status']) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();

  return useMutation({
    mutationFn: (draft: LocalDraft) => submitLocalDraft(draft, status),
    onSuccess: (result, draft) => {
      if (result.outcome !== 'saved') {
        return;
      }
      const message = draft.base?.isPublished ? 'corrected' : status;
      cacheSavedBroadcast(result.broadcast);
      uploadSelectedAudio(draft.id, result.broadcast.id);
      showToast(t(`staff.editor.saved.${message}`));
      openRecord(result.broadcast.id);
    },
  });
}
