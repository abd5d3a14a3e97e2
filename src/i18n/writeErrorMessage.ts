import type { ApiError } from '../api/errors';
import { getErrorMessage } from './errorMessages';

/**
 * Returns why a staff write failed. An expired session gives no message: the
 * sign-in form says so, and the screen is visible again only after signing in.
 */
export function getWriteErrorMessage(error: ApiError): string | undefined {
  return error.status === 401 ? undefined : getErrorMessage(error);
}
