import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createNativeWebView } from './webView';

interface MockProps {
  source: { uri: string };
  onShouldStartLoadWithRequest: (request: { url: string }) => boolean;
  onContentProcessDidTerminate: () => void;
}

let mockProps: MockProps;

jest.mock('react-native-webview', () => ({
  WebView: (props: MockProps) => {
    mockProps = props;
    return null;
  },
}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { MainBundleDir: '/apps/My App.app' } },
}));

function renderWebView() {
  const { WebView } = createNativeWebView();
  const onError = jest.fn();
  render(
    <WebView
      page="map"
      label="Map"
      onLoad={jest.fn()}
      onMessage={jest.fn()}
      onError={onError}
    />,
  );
  return { onError };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', 'file:///android_asset/webview/map.html'],
  ['ios', 'file:///apps/My%20App.app/webview/map.html'],
] as const)(
  "loads the page from the app's assets on %s",
  (platform, expectedUri) => {
    jest.replaceProperty(Platform, 'OS', platform);

    renderWebView();

    expect(mockProps.source.uri).toBe(expectedUri);
  },
);

it('refuses to load a remote URL', () => {
  renderWebView();

  expect(
    mockProps.onShouldStartLoadWithRequest({ url: 'https://server.test/' }),
  ).toBe(false);
});

it.each([
  [2, 0],
  [3, 1],
])(
  'after %i terminations of the process, reports %i errors',
  (terminationCount, expectedErrorCount) => {
    const { onError } = renderWebView();

    for (let index = 0; index < terminationCount; index++) {
      act(() => mockProps.onContentProcessDidTerminate());
    }

    expect(onError).toHaveBeenCalledTimes(expectedErrorCount);
  },
);
