import type { ApiError } from './errors';

/** Returns whether a write that failed with this error may have taken effect. */
export function isOutcomeUnknown({ status }: ApiError): boolean {
  return status === null || status >= 500;
}
