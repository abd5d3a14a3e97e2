import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import {
  createEmitter,
  type WebViewProps,
  type WebViewService,
} from '../../src/services';

export interface FakeWebView extends WebViewService {
  /** The messages that the app posted to the page, oldest first. */
  postedMessages: string[];
  /** Simulates a message from the page. */
  emitMessage: (message: string) => void;
}

export function createFakeWebView(): FakeWebView {
  const postedMessages: string[] = [];
  const pageMessages = createEmitter<string>();

  function WebView({ ref, label, onLoad, onMessage }: WebViewProps) {
    useImperativeHandle(ref, () => ({
      postMessage: message => postedMessages.push(message),
    }));
    useEffect(() => pageMessages.subscribe(onMessage), [onMessage]);
    const reportLoad = useEffectEvent(onLoad);
    useEffect(() => reportLoad(), []);
    return <View aria-label={label} />;
  }

  return { WebView, postedMessages, emitMessage: pageMessages.emit };
}
