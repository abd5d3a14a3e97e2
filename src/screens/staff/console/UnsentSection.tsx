import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  type AudioUpload,
  useAudioUploadStore,
} from '../../../broadcastEditing/audioUploadStore';
import {
  type LocalDraft,
  useLocalDraftStore,
} from '../../../broadcastEditing/localDraftStore';
import { ListGroup, ListRow, Section } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';

/** The text and the recordings that the server has not confirmed. */
export function UnsentSection() {
  const { t } = useTranslation();
  const drafts = useLocalDraftStore(state => state.drafts);
  const uploads = useAudioUploadStore(state => state.uploads);

  const rows = [
    ...drafts.map(draft => <DraftRow key={draft.id} draft={draft} />),
    ...Object.entries(uploads).flatMap(([broadcastId, upload]) =>
      upload ? (
        <UploadRow
          key={broadcastId}
          broadcastId={broadcastId}
          upload={upload}
        />
      ) : (
        []
      ),
    ),
  ];
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={t('staff.unsent.title')}>
      <ListGroup>{rows}</ListGroup>
    </Section>
  );
}

function DraftRow({ draft }: { draft: LocalDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = draft.values.titleJa.trim();
  const isUnconfirmed = draft.unconfirmedAttempts.length > 0;

  return (
    <ListRow
      icon={isUnconfirmed ? 'error-outline' : 'edit-note'}
      title={title || t('staff.unsent.untitled')}
      titleLanguage={title ? 'ja' : undefined}
      titleColor={isUnconfirmed ? 'caution' : undefined}
      subtitle={isUnconfirmed ? t('staff.review.unconfirmed') : undefined}
      onPress={() =>
        navigation.navigate('StaffBroadcastEditor', { localDraftId: draft.id })
      }
    />
  );
}

interface UploadRowProps {
  broadcastId: string;
  upload: AudioUpload;
}

function UploadRow({ broadcastId, upload }: UploadRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();

  return (
    <ListRow
      icon={upload.error ? 'error-outline' : 'audio-file'}
      title={upload.document.name}
      titleColor={upload.error ? 'caution' : undefined}
      subtitle={
        upload.error
          ? t('staff.audio.failed')
          : t('staff.audio.uploading', {
              percent: formatNumber(upload.progress, { style: 'percent' }),
            })
      }
      onPress={() => navigation.navigate('StaffBroadcast', { broadcastId })}
    />
  );
}
