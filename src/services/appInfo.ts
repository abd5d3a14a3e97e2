export interface AppInfo {
  /** The API's base URL, without a trailing slash. */
  serverUrl: string;
  version: string;
  platform: 'android' | 'ios';
}
