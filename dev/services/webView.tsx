import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import { View } from 'react-native';

import type { WebViewProps, WebViewService } from '../../src/services';

function WebView({ ref, page, label, onMessage, style }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const handleMessage = useEffectEvent(onMessage);

  useImperativeHandle(ref, () => ({
    postMessage: message =>
      frameRef.current?.contentWindow?.postMessage(message, location.origin),
  }));

  // A frame keeps its initial window object across its first same-origin
  // navigation, so the bridge exists before the page's scripts run.
  useLayoutEffect(() => {
    Object.assign(frameRef.current?.contentWindow ?? {}, {
      ReactNativeWebView: {
        postMessage: (message: string) => handleMessage(message),
      },
    });
  }, [page]);

  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        key={page}
        ref={frameRef}
        src={`/webview/${page}.html`}
        title={label}
        style={{
          border: 0,
          height: '100%',
          position: 'absolute',
          width: '100%',
        }}
      />
    </View>
  );
}

/** Shows the pages of `build/assets/webview` in a frame. */
export function createBrowserWebView(): WebViewService {
  return { WebView };
}
