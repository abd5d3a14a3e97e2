import i18next from 'i18next';

import type { ApiError } from '../../../api/errors';
import type { Schemas } from '../../../api/types';

const FILE_ERROR_CODES = [
  'missing_columns',
  'no_rows',
  'invalid_quote',
  'too_many_rows',
  'too_many_columns',
  'expanded_too_large',
  'unsupported_encoding',
  'unsupported_format',
] as const;

/** The fields that an import can change, with the label of each. */
const CHANGED_FIELD_LABELS = {
  nameKana: 'nameKana',
  names: 'names',
  addressJa: 'addressJa',
  designations: 'designations',
  lat: 'position',
  lon: 'position',
  capacity: 'capacity',
  hazards: 'hazards',
} as const;

/** Returns why the server refused a file, or undefined if the request failed for another reason. */
export function getFileErrorMessage({
  status,
  fieldErrors: [fieldError],
}: ApiError): string | undefined {
  if (status === 413) {
    return i18next.t('staffShelters.import.fileErrors.too_large');
  }
  const code = FILE_ERROR_CODES.find(known => known === fieldError?.code);
  return (
    code &&
    i18next.t(`staffShelters.import.fileErrors.${code}`, {
      parameter: fieldError?.parameter ?? '',
    })
  );
}

export function getProblemMessage({
  code,
  column,
  value,
}: Schemas['ShelterImportProblem']): string {
  return i18next.t(`staffShelters.import.problems.${code}`, { column, value });
}

export function listChangedFieldLabels(
  changedFields: readonly string[],
): string[] {
  const labels = Object.entries(CHANGED_FIELD_LABELS)
    .filter(([field]) => changedFields.includes(field))
    .map(([, label]) => i18next.t(`staffShelters.fields.${label}`));
  return [...new Set(labels)];
}
