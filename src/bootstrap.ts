import { focusManager, onlineManager } from '@tanstack/react-query';
import i18next from 'i18next';
import { AppState } from 'react-native';

import { apiClient } from './api/client';
import { initializeI18n } from './i18n';
import { selectInitialLanguage } from './i18n/languages';
import { restoreOfflineCache } from './queries/offlineCache';
import type { Services, Unsubscribe } from './services';
import { restoreStores } from './stores/persistedStore';
import { initializeSettings, useSettingsStore } from './stores/settingsStore';

const startups = new WeakMap<Services, Promise<Unsubscribe>>();

/**
 * Restores the stored state and connects the singletons to `services`, once.
 * It needs neither React nor the network, so a background task calls it too.
 * The result disconnects them again.
 */
export function bootstrap(services: Services): Promise<Unsubscribe> {
  const startup = startups.get(services) ?? connectSingletons(services);
  startups.set(services, startup);
  return startup;
}

async function connectSingletons(services: Services): Promise<Unsubscribe> {
  apiClient.defaults.baseURL = services.appInfo.serverUrl;
  const [stopSavingCache] = await Promise.all([
    restoreOfflineCache(services.keyValueStorage),
    restoreStores(services.keyValueStorage),
  ]);
  initializeSettings(
    selectInitialLanguage(services.locale.getPreferredLocales()),
  );
  await initializeI18n(useSettingsStore.getState().language);

  const stopFollowingLanguage = useSettingsStore.subscribe(
    (current, previous) => {
      if (current.language !== previous.language) {
        void i18next.changeLanguage(current.language);
      }
    },
  );
  const stopFollowingNetwork = services.networkStatus.subscribe(
    ({ isOnline }) => onlineManager.setOnline(isOnline),
  );
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopSavingCache();
    stopFollowingLanguage();
    stopFollowingNetwork();
    appStateSubscription.remove();
  };
}
