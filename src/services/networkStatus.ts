import type { Unsubscribe } from './emitter';

export interface NetworkState {
  /** Whether the device has a connection; the server may still be unreachable. */
  isOnline: boolean;
  /** The transport, such as `wifi`, `cellular` or `none`. */
  type: string;
}

export interface NetworkStatusService {
  /** Reports the current state, then every change. */
  subscribe: (listener: (state: NetworkState) => void) => Unsubscribe;
}
