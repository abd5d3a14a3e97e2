import { expect } from './support';
import type { Device } from './support/device';

/** Launches and waits for the first synchronisation, which never notifies. */
export async function launchWithFeedBaseline(device: Device): Promise<void> {
  await device.launch();
  await expect
    .poll(() => device.getStoredItems())
    .toMatchObject({
      'store.seenWarnings': expect.stringContaining('[]'),
      'store.seenOutages': expect.stringContaining('[]'),
    });
}

/** Returns the titles of the notifications shown on `channel`, sorted. */
export async function getNotificationTitles(
  device: Device,
  channel: 'weather' | 'outage',
): Promise<string[]> {
  const { notifications } = await device.getActivity();
  return notifications
    .filter(notification => notification.channel === channel)
    .map(notification => notification.title)
    .sort();
}
