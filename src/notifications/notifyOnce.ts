import type { DeviceNotification, PushService } from '../services';
import { useSettingsStore } from '../stores/settingsStore';
import { markNotified, useNotifiedStore } from './notifiedStore';

/** Ids whose notification the system is being asked to show. */
const inFlightIds = new Set<string>();

export function isNotified(id: string): boolean {
  return (
    inFlightIds.has(id) || useNotifiedStore.getState().notifiedIds.includes(id)
  );
}

export function isSwitchedOn({ channel }: DeviceNotification): boolean {
  return useSettingsStore.getState().notify[channel];
}

/** Shows `notification` unless its id was handled before or its switch is off. */
export async function notifyOnce(
  push: PushService,
  notification: DeviceNotification,
): Promise<void> {
  if (isNotified(notification.id)) {
    return;
  }
  if (isSwitchedOn(notification)) {
    await showAndRecord(push, notification, [notification.id]);
  } else {
    markNotified([notification.id]);
  }
}

/** Records `ids` only after showing, so that a failure or a crash loses no alert. */
export async function showAndRecord(
  push: PushService,
  notification: DeviceNotification,
  ids: string[],
): Promise<void> {
  ids.forEach(id => inFlightIds.add(id));
  try {
    await push.showNotification(notification);
    markNotified(ids);
  } finally {
    ids.forEach(id => inFlightIds.delete(id));
  }
}
