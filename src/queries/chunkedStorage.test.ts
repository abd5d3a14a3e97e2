import { createFakeKeyValueStorage } from '../../test/fakes/keyValueStorage';
import { createChunkedStorage } from './chunkedStorage';

/** The odd prefix puts a surrogate pair across the first chunk boundary. */
const largeValue = `a${'𠮷'.repeat(600_000)}`;

async function storeLargeValue() {
  const backend = createFakeKeyValueStorage();
  const storage = createChunkedStorage(backend);
  await storage.setItem('cache', largeValue);
  return { backend, storage };
}

it('reads back a value that spans several chunks', async () => {
  const { storage } = await storeLargeValue();

  expect(await storage.getItem('cache')).toBe(largeValue);
});

it('keeps every chunk under 2 MB', async () => {
  const { backend } = await storeLargeValue();

  const sizes = [...backend.items.values()].map(
    chunk => new Blob([chunk]).size,
  );

  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
});

it('never splits a surrogate pair', async () => {
  const { backend } = await storeLargeValue();

  const brokenChunks = [...backend.items.values()].filter(chunk =>
    /\p{Surrogate}/u.test(chunk),
  );

  expect(brokenChunks).toHaveLength(0);
});

it('empties the chunks that a shorter value no longer needs', async () => {
  const { backend, storage } = await storeLargeValue();

  await storage.setItem('cache', 'short');

  expect([...backend.items.values()].filter(Boolean)).toEqual(['1', 'short']);
});

it('reads a value with a missing chunk as absent', async () => {
  const { backend, storage } = await storeLargeValue();

  backend.items.delete('cache.1');

  expect(await storage.getItem('cache')).toBeNull();
});
