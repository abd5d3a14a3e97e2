import type { AsyncStorage } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../services';

/** At up to 4 bytes a code point, a chunk stays under Android's 2 MB a value. */
const MAX_CHUNK_LENGTH = 400_000;

/** Stores each value as `key.0`, `key.1`, …, with the chunk count under `key`. */
export function createChunkedStorage(storage: KeyValueStorage): AsyncStorage {
  async function listChunkKeys(key: string): Promise<string[]> {
    const allKeys = await storage.getAllKeys();
    return allKeys.filter(candidate => candidate.startsWith(`${key}.`));
  }

  return {
    async getItem(key) {
      const chunkCount = Number(await storage.getItem(key));
      const chunks: string[] = [];
      for (let index = 0; index < chunkCount; index += 1) {
        const chunk = await storage.getItem(`${key}.${index}`);
        if (chunk === null) {
          return null;
        }
        chunks.push(chunk);
      }
      return chunks.length > 0 ? chunks.join('') : null;
    },

    async setItem(key, value) {
      const chunks = splitIntoChunks(value);
      const entries = { [key]: String(chunks.length) };
      // Surplus chunks are emptied, not removed, to keep to one transaction.
      for (const chunkKey of await listChunkKeys(key)) {
        entries[chunkKey] = '';
      }
      chunks.forEach((chunk, index) => {
        entries[`${key}.${index}`] = chunk;
      });
      await storage.setMany(entries);
    },

    async removeItem(key) {
      await storage.removeMany([key, ...(await listChunkKeys(key))]);
    },
  };
}

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the native storage's UTF-8.
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) {
      end += 1;
    }
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}
