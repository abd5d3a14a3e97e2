import { bootstrapApp } from '../../test/bootstrapApp';
import { buildEvacuationOrder } from '../../test/factories/evacuationOrders';
import { mockGetResponse } from '../../test/mockServer';
import { createSnapshot, type Snapshot } from '../api/snapshot';
import {
  applyEvacuationOrders,
  evacuationOrdersQuery,
} from './evacuationOrders';
import { queryClient } from './queryClient';

const withoutOrder = { items: [], revision: 1 };
const withOrder = { items: [buildEvacuationOrder()], revision: 2 };
const ONE_HOUR_MS = 3_600_000;

function refetchOrders() {
  return queryClient.prefetchQuery({ ...evacuationOrdersQuery, staleTime: 0 });
}

function getCachedOrders() {
  return queryClient.getQueryData<Snapshot<unknown>>(
    evacuationOrdersQuery.queryKey,
  )?.data;
}

beforeEach(() => bootstrapApp());

it('keeps a delivered order when the refetch fails', async () => {
  applyEvacuationOrders(createSnapshot(withOrder));

  await refetchOrders();

  expect(getCachedOrders()).toEqual(withOrder);
});

it('keeps a delivered order over a response that was requested before it', async () => {
  mockGetResponse('/evacuation-orders', withoutOrder);
  const earlierRequest = refetchOrders();

  applyEvacuationOrders(createSnapshot(withOrder));
  await earlierRequest;

  expect(getCachedOrders()).toEqual(withOrder);
});

it('ignores a delivered state that is older than the cached one', () => {
  applyEvacuationOrders(createSnapshot(withOrder));

  applyEvacuationOrders(createSnapshot(withoutOrder));

  expect(getCachedOrders()).toEqual(withOrder);
});

it('keeps an order over an older state from a stale server', async () => {
  applyEvacuationOrders({
    ...createSnapshot(withOrder),
    asOf: Date.now() - ONE_HOUR_MS,
  });
  mockGetResponse('/evacuation-orders', withoutOrder, {
    headers: { 'X-Stale-Since': '2026-10-10T17:00:00Z' },
  });

  await refetchOrders();

  expect(getCachedOrders()).toEqual(withOrder);
});

it('accepts the older state of a restored database', async () => {
  applyEvacuationOrders({
    ...createSnapshot(withOrder),
    asOf: Date.now() - ONE_HOUR_MS,
  });
  mockGetResponse('/evacuation-orders', withoutOrder);

  await refetchOrders();

  expect(getCachedOrders()).toEqual(withoutOrder);
});
