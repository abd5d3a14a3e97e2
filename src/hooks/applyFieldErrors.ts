import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { toApiError } from '../api/errors';

/**
 * Shows the server's field errors beside the form fields of the same path, and
 * returns whether `error` had any.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
): boolean {
  const { fieldErrors } = toApiError(error);
  fieldErrors.forEach(({ field, code }, index) =>
    setError(
      field as FieldPath<Values>,
      { type: 'server', message: code },
      { shouldFocus: index === 0 },
    ),
  );
  return fieldErrors.length > 0;
}
