import { useEffect } from 'react';

import { useServices, type NotificationPayload } from '../services';
import { navigationRef } from './navigationRef';

/** Opens the screen of each tapped notification. Call it where the navigator mounts. */
export function useNotificationTaps(): void {
  const { push } = useServices();
  useEffect(() => push.onOpen(openNotification), [push]);
}

function openNotification({ type, id }: NotificationPayload): void {
  if (type === 'broadcast' && id) {
    navigationRef.navigate('BroadcastDetail', { broadcastId: id });
  } else if (type === 'broadcastSummary') {
    navigationRef.navigate('BroadcastList');
  } else if (type === 'weather') {
    navigationRef.navigate('Weather');
  } else if (type === 'outage') {
    navigationRef.navigate('Outages');
  }
}
