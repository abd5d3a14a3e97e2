import { create } from 'zustand';

import {
  createEmitter,
  type DeviceNotification,
  type PushService,
} from '../../src/services';
import { getPermissionStatus, requestPermission } from '../device/permissions';
import { useDeviceActivity } from '../device/stores';

/** The notifications that `NotificationBanners` displays, newest first. */
export const useBanners = create<{ notifications: DeviceNotification[] }>(
  () => ({ notifications: [] }),
);

const opened = createEmitter<DeviceNotification['payload']>();

export function dismissBanner(id: string): void {
  useBanners.setState(({ notifications }) => ({
    notifications: notifications.filter(item => item.id !== id),
  }));
}

export function openBanner({ id, payload }: DeviceNotification): void {
  dismissBanner(id);
  opened.emit(payload);
}

export function createBrowserPush(): PushService {
  const received = createEmitter<DeviceNotification>();
  return {
    register: async () => requestPermission('notification'),
    getPermissionStatus: async () => getPermissionStatus('notification'),
    onReceive: received.subscribe,
    onOpen: opened.subscribe,
    // The preview has no system settings that would list channels.
    configureChannels: async () => {},
    getDisplayedNotifications: async () => useBanners.getState().notifications,
    async showNotification(notification) {
      if (getPermissionStatus('notification') !== 'granted') {
        return;
      }
      dismissBanner(notification.id);
      useBanners.setState(({ notifications }) => ({
        notifications: [notification, ...notifications],
      }));
      useDeviceActivity.setState(({ notifications }) => ({
        notifications: [...notifications, notification],
      }));
      received.emit(notification);
    },
    async cancelNotification(id) {
      dismissBanner(id);
      useDeviceActivity.setState(({ cancelledNotificationIds }) => ({
        cancelledNotificationIds: [...cancelledNotificationIds, id],
      }));
    },
  };
}
