import type { Unsubscribe } from './emitter';
import type { PermissionStatus } from './permissionStatus';

export type NotificationChannel =
  'emergency' | 'evacuation' | 'general' | 'weather' | 'outage';

export interface DeviceNotification {
  /** Showing a notification with the same id replaces the earlier one. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Returned on a tap, for example `{type: 'broadcast', id, category}`. */
  payload: Record<string, string>;
}

/** The device's notification centre. */
export interface PushService {
  /** Asks for the notification permission unless the user has already answered. */
  register: () => Promise<PermissionStatus>;
  getPermissionStatus: () => Promise<PermissionStatus>;
  showNotification: (notification: DeviceNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Reports each notification that the device displays. */
  onReceive: (
    listener: (notification: DeviceNotification) => void,
  ) => Unsubscribe;
  /** Reports the payload of each tapped notification. */
  onOpen: (
    listener: (payload: DeviceNotification['payload']) => void,
  ) => Unsubscribe;
}
