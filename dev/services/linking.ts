import type { LinkingService } from '../../src/services';
import { useDeviceActivity, useDeviceSettings } from '../device/stores';

const MAPS_URL_PATTERN =
  /^(geo:|google\.navigation:|maps:|https:\/\/maps\.apple\.com\/)/;

/** Records each hand-off instead of leaving the preview; the controls list them. */
export function createBrowserLinking(): LinkingService {
  return {
    async openUrl(url) {
      const { hasMapsApp } = useDeviceSettings.getState();
      if (!hasMapsApp && MAPS_URL_PATTERN.test(url)) {
        throw new Error(`No app can open ${url}`);
      }
      useDeviceActivity.setState(({ openedUrls }) => ({
        openedUrls: [...openedUrls, url],
      }));
    },
    async openSystemSettings() {
      useDeviceActivity.setState(({ systemSettingsOpenCount }) => ({
        systemSettingsOpenCount: systemSettingsOpenCount + 1,
      }));
    },
    async shareText({ message }) {
      useDeviceActivity.setState(({ sharedTexts }) => ({
        sharedTexts: [...sharedTexts, message],
      }));
    },
  };
}
