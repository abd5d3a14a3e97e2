import { screen, userEvent } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes';
import { renderRoute } from '../../../test/render';
import { navigationRef } from '../../navigation/navigationRef';
import { useSettingsStore } from '../../stores/settingsStore';

/** Follows the invitation on Home of a fresh install. */
async function openExplanation(services = createFakeServices()) {
  services.push.permissionStatus = 'undetermined';
  await renderRoute({ name: 'Home' }, services);
  await userEvent.press(await screen.findByText('Turn on alerts'));
  await screen.findByText("Don't miss an evacuation order");
  return services;
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

describe('NotificationPermissionScreen', () => {
  it('registers the device and removes the invitation', async () => {
    await openExplanation();

    await pressButton('Turn on alerts');

    expect(await screen.findByText('Alerts are on')).toBeOnTheScreen();
    expect(screen.queryByText('Turn on alerts')).toBeNull();
    expect(useSettingsStore.getState().pushToken).not.toBeNull();
  });

  it('returns to Home without a prompt on "Not now"', async () => {
    const { push } = await openExplanation();

    await pressButton('Not now');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Home');
    expect(push.permissionStatus).toBe('undetermined');
  });

  it('shows the system-settings line on Home after a refusal', async () => {
    const { push } = await openExplanation();
    push.permissionStatus = 'denied';

    await pressButton('Turn on alerts');

    expect(
      await screen.findByText('Notifications are off in system settings'),
    ).toBeVisible();
  });

  it('continues to the battery fix on a restricted device', async () => {
    const services = createFakeServices();
    jest
      .mocked(services.backgroundTasks.isBatteryRestricted)
      .mockResolvedValue(true);
    await openExplanation(services);

    await pressButton('Turn on alerts');

    expect(await screen.findByText('Open battery settings')).toBeVisible();
  });
});
