import type { ApiError } from '../../../api/errors';

export type Refusal =
  'alreadyActive' | 'levelChanged' | 'shelterChanged' | 'tooManyDistricts';

/** Returns why the server refuses a command, when repeating it cannot help. */
export function getRefusal({
  code,
  fieldErrors,
}: ApiError): Refusal | undefined {
  if (code === 'order_already_active') {
    return 'alreadyActive';
  }
  if (code === 'no_active_order' || code === 'level_not_lower') {
    return 'levelChanged';
  }
  if (fieldErrors.some(({ field }) => field === 'shelterIds')) {
    return 'shelterChanged';
  }
  if (
    fieldErrors.some(
      error => error.field === 'districtIds' && error.code === 'too_long',
    )
  ) {
    return 'tooManyDistricts';
  }
  return undefined;
}

/** Whether the reviewed text no longer matches the server's state. */
export function isReviewOutdated({ status }: ApiError): boolean {
  return status === 409 || status === 422;
}
