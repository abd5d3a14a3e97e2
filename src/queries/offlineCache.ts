import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, type Query } from '@tanstack/react-query';
import {
  persistQueryClient,
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage, Unsubscribe } from '../services';
import { createChunkedStorage } from './chunkedStorage';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

/** A change to the shape of a cached response raises this and adds a migration. */
const FORMAT_VERSION = '1';
const SAVE_INTERVAL_MS = 250;

let deviceStorage: KeyValueStorage | null = null;

/** Restores the public queries from `storage`, then saves them on every change. */
export async function restoreOfflineCache(
  storage: KeyValueStorage,
): Promise<Unsubscribe> {
  deviceStorage = storage;
  const [stopSaving, restoration] = persistQueryClient(
    createPersistOptions(storage),
  );
  // The library has discarded an unreadable cache, and the app starts without it.
  await restoration.catch(() => undefined);
  return stopSaving;
}

/** Saves now. A background task calls this before the system suspends it. */
export async function saveOfflineCache(): Promise<void> {
  if (deviceStorage) {
    // A persister of its own, because a throttled one resolves before it writes.
    await persistQueryClientSave(createPersistOptions(deviceStorage));
  }
}

/** Forgets every public response except the evacuation orders. */
export function clearOfflineCache(): void {
  // The promise covers the refetch of mounted queries, which report their own errors.
  void queryClient.resetQueries({ predicate: isClearableQuery });
}

/** Returns the approximate size of what `clearOfflineCache` forgets. */
export function getOfflineCacheByteCount(): number {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: isClearableQuery,
  });
  const text = queries.map(query => JSON.stringify(query.state.data)).join('');
  return new Blob([text]).size;
}

function createPersistOptions(
  storage: KeyValueStorage,
): PersistQueryClientOptions {
  return {
    queryClient,
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: isStoredQuery,
      shouldDehydrateMutation: () => false,
    },
    persister: createAsyncStoragePersister({
      storage: createChunkedStorage(storage),
      key: 'offlineCache',
      throttleTime: SAVE_INTERVAL_MS,
      serialize: serializeWithoutErrors,
    }),
  };
}

/** Includes a query whose last refresh failed, which the library's default drops. */
function isStoredQuery({ queryKey, state }: Query): boolean {
  return queryKey[0] === queryKeys.allPublic[0] && state.data !== undefined;
}

function isClearableQuery(query: Query): boolean {
  return isStoredQuery(query) && query.queryKey[1] !== 'evacuationOrders';
}

function serializeWithoutErrors(client: PersistedClient): string {
  const queries = client.clientState.queries.map(query => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
