import type { AppInfo } from './appInfo';
import type { AudioService } from './audio';
import type { BackgroundTaskService } from './backgroundTasks';
import type { ClipboardService } from './clipboard';
import type { DocumentPickerService } from './documentPicker';
import type { FileService } from './files';
import type { KeyValueStorage } from './keyValueStorage';
import type { LinkingService } from './linking';
import type { LocaleService } from './locale';
import type { LocationService } from './location';
import type { NetworkStatusService } from './networkStatus';
import type { PushService } from './push';
import type { SecureStorage } from './secureStorage';
import type { WebViewService } from './webView';

/** Every device capability that the app uses. The entry point injects the implementations. */
export interface Services {
  appInfo: AppInfo;
  audio: AudioService;
  backgroundTasks: BackgroundTaskService;
  clipboard: ClipboardService;
  documentPicker: DocumentPickerService;
  files: FileService;
  keyValueStorage: KeyValueStorage;
  linking: LinkingService;
  locale: LocaleService;
  location: LocationService;
  networkStatus: NetworkStatusService;
  push: PushService;
  secureStorage: SecureStorage;
  webView: WebViewService;
}
