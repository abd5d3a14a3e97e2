import { fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { createFakeServices } from '../../../../test/fakes';
import { buildProblemResponse, mockWrites } from '../../../../test/mockWrites';
import { renderRoute } from '../../../../test/render';
import { signInAsStaff } from '../../../../test/staffSession';

const EMAIL = 'editor@example.com';

function buildSessionResponse(): Response {
  return HttpResponse.json({
    token: 'new-token',
    deviceToken: 'new-device-token',
    user: { email: EMAIL, role: 'editor' },
  });
}

async function submitCredentials(): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Email'), EMAIL);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('stores the token in secure storage and opens the console', async () => {
  mockWrites('post', '/staff/session', buildSessionResponse());
  const { services } = await renderRoute({ name: 'StaffSignIn' });

  await submitCredentials();

  expect(await screen.findByText('Staff console')).toBeOnTheScreen();
  expect(await services.secureStorage.getItem('staffSession')).toContain(
    'new-token',
  );
});

it('sends the device token of the last session', async () => {
  const writes = mockWrites('post', '/staff/session', buildSessionResponse());
  const services = createFakeServices();
  await services.secureStorage.setItem(
    'staffSession',
    JSON.stringify({
      token: null,
      deviceToken: 'old-device-token',
      email: EMAIL,
      role: 'editor',
    }),
  );
  await renderRoute({ name: 'StaffSignIn' }, services);

  await submitCredentials();
  await screen.findByText('Staff console');

  expect(writes[0]?.body).toMatchObject({ deviceToken: 'old-device-token' });
});

it.each([
  [401, 'invalid_credentials', 'The email or password is incorrect.'],
  [429, 'too_many_attempts', /Wait 15 minutes/],
  [503, 'database_unavailable', "Can't reach the town's server"],
])('explains a %i %s', async (status, code, expectedMessage) => {
  mockWrites('post', '/staff/session', buildProblemResponse(status, code));
  await renderRoute({ name: 'StaffSignIn' });

  await submitCredentials();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('asks to sign in on a staff screen without a session', async () => {
  await renderRoute({ name: 'StaffConsole' });

  expect(await screen.findByText('Staff sign-in')).toBeOnTheScreen();
  expect(screen.queryByText('Staff console')).toBeNull();
});

it('skips the form with a session', async () => {
  signInAsStaff();

  await renderRoute({ name: 'StaffSignIn' });

  expect(await screen.findByText('Staff console')).toBeOnTheScreen();
});
