import i18next from 'i18next';
import { v4 as createUuid } from 'uuid';

import type { PermissionStatus, PushService, Services } from '../services';
import { setPushToken, useSettingsStore } from '../stores/settingsStore';

/** Asks for the notification permission, and starts background delivery if it is granted. */
export async function registerDevice(
  services: Services,
): Promise<PermissionStatus> {
  await services.push.register();
  return refreshRegistration(services);
}

/** Brings `pushToken` and the foreground service in line with the permission. Never prompts. */
export async function refreshRegistration({
  backgroundTasks,
  push,
}: Services): Promise<PermissionStatus> {
  const status = await push.getPermissionStatus();
  if (status !== 'granted') {
    setPushToken(null);
    return status;
  }
  setPushToken(useSettingsStore.getState().pushToken ?? createUuid());
  await backgroundTasks
    .startForegroundService({
      channelName: i18next.t('notifications.service.channel'),
      title: i18next.t('notifications.service.title'),
      body: i18next.t('notifications.service.body'),
    })
    // A battery-restricted app may start it only in the foreground, where this runs again.
    .catch(() => undefined);
  return status;
}

/** Names Android's channels in the current language. */
export function configureChannels(push: PushService): Promise<void> {
  return push.configureChannels({
    emergency: i18next.t('common.categories.emergency'),
    emergencyUpdate: i18next.t('notifications.emergencyUpdateChannel'),
    evacuation: i18next.t('common.categories.evacuation'),
    general: i18next.t('common.categories.general'),
    weather: i18next.t('home.tiles.weather'),
    outage: i18next.t('home.tiles.outages'),
  });
}
