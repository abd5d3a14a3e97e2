export interface ForegroundServiceText {
  channelName: string;
  title: string;
  body: string;
}

/** Work that continues while the app is not on screen. */
export interface BackgroundTaskService {
  /** Runs `task` whenever the system grants background time, at most every 15 minutes. */
  schedulePeriodicTask: (task: () => Promise<void>) => Promise<void>;
  /**
   * Keeps the process alive behind a persistent notification, or updates its
   * text. Android may refuse while the app is in the background. No effect on iOS.
   */
  startForegroundService: (text: ForegroundServiceText) => Promise<void>;
  /** Whether Android's battery optimisation is on, or iOS's Background App Refresh off. */
  isBatteryRestricted: () => Promise<boolean>;
  openBatterySettings: () => Promise<void>;
}
