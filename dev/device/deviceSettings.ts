import type { AppInfo } from '../../src/services/appInfo';
import type { Coordinates } from '../../src/services/location';
import type { PermissionStatus } from '../../src/services/permissionStatus';

/** The state of the simulated device, set by the preview's controls and by Playwright. */
export interface DeviceSettings {
  isOnline: boolean;
  notificationPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  /** What the simulated user answers when the system asks for a permission. */
  permissionAnswer: 'granted' | 'denied';
  /** Null simulates a device that gets no fix. */
  position: Coordinates | null;
  /** The system's text size, from 1 to 2. */
  textScale: number;
  hasMapsApp: boolean;
  isBatteryRestricted: boolean;
  platform: AppInfo['platform'];
  /** Overrides the address of the development server. */
  serverUrl: string | null;
}

export const DEVICE_SETTINGS_KEY = 'device.settings';

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  isOnline: true,
  notificationPermission: 'undetermined',
  locationPermission: 'undetermined',
  permissionAnswer: 'granted',
  position: null,
  textScale: 1,
  hasMapsApp: true,
  isBatteryRestricted: false,
  platform: 'android',
  serverUrl: null,
};
