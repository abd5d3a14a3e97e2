/** The preview keeps each of the app's two storages in `localStorage`, under its own prefix. */
export const KEY_VALUE_STORAGE_PREFIX = 'storage.';
export const SECURE_STORAGE_PREFIX = 'secureStorage.';
