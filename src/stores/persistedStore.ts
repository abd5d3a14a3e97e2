import type { ZodType } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import {
  createJSONStorage,
  persist,
  type StateStorage,
} from 'zustand/middleware';

import type { KeyValueStorage } from '../services';

interface PersistedStoreOptions<State> {
  name: string;
  version: number;
  /** Stored state that does not match is replaced by `initialState`. */
  schema: ZodType<State>;
  initialState: State;
  /** Converts the state that an earlier `version` stored. */
  migrate?: (storedState: unknown, storedVersion: number) => unknown;
}

const KEY_PREFIX = 'store.';

const rehydrateCallbacks: (() => void)[] = [];
const storedValues = new Map<string, string>();
let deviceStorage: KeyValueStorage | null = null;

/**
 * Reads come from memory, because Metro loads a module on first use: a store
 * that is created after start-up must have its state before its first render.
 */
const stateStorage: StateStorage = {
  getItem: key => storedValues.get(key) ?? null,
  setItem: (key, value) => deviceStorage?.setItem(key, value),
  removeItem: key => deviceStorage?.removeItem(key),
};

/** Creates a zustand store whose state is versioned and kept on the device. */
export function createPersistedStore<State extends object>({
  name,
  version,
  schema,
  initialState,
  migrate = storedState => storedState,
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: KEY_PREFIX + name,
      version,
      migrate,
      storage: createJSONStorage(() => stateStorage),
      merge: storedState => schema.safeParse(storedState).data ?? initialState,
    }),
  );
  rehydrateCallbacks.push(() => void store.persist.rehydrate());
  return store;
}

/**
 * Loads every persisted store from `storage`, which then receives all changes.
 * When it cannot be read at all, the app runs from memory and overwrites nothing.
 */
export async function restoreStores(storage: KeyValueStorage): Promise<void> {
  const allKeys = await storage.getAllKeys().catch(() => null);
  const storeKeys = allKeys?.filter(key => key.startsWith(KEY_PREFIX)) ?? [];
  storedValues.clear();
  // An unreadable value leaves its store in the initial state.
  await Promise.allSettled(
    storeKeys.map(async key => {
      const value = await storage.getItem(key);
      if (value !== null) {
        storedValues.set(key, value);
      }
    }),
  );
  deviceStorage = allKeys ? storage : null;
  rehydrateCallbacks.forEach(rehydrate => rehydrate());
}
