import type { BrowserContextOptions } from '@playwright/test';

import {
  DEFAULT_DEVICE_SETTINGS,
  DEVICE_SETTINGS_KEY,
  type DeviceSettings,
} from '../../dev/device/deviceSettings';
import { townCenter } from '../../dev/device/positions';
import { getIntlLocale, type Language } from '../../src/i18n/languages';

export const VIEWPORTS = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 640 },
};

export interface DeviceOptions extends Partial<DeviceSettings> {
  /** The device's language, which the app adopts on first launch. Default: English. */
  language?: Language;
  appearance?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  timeZone?: string;
}

/** Describes a device with nothing stored, on which notifications are allowed. */
export function toContextOptions({
  language = 'en',
  appearance = 'light',
  viewport = VIEWPORTS.regular,
  timeZone = 'Asia/Tokyo',
  ...settings
}: DeviceOptions): BrowserContextOptions {
  const previewUrl = new URL(process.env.PREVIEW_URL ?? '');
  const state: DeviceSettings = {
    ...DEFAULT_DEVICE_SETTINGS,
    notificationPermission: 'granted',
    position: townCenter,
    ...settings,
  };
  return {
    baseURL: previewUrl.origin,
    colorScheme: appearance,
    locale: getIntlLocale(language),
    reducedMotion: 'reduce',
    timezoneId: timeZone,
    viewport,
    storageState: {
      cookies: [],
      origins: [
        {
          origin: previewUrl.origin,
          localStorage: [
            {
              name: DEVICE_SETTINGS_KEY,
              value: JSON.stringify({ state, version: 0 }),
            },
          ],
        },
      ],
    },
  };
}
