import {
  fetchNotifications,
  type NotificationList,
} from '../api/notifications';
import type { Snapshot } from '../api/snapshot';
import {
  applyEvacuationOrders,
  evacuationOrdersQuery,
} from '../queries/evacuationOrders';
import { hasOutageProvider } from '../queries/outages';
import { queryClient } from '../queries/queryClient';
import type { PushService } from '../services';
import { useSettingsStore } from '../stores/settingsStore';
import { townConfig } from '../town/townConfig';
import {
  notifyMissedBroadcasts,
  removeWithdrawnNotifications,
} from './broadcastNotifications';
import { syncOutages } from './outageNotifications';
import { syncWeather } from './weatherNotifications';

/** Kept only for its ETag. */
let previousList: Snapshot<NotificationList> | undefined;

/** Without polling the server learns of an outage only when someone opens the screen. */
export function isOutagePollingEnabled(): boolean {
  return hasOutageProvider() && townConfig.outage.isPollingEnabled === true;
}

/**
 * Fetches what the device may have missed, and notifies. The parts fail
 * independently; the result says whether the broadcasts are up to date.
 */
export async function syncNotifications(push: PushService): Promise<boolean> {
  const [broadcasts] = await Promise.allSettled([
    syncBroadcasts(push),
    queryClient.fetchQuery({ ...evacuationOrdersQuery, staleTime: 0 }),
    syncWeather(push),
    isOutagePollingEnabled() && syncOutages(push),
  ]);
  return broadcasts.status === 'fulfilled' && broadcasts.value;
}

async function syncBroadcasts(push: PushService): Promise<boolean> {
  const { language } = useSettingsStore.getState();
  const list = await fetchNotifications(language, previousList);
  previousList = list;
  // First, so that Home never contradicts the notification.
  if (list.data.evacuationOrders) {
    applyEvacuationOrders({ ...list, data: list.data.evacuationOrders });
  }
  await notifyMissedBroadcasts(push, list.data.items);
  await removeWithdrawnNotifications(push);
  return !list.isServerStale;
}
