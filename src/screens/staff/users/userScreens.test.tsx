import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildStaffUser } from '../../../../test/factories/staffAccounts';
import { mockGetResponse } from '../../../../test/mockServer';
import { mockWrites } from '../../../../test/mockWrites';
import { pressButton } from '../../../../test/pressControl';
import { renderRoute } from '../../../../test/render';
import { signInAsStaff } from '../../../../test/staffSession';
import type { StaffUser } from '../../../api/staffAccounts';

const currentUser = buildStaffUser({
  email: 'admin@example.com',
  role: 'admin',
});

beforeEach(() => signInAsStaff('admin'));

async function renderUser(user: StaffUser) {
  mockGetResponse('/staff/users', { items: [user] });
  await renderRoute({ name: 'StaffUser', params: { userId: user.uid } });
  await screen.findByText(user.email);
}

async function submitInvitation(email: string) {
  await renderRoute({ name: 'StaffUserInvite' });
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Send invitation');
}

describe('StaffUsersScreen', () => {
  it('shows only the statuses that have an account', async () => {
    mockGetResponse('/staff/users', {
      items: [buildStaffUser({ hasPassword: false, isActive: false })],
    });

    await renderRoute({ name: 'StaffUsers' });

    expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
    expect(screen.queryByText('Invitation pending')).toBeNull();
  });

  it('marks the signed-in user', async () => {
    mockGetResponse('/staff/users', { items: [currentUser] });

    await renderRoute({ name: 'StaffUsers' });

    expect(await screen.findByText('Admin · You')).toBeOnTheScreen();
  });
});

describe('StaffUserScreen', () => {
  it('saves a role with the version that it read, after confirmation', async () => {
    const user = buildStaffUser({ version: 4 });
    const writes = mockWrites(
      'put',
      `/staff/users/${user.uid}`,
      HttpResponse.json(user, { status: 200 }),
    );
    await renderUser(user);

    await userEvent.press(screen.getByRole('radio', { checked: false }));
    await pressButton('Make admin');

    await screen.findByText('Account updated');
    expect(writes.map(({ body }) => body)).toEqual([
      { role: 'admin', isActive: true, version: 4 },
    ]);
  });

  it('explains why the last admin cannot step down', async () => {
    mockWrites(
      'put',
      `/staff/users/${currentUser.uid}`,
      HttpResponse.json(
        {
          code: 'last_admin',
        },
        { status: 409 },
      ),
    );
    await renderUser(currentUser);

    await userEvent.press(screen.getByRole('radio', { checked: false }));
    await pressButton('Make editor');

    expect(
      await screen.findByText(/only admin who can sign in/),
    ).toBeOnTheScreen();
  });

  it("does not offer to deactivate the signed-in user's account", async () => {
    await renderUser(currentUser);

    expect(screen.queryByRole('button', { name: 'Deactivate' })).toBeNull();
  });

  it('sends a pending invitation again with the same role', async () => {
    const user = buildStaffUser({ hasPassword: false, role: 'admin' });
    const writes = mockWrites(
      'post',
      '/staff/users',
      HttpResponse.json(
        {
          user,
          isMailConfigured: true,
        },
        { status: 201 },
      ),
    );
    await renderUser(user);

    await pressButton('Send the invitation again');

    await screen.findByText('Invitation on its way');
    expect(writes.map(({ body }) => body)).toEqual([
      { email: user.email, role: 'admin' },
    ]);
  });
});

describe('StaffUserInviteScreen', () => {
  it('keeps the address when it is taken', async () => {
    mockWrites(
      'post',
      '/staff/users',
      HttpResponse.json({ code: 'email_taken' }, { status: 409 }),
    );

    await submitInvitation('sato@example.com');

    expect(
      await screen.findByText('This address already has an account.'),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('sato@example.com')).toBeOnTheScreen();
  });

  it('shows a shell-quoted command when the server has no mailer', async () => {
    const user = buildStaffUser({ email: "o'neil@example.com" });
    mockWrites(
      'post',
      '/staff/users',
      HttpResponse.json(
        {
          user,
          isMailConfigured: false,
        },
        { status: 201 },
      ),
    );

    await submitInvitation(user.email);

    expect(
      await screen.findByText(
        "machikoe reset-password --email 'o'\\''neil@example.com'",
      ),
    ).toBeOnTheScreen();
  });
});
