import type { AxiosResponse } from 'axios';

import { apiClient } from './client';

/** A public response with what is needed to judge its age and to revalidate it. */
export interface Snapshot<Data> {
  data: Data;
  /** When `data` was last known to be true, in epoch milliseconds. */
  asOf: number;
  /** The server answered from memory because its database was unreachable. */
  isServerStale: boolean;
  etag: string | null;
}

/** Wraps `data` that the server has just sent in a live event. */
export function createSnapshot<Data>(data: Data): Snapshot<Data> {
  return { data, asOf: Date.now(), isServerStale: false, etag: null };
}

/** Gets `path`, without downloading the body when `previous` still matches. */
export async function fetchSnapshot<Data>(
  path: string,
  previous?: Snapshot<Data>,
): Promise<Snapshot<Data>> {
  const response = await apiClient.get<Data>(path, {
    headers: { 'If-None-Match': previous?.etag },
    validateStatus: status => status === 200 || status === 304,
  });
  const isUnchanged = response.status === 304;
  const data = isUnchanged ? previous?.data : response.data;
  // A Wi-Fi sign-in page answers 200 with HTML, which must not replace the cache.
  if (typeof data !== 'object' || data === null) {
    throw new Error(`GET ${path}: the response body is not a JSON object`);
  }
  const staleSince = getHeader(response, 'x-stale-since');
  return {
    data,
    asOf: staleSince ? Date.parse(staleSince) : Date.now(),
    isServerStale: staleSince !== null,
    etag: getHeader(response, 'etag'),
  };
}

function getHeader(response: AxiosResponse, name: string): string | null {
  const value: unknown = response.headers[name];
  return typeof value === 'string' && value !== '' ? value : null;
}
