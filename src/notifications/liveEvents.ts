import type { LiveEvent } from '../api/notifications';
import { createSnapshot } from '../api/snapshot';
import type { Schemas } from '../api/types';
import { applyEvacuationOrders } from '../queries/evacuationOrders';
import { queryClient } from '../queries/queryClient';
import { queryKeys } from '../queries/queryKeys';
import type { PushService } from '../services';
import {
  notifyBroadcast,
  removeWithdrawnNotifications,
} from './broadcastNotifications';
import { applyOutageSummary } from './outageNotifications';
import { applyWeatherReport } from './weatherNotifications';

/** The resources that `syncNotifications` does not fetch itself. */
const SCREEN_RESOURCES = ['broadcasts', 'shelters', 'hazardMaps'] as const;

/** Stores the data that `event` carries, refreshes the open screens, and notifies. */
export async function applyLiveEvent(
  push: PushService,
  event: LiveEvent,
): Promise<void> {
  const { evacuationOrders, notification, outages, resource, weather } = event;
  // First, so that Home never contradicts the notification.
  if (evacuationOrders) {
    applyEvacuationOrders(createSnapshot(evacuationOrders));
  }
  if (resource) {
    // Staff screens show counts and logs that any change can affect.
    void queryClient.invalidateQueries({ queryKey: queryKeys.allStaff });
    if (!(resource in event)) {
      invalidateResource(resource);
    }
  }
  if (notification) {
    await notifyBroadcast(push, notification);
  }
  if (weather) {
    await applyWeatherReport(weather, push);
  }
  if (outages) {
    await applyOutageSummary(outages, push);
  }
  if (resource === 'broadcasts') {
    await removeWithdrawnNotifications(push);
  }
}

/** Refreshes the open screens after a period in which events may have been missed. */
export function invalidateScreenQueries(): void {
  SCREEN_RESOURCES.forEach(invalidateResource);
  void queryClient.invalidateQueries({ queryKey: queryKeys.allStaff });
}

function invalidateResource(resource: Schemas['Resource']): void {
  // The promise covers the refetch of mounted queries, which report their own errors.
  void queryClient.invalidateQueries({ queryKey: queryKeys.public(resource) });
}
