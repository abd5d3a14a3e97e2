import { notifeeModule } from '../../../test/fakes/notifeeModule';

import { AuthorizationStatus } from '@notifee/react-native';

import { createFakeKeyValueStorage } from '../../../test/fakes/keyValueStorage';
import { createNativePush } from './push';

const push = createNativePush(createFakeKeyValueStorage());

describe('createNativePush on iOS', () => {
  it.each([
    ['alarm', { interruptionLevel: 'timeSensitive', sound: 'alarm.wav' }],
    ['normal', { interruptionLevel: 'active', sound: 'default' }],
  ] as const)(
    'shows an emergency of priority %s as %j',
    async (priority, expectedOptions) => {
      await push.showNotification({
        id: 'notification-1',
        channel: 'emergency',
        priority,
        title: 'Level 4',
        body: 'A & B',
        payload: {},
      });

      expect(
        notifeeModule.displayNotification.mock.lastCall?.[0],
      ).toMatchObject({ body: 'A & B', ios: expectedOptions });
    },
  );

  it.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
  ])('reports status %d as %s', async (authorizationStatus, expectedStatus) => {
    notifeeModule.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus,
    });

    expect(await push.getPermissionStatus()).toBe(expectedStatus);
  });
});
