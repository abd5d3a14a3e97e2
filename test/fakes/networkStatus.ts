import {
  createEmitter,
  type NetworkState,
  type NetworkStatusService,
} from '../../src/services';

export interface FakeNetworkStatus extends NetworkStatusService {
  setOnline: (isOnline: boolean) => void;
  setState: (state: NetworkState) => void;
}

export function createFakeNetworkStatus(): FakeNetworkStatus {
  const changes = createEmitter<NetworkState>();
  let state: NetworkState = { isOnline: true, type: 'wifi' };

  function setState(nextState: NetworkState) {
    state = nextState;
    changes.emit(state);
  }

  return {
    setState,
    setOnline: isOnline =>
      setState({ isOnline, type: isOnline ? 'wifi' : 'none' }),
    subscribe(listener) {
      listener(state);
      return changes.subscribe(listener);
    },
  };
}
