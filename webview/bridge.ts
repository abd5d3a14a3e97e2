declare global {
  interface Window {
    /** Injected by the web view. Absent when a page is opened on its own. */
    ReactNativeWebView?: { postMessage(data: string): void };
  }
}

/** Sends `event` to the app. */
export function postEvent<Event extends { type: string }>(event: Event): void {
  window.ReactNativeWebView?.postMessage(JSON.stringify(event));
}

/** Tells the app that the page cannot display its content. */
export function postFailure(error: unknown): void {
  postEvent({ type: 'failed', reason: String(error) });
}

/** Calls `handleCommand` for each message from the app, and reports its errors. */
export function subscribeToCommands<Command>(
  handleCommand: (command: Command) => void | Promise<void>,
): void {
  async function handleMessage({ data }: MessageEvent<unknown>) {
    if (typeof data === 'string') {
      await handleCommand(JSON.parse(data) as Command);
    }
  }

  // Android dispatches on `document` and iOS on `window`; capturing sees both.
  window.addEventListener(
    'message',
    message => void handleMessage(message).catch(postFailure),
    { capture: true },
  );
}
