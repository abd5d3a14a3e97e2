import { useTranslation } from 'react-i18next';

import { toApiError } from '../../../api/errors';
import type { Schemas } from '../../../api/types';
import {
  Button,
  EmptyState,
  FieldError,
  InlineError,
  Notice,
  ProgressBar,
  Screen,
  showToast,
} from '../../../components/common';
import { usePickDocument } from '../../../hooks/usePickDocument';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { getWriteErrorMessage } from '../../../i18n/writeErrorMessage';
import type { ScreenProps } from '../../../navigation/routes';
import {
  useImportShelters,
  usePreviewShelterImport,
} from '../../../queries/staffShelters';
import { getFileErrorMessage } from './importMessages';
import { ImportPreview } from './ImportPreview';

const MAX_FILE_BYTES = 5 * 1024 * 1024;

export function StaffShelterImportScreen({
  navigation,
}: ScreenProps<'StaffShelterImport'>) {
  const { t } = useTranslation();
  const preview = usePreviewShelterImport();
  const importShelters = useImportShelters();
  const { document, isTooLarge, pickDocument } = usePickDocument(
    'spreadsheet',
    MAX_FILE_BYTES,
    picked => {
      importShelters.reset();
      preview.mutate(picked);
    },
  );
  const title = t('staffShelters.import.title');

  function handleImported(report: Schemas['ShelterImportReport']) {
    const counts = {
      added: countRows(report, 'add'),
      updated: countRows(report, 'update'),
    };
    showToast(t('staffShelters.import.done', counts));
    navigation.goBack();
  }

  if (document && !isTooLarge && preview.data) {
    const changeCount =
      countRows(preview.data, 'add') + countRows(preview.data, 'update');
    return (
      <Screen
        isScrollable={false}
        title={title}
        footer={
          <>
            {importShelters.error && (
              <FieldError
                message={getWriteErrorMessage(toApiError(importShelters.error))}
              />
            )}
            <Button
              label={
                changeCount > 0
                  ? t('staffShelters.import.save', { number: changeCount })
                  : t('staffShelters.import.nothingToSave')
              }
              isDisabled={changeCount === 0}
              isBusy={importShelters.isPending}
              onPress={() =>
                importShelters.mutate(document, { onSuccess: handleImported })
              }
            />
          </>
        }
      >
        <ImportPreview
          fileName={document.name}
          report={preview.data}
          onChooseFile={pickDocument}
        />
      </Screen>
    );
  }

  const error = preview.error && toApiError(preview.error);
  const fileErrorMessage = isTooLarge
    ? t('staffShelters.import.fileErrors.too_large')
    : error && getFileErrorMessage(error);

  return (
    <Screen
      title={title}
      footer={
        <>
          {preview.isPending && (
            <ProgressBar
              progress={preview.progress}
              label={t('staffShelters.import.checking')}
            />
          )}
          <Button
            icon="folder-open"
            label={
              preview.isPending
                ? t('staffShelters.import.checking')
                : t('staffShelters.import.choose')
            }
            isBusy={preview.isPending}
            onPress={pickDocument}
          />
        </>
      }
    >
      {fileErrorMessage && (
        <Notice
          isAlert
          tone="emergency"
          title={document?.name}
          message={fileErrorMessage}
        />
      )}
      {error && document && !fileErrorMessage && (
        <InlineError
          title={getErrorMessage(error)}
          onRetry={() => preview.mutate(document)}
        />
      )}
      <EmptyState
        icon="table-view"
        tone="info"
        title={t('staffShelters.import.introTitle')}
        message={t('staffShelters.import.introMessage')}
      />
      <Notice message={t('staffShelters.import.introNote')} />
    </Screen>
  );
}

function countRows(
  { rows }: Schemas['ShelterImportReport'],
  action: Schemas['ShelterImportAction'],
): number {
  return rows.filter(row => row.action === action).length;
}
