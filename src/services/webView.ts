import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** The name of a page that `webview/` builds into the app's assets. */
export type WebViewPage = 'map' | 'viewer';

export interface WebViewHandle {
  /** Delivers `message` to the page as a `message` event. */
  postMessage: (message: string) => void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  page: WebViewPage;
  /** The accessible name of the embedded page. */
  label: string;
  onMessage: (message: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface WebViewService {
  /** Displays a bundled page and exchanges string messages with it. */
  WebView: ComponentType<WebViewProps>;
}
