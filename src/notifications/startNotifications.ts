import { focusManager } from '@tanstack/react-query';
import i18next from 'i18next';

import { bootstrap } from '../bootstrap';
import { saveOfflineCache } from '../queries/offlineCache';
import type { Services, Unsubscribe } from '../services';
import { startLiveUpdates } from './liveUpdates';
import { configureChannels, refreshRegistration } from './registration';
import { syncNotifications } from './syncNotifications';

/**
 * Starts alert delivery for the life of the process. The entry point calls it
 * once, outside React, because Android also starts the process without a screen.
 */
export async function startNotifications(
  services: Services,
): Promise<Unsubscribe> {
  await bootstrap(services);
  // Android drops a notification whose channel does not exist yet. Should this
  // fail, the channels of an earlier launch remain and delivery still starts.
  await configureChannels(services.push).catch(() => undefined);
  const liveUpdates = startLiveUpdates(services);

  async function resumeDelivery() {
    liveUpdates.ensureConnected();
    await refreshRegistration(services);
  }

  async function runBackgroundSync() {
    await Promise.allSettled([
      resumeDelivery(),
      syncNotifications(services.push),
    ]);
    await saveOfflineCache();
  }

  function translateSystemTexts() {
    void configureChannels(services.push);
    void refreshRegistration(services);
  }

  i18next.on('languageChanged', translateSystemTexts);
  const stopFollowingFocus = focusManager.subscribe(isFocused => {
    if (isFocused) {
      void resumeDelivery();
    }
  });
  await Promise.allSettled([
    refreshRegistration(services),
    // iOS refuses while Background App Refresh is off, which the alert check reports.
    services.backgroundTasks.schedulePeriodicTask(runBackgroundSync),
  ]);

  return () => {
    i18next.off('languageChanged', translateSystemTexts);
    stopFollowingFocus();
    liveUpdates.stop();
  };
}
