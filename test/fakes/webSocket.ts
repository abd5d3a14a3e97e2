import type { LiveEvent } from '../../src/api/notifications';

/** A socket whose server side the test plays. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;
  isClosed = false;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) {
      throw new Error('No WebSocket has been opened');
    }
    return socket;
  }

  /** Opens the socket even after `close`, as React Native does on Android. */
  completeHandshake(): void {
    this.isClosed = false;
    this.onopen?.();
  }

  receive(event: LiveEvent): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  close(): void {
    this.isClosed = true;
    this.onclose?.();
  }
}

/** Replaces the global WebSocket for the test file, and forgets earlier sockets. */
export function installFakeWebSocket(): void {
  FakeWebSocket.instances = [];
  Object.defineProperty(globalThis, 'WebSocket', {
    configurable: true,
    value: FakeWebSocket,
  });
}
