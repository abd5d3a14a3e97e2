import { version } from '../../package.json';
import type { Services } from '../../src/services';
import {
  KEY_VALUE_STORAGE_PREFIX,
  SECURE_STORAGE_PREFIX,
} from '../device/storagePrefixes';
import {
  getServerUrl,
  useDeviceActivity,
  useDeviceSettings,
} from '../device/stores';
import { createBrowserAudio } from './audio';
import { createBrowserBackgroundTasks } from './backgroundTasks';
import { createBrowserDocumentPicker } from './documentPicker';
import { createBrowserFiles } from './files';
import { createBrowserLinking } from './linking';
import { createBrowserLocale } from './locale';
import { createBrowserLocation } from './location';
import { createBrowserNetworkStatus } from './networkStatus';
import { createBrowserPush } from './push';
import { createBrowserStorage } from './storage';
import { createBrowserWebView } from './webView';

export function createBrowserServices(): Services {
  return {
    appInfo: {
      serverUrl: getServerUrl(),
      version,
      platform: useDeviceSettings.getState().platform,
    },
    audio: createBrowserAudio(),
    backgroundTasks: createBrowserBackgroundTasks(),
    clipboard: {
      async setText(clipboardText) {
        useDeviceActivity.setState({ clipboardText });
      },
    },
    documentPicker: createBrowserDocumentPicker(),
    files: createBrowserFiles(),
    keyValueStorage: createBrowserStorage(KEY_VALUE_STORAGE_PREFIX),
    linking: createBrowserLinking(),
    locale: createBrowserLocale(),
    location: createBrowserLocation(),
    networkStatus: createBrowserNetworkStatus(),
    push: createBrowserPush(),
    secureStorage: createBrowserStorage(SECURE_STORAGE_PREFIX),
    webView: createBrowserWebView(),
  };
}
