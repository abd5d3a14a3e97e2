import type { Unsubscribe } from './emitter';
import type { PermissionStatus } from './permissionStatus';

export type NotificationChannel =
  'emergency' | 'evacuation' | 'general' | 'weather' | 'outage';

/** Returned on a tap, for example `{type: 'broadcast', id, category}`. */
export type NotificationPayload = Record<string, string>;

export interface DeviceNotification {
  /** Showing a notification with the same id replaces the earlier one. */
  id: string;
  channel: NotificationChannel;
  /** `normal` never sounds like an alarm, even on the emergency channel. */
  priority: 'alarm' | 'normal';
  title: string;
  body: string;
  payload: NotificationPayload;
}

export type DisplayedNotification = Pick<DeviceNotification, 'id' | 'payload'>;

/** `emergencyUpdate` carries the emergency notifications of `normal` priority. */
export type ChannelNames = Record<
  NotificationChannel | 'emergencyUpdate',
  string
>;

/** The device's notification centre. */
export interface PushService {
  /** Asks for the notification permission unless the user has already answered. */
  register: () => Promise<PermissionStatus>;
  /** `denied` also when the user has blocked only the emergency channel. */
  getPermissionStatus: () => Promise<PermissionStatus>;
  /** Creates or renames the channels that Android's settings list. */
  configureChannels: (names: ChannelNames) => Promise<void>;
  /** Does nothing without the permission. */
  showNotification: (notification: DeviceNotification) => Promise<void>;
  getDisplayedNotifications: () => Promise<DisplayedNotification[]>;
  cancelNotification: (id: string) => Promise<void>;
  /** Reports each notification that the device displays. */
  onReceive: (
    listener: (notification: DeviceNotification) => void,
  ) => Unsubscribe;
  /** Reports each tap, starting with the one that launched the app. */
  onOpen: (listener: (payload: NotificationPayload) => void) => Unsubscribe;
}
