import {
  FakeWebSocket,
  installFakeWebSocket,
} from '../../test/fakes/webSocket';
import {
  CONNECT_TIMEOUT_MS,
  createLiveConnection,
  HEARTBEAT_TIMEOUT_MS,
} from './liveConnection';

beforeEach(() => {
  jest.useFakeTimers();
  installFakeWebSocket();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function openConnection() {
  const onStatusChange = jest.fn();
  const onEvent = jest.fn();
  const connection = createLiveConnection({
    getUrl: () => 'wss://server.test/live',
    onStatusChange,
    onEvent,
  });
  connection.connect();
  return { connection, onStatusChange, onEvent };
}

function sendHeartbeat() {
  FakeWebSocket.getLatest().receive({ type: 'heartbeat' });
}

/** Fails the current socket and returns the time until the next one opens. */
function measureRetryDelay(): number {
  const failedAt = Date.now();
  FakeWebSocket.getLatest().close();
  jest.advanceTimersToNextTimer();
  return Date.now() - failedAt;
}

describe('createLiveConnection', () => {
  it('is connected only once the server has sent a message', () => {
    const { onStatusChange } = openConnection();

    sendHeartbeat();
    sendHeartbeat();

    expect(onStatusChange.mock.calls).toEqual([['connecting'], ['connected']]);
  });

  it('keeps a socket whose heartbeats arrive', () => {
    openConnection();

    for (let count = 0; count < 10; count++) {
      sendHeartbeat();
      jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
    }

    expect(FakeWebSocket.instances.map(item => item.isClosed)).toEqual([false]);
  });

  it('replaces a socket that misses its heartbeats', () => {
    openConnection();
    sendHeartbeat();

    jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS + 2000);

    expect(FakeWebSocket.instances.map(item => item.isClosed)).toEqual([
      true,
      false,
    ]);
  });

  it('gives up on a socket that never answers', () => {
    const { onStatusChange } = openConnection();

    jest.advanceTimersByTime(CONNECT_TIMEOUT_MS);

    expect(onStatusChange).toHaveBeenLastCalledWith('disconnected');
  });

  it('doubles the retry delay up to a limit, with jitter', () => {
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    openConnection();

    const delays = Array.from({ length: 6 }, measureRetryDelay);

    expect(delays).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
  });

  it('returns to the shortest delay after a success', () => {
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    openConnection();
    measureRetryDelay();
    measureRetryDelay();

    sendHeartbeat();

    expect(measureRetryDelay()).toBe(1000);
  });

  it('replaces a dead socket on request when its timer stalled in sleep', () => {
    const { connection } = openConnection();
    sendHeartbeat();
    jest.setSystemTime(Date.now() + HEARTBEAT_TIMEOUT_MS + 1);

    connection.ensureConnected();

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  it('keeps a healthy socket on request', () => {
    const { connection } = openConnection();
    sendHeartbeat();

    connection.ensureConnected();

    expect(FakeWebSocket.instances).toHaveLength(1);
  });

  it('treats a message that is not JSON as a failed connection', () => {
    const { onStatusChange, onEvent } = openConnection();

    FakeWebSocket.getLatest().onmessage?.({ data: '<html>' });

    expect(onStatusChange).toHaveBeenLastCalledWith('disconnected');
    expect(onEvent).not.toHaveBeenCalled();
  });

  it('closes a socket whose handshake completes after it was replaced', () => {
    const { connection } = openConnection();
    const replacedSocket = FakeWebSocket.getLatest();
    connection.connect();

    replacedSocket.completeHandshake();

    expect(replacedSocket.isClosed).toBe(true);
  });

  it('opens no socket after it was closed', () => {
    const { connection } = openConnection();

    connection.close();
    jest.runAllTimers();

    expect(FakeWebSocket.instances).toHaveLength(1);
  });
});
