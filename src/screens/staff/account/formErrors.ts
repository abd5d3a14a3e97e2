import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { toApiError } from '../../../api/errors';
import { getAccountErrorMessage } from '../../../i18n/accountErrorMessage';

/**
 * Shows `error` beside the field that `fieldsByCode` names for its code, and
 * otherwise as the form's `root` error.
 */
export function setSubmitError<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  error: unknown,
  fieldsByCode: Partial<Record<string, FieldPath<Values>>>,
): void {
  const field = fieldsByCode[toApiError(error).code];
  setError(
    field ?? 'root',
    { message: getAccountErrorMessage(error) },
    { shouldFocus: field !== undefined },
  );
}
