import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { PickedDocument } from '../services';
import { apiClient } from './client';

/** The server's own limit for one transfer. */
const UPLOAD_TIMEOUT_MS = minutesToMilliseconds(15);

export interface UploadOptions {
  document: PickedDocument;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

interface UploadRequest extends UploadOptions {
  method: 'POST' | 'PUT';
  path: string;
  params?: Record<string, string>;
  idempotencyKey?: string;
}

/** Sends `document` as the multipart field `file` and returns the response body. */
export async function uploadDocument<Result>({
  method,
  path,
  params,
  idempotencyKey,
  document,
  onProgress,
  signal,
}: UploadRequest): Promise<Result> {
  const formData = new FormData();
  document.appendTo(formData, 'file');
  const response = await apiClient.request<Result>({
    method,
    url: path,
    params,
    data: formData,
    headers: {
      // React Native adds the boundary. Without this, axios declares a URL-encoded form.
      'Content-Type': 'multipart/form-data',
      'Idempotency-Key': idempotencyKey,
    },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return response.data;
}
