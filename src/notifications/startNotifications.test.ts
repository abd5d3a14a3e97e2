import { focusManager, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { bootstrapApp } from '../../test/bootstrapApp';
import { buildEvacuationOrder } from '../../test/factories/evacuationOrders';
import { buildPushNotification } from '../../test/factories/notifications';
import { createFakeServices, type FakeServices } from '../../test/fakes';
import {
  FakeWebSocket,
  installFakeWebSocket,
} from '../../test/fakes/webSocket';
import { mockGetResponse } from '../../test/mockServer';
import type { LiveEvent } from '../api/notifications';
import { evacuationOrdersQuery } from '../queries/evacuationOrders';
import { queryClient } from '../queries/queryClient';
import { queryKeys } from '../queries/queryKeys';
import { weatherQuery } from '../queries/weather';
import type { Unsubscribe } from '../services';
import { setLanguage, useSettingsStore } from '../stores/settingsStore';
import { startNotifications } from './startNotifications';

const activeOrders = { items: [buildEvacuationOrder()], revision: 7 };

let cleanups: Unsubscribe[] = [];

beforeEach(installFakeWebSocket);

afterEach(() => {
  cleanups.forEach(cleanup => cleanup());
  cleanups = [];
  focusManager.setFocused(undefined);
});

/** Starts an installation that has seen an empty list, and whose socket is not yet answered. */
async function startApp(services: FakeServices = createFakeServices()) {
  mockGetResponse('/notifications', { items: [] });
  mockGetResponse('/broadcasts/withdrawn', { items: [] });
  await bootstrapApp(services);
  cleanups.push(await startNotifications(services));
  await services.backgroundTasks.runPeriodicTask();
  return services;
}

function receive(event: LiveEvent) {
  FakeWebSocket.getLatest().receive(event);
}

/** Connects, and waits until the synchronisation has shown one missed notification. */
async function startConnectedApp() {
  const services = await startApp();
  mockGetResponse('/notifications', { items: [buildPushNotification()] });
  receive({ type: 'heartbeat' });
  await waitForNotificationCount(services, 1);
  return services;
}

function waitForNotificationCount({ push }: FakeServices, count: number) {
  return waitFor(() => expect(push.notifications).toHaveLength(count));
}

/** Mounts a query as an open screen does, and returns its fetch function. */
function observeQuery(queryKey: readonly unknown[]) {
  const queryFn = jest.fn(async () => 'data');
  const observer = new QueryObserver(queryClient, {
    queryKey,
    queryFn,
    initialData: 'data',
    staleTime: Infinity,
  });
  cleanups.push(observer.subscribe(() => {}));
  return queryFn;
}

function getCachedOrders() {
  return queryClient.getQueryData(evacuationOrdersQuery.queryKey);
}

describe('connection', () => {
  it('follows the chosen language', async () => {
    await startApp();

    setLanguage('vi');

    expect(FakeWebSocket.instances).toMatchObject([
      { url: 'wss://server.test/live?language=en', isClosed: true },
      { url: 'wss://server.test/live?language=vi', isClosed: false },
    ]);
  });

  it('reconnects when the device moves to another network', async () => {
    const { networkStatus } = await startApp();

    networkStatus.setState({ isOnline: true, type: 'cellular' });

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  it('ignores a repeated report of the same network', async () => {
    const { networkStatus } = await startApp();

    networkStatus.setOnline(true);

    expect(FakeWebSocket.instances).toHaveLength(1);
  });

  it('skips the retry delay when the app returns to the screen', async () => {
    await startApp();
    FakeWebSocket.getLatest().close();

    focusManager.setFocused(true);

    expect(FakeWebSocket.instances).toHaveLength(2);
  });
});

describe('synchronisation', () => {
  it('notifies what was published while the socket was down', async () => {
    const services = await startConnectedApp();
    services.networkStatus.setOnline(false);
    const missed = buildPushNotification({ title: 'Missed' });
    mockGetResponse('/notifications', { items: [missed] });

    services.networkStatus.setOnline(true);
    receive({ type: 'heartbeat' });

    await waitForNotificationCount(services, 2);
    expect(services.push.notifications[1]?.title).toBe('Missed');
  });

  it('runs when the server asks for it', async () => {
    const services = await startConnectedApp();
    mockGetResponse('/notifications', { items: [buildPushNotification()] });

    receive({ type: 'sync' });

    await waitForNotificationCount(services, 2);
  });

  it('is repeated on a heartbeat after it has failed', async () => {
    const services = await startApp();
    mockGetResponse(
      '/notifications',
      { items: [] },
      { headers: { 'X-Stale-Since': '2026-10-10T17:00:00Z' } },
    );
    receive({ type: 'heartbeat' });
    await services.backgroundTasks.runPeriodicTask();

    mockGetResponse('/notifications', { items: [buildPushNotification()] });

    await waitFor(() => {
      receive({ type: 'heartbeat' });
      expect(services.push.notifications).toHaveLength(1);
    });
  });

  it('notifies in a background fetch, without a socket', async () => {
    const { backgroundTasks, push } = await startApp();
    mockGetResponse('/notifications', { items: [buildPushNotification()] });

    await backgroundTasks.runPeriodicTask();

    expect(push.notifications).toHaveLength(1);
  });

  it("stores the list's order state although the orders request fails", async () => {
    const { backgroundTasks } = await startApp();
    mockGetResponse('/notifications', {
      items: [buildPushNotification()],
      evacuationOrders: activeOrders,
    });

    await backgroundTasks.runPeriodicTask();

    expect(getCachedOrders()).toMatchObject({ data: activeOrders });
  });

  it('refreshes the open screens after connecting', async () => {
    await startApp();
    const fetchShelters = observeQuery(queryKeys.public('shelters'));

    receive({ type: 'heartbeat' });

    expect(fetchShelters).toHaveBeenCalledTimes(1);
  });
});

describe('live events', () => {
  it('stores an order before showing its notification', async () => {
    const services = await startConnectedApp();
    let ordersWhenShown: unknown;
    services.push.onReceive(() => {
      ordersWhenShown = getCachedOrders();
    });

    receive({
      type: 'notification',
      notification: buildPushNotification(),
      evacuationOrders: activeOrders,
    });

    await waitForNotificationCount(services, 2);
    expect(ordersWhenShown).toMatchObject({ data: activeOrders });
  });

  it('gives two notifications and no active order for issue, then lift', async () => {
    const services = await startConnectedApp();
    services.push.notifications = [];

    receive({
      type: 'notification',
      notification: buildPushNotification(),
      evacuationOrders: activeOrders,
    });
    receive({
      type: 'notification',
      notification: buildPushNotification({ priority: 'normal' }),
      evacuationOrders: { items: [], revision: 8 },
    });

    await waitForNotificationCount(services, 2);
    expect(getCachedOrders()).toMatchObject({ data: { items: [] } });
  });

  it('refetches the changed resource and the staff queries only', async () => {
    await startConnectedApp();
    const fetchShelters = observeQuery(queryKeys.public('shelters'));
    const fetchStatus = observeQuery(queryKeys.staff('systemStatus'));
    const fetchHazardMaps = observeQuery(queryKeys.public('hazardMaps'));

    receive({ type: 'resourceChanged', resource: 'shelters' });

    expect(fetchShelters).toHaveBeenCalledTimes(1);
    expect(fetchStatus).toHaveBeenCalledTimes(1);
    expect(fetchHazardMaps).not.toHaveBeenCalled();
  });

  it('stores the weather that an event carries', async () => {
    await startConnectedApp();
    const weather: LiveEvent['weather'] = {
      items: [],
      source: 'agency',
      fetchedAt: new Date().toISOString(),
    };

    receive({ type: 'resourceChanged', resource: 'weather', weather });

    await waitFor(() =>
      expect(queryClient.getQueryData(weatherQuery.queryKey)).toMatchObject({
        data: weather,
      }),
    );
  });

  it('removes the notification of a withdrawn broadcast', async () => {
    const services = await startConnectedApp();
    const broadcastId = services.push.notifications[0]?.payload.id;
    mockGetResponse('/broadcasts/withdrawn', { items: [broadcastId] });

    receive({ type: 'resourceChanged', resource: 'broadcasts' });

    await waitForNotificationCount(services, 0);
  });
});

describe('registration', () => {
  it('stores a push token and starts the service when permitted', async () => {
    const { backgroundTasks } = await startApp();

    expect(useSettingsStore.getState().pushToken).toHaveLength(36);
    expect(backgroundTasks.startForegroundService).toHaveBeenCalled();
  });

  it('neither prompts nor starts the service on a fresh install', async () => {
    const services = createFakeServices();
    services.push.permissionStatus = 'undetermined';

    await startApp(services);

    expect(services.push.permissionStatus).toBe('undetermined');
    expect(useSettingsStore.getState().pushToken).toBeNull();
    expect(
      services.backgroundTasks.startForegroundService,
    ).not.toHaveBeenCalled();
  });

  it('restarts the service in a background fetch', async () => {
    const { backgroundTasks } = await startApp();
    jest.mocked(backgroundTasks.startForegroundService).mockClear();

    await backgroundTasks.runPeriodicTask();

    expect(backgroundTasks.startForegroundService).toHaveBeenCalledTimes(1);
  });

  it('renames the channels when the language changes', async () => {
    const { push } = await startApp();

    setLanguage('ja');

    await waitFor(() =>
      expect(push.configureChannels).toHaveBeenLastCalledWith(
        expect.objectContaining({ emergency: '緊急' }),
      ),
    );
  });
});
