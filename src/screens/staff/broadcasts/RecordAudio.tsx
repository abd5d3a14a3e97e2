import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ApiError } from '../../../api/errors';
import type { StaffBroadcast } from '../../../api/staffBroadcasts';
import {
  type AudioUpload,
  cancelAudioUpload,
  uploadAudio,
  useAudioUploadStore,
} from '../../../broadcastEditing/audioUploadStore';
import {
  Button,
  Card,
  FieldError,
  IconButton,
  InlineError,
  ListGroup,
  ListRow,
  Notice,
  ProgressBar,
  Text,
} from '../../../components/common';
import { RemovalDialog } from '../../../components/staff/RemovalDialog';
import { useFormatters } from '../../../hooks/useFormatters';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { removeBroadcastAudio } from '../../../queries/staffBroadcasts';
import { spacing } from '../../../theme';
import { formatDuration } from '../../../utils/time';
import { useAudioPicker } from './useAudioPicker';

/** A saved broadcast's recording: add, replace or remove it, with the upload's progress. */
export function RecordAudio({ broadcast }: { broadcast: StaffBroadcast }) {
  const { t } = useTranslation();
  const { id, audioUrl, audioDurationSec } = broadcast;
  const upload = useAudioUploadStore(state => state.uploads[id]);
  const picker = useAudioPicker(document => void uploadAudio(id, document));
  const [isConfirming, setIsConfirming] = useState(false);

  if (upload && !upload.error) {
    return (
      <UploadProgress upload={upload} onCancel={() => cancelAudioUpload(id)} />
    );
  }
  return (
    <>
      {upload?.error && (
        <UploadFailure
          error={upload.error}
          onRetry={() => uploadAudio(id, upload.document)}
        />
      )}
      <ListGroup>
        {audioUrl && (
          <ListRow
            icon="volume-up"
            title={t('staff.audio.attached', {
              duration: formatDuration(audioDurationSec),
            })}
            action={
              <IconButton
                icon="delete-outline"
                label={t('staff.audio.remove')}
                onPress={() => setIsConfirming(true)}
              />
            }
          />
        )}
        <ListRow
          icon="upload-file"
          title={t(audioUrl ? 'staff.audio.replace' : 'staff.audio.choose')}
          subtitle={audioUrl ? undefined : t('staff.audio.formats')}
          onPress={picker.pickAudio}
        />
      </ListGroup>
      <FieldError message={picker.errorMessage} />
      {isConfirming && (
        <RemovalDialog
          title={t('staff.audio.removeTitle')}
          message={t('staff.record.irreversible')}
          confirmLabel={t('common.delete')}
          sendRequest={() => removeBroadcastAudio(id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface UploadProgressProps {
  upload: AudioUpload;
  onCancel: () => void;
}

function UploadProgress({ upload, onCancel }: UploadProgressProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const label = t('staff.audio.uploading', {
    percent: formatNumber(upload.progress, { style: 'percent' }),
  });

  return (
    <Card style={styles.progress}>
      <Text variant="bodyStrong">{label}</Text>
      <Text variant="secondary" color="textSecondary">
        {upload.document.name}
      </Text>
      <ProgressBar progress={upload.progress} label={label} />
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </Card>
  );
}

interface UploadFailureProps {
  error: ApiError;
  onRetry: () => unknown;
}

function UploadFailure({ error, onRetry }: UploadFailureProps) {
  const { t } = useTranslation();

  // Sending the same file again cannot fix its size or format.
  if (error.status === 413 || error.status === 422) {
    return (
      <Notice
        isAlert
        tone="emergency"
        title={t('staff.audio.failed')}
        message={t(
          error.status === 413
            ? 'staff.audio.tooLarge'
            : 'staff.audio.unsupported',
        )}
      />
    );
  }
  return (
    <InlineError
      title={getErrorMessage(error)}
      message={t('staff.audio.failed')}
      onRetry={onRetry}
    />
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm } });
