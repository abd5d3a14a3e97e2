import {
  createEmitter,
  type DeviceNotification,
  type PermissionStatus,
  type PushService,
} from '../../src/services';

export interface FakePush extends PushService {
  permissionStatus: PermissionStatus;
  /** The notifications that are currently displayed, oldest first. */
  notifications: DeviceNotification[];
  tapNotification: (payload: DeviceNotification['payload']) => void;
}

export function createFakePush(): FakePush {
  const received = createEmitter<DeviceNotification>();
  const opened = createEmitter<DeviceNotification['payload']>();

  const push: FakePush = {
    permissionStatus: 'granted',
    notifications: [],
    tapNotification: opened.emit,
    onReceive: received.subscribe,
    onOpen: opened.subscribe,
    getPermissionStatus: async () => push.permissionStatus,
    async register() {
      if (push.permissionStatus === 'undetermined') {
        push.permissionStatus = 'granted';
      }
      return push.permissionStatus;
    },
    configureChannels: jest.fn(async () => {}),
    getDisplayedNotifications: async () => push.notifications,
    async showNotification(notification) {
      push.notifications.push(notification);
      received.emit(notification);
    },
    async cancelNotification(id) {
      push.notifications = push.notifications.filter(item => item.id !== id);
    },
  };
  return push;
}
