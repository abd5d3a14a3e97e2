import {
  fireEvent,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { mockWrites } from '../../../../test/mockWrites';
import { pressButton } from '../../../../test/pressControl';
import { renderRoute } from '../../../../test/render';
import { signInAsStaff } from '../../../../test/staffSession';
import { useStaffSessionStore } from '../../../stores/staffSessionStore';

const EMAIL = 'sato@example.com';
const NEW_PASSWORD = 'another-password-0002';

async function submitPasswordChange(newPassword: string) {
  signInAsStaff();
  await renderRoute({ name: 'StaffPasswordChange' });
  fireEvent.changeText(screen.getByLabelText('Current password'), 'current');
  fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
  await pressButton('Save');
}

async function submitResetEmail(buttonName: string) {
  await renderRoute({ name: 'StaffPasswordReset' });
  fireEvent.changeText(screen.getByLabelText('Email'), EMAIL);
  await pressButton(buttonName);
}

async function submitCode(code: string) {
  await submitResetEmail('I have a code');
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
  fireEvent.changeText(screen.getByLabelText('New password'), NEW_PASSWORD);
  await pressButton('Set password');
}

describe('StaffAccountScreen', () => {
  it('signs out while the server is unreachable', async () => {
    signInAsStaff();
    await renderRoute({ name: 'StaffAccount' });
    await pressButton('Sign out');
    const dialog = within(screen.getByLabelText('Sign out?'));

    await userEvent.press(dialog.getByRole('button', { name: 'Sign out' }));

    await screen.findByText('Signed out');
    expect(useStaffSessionStore.getState().session?.token).toBeNull();
  });
});

describe('StaffPasswordChangeScreen', () => {
  it('counts the minimum length in code points', async () => {
    await submitPasswordChange('😀'.repeat(11));

    expect(
      await screen.findByText('Use at least 12 characters.'),
    ).toBeOnTheScreen();
  });

  it("shows the server's length limit", async () => {
    mockWrites(
      'put',
      '/staff/password',
      HttpResponse.json(
        {
          code: 'validation_failed',
          errors: [{ field: 'newPassword', code: 'too_long', parameter: '72' }],
        },
        { status: 422 },
      ),
    );

    await submitPasswordChange('あ'.repeat(25));

    expect(await screen.findByText('This is too long.')).toBeOnTheScreen();
  });

  it('reports an incorrect current password', async () => {
    mockWrites(
      'put',
      '/staff/password',
      HttpResponse.json(
        {
          code: 'incorrect_password',
        },
        { status: 422 },
      ),
    );

    await submitPasswordChange(NEW_PASSWORD);

    expect(
      await screen.findByText("This isn't your current password."),
    ).toBeOnTheScreen();
  });

  it('succeeds on a retry after a network failure', async () => {
    await submitPasswordChange(NEW_PASSWORD);
    await screen.findByText("Can't reach the town's server");
    mockWrites(
      'put',
      '/staff/password',
      new HttpResponse(null, { status: 204 }),
    );

    await pressButton('Save');

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });
});

describe('StaffPasswordResetScreen', () => {
  it('does not claim that the address has an account', async () => {
    mockWrites(
      'post',
      '/staff/password-resets',
      new HttpResponse(null, { status: 202 }),
    );

    await submitResetEmail('Email me a code');

    expect(
      await screen.findByText(/^If sato@example.com has an account/),
    ).toBeOnTheScreen();
  });

  it('names the alternative when the server has no mailer', async () => {
    mockWrites(
      'post',
      '/staff/password-resets',
      HttpResponse.json(
        {
          code: 'mail_unavailable',
        },
        { status: 501 },
      ),
    );

    await submitResetEmail('Email me a code');

    expect(
      await screen.findByText(/Ask your IT contact to set your password/),
    ).toBeOnTheScreen();
  });

  it('sends a full-width code with the address of the first step', async () => {
    const code = '１２３４ ５６７８ ９０１２';
    const writes = mockWrites(
      'post',
      '/staff/password-resets/confirm',
      new HttpResponse(null, { status: 204 }),
    );

    await submitCode(code);

    await screen.findByText('Password set. You can sign in now.');
    expect(writes.map(({ body }) => body)).toEqual([
      { email: EMAIL, code, newPassword: NEW_PASSWORD },
    ]);
  });

  it('spends no attempt on an incomplete code', async () => {
    const writes = mockWrites(
      'post',
      '/staff/password-resets/confirm',
      new HttpResponse(null, { status: 204 }),
    );

    await submitCode('1234 5678 901');

    expect(
      await screen.findByRole('alert', { name: /12 digits/ }),
    ).toBeOnTheScreen();
    expect(writes.map(({ body }) => body)).toEqual([]);
  });
});
