import type { BackgroundTaskService } from '../../src/services';
import { useDeviceSettings } from '../device/stores';

const PERIODIC_TASK_INTERVAL_MS = 15 * 60 * 1000;

export function createBrowserBackgroundTasks(): BackgroundTaskService {
  return {
    async schedulePeriodicTask(task) {
      setInterval(() => void task(), PERIODIC_TASK_INTERVAL_MS);
    },
    // An open tab keeps running without a service.
    startForegroundService: async () => {},
    isBatteryRestricted: async () =>
      useDeviceSettings.getState().isBatteryRestricted,
    async openBatterySettings() {
      useDeviceSettings.setState({ isBatteryRestricted: false });
    },
  };
}
