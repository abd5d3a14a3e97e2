import {
  deleteItem,
  getItem,
  setItem,
  type SensitiveInfoOptions,
} from 'react-native-sensitive-info';

import type { SecureStorage } from '../secureStorage';

const OPTIONS: SensitiveInfoOptions = {
  service: 'jp.machikoe.app',
  // The library's default prompts for biometrics on every read.
  accessControl: 'none',
};

export function createNativeSecureStorage(): SecureStorage {
  return {
    getItem: async key => (await getItem(key, OPTIONS))?.value ?? null,
    async setItem(key, value) {
      await setItem(key, value, OPTIONS);
    },
    async removeItem(key) {
      await deleteItem(key, OPTIONS);
    },
  };
}
