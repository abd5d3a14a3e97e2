import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { WebView as NativeWebView } from 'react-native-webview';

import type { WebViewPage, WebViewProps, WebViewService } from '../webView';

/** The system may end a page's process to free memory; a page that crashes ends it every time. */
const MAX_RESTART_COUNT = 2;

function getPageUri(page: WebViewPage): string {
  const assetDirectory =
    Platform.OS === 'android'
      ? '/android_asset'
      : ReactNativeBlobUtil.fs.dirs.MainBundleDir;
  return encodeURI(`file://${assetDirectory}/webview/${page}.html`);
}

function WebView({
  ref,
  page,
  label,
  onLoad,
  onMessage,
  onError,
}: WebViewProps) {
  const nativeRef = useRef<NativeWebView>(null);
  const [restartCount, setRestartCount] = useState(0);

  useImperativeHandle(ref, () => ({
    postMessage: message => nativeRef.current?.postMessage(message),
  }));

  function handleTermination() {
    if (restartCount < MAX_RESTART_COUNT) {
      setRestartCount(restartCount + 1);
    } else {
      onError();
    }
  }

  return (
    <NativeWebView
      // Android cannot reuse a web view whose render process is gone.
      key={restartCount}
      ref={nativeRef}
      source={{ uri: getPageUri(page) }}
      accessibilityLabel={label}
      // The library opens a URL outside this list in the browser, so the list
      // admits all of them and the callback refuses the remote ones.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file://')}
      onLoad={onLoad}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onError}
      onRenderProcessGone={handleTermination}
      onContentProcessDidTerminate={handleTermination}
      // The pages pan and zoom by themselves.
      scrollEnabled={false}
      nestedScrollEnabled
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      automaticallyAdjustContentInsets={false}
      allowsLinkPreview={false}
      style={styles.webView}
    />
  );
}

export function createNativeWebView(): WebViewService {
  return { WebView };
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
