import { Linking, Share } from 'react-native';

import type { LinkingService } from '../linking';

export function createNativeLinking(): LinkingService {
  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSystemSettings: () => Linking.openSettings(),
    async shareText({ title, message }) {
      // Android takes the title from the content, iOS from `subject`.
      await Share.share({ title, message }, { subject: title });
    },
  };
}
