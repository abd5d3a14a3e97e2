import i18next from 'i18next';

import { toApiError } from '../api/errors';
import { getErrorMessage, getFieldErrorMessage } from './errorMessages';

const accountErrorCodes = [
  'email_taken',
  'incorrect_password',
  'invalid_code',
  'last_admin',
  'mail_unavailable',
  'too_many_attempts',
] as const;

/** Returns the message for a failed account or password request. */
export function getAccountErrorMessage(error: unknown): string {
  const apiError = toApiError(error);
  const [fieldError] = apiError.fieldErrors;
  if (fieldError) {
    return getFieldErrorMessage(
      fieldError.field === 'email' ? 'invalid_email' : fieldError.code,
    );
  }
  const code = accountErrorCodes.find(known => known === apiError.code);
  return code
    ? i18next.t(`staffAccounts.errors.${code}`)
    : getErrorMessage(apiError);
}
