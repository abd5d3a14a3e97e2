/** Unencrypted persistent storage. Keep each value under 2 MB, Android's limit. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  /** Writes all entries in one transaction. */
  setMany: (entries: Record<string, string>) => Promise<void>;
  /** Removes all keys in one transaction. */
  removeMany: (keys: string[]) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
}
