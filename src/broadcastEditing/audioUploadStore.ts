import { create } from 'zustand';

import { type ApiError, toApiError } from '../api/errors';
import { uploadBroadcastAudio } from '../api/staffBroadcasts';
import { cacheSavedBroadcast } from '../queries/staffBroadcasts';
import type { PickedDocument } from '../services';

export const MAX_AUDIO_BYTES = 10 * 1024 * 1024;

export interface AudioUpload {
  document: PickedDocument;
  /** The transferred fraction, from 0 to 1. */
  progress: number;
  error: ApiError | null;
  abortController: AbortController;
}

interface AudioUploadState {
  /** By local draft id: the files that wait for their text to be saved. */
  selections: Partial<Record<string, PickedDocument>>;
  /** By broadcast id. An upload continues when its screen closes. */
  uploads: Partial<Record<string, AudioUpload>>;
}

export const useAudioUploadStore = create<AudioUploadState>(() => ({
  selections: {},
  uploads: {},
}));

export function selectAudio(
  localDraftId: string,
  document: PickedDocument | undefined,
): void {
  useAudioUploadStore.setState(({ selections }) => ({
    selections: { ...selections, [localDraftId]: document },
  }));
}

/** Uploads the file that was selected in the editor, if there is one. */
export function uploadSelectedAudio(
  localDraftId: string,
  broadcastId: string,
): void {
  const document = useAudioUploadStore.getState().selections[localDraftId];
  if (document) {
    selectAudio(localDraftId, undefined);
    void uploadAudio(broadcastId, document);
  }
}

/** Never rejects: a failure stays in the store, with its file for a retry. */
export async function uploadAudio(
  broadcastId: string,
  document: PickedDocument,
): Promise<void> {
  cancelAudioUpload(broadcastId);
  const abortController = new AbortController();
  const upload = { document, progress: 0, error: null, abortController };
  const reportState = (state: AudioUpload | undefined) => {
    if (!abortController.signal.aborted) {
      setUpload(broadcastId, state);
    }
  };

  reportState(upload);
  try {
    const broadcast = await uploadBroadcastAudio(broadcastId, {
      document,
      signal: abortController.signal,
      onProgress: progress => reportState({ ...upload, progress }),
    });
    cacheSavedBroadcast(broadcast);
    reportState(undefined);
  } catch (error) {
    reportState({ ...upload, error: toApiError(error) });
  }
  // axios throttles progress events, so one can arrive after the outcome.
  abortController.abort();
}

export function cancelAudioUpload(broadcastId: string): void {
  useAudioUploadStore.getState().uploads[broadcastId]?.abortController.abort();
  setUpload(broadcastId, undefined);
}

function setUpload(broadcastId: string, upload: AudioUpload | undefined): void {
  useAudioUploadStore.setState(({ uploads }) => ({
    uploads: { ...uploads, [broadcastId]: upload },
  }));
}
