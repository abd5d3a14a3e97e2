import i18next from 'i18next';

import type { PushNotification } from '../api/notifications';
import { queryClient } from '../queries/queryClient';
import { withdrawnBroadcastsQuery } from '../queries/withdrawnBroadcasts';
import type { DeviceNotification, PushService } from '../services';
import { useNotifiedStore } from './notifiedStore';
import {
  isNotified,
  isSwitchedOn,
  notifyOnce,
  showAndRecord,
} from './notifyOnce';

/** Shows a notification that arrived on the socket. */
export function notifyBroadcast(
  push: PushService,
  notification: PushNotification,
): Promise<void> {
  return notifyOnce(push, toDeviceNotification(notification));
}

/**
 * Shows what this device has missed of `listed` (newest first): emergencies
 * singly, and several others as one summary. A first list shows nothing.
 */
export async function notifyMissedBroadcasts(
  push: PushService,
  listed: PushNotification[],
): Promise<void> {
  const { preexistingIds } = useNotifiedStore.getState();
  if (preexistingIds === null) {
    useNotifiedStore.setState({
      preexistingIds: listed.map(item => item.notificationId),
    });
    return;
  }

  const missed = listed
    .map(toDeviceNotification)
    .filter(({ id }) => !preexistingIds.includes(id) && !isNotified(id));
  const routine = missed.filter(
    item => item.channel !== 'emergency' && isSwitchedOn(item),
  );
  if (routine.length > 1) {
    const ids = routine.map(item => item.id);
    await showAndRecord(push, buildSummary(routine), ids);
  }
  // Oldest first, which leaves the newest on top. This skips the summarised ones.
  for (const notification of missed.reverse()) {
    await notifyOnce(push, notification);
  }
}

/** Removes the displayed notifications that mention a withdrawn broadcast. */
export async function removeWithdrawnNotifications(
  push: PushService,
): Promise<void> {
  const displayed = (await push.getDisplayedNotifications())
    .map(({ id, payload }) => ({
      id,
      broadcastIds: (payload.id ?? payload.ids)?.split(',') ?? [],
    }))
    .filter(({ broadcastIds }) => broadcastIds.length > 0);
  if (displayed.length === 0) {
    return;
  }
  const withdrawn = await queryClient.fetchQuery({
    ...withdrawnBroadcastsQuery,
    staleTime: 0,
  });
  const withdrawnIds = new Set(withdrawn.data.items);
  await Promise.all(
    displayed
      .filter(item => item.broadcastIds.some(id => withdrawnIds.has(id)))
      .map(item => push.cancelNotification(item.id)),
  );
}

function toDeviceNotification({
  notificationId,
  payload,
  priority,
  title,
  body,
}: PushNotification): DeviceNotification {
  const channel = payload.category;
  return { id: notificationId, channel, priority, title, body, payload };
}

function buildSummary(items: DeviceNotification[]): DeviceNotification {
  const hasEvacuation = items.some(item => item.channel === 'evacuation');
  return {
    id: `summary:${items[0]?.id}`,
    channel: hasEvacuation ? 'evacuation' : 'general',
    priority: 'normal',
    title: i18next.t('notifications.summaryTitle', { number: items.length }),
    body: items.map(item => item.title).join('\n'),
    payload: {
      type: 'broadcastSummary',
      ids: items.map(item => item.payload.id).join(','),
    },
  };
}
