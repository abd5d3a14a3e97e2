/** Work that continues while the app is not on screen. */
export interface BackgroundTaskService {
  /** Runs `task` whenever the system grants background time, at most every 15 minutes. */
  schedulePeriodicTask: (task: () => Promise<void>) => Promise<void>;
  /** Keeps the process alive behind a persistent notification. No effect on iOS. */
  startForegroundService: (text: {
    title: string;
    body: string;
  }) => Promise<void>;
  /** Whether Android's battery optimisation may suspend the app. */
  isBatteryRestricted: () => Promise<boolean>;
  openBatterySettings: () => Promise<void>;
}
