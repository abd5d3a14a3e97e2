import type { NetworkState, NetworkStatusService } from '../../src/services';
import { useDeviceSettings } from '../device/stores';

function toNetworkState(isOnline: boolean): NetworkState {
  return { isOnline, type: isOnline ? 'wifi' : 'none' };
}

export function createBrowserNetworkStatus(): NetworkStatusService {
  return {
    subscribe(listener) {
      listener(toNetworkState(useDeviceSettings.getState().isOnline));
      return useDeviceSettings.subscribe(({ isOnline }, previousSettings) => {
        if (isOnline !== previousSettings.isOnline) {
          listener(toNetworkState(isOnline));
        }
      });
    },
  };
}
