import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_AUDIO_BYTES } from '../../../broadcastEditing/audioUploadStore';
import { type PickedDocument, useServices } from '../../../services';

/** Opens the document picker, and passes on a file that the server could accept. */
export function useAudioPicker(onPick: (document: PickedDocument) => void) {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const [errorMessage, setErrorMessage] = useState<string>();

  const pickAudio = async () => {
    const document = await documentPicker.pickDocument('audio');
    if (!document) {
      return;
    }
    if ((document.sizeBytes ?? 0) > MAX_AUDIO_BYTES) {
      setErrorMessage(t('staff.audio.tooLarge'));
    } else if (!isAudio(document)) {
      setErrorMessage(t('staff.audio.unsupported'));
    } else {
      setErrorMessage(undefined);
      onPick(document);
    }
  };

  return {
    errorMessage,
    pickAudio: () =>
      void pickAudio().catch(() =>
        setErrorMessage(t('common.errors.unexpected')),
      ),
  };
}

/** Providers often omit either the extension or the type. The server checks the content. */
function isAudio({ name, mimeType }: PickedDocument): boolean {
  return (
    /\.(mp3|m4a)$/i.test(name) ||
    /^audio\/(mpeg|mp3|mp4|(x-)?m4a)$/.test(mimeType ?? '')
  );
}
