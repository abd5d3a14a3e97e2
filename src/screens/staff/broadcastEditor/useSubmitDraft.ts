import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { uploadSelectedAudio } from '../../../broadcastEditing/audioUploadStore';
import type {
  LocalDraft,
  SaveAttempt,
} from '../../../broadcastEditing/localDraftStore';
import { submitLocalDraft } from '../../../broadcastEditing/submitLocalDraft';
import { showToast } from '../../../components/common';
import type { RouteName } from '../../../navigation/routes';
import { cacheSavedBroadcast } from '../../../queries/staffBroadcasts';

const RETURN_ROUTES: string[] = [
  'Home',
  'StaffConsole',
  'StaffBroadcasts',
] satisfies RouteName[];

export type SubmitMutation = ReturnType<typeof useSubmitDraft>;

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

/**
 * Replaces the template, editor and review screens with a broadcast's record,
 * so that Back cannot return to text that was already sent. It does nothing if
 * the editor was closed while the request was pending.
 */
export function useOpenRecord() {
  const navigation = useNavigation();

  return (broadcastId: string) => {
    const routes = navigation.getState()?.routes ?? [];
    if (!routes.some(({ name }) => name === 'StaffBroadcastEditor')) {
      return;
    }
    const returnIndex = routes
      .map(({ name }) => RETURN_ROUTES.includes(name))
      .lastIndexOf(true);
    navigation.dispatch(
      CommonActions.reset({
        index: returnIndex + 1,
        routes: [
          ...routes
            .slice(0, returnIndex + 1)
            .map(({ key, name, params }) => ({ key, name, params })),
          { name: 'StaffBroadcast', params: { broadcastId } },
        ],
      }),
    );
  };
}
