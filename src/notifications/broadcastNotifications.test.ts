import { bootstrapApp } from '../../test/bootstrapApp';
import { buildPushNotification } from '../../test/factories/notifications';
import { createFakeServices } from '../../test/fakes';
import type { FakePush } from '../../test/fakes/push';
import { mockGetResponse } from '../../test/mockServer';
import { apiClient } from '../api/client';
import { setDistrictId, setNotificationEnabled } from '../stores/settingsStore';
import {
  notifyBroadcast,
  notifyMissedBroadcasts,
  removeWithdrawnNotifications,
} from './broadcastNotifications';

/** Starts an installation that has already seen an empty list. */
async function startSyncedApp() {
  const services = await bootstrapApp();
  await notifyMissedBroadcasts(services.push, []);
  return services;
}

function getTitles(push: FakePush): string[] {
  return push.notifications.map(notification => notification.title);
}

function buildGeneral(title: string) {
  return buildPushNotification({ category: 'general', title });
}

describe('notifyBroadcast', () => {
  it("passes on the server's text, payload and priority", async () => {
    const { push } = await bootstrapApp();
    const lifting = buildPushNotification({ priority: 'normal' });

    await notifyBroadcast(push, lifting);

    expect(push.notifications).toEqual([
      {
        id: lifting.notificationId,
        channel: 'emergency',
        priority: 'normal',
        title: lifting.title,
        body: lifting.body,
        payload: lifting.payload,
      },
    ]);
  });

  it('shows one notification for socket, sync and restart together', async () => {
    const { push, keyValueStorage } = await startSyncedApp();
    const notification = buildPushNotification();

    await Promise.all([
      notifyBroadcast(push, notification),
      notifyMissedBroadcasts(push, [notification]),
    ]);
    await bootstrapApp({ ...createFakeServices(), keyValueStorage });
    await notifyMissedBroadcasts(push, [notification]);
    await notifyBroadcast(push, notification);

    expect(push.notifications).toHaveLength(1);
  });

  it('shows nothing for a category that is switched off', async () => {
    const { push } = await bootstrapApp();
    setNotificationEnabled('general', false);

    await notifyBroadcast(push, buildGeneral('Water works'));

    expect(push.notifications).toEqual([]);
  });

  it('shows an emergency whatever the switches and My district say', async () => {
    const { push } = await bootstrapApp();
    setNotificationEnabled('evacuation', false);
    setNotificationEnabled('general', false);
    setDistrictId('another-district');

    await notifyBroadcast(push, buildPushNotification());

    expect(push.notifications).toHaveLength(1);
  });

  it("shows a live one that overlaps a fresh install's first list", async () => {
    const { push } = await bootstrapApp();
    const notification = buildPushNotification();
    await notifyMissedBroadcasts(push, [notification]);

    await notifyBroadcast(push, notification);

    expect(push.notifications).toHaveLength(1);
  });
});

describe('notifyMissedBroadcasts', () => {
  it("takes a fresh install's first list as already seen", async () => {
    const { push } = await bootstrapApp();
    const listed = [buildPushNotification()];

    await notifyMissedBroadcasts(push, listed);
    await notifyMissedBroadcasts(push, listed);

    expect(push.notifications).toEqual([]);
  });

  it('shows emergencies singly, the newest last', async () => {
    const { push } = await startSyncedApp();

    await notifyMissedBroadcasts(push, [
      buildPushNotification({ title: 'Level 4' }),
      buildPushNotification({ title: 'Level 3' }),
    ]);

    expect(getTitles(push)).toEqual(['Level 3', 'Level 4']);
  });

  it('shows several routine broadcasts as one summary, once', async () => {
    const { push } = await startSyncedApp();
    const listed = [buildGeneral('Water works'), buildGeneral('Drill')];

    await notifyMissedBroadcasts(push, listed);
    await notifyMissedBroadcasts(push, listed);

    expect(push.notifications).toMatchObject([
      { title: 'New broadcasts: 2', body: 'Water works\nDrill' },
    ]);
  });

  it('leaves a switched-off category out of the summary', async () => {
    const { push } = await startSyncedApp();
    setNotificationEnabled('general', false);

    await notifyMissedBroadcasts(push, [
      buildGeneral('Water works'),
      buildPushNotification({ category: 'evacuation', title: 'Shelter open' }),
    ]);

    expect(getTitles(push)).toEqual(['Shelter open']);
  });

  it('does not replay a category that is switched on later', async () => {
    const { push } = await startSyncedApp();
    const listed = [buildGeneral('Water works')];
    setNotificationEnabled('general', false);
    await notifyMissedBroadcasts(push, listed);

    setNotificationEnabled('general', true);
    await notifyMissedBroadcasts(push, listed);

    expect(push.notifications).toEqual([]);
  });

  it('shows a notification that the system failed to show before', async () => {
    const { push } = await startSyncedApp();
    const notification = buildPushNotification();
    jest.spyOn(push, 'showNotification').mockRejectedValueOnce(new Error('no'));
    await expect(notifyBroadcast(push, notification)).rejects.toThrow('no');

    await notifyMissedBroadcasts(push, [notification]);

    expect(push.notifications).toHaveLength(1);
  });
});

describe('removeWithdrawnNotifications', () => {
  it('removes only the withdrawn one', async () => {
    const { push } = await bootstrapApp();
    const withdrawn = buildGeneral('Wrong');
    await notifyBroadcast(push, withdrawn);
    await notifyBroadcast(push, buildGeneral('Right'));
    mockGetResponse('/broadcasts/withdrawn', { items: [withdrawn.payload.id] });

    await removeWithdrawnNotifications(push);

    expect(getTitles(push)).toEqual(['Right']);
  });

  it('removes a summary that names the withdrawn one', async () => {
    const { push } = await startSyncedApp();
    const withdrawn = buildGeneral('Wrong');
    await notifyMissedBroadcasts(push, [buildGeneral('Right'), withdrawn]);
    mockGetResponse('/broadcasts/withdrawn', { items: [withdrawn.payload.id] });

    await removeWithdrawnNotifications(push);

    expect(push.notifications).toEqual([]);
  });

  it('makes no request while no broadcast is displayed', async () => {
    const { push } = await bootstrapApp();
    const get = jest.spyOn(apiClient, 'get');

    await removeWithdrawnNotifications(push);

    expect(get).not.toHaveBeenCalled();
  });
});
