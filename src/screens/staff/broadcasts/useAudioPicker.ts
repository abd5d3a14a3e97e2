import { useTranslation } from 'react-i18next';

import { MAX_AUDIO_BYTES } from '../../../broadcastEditing/audioUploadStore';
import { usePickDocument } from '../../../hooks/usePickDocument';
import type { PickedDocument } from '../../../services';

/** Opens the document picker, and passes on a file that the server could accept. */
export function useAudioPicker(onPick: (document: PickedDocument) => void) {
  const { t } = useTranslation();
  const { document, isTooLarge, pickDocument } = usePickDocument(
    'audio',
    MAX_AUDIO_BYTES,
    picked => isAudio(picked) && onPick(picked),
  );
  const formatError =
    document && !isAudio(document) ? t('staff.audio.unsupported') : undefined;

  return {
    errorMessage: isTooLarge ? t('staff.audio.tooLarge') : formatError,
    pickAudio: () => void pickDocument(),
  };
}

/** Providers often omit either the extension or the type. The server checks the content. */
function isAudio({ name, mimeType }: PickedDocument): boolean {
  return (
    /\.(mp3|m4a)$/i.test(name) ||
    /^audio\/(mpeg|mp3|mp4|(x-)?m4a)$/.test(mimeType ?? '')
  );
}
