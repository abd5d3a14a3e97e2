import { useTranslation } from 'react-i18next';

import {
  selectAudio,
  useAudioUploadStore,
} from '../../../broadcastEditing/audioUploadStore';
import type { LocalDraft } from '../../../broadcastEditing/localDraftStore';
import {
  FieldError,
  IconButton,
  ListGroup,
  ListRow,
  Section,
} from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAudioPicker } from '../broadcasts/useAudioPicker';

/** Selects a recording. It is uploaded after the text is saved, so urgent text never waits for it. */
export function AudioField({ draft }: { draft: LocalDraft }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const document = useAudioUploadStore(state => state.selections[draft.id]);
  const picker = useAudioPicker(picked => selectAudio(draft.id, picked));
  const hasAudio = draft.base?.hasAudio ?? false;

  return (
    <Section
      title={t('staff.audio.title')}
      note={t(hasAudio ? 'staff.audio.keptNote' : 'staff.audio.afterTextNote')}
    >
      <ListGroup>
        {document ? (
          <ListRow
            icon="audio-file"
            title={document.name}
            subtitle={
              document.sizeBytes === null
                ? undefined
                : formatFileSize(document.sizeBytes)
            }
            action={
              <IconButton
                icon="close"
                label={t('staff.audio.remove')}
                onPress={() => selectAudio(draft.id, undefined)}
              />
            }
          />
        ) : (
          <ListRow
            icon="upload-file"
            title={t(hasAudio ? 'staff.audio.replace' : 'staff.audio.choose')}
            subtitle={t('staff.audio.formats')}
            onPress={picker.pickAudio}
          />
        )}
      </ListGroup>
      <FieldError message={picker.errorMessage} />
    </Section>
  );
}
