import { useEffect, useImperativeHandle, useRef } from 'react';

import type { WebViewProps, WebViewService } from '../../src/services';

const FRAME_STYLE = {
  border: 0,
  height: '100%',
  position: 'absolute',
  width: '100%',
} as const;

function WebView({ ref, page, label, onLoad, onMessage }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const onMessageRef = useRef(onMessage);

  useEffect(() => {
    onMessageRef.current = onMessage;
  });

  useImperativeHandle(ref, () => ({
    postMessage: message =>
      frameRef.current?.contentWindow?.postMessage(message, location.origin),
  }));

  // A page posts only in response to a command, so the bridge can follow its scripts.
  function handleLoad() {
    Object.assign(frameRef.current?.contentWindow ?? {}, {
      ReactNativeWebView: {
        postMessage: (message: string) => onMessageRef.current(message),
      },
    });
    onLoad();
  }

  return (
    <iframe
      ref={frameRef}
      src={`/webview/${page}.html`}
      title={label}
      onLoad={handleLoad}
      style={FRAME_STYLE}
    />
  );
}

/** Shows the built pages, which the preview serves under `/webview/`, in a frame. */
export function createBrowserWebView(): WebViewService {
  return { WebView };
}
