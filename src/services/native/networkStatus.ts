import NetInfo from '@react-native-community/netinfo';

import type { NetworkState, NetworkStatusService } from '../networkStatus';

export function createNativeNetworkStatus(): NetworkStatusService {
  // The default reachability check polls a third party's server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let previousState: NetworkState | undefined;
      // NetInfo also reports details such as signal strength, which are no change here.
      return NetInfo.addEventListener(({ isConnected, type }) => {
        // `isConnected` is null while unknown; requests are worth trying then.
        const state: NetworkState = { isOnline: isConnected !== false, type };
        if (
          state.isOnline !== previousState?.isOnline ||
          state.type !== previousState.type
        ) {
          previousState = state;
          listener(state);
        }
      });
    },
  };
}
