import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { townCenter } from './positions';
import { DEVICE_ACTIVITY_KEY, EMPTY_DEVICE_ACTIVITY } from './deviceActivity';
import {
  DEFAULT_DEVICE_SETTINGS,
  DEVICE_SETTINGS_KEY,
  type DeviceSettings,
} from './deviceSettings';

/** Creates a store that the controls and the app's frame share through `localStorage`. */
function createCrossFrameStore<State>(storageKey: string, initialState: State) {
  const store = create(persist(() => initialState, { name: storageKey }));
  window.addEventListener('storage', event => {
    if (event.key === storageKey) {
      void store.persist.rehydrate();
    }
  });
  return store;
}

export const useDeviceSettings = createCrossFrameStore<DeviceSettings>(
  DEVICE_SETTINGS_KEY,
  { ...DEFAULT_DEVICE_SETTINGS, position: townCenter },
);

export const useDeviceActivity = createCrossFrameStore(
  DEVICE_ACTIVITY_KEY,
  EMPTY_DEVICE_ACTIVITY,
);

export function getServerUrl(): string {
  return (
    useDeviceSettings.getState().serverUrl ??
    import.meta.env.VITE_SERVER_URL ??
    'http://127.0.0.1:8080'
  );
}
