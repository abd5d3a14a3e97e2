import { bootstrapApp } from '../../test/bootstrapApp';
import { createFakeServices, type FakeServices } from '../../test/fakes';
import { clearOfflineCache, saveOfflineCache } from './offlineCache';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const sheltersKey = queryKeys.public('shelters');

async function restartApp({ keyValueStorage }: FakeServices) {
  await saveOfflineCache();
  const services = createFakeServices();
  await services.keyValueStorage.setMany(
    Object.fromEntries(keyValueStorage.items),
  );
  queryClient.clear();
  await bootstrapApp(services);
}

it('restores a public query whose last refresh failed', async () => {
  const services = await bootstrapApp();
  queryClient.setQueryData(sheltersKey, 'cached');
  await queryClient.prefetchQuery({
    queryKey: sheltersKey,
    queryFn: () => Promise.reject(new Error('unreachable')),
  });

  await restartApp(services);

  expect(queryClient.getQueryData(sheltersKey)).toBe('cached');
});

it('does not store a staff query', async () => {
  const services = await bootstrapApp();
  queryClient.setQueryData(queryKeys.staff('users'), 'private');

  await restartApp(services);

  expect(queryClient.getQueryData(queryKeys.staff('users'))).toBeUndefined();
});

it('starts with an empty cache when the stored one is corrupt', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  const services = createFakeServices();
  await services.keyValueStorage.setMany({
    offlineCache: '1',
    'offlineCache.0': '{"times',
  });

  await bootstrapApp(services);

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

it('clears cached responses', async () => {
  await bootstrapApp();
  queryClient.setQueryData(sheltersKey, 'cached');

  clearOfflineCache();

  expect(queryClient.getQueryData(sheltersKey)).toBeUndefined();
});

it('keeps the evacuation orders when the cache is cleared', async () => {
  await bootstrapApp();
  queryClient.setQueryData(queryKeys.public('evacuationOrders'), 'active');

  clearOfflineCache();

  expect(queryClient.getQueryData(queryKeys.public('evacuationOrders'))).toBe(
    'active',
  );
});
