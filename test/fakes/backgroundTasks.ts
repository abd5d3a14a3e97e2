import type { BackgroundTaskService } from '../../src/services';

export interface FakeBackgroundTasks extends BackgroundTaskService {
  /** Runs the scheduled task, as the system does in a background fetch. */
  runPeriodicTask: () => Promise<void>;
}

export function createFakeBackgroundTasks(): FakeBackgroundTasks {
  let periodicTask: (() => Promise<void>) | undefined;
  return {
    runPeriodicTask: async () => periodicTask?.(),
    async schedulePeriodicTask(task) {
      periodicTask = task;
    },
    startForegroundService: jest.fn(async () => {}),
    isBatteryRestricted: jest.fn(async () => false),
    openBatterySettings: jest.fn(async () => {}),
  };
}
