import type {
  AppInfo,
  ClipboardService,
  DocumentPickerService,
  LinkingService,
  LocaleService,
  Services,
} from '../../src/services';
import { createFakeAudio } from './audio';
import { createFakeBackgroundTasks } from './backgroundTasks';
import { createFakeFiles } from './files';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakeLocation } from './location';
import { createFakeNetworkStatus } from './networkStatus';
import { createFakePush } from './push';
import { createFakeWebView } from './webView';

export { buildPickedDocument } from './documentPicker';

export const TEST_SERVER_URL = 'https://server.test';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Stateful capabilities are in-memory fakes; one-way calls are Jest mocks. */
export function createFakeServices() {
  const appInfo: AppInfo = {
    serverUrl: TEST_SERVER_URL,
    version: '1.0.0',
    platform: 'android',
  };
  const clipboard = jest.mocked<ClipboardService>({
    setText: jest.fn(async () => {}),
  });
  const documentPicker = jest.mocked<DocumentPickerService>({
    pickDocument: jest.fn(async () => null),
  });
  const linking = jest.mocked<LinkingService>({
    openUrl: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
  });
  const locale = jest.mocked<LocaleService>({
    getPreferredLocales: jest.fn(() => [{ languageCode: 'en' }]),
    getTimeZone: jest.fn(() => 'Asia/Tokyo'),
  });

  return {
    appInfo,
    audio: createFakeAudio(),
    backgroundTasks: createFakeBackgroundTasks(),
    clipboard,
    documentPicker,
    files: createFakeFiles(),
    keyValueStorage: createFakeKeyValueStorage(),
    linking,
    locale,
    location: createFakeLocation(),
    networkStatus: createFakeNetworkStatus(),
    push: createFakePush(),
    secureStorage: createFakeKeyValueStorage(),
    webView: createFakeWebView(),
  } satisfies Services;
}
