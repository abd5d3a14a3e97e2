import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** The one HTTP client. `bootstrap` sets its base URL. */
export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

/** Returns the absolute URL of `path`, such as a broadcast's `audioUrl`. */
export function resolveServerUrl(path: string): string {
  return apiClient.getUri({ url: path });
}
