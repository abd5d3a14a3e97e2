import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

let pendingBroadcastId: string | null = null;

/** Opens a broadcast from outside React: now, or once the navigator mounts. */
export function openBroadcast(broadcastId: string): void {
  pendingBroadcastId = broadcastId;
  openPendingBroadcast();
}

export function openPendingBroadcast(): void {
  if (pendingBroadcastId !== null && navigationRef.isReady()) {
    navigationRef.navigate('BroadcastDetail', {
      broadcastId: pendingBroadcastId,
    });
    pendingBroadcastId = null;
  }
}
