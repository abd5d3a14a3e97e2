import { onlineManager } from '@tanstack/react-query';
import i18next from 'i18next';

import type { ApiError } from '../api/errors';

const ERROR_CODE_PATTERN = /^[a-z_]*$/;

/** Returns a general message for a failed request. */
export function getErrorMessage({ status, code }: ApiError): string {
  if (code === 'unreachable' && !onlineManager.isOnline()) {
    return i18next.t('common.noConnection');
  }
  if (code === 'unreachable' || (status !== null && status >= 500)) {
    return i18next.t('common.serverUnreachable');
  }
  if (code === 'version_conflict') {
    return i18next.t('common.errors.conflict');
  }
  switch (status) {
    case 401:
      return i18next.t('common.errors.signedOut');
    case 403:
      return i18next.t('common.errors.forbidden');
    case 404:
      return i18next.t('common.errors.notFound');
    case 413:
      return i18next.t('common.errors.tooLarge');
    case 422:
      return i18next.t('common.errors.invalid');
    case 429:
      return i18next.t('common.errors.tooManyAttempts');
    default:
      return i18next.t('common.errors.unexpected');
  }
}

/**
 * Translates a `FieldError.code`. Any other `codeOrMessage` is text that its
 * form has already translated, and is returned unchanged.
 */
export function getFieldErrorMessage(
  codeOrMessage = '',
  limit?: number,
): string {
  switch (codeOrMessage) {
    case 'required':
      return i18next.t('common.fieldErrors.required');
    case 'too_long':
      return limit
        ? i18next.t('common.fieldErrors.tooLongWithLimit', { limit })
        : i18next.t('common.fieldErrors.tooLong');
    case 'too_short':
      return i18next.t('common.fieldErrors.tooShort');
    case 'out_of_range':
      return i18next.t('common.fieldErrors.outOfRange');
    case 'invalid_email':
      return i18next.t('common.fieldErrors.invalidEmail');
    default:
      return ERROR_CODE_PATTERN.test(codeOrMessage)
        ? i18next.t('common.fieldErrors.invalid')
        : codeOrMessage;
  }
}
