import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNativeNetworkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function subscribeToNetwork() {
  const listener = jest.fn();
  createNativeNetworkStatus().subscribe(listener);
  const emitState = (type: string, isConnected: boolean | null) =>
    jest
      .mocked(NetInfo.addEventListener)
      .mock.lastCall?.[0]({ type, isConnected } as NetInfoState);
  return { listener, emitState };
}

describe('createNativeNetworkStatus', () => {
  it('reports an unknown connection as online', () => {
    const { listener, emitState } = subscribeToNetwork();

    emitState('unknown', null);

    expect(listener).toHaveBeenCalledWith({ isOnline: true, type: 'unknown' });
  });

  it('reports a change of transport', () => {
    const { listener, emitState } = subscribeToNetwork();
    emitState('wifi', true);

    emitState('cellular', true);

    expect(listener).toHaveBeenLastCalledWith({
      isOnline: true,
      type: 'cellular',
    });
  });

  it('ignores an event that changes nothing', () => {
    const { listener, emitState } = subscribeToNetwork();
    emitState('wifi', true);

    emitState('wifi', true);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
