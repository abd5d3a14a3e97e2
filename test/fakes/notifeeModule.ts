import { DeviceEventEmitter, NativeModules } from 'react-native';

/**
 * The native half of notifee. Import this before notifee, whose
 * JavaScript half, with its argument validation, then runs for real.
 */
export const notifeeModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => {}),
  createChannels: jest.fn(async (_channels: object[]) => {}),
  displayNotification: jest.fn(async (_notification: object) => {}),
  getInitialNotification: jest.fn(async (): Promise<object | null> => null),
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
  isChannelBlocked: jest.fn(async () => false),
  requestPermission: jest.fn(async () => ({ authorizationStatus: 0 })),
};

NativeModules.NotifeeApiModule = notifeeModule;

export function emitNotifeeEvent(type: number, notification: object): void {
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: { notification },
  });
}
