import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import type {
  BackgroundTaskService,
  ForegroundServiceText,
} from '../backgroundTasks';
import { PRESS_ACTION, SMALL_ICON } from './notificationChannels';

type Task = () => Promise<void>;

/** The shortest interval that both systems allow. */
const FETCH_INTERVAL_MINUTES = 15;
const CONNECTION_ID = 'connection';

/** Call once, while `index.js` loads: Android starts headless tasks right after. */
export function createNativeBackgroundTasks(): BackgroundTaskService {
  let provideTask: (task: Task) => void;
  // After a reboot the headless task starts before the app has scheduled its task.
  const scheduledTask = new Promise<Task>(resolve => {
    provideTask = resolve;
  });

  async function runScheduledTask(taskId: string) {
    try {
      const task = await scheduledTask;
      await task();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  if (Platform.OS === 'android') {
    // The service, and the JavaScript timers with it, run until this promise settles.
    notifee.registerForegroundService(() => new Promise(() => {}));
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : runScheduledTask(taskId),
    );
  }

  return {
    async schedulePeriodicTask(task) {
      provideTask(task);
      await BackgroundFetch.configure(
        {
          minimumFetchInterval: FETCH_INTERVAL_MINUTES,
          enableHeadless: true,
          startOnBoot: true,
          stopOnTerminate: false,
        },
        taskId => void runScheduledTask(taskId),
        taskId => BackgroundFetch.finish(taskId),
      );
    },
    startForegroundService,
    async isBatteryRestricted() {
      return Platform.OS === 'android'
        ? notifee.isBatteryOptimizationEnabled()
        : (await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE;
    },
    openBatterySettings: () =>
      Platform.OS === 'android'
        ? notifee.openBatteryOptimizationSettings()
        : Linking.openSettings(),
  };
}

async function startForegroundService({
  channelName,
  title,
  body,
}: ForegroundServiceText): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  const channelId = await notifee.createChannel({
    id: CONNECTION_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  });
  await notifee.displayNotification({
    id: CONNECTION_ID,
    title,
    body,
    android: {
      channelId,
      smallIcon: SMALL_ICON,
      pressAction: PRESS_ACTION,
      category: AndroidCategory.SERVICE,
      asForegroundService: true,
      // The manifest declares `specialUse`, which has no time limit.
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MANIFEST,
      ],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
    },
  });
}
