import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { renderRoute } from '../../../test/render';
import { navigationRef } from '../../navigation/navigationRef';

const route = { name: 'Settings' };
const getVersionButton = () =>
  screen.getByRole('button', { name: /Version 1\.0\.0/ });
const getRouteName = () => navigationRef.getCurrentRoute()?.name;

it('says that the sample town is invented', async () => {
  await renderRoute(route);

  expect(await screen.findByText(/^Wakaba Town is invented/)).toBeOnTheScreen();
});

it('opens staff sign-in on a long press of the version', async () => {
  await renderRoute(route);

  await userEvent.longPress(getVersionButton());

  await waitFor(() => expect(getRouteName()).toBe('StaffSignIn'));
});

it('opens staff sign-in through the accessibility action', async () => {
  await renderRoute(route);

  fireEvent(getVersionButton(), 'accessibilityAction', {
    nativeEvent: { actionName: 'staffSignIn' },
  });

  await waitFor(() => expect(getRouteName()).toBe('StaffSignIn'));
});

it('stays on Settings after a short press of the version', async () => {
  await renderRoute(route);

  await userEvent.press(getVersionButton());

  expect(getRouteName()).toBe('Settings');
});

it('expands a licence to its text', async () => {
  await renderRoute({ name: 'Licences' });

  await userEvent.press(screen.getByRole('button', { name: /^Inter/ }));

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
