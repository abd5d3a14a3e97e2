import { isAxiosError } from 'axios';

import type { Schemas } from './types';

/** A failed request, whatever its cause. */
export interface ApiError {
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  /** The problem's `code`, or `unreachable` or `unexpected` when there is no problem. */
  code: string;
  fieldErrors: Schemas['FieldError'][];
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<Schemas['Problem']> | null>(error)) {
    return { status: null, code: 'unexpected', fieldErrors: [] };
  }
  if (!error.response) {
    return { status: null, code: 'unreachable', fieldErrors: [] };
  }
  const { status, data: problem } = error.response;
  return {
    status,
    code: problem?.code ?? 'unexpected',
    fieldErrors: problem?.errors ?? [],
  };
}
