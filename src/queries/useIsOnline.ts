import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);
const getIsOnline = () => onlineManager.isOnline();

/** Whether the device has a connection. The server may still be unreachable. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, getIsOnline);
}
