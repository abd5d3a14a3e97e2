import { SERVER_URL } from '@env';
import { Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';

import type { AppInfo } from '../appInfo';
import { getDevelopmentServerUrl, getReleaseServerUrl } from './serverUrl';

export function createNativeAppInfo(): AppInfo {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    platform,
    version: getVersion(),
    serverUrl: __DEV__
      ? getDevelopmentServerUrl(SERVER_URL, platform)
      : getReleaseServerUrl(SERVER_URL),
  };
}
