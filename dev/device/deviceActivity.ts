import type { DeviceNotification } from '../../src/services/push';

/** What the app asked the simulated device to do. Lists are oldest first. */
export interface DeviceActivity {
  openedUrls: string[];
  sharedTexts: string[];
  clipboardText: string | null;
  systemSettingsOpenCount: number;
  permissionPrompts: ('location' | 'notification')[];
  /** Every notification that was shown, including cancelled ones. */
  notifications: DeviceNotification[];
  cancelledNotificationIds: string[];
}

export const DEVICE_ACTIVITY_KEY = 'device.activity';

export const EMPTY_DEVICE_ACTIVITY: DeviceActivity = {
  openedUrls: [],
  sharedTexts: [],
  clipboardText: null,
  systemSettingsOpenCount: 0,
  permissionPrompts: [],
  notifications: [],
  cancelledNotificationIds: [],
};
