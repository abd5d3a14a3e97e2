import i18next from 'i18next';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApiError, toApiError } from '../../../api/errors';
import type { HazardMapKind } from '../../../api/hazardMaps';
import {
  Button,
  Dialog,
  FieldError,
  Notice,
  ProgressBar,
  showToast,
} from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { getWriteErrorMessage } from '../../../i18n/writeErrorMessage';
import { useUploadHazardMap } from '../../../queries/staffHazardMaps';
import type { PickedDocument } from '../../../services';

interface UploadDialogProps {
  kind: HazardMapKind;
  document: PickedDocument;
  isTooLarge: boolean;
  onClose: () => void;
}

/** Confirms, uploads and publishes `document`. Cancelling aborts the upload. */
export function UploadDialog({
  kind,
  document,
  isTooLarge,
  onClose,
}: UploadDialogProps) {
  const { t } = useTranslation();
  const { formatFileSize, formatNumber } = useFormatters();
  const upload = useUploadHazardMap();
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController>(null);

  const error = upload.error && toApiError(upload.error);
  const fileErrorMessage = isTooLarge
    ? t('staffShelters.maps.tooLarge')
    : error && getFileErrorMessage(error);
  const progressLabel = t('staffShelters.maps.uploading', {
    percent: formatNumber(progress, { style: 'percent' }),
  });

  function startUpload() {
    abortController.current = new AbortController();
    setProgress(0);
    upload.mutate(
      {
        kind,
        document,
        signal: abortController.current.signal,
        onProgress: setProgress,
      },
      { onSuccess: handlePublished },
    );
  }

  function handlePublished() {
    showToast(t('staffShelters.maps.published'));
    onClose();
  }

  function cancelUpload() {
    abortController.current?.abort();
    onClose();
  }

  return (
    <Dialog
      isVisible
      title={t(`hazardMaps.name.${kind}`)}
      message={
        fileErrorMessage ? undefined : t('staffShelters.maps.publishMessage')
      }
      footer={
        <>
          {upload.isPending && (
            <ProgressBar progress={progress} label={progressLabel} />
          )}
          <FieldError
            message={
              fileErrorMessage ??
              (error ? getWriteErrorMessage(error) : undefined)
            }
          />
          {!fileErrorMessage && (
            <Button
              label={
                upload.isPending
                  ? progressLabel
                  : t('staffShelters.maps.publish')
              }
              isBusy={upload.isPending}
              onPress={startUpload}
            />
          )}
          <Button
            variant="secondary"
            label={fileErrorMessage ? t('common.close') : t('common.cancel')}
            onPress={cancelUpload}
          />
        </>
      }
      onCancel={cancelUpload}
    >
      <Notice
        tone="neutral"
        icon="description"
        title={document.name}
        message={
          document.sizeBytes === null
            ? undefined
            : formatFileSize(document.sizeBytes)
        }
      />
    </Dialog>
  );
}

/** Returns why the server refused the file, or undefined if another attempt may succeed. */
function getFileErrorMessage({
  status,
  fieldErrors,
}: ApiError): string | undefined {
  if (status === 413) {
    return i18next.t('staffShelters.maps.tooLarge');
  }
  switch (fieldErrors[0]?.code) {
    case 'unsupported_format':
      return i18next.t('staffShelters.maps.unsupported');
    case 'damaged_file':
      return i18next.t('staffShelters.maps.damaged');
    default:
      return undefined;
  }
}
