import { z } from 'zod';

import { createFakeKeyValueStorage } from '../../test/fakes/keyValueStorage';
import { createPersistedStore, restoreStores } from './persistedStore';

const options = {
  name: 'counter',
  version: 2,
  schema: z.object({ count: z.number() }),
  initialState: { count: 0 },
};

function createStorage(storedValue: string) {
  const storage = createFakeKeyValueStorage();
  storage.items.set('store.counter', storedValue);
  return storage;
}

it('restores a store that was created before start-up', async () => {
  const store = createPersistedStore(options);

  await restoreStores(createStorage('{"state":{"count":7},"version":2}'));

  expect(store.getState()).toEqual({ count: 7 });
});

it('restores a store that is created after start-up at once', async () => {
  await restoreStores(createStorage('{"state":{"count":7},"version":2}'));

  const store = createPersistedStore(options);

  expect(store.getState()).toEqual({ count: 7 });
});

it('saves a change with its version', async () => {
  const storage = createFakeKeyValueStorage();
  await restoreStores(storage);

  createPersistedStore(options).setState({ count: 3 });

  expect(storage.items.get('store.counter')).toBe(
    '{"state":{"count":3},"version":2}',
  );
});

it('migrates the state of an earlier version', async () => {
  await restoreStores(createStorage('{"state":5,"version":1}'));

  const store = createPersistedStore({
    ...options,
    migrate: count => ({ count }),
  });

  expect(store.getState()).toEqual({ count: 5 });
});

it.each([
  ['truncated JSON', '{"state":{"cou'],
  ['another shape', '{"state":{"count":"many"},"version":2}'],
])(
  'starts from the initial state after %s',
  async (_description, storedValue) => {
    await restoreStores(createStorage(storedValue));

    const store = createPersistedStore(options);

    expect(store.getState()).toEqual({ count: 0 });
  },
);

it('overwrites nothing in a storage that could not be read', async () => {
  const storedValue = '{"state":{"count":7},"version":2}';
  const storage = createStorage(storedValue);
  storage.getAllKeys = () => Promise.reject(new Error('database is locked'));
  await restoreStores(storage);

  createPersistedStore(options).setState({ count: 1 });

  expect(storage.items.get('store.counter')).toBe(storedValue);
});
