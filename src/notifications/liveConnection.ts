import type { LiveEvent } from '../api/notifications';

/** Two of the server's 30-second heartbeats, and a margin. */
export const HEARTBEAT_TIMEOUT_MS = 75_000;
export const CONNECT_TIMEOUT_MS = 15_000;
const BASE_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** `disconnected` lasts through the automatic retries. */
export type ConnectionStatus = 'connecting' | 'connected' | 'disconnected';

interface LiveConnectionOptions {
  getUrl: () => string;
  /** `connected` is reported once per socket, before its first event. */
  onStatusChange: (status: ConnectionStatus) => void;
  onEvent: (event: LiveEvent) => void;
}

export interface LiveConnection {
  /** Opens a new socket now, in place of the current one. */
  connect: () => void;
  /** Connects unless the socket is healthy. Timers stall while a device sleeps. */
  ensureConnected: () => void;
  close: () => void;
}

/** Creates the WebSocket to the server, which reconnects until it is closed. */
export function createLiveConnection({
  getUrl,
  onStatusChange,
  onEvent,
}: LiveConnectionOptions): LiveConnection {
  let socket: WebSocket | null = null;
  let isConnected = false;
  let failureCount = 0;
  /** The socket counts as dead after this time, in epoch milliseconds. */
  let deadline = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function close() {
    clearTimeout(timer);
    if (socket) {
      discardSocket(socket);
    }
    socket = null;
    isConnected = false;
  }

  function expectMessageWithin(timeoutMs: number) {
    clearTimeout(timer);
    deadline = Date.now() + timeoutMs;
    timer = setTimeout(scheduleRetry, timeoutMs);
  }

  function scheduleRetry() {
    close();
    onStatusChange('disconnected');
    timer = setTimeout(openSocket, getRetryDelay(failureCount));
    failureCount += 1;
  }

  function handleMessage(data: unknown) {
    const event = parseEvent(data);
    if (!event) {
      scheduleRetry();
      return;
    }
    expectMessageWithin(HEARTBEAT_TIMEOUT_MS);
    // The first message, unlike `open`, proves that the server has registered the socket.
    if (!isConnected) {
      isConnected = true;
      failureCount = 0;
      onStatusChange('connected');
    }
    onEvent(event);
  }

  function openSocket() {
    socket = new WebSocket(getUrl());
    socket.onmessage = message => handleMessage(message.data);
    socket.onclose = scheduleRetry;
    expectMessageWithin(CONNECT_TIMEOUT_MS);
  }

  function connect() {
    close();
    failureCount = 0;
    onStatusChange('connecting');
    openSocket();
  }

  function ensureConnected() {
    if (!socket || Date.now() > deadline) {
      connect();
    }
  }

  return { connect, ensureConnected, close };
}

function discardSocket(socket: WebSocket): void {
  socket.onmessage = null;
  socket.onclose = null;
  // Android ignores `close` during the handshake, and the socket then stays open.
  socket.onopen = () => socket.close();
  socket.close();
}

/** Full jitter, so that a whole town does not return to a restarted server at once. */
function getRetryDelay(failureCount: number): number {
  const limit = BASE_RETRY_DELAY_MS * 2 ** failureCount;
  return Math.random() * Math.min(limit, MAX_RETRY_DELAY_MS);
}

function parseEvent(data: unknown): LiveEvent | null {
  try {
    return JSON.parse(String(data)) as LiveEvent | null;
  } catch {
    return null;
  }
}
