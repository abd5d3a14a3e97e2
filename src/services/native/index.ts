import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { getLocales, getTimeZone } from 'react-native-localize';

import type { Services } from '../services';
import { createNativeAppInfo } from './appInfo';
import { createNativeAudio } from './audio';
import { createNativeBackgroundTasks } from './backgroundTasks';
import { createNativeDocumentPicker } from './documentPicker';
import { createNativeFiles } from './files';
import { createNativeLinking } from './linking';
import { createNativeLocation } from './location';
import { createNativeNetworkStatus } from './networkStatus';
import { createNativePush } from './push';
import { createNativeSecureStorage } from './secureStorage';
import { createNativeWebView } from './webView';

export function createNativeServices(): Services {
  const keyValueStorage = createAsyncStorage('machikoe');
  return {
    appInfo: createNativeAppInfo(),
    audio: createNativeAudio(),
    backgroundTasks: createNativeBackgroundTasks(),
    clipboard: { setText: async text => Clipboard.setString(text) },
    documentPicker: createNativeDocumentPicker(),
    files: createNativeFiles(),
    keyValueStorage,
    linking: createNativeLinking(),
    locale: { getPreferredLocales: getLocales, getTimeZone },
    location: createNativeLocation(),
    networkStatus: createNativeNetworkStatus(),
    push: createNativePush(keyValueStorage),
    secureStorage: createNativeSecureStorage(),
    webView: createNativeWebView(),
  };
}
