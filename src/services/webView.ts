import type { ComponentType, Ref } from 'react';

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
  /** The page can receive messages. Called again, without its state, after a restart. */
  onLoad: () => void;
  onMessage: (message: string) => void;
  /** The page did not load, or its process keeps terminating. */
  onError: () => void;
}

export interface WebViewService {
  /** Fills its parent with a bundled page, and exchanges string messages with it. */
  WebView: ComponentType<WebViewProps>;
}
