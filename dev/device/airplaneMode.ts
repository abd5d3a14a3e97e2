import { getServerUrl, useDeviceSettings } from './stores';

/** A request to this URL fails with a network error without leaving the browser. */
export const UNREACHABLE_URL = 'blob:offline';

/** Whether the simulated device cannot reach `url`. Bundled assets always load. */
export function isUnreachable(url: string | URL): boolean {
  const { host } = new URL(url, location.href);
  return (
    !useDeviceSettings.getState().isOnline &&
    host === new URL(getServerUrl()).host
  );
}

/**
 * Makes requests and sockets to the server fail while the device is offline,
 * including those that are already open.
 */
export function installAirplaneMode(): void {
  const openConnections = new Map<object, { url: string; cut: () => void }>();

  useDeviceSettings.subscribe(() => {
    [...openConnections.values()]
      .filter(({ url }) => isUnreachable(url))
      .forEach(({ cut }) => cut());
  });

  const browserFetch = window.fetch.bind(window);
  window.fetch = (input, init) => {
    const url = input instanceof Request ? input.url : input;
    return browserFetch(isUnreachable(url) ? UNREACHABLE_URL : input, init);
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL) {
      super.open(method, isUnreachable(url) ? UNREACHABLE_URL : url);
      openConnections.set(this, {
        url: String(url),
        cut: () => {
          this.dispatchEvent(new ProgressEvent('error'));
          this.abort();
        },
      });
      this.addEventListener('loadend', () => openConnections.delete(this));
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      openConnections.set(this, { url: String(url), cut: () => this.close() });
      this.addEventListener('close', () => openConnections.delete(this));
      if (isUnreachable(url)) {
        this.close();
      }
    }
  };
}
