import { useEffect, useMemo, useRef, useState } from 'react';

import type { WebViewHandle, WebViewProps } from '../../services';

type PageProps = Omit<WebViewProps, 'page' | 'label'>;

export interface WebViewPageConnection<Command> {
  webViewProps: PageProps;
  /** Null until the page has loaded. It changes with each load, so effects resend their state. */
  postCommand: ((command: Command) => void) | null;
}

/** Exchanges typed JSON messages with a bundled page. A load error arrives as a `failed` event. */
export function useWebViewPage<Command, Event>(
  onEvent: (event: Event | { type: 'failed'; reason: string }) => void,
): WebViewPageConnection<Command> {
  const ref = useRef<WebViewHandle>(null);
  const [loadCount, setLoadCount] = useState(0);
  const postCommand = useMemo(
    () =>
      loadCount === 0
        ? null
        : (command: Command) =>
            ref.current?.postMessage(JSON.stringify(command)),
    [loadCount],
  );

  return {
    postCommand,
    webViewProps: {
      ref,
      onLoad: () => setLoadCount(count => count + 1),
      onMessage: message => onEvent(JSON.parse(message) as Event),
      onError: () =>
        onEvent({ type: 'failed', reason: 'the web view did not load' }),
    },
  };
}

/** Posts `command` after each load of the page, and whenever its value changes. */
export function usePageCommand<Command>(
  { postCommand }: WebViewPageConnection<Command>,
  command: NoInfer<Command>,
): void {
  const serializedCommand = JSON.stringify(command);
  useEffect(() => {
    postCommand?.(JSON.parse(serializedCommand) as Command);
  }, [postCommand, serializedCommand]);
}
