import { screen, userEvent } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes';
import { renderWithProviders } from '../../../test/render';
import { useConnectionStore } from '../../notifications/liveUpdates';
import { AlertCheckScreen } from './AlertCheckScreen';

const READY = 'This phone is set up for alerts';
const NOT_READY = 'Alerts may not reach you';

beforeEach(() => useConnectionStore.setState({ status: 'connected' }));

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

describe('AlertCheckScreen', () => {
  it('says that the device is ready when every check passes', async () => {
    await renderWithProviders(<AlertCheckScreen />);

    expect(await screen.findByText(READY)).toBeVisible();
  });

  it('does not say that the device is ready while it is still connecting', async () => {
    useConnectionStore.setState({ status: 'connecting' });

    await renderWithProviders(<AlertCheckScreen />);

    await screen.findByText('Notifications are allowed');
    expect(screen.queryByText(READY)).toBeNull();
  });

  it('counts a setting that cannot be read as a failure', async () => {
    const services = createFakeServices();
    jest
      .mocked(services.backgroundTasks.isBatteryRestricted)
      .mockRejectedValue(new Error('unavailable'));

    await renderWithProviders(<AlertCheckScreen />, services);

    expect(await screen.findByText(NOT_READY)).toBeVisible();
  });

  it('names the server, not the device, when disconnected while online', async () => {
    useConnectionStore.setState({ status: 'disconnected' });

    await renderWithProviders(<AlertCheckScreen />);

    await screen.findByText('Notifications are allowed');
    expect(screen.getByText("Can't reach the town's server")).toBeVisible();
  });

  it('reconnects on Retry', async () => {
    const reconnect = jest.fn();
    useConnectionStore.setState({ status: 'disconnected', reconnect });
    await renderWithProviders(<AlertCheckScreen />);

    await pressButton('Retry');

    expect(reconnect).toHaveBeenCalled();
  });

  it('passes once the battery restriction is lifted', async () => {
    const services = createFakeServices();
    jest
      .mocked(services.backgroundTasks.isBatteryRestricted)
      .mockResolvedValueOnce(true);
    await renderWithProviders(<AlertCheckScreen />, services);

    await pressButton('Open battery settings');

    expect(services.backgroundTasks.openBatterySettings).toHaveBeenCalled();
    expect(await screen.findByText(READY)).toBeVisible();
  });

  it('cannot send a test while the permission is denied', async () => {
    const services = createFakeServices();
    services.push.permissionStatus = 'denied';

    await renderWithProviders(<AlertCheckScreen />, services);

    await screen.findByText(NOT_READY);
    expect(screen.getByRole('button', { name: /Send a test/ })).toBeDisabled();
  });

  it('sends a test on the emergency channel, marked as a test', async () => {
    const { services } = await renderWithProviders(<AlertCheckScreen />);
    await screen.findByText(READY);

    await pressButton('Send a test notification');

    expect(await screen.findByText(/^Test sent/)).toBeVisible();
    expect(services.push.notifications).toMatchObject([
      { channel: 'emergency', title: 'Test: this is not an emergency' },
    ]);
  });

  it('says on iOS that alerts can be late', async () => {
    const services = createFakeServices();
    services.appInfo.platform = 'ios';

    await renderWithProviders(<AlertCheckScreen />, services);

    expect(await screen.findByText(/alerts can be late/)).toBeVisible();
  });
});
