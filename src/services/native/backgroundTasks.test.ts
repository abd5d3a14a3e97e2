import '../../../test/fakes/androidPlatform';
import { notifeeModule } from '../../../test/fakes/notifeeModule';

import BackgroundFetch from 'react-native-background-fetch';

import { createNativeBackgroundTasks } from './backgroundTasks';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

async function runHeadlessTask(event: { taskId: string; timeout: boolean }) {
  const { lastCall } = jest.mocked(BackgroundFetch).registerHeadlessTask.mock;
  await lastCall?.[0](event);
}

describe('createNativeBackgroundTasks on Android', () => {
  it('runs a headless task that starts before the app has scheduled one', async () => {
    const backgroundTasks = createNativeBackgroundTasks();
    const task = jest.fn(async () => {});
    const headlessRun = runHeadlessTask({ taskId: 'boot', timeout: false });

    await backgroundTasks.schedulePeriodicTask(task);
    await headlessRun;

    expect(task).toHaveBeenCalledTimes(1);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('boot');
  });

  it('finishes at once when the system reports a timeout', async () => {
    createNativeBackgroundTasks();

    await runHeadlessTask({ taskId: 'late', timeout: true });

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('late');
  });

  it('starts the foreground service behind an ongoing notification', async () => {
    await createNativeBackgroundTasks().startForegroundService({
      channelName: 'Connection',
      title: 'Running',
      body: 'For alerts',
    });

    expect(notifeeModule.displayNotification.mock.lastCall?.[0]).toMatchObject({
      title: 'Running',
      android: { asForegroundService: true, ongoing: true },
    });
  });
});
