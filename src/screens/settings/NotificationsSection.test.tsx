import { screen, userEvent } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes';
import { renderWithProviders } from '../../../test/render';
import { useSettingsStore } from '../../stores/settingsStore';
import { townConfig } from '../../town/townConfig';
import { NotificationsSection } from './NotificationsSection';

afterEach(() => jest.restoreAllMocks());

describe('NotificationsSection', () => {
  it('has five switches, all on by default', async () => {
    await renderWithProviders(<NotificationsSection />);

    expect(
      await screen.findAllByRole('switch', { checked: true }),
    ).toHaveLength(5);
  });

  it('locks the emergency switch and says why', async () => {
    await renderWithProviders(<NotificationsSection />);

    expect(
      await screen.findByRole('switch', { name: /Always on/ }),
    ).toBeDisabled();
  });

  it('stores a switch that is turned off', async () => {
    await renderWithProviders(<NotificationsSection />);

    await userEvent.press(screen.getByRole('switch', { name: 'Weather' }));

    expect(useSettingsStore.getState().notify.weather).toBe(false);
  });

  it('offers the system settings when the permission is denied', async () => {
    const services = createFakeServices();
    services.push.permissionStatus = 'denied';
    await renderWithProviders(<NotificationsSection />, services);
    await screen.findByText('Notifications are off in system settings');

    await userEvent.press(
      screen.getByRole('button', { name: 'Open system settings' }),
    );

    expect(services.linking.openSystemSettings).toHaveBeenCalled();
  });

  it('warns about outage notifications when the town does not poll', async () => {
    jest.replaceProperty(townConfig.outage, 'isPollingEnabled', false);

    await renderWithProviders(<NotificationsSection />);

    expect(await screen.findByText(/may not arrive/)).toBeVisible();
  });
});
