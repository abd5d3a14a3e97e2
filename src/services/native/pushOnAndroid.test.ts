import '../../../test/fakes/androidPlatform';
import {
  emitNotifeeEvent,
  notifeeModule,
} from '../../../test/fakes/notifeeModule';

import { AuthorizationStatus, EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';

import { createFakeKeyValueStorage } from '../../../test/fakes/keyValueStorage';
import type { DeviceNotification } from '../push';
import { createNativePush } from './push';

const alarm: DeviceNotification = {
  id: 'notification-1',
  channel: 'emergency',
  priority: 'alarm',
  title: 'Level 4',
  body: 'Leave now.',
  payload: { type: 'broadcast', id: 'broadcast-1', category: 'emergency' },
};

function createPush(authorizationStatus = AuthorizationStatus.AUTHORIZED) {
  notifeeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
  });
  return createNativePush(createFakeKeyValueStorage());
}

async function showNotification(overrides: Partial<DeviceNotification> = {}) {
  await createPush().showNotification({ ...alarm, ...overrides });
  return notifeeModule.displayNotification.mock.lastCall?.[0];
}

describe('createNativePush on Android', () => {
  it('gives the alarm tone to the emergency channel only', async () => {
    await createPush().configureChannels({
      emergency: '緊急',
      emergencyUpdate: '解除',
      evacuation: '避難',
      general: '一般',
      weather: '気象',
      outage: '停電',
    });

    expect(notifeeModule.createChannels.mock.lastCall?.[0]).toMatchObject([
      { id: 'emergency', name: '緊急', sound: 'alarm', importance: 4 },
      ...Array<object>(5).fill({ sound: 'default' }),
    ]);
  });

  it('shows an alarm that opens the app on a tap', async () => {
    expect(await showNotification()).toMatchObject({
      data: alarm.payload,
      android: { channelId: 'emergency', pressAction: { id: 'default' } },
    });
  });

  it('shows a lifting without the alarm tone', async () => {
    expect(await showNotification({ priority: 'normal' })).toMatchObject({
      android: { channelId: 'emergencyUpdate', sound: 'default' },
    });
  });

  it('keeps line breaks and angle brackets in the text', async () => {
    expect(await showNotification({ body: '<Notice>\nA & B' })).toMatchObject({
      body: '&lt;Notice><br>A &amp; B',
    });
  });

  it('shows nothing without the permission', async () => {
    await createPush(AuthorizationStatus.DENIED).showNotification(alarm);

    expect(notifeeModule.displayNotification).not.toHaveBeenCalled();
  });

  it('reports a permission that was never requested as undetermined', async () => {
    const push = createPush(AuthorizationStatus.DENIED);

    expect(await push.getPermissionStatus()).toBe('undetermined');
  });

  it('prompts only once', async () => {
    const push = createPush(AuthorizationStatus.DENIED);

    const statuses = [await push.register(), await push.register()];

    expect(statuses).toEqual(['denied', 'denied']);
    expect(notifeeModule.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('reports a blocked emergency channel as denied', async () => {
    notifeeModule.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await createPush().getPermissionStatus()).toBe('denied');
  });

  it('holds a tap until a listener subscribes, and reports it once', () => {
    const push = createPush();
    const listener = jest.fn();
    emitNotifeeEvent(EventType.PRESS, { data: alarm.payload });

    push.onOpen(listener)();
    push.onOpen(listener);

    expect(listener.mock.calls).toEqual([[alarm.payload]]);
  });

  it('reports the tap that launched the app', async () => {
    const listener = jest.fn();
    notifeeModule.getInitialNotification.mockResolvedValueOnce({
      notification: { data: alarm.payload },
    });

    createPush().onOpen(listener);

    await waitFor(() => expect(listener).toHaveBeenCalledWith(alarm.payload));
  });

  it('does not take a dismissal for a tap', () => {
    const listener = jest.fn();
    createPush().onOpen(listener);

    emitNotifeeEvent(EventType.DISMISSED, { data: alarm.payload });

    expect(listener).not.toHaveBeenCalled();
  });
});
