import { create } from 'zustand';

import { getLiveUrl, type LiveEvent } from '../api/notifications';
import type { NetworkState, Services } from '../services';
import { useSettingsStore } from '../stores/settingsStore';
import { createLiveConnection, type ConnectionStatus } from './liveConnection';
import { applyLiveEvent, invalidateScreenQueries } from './liveEvents';
import { syncNotifications } from './syncNotifications';

interface ConnectionState {
  status: ConnectionStatus;
  /** Connects now, without waiting for the next automatic retry. */
  reconnect: () => void;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  status: 'connecting',
  reconnect: () => {},
}));

export interface LiveUpdates {
  ensureConnected: () => void;
  stop: () => void;
}

/** Keeps the socket open in the chosen language, and synchronises after every gap. */
export function startLiveUpdates(services: Services): LiveUpdates {
  /** The next event, a heartbeat at the latest, starts a synchronisation. */
  let isSyncDue = false;

  const connection = createLiveConnection({
    getUrl: () => getLiveUrl(useSettingsStore.getState().language),
    onStatusChange(status) {
      useConnectionStore.setState({ status });
      isSyncDue ||= status === 'connected';
    },
    onEvent: event => void handleEvent(event),
  });

  async function handleEvent(event: LiveEvent) {
    const shouldSync = isSyncDue || event.type === 'sync';
    isSyncDue = false;
    await Promise.all([
      applyLiveEvent(services.push, event).catch(() => {
        isSyncDue = true;
      }),
      shouldSync && synchronize(),
    ]);
  }

  async function synchronize() {
    invalidateScreenQueries();
    const isUpToDate = await syncNotifications(services.push);
    isSyncDue ||= !isUpToDate;
  }

  let network: NetworkState | null = null;
  const stopFollowingNetwork = services.networkStatus.subscribe(next => {
    // A socket on the previous network is dead, and would not say so for minutes.
    if (
      network &&
      (network.isOnline !== next.isOnline || network.type !== next.type)
    ) {
      connection.connect();
    }
    network = next;
  });
  const stopFollowingLanguage = useSettingsStore.subscribe(
    (current, previous) => {
      if (current.language !== previous.language) {
        connection.connect();
      }
    },
  );
  useConnectionStore.setState({ reconnect: connection.connect });
  connection.connect();

  return {
    ensureConnected: connection.ensureConnected,
    stop() {
      stopFollowingNetwork();
      stopFollowingLanguage();
      connection.close();
    },
  };
}
