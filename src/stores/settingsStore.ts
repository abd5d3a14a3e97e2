import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { languages, type Language } from '../i18n/languages';
import { createPersistedStore } from './persistedStore';

const isEnabledByDefault = z.boolean().catch(true);

const notifySchema = z.object({
  emergency: z.literal(true).catch(true),
  evacuation: isEnabledByDefault,
  general: isEnabledByDefault,
  weather: isEnabledByDefault,
  outage: isEnabledByDefault,
});

/** Each field falls back by itself, so one corrupt value does not reset the rest. */
const settingsSchema = z.object({
  language: z.enum(languages).catch('en'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  notify: notifySchema.catch(() => notifySchema.parse({})),
  districtId: z.string().nullable().catch(null),
  pushToken: z.string().nullable().catch(null),
  /** Empty until the first launch. */
  deviceId: z.string().catch(''),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Appearance = Settings['appearance'];
export type NotificationTopic = keyof Settings['notify'];

export const useSettingsStore = createPersistedStore<Settings>({
  name: 'settings',
  version: 1,
  schema: settingsSchema,
  initialState: settingsSchema.parse({}),
});

/** On the first launch, stores a random `deviceId` and the device's `language`. */
export function initializeSettings(language: Language): void {
  if (useSettingsStore.getState().deviceId === '') {
    useSettingsStore.setState({ deviceId: createUuid(), language });
  }
}

export function setLanguage(language: Language): void {
  useSettingsStore.setState({ language });
}

export function setAppearance(appearance: Appearance): void {
  useSettingsStore.setState({ appearance });
}

export function setDistrictId(districtId: string | null): void {
  useSettingsStore.setState({ districtId });
}

export function setPushToken(pushToken: string | null): void {
  useSettingsStore.setState({ pushToken });
}

export function setNotificationEnabled(
  topic: Exclude<NotificationTopic, 'emergency'>,
  isEnabled: boolean,
): void {
  useSettingsStore.setState(({ notify }) => ({
    notify: { ...notify, [topic]: isEnabled },
  }));
}
