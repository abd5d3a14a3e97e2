import type { AppInfo } from '../appInfo';

/** Where a simulator and an emulator find the server that `npm run dev` starts. */
const DEVELOPMENT_SERVER_URLS: Record<AppInfo['platform'], string> = {
  android: 'http://10.0.2.2:8080',
  ios: 'http://localhost:8080',
};

function removeTrailingSlashes(url: string): string {
  return url.replace(/\/+$/, '');
}

export function getDevelopmentServerUrl(
  configuredUrl: string | undefined,
  platform: AppInfo['platform'],
): string {
  return removeTrailingSlashes(
    configuredUrl ?? DEVELOPMENT_SERVER_URLS[platform],
  );
}

/** Throws unless `configuredUrl` uses HTTPS, because staff tokens travel over it. */
export function getReleaseServerUrl(configuredUrl: string | undefined): string {
  if (!configuredUrl || !/^https:\/\/[^\s/]+/.test(configuredUrl)) {
    throw new Error(
      `A release build requires an https:// SERVER_URL, got "${configuredUrl ?? ''}"`,
    );
  }
  return removeTrailingSlashes(configuredUrl);
}
