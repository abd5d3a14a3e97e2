import { expect } from '@playwright/test';

import logins from '../../dev/logins.json';
import { findText, getProgressBar } from '../pages/locators';
import {
  findStaffUser,
  inviteStaffUser,
  StaffAccountsPage,
} from '../pages/staffAccounts';
import { publishBroadcast, type ScreenState, type StaffApi } from '../support';

const INVITEE_EMAIL = 'sato.misaki@wakaba.example';
const NEW_PASSWORD = 'another-password-0002';

const users = { staffRole: 'admin', route: { name: 'StaffUsers' } } as const;
const invite = {
  staffRole: 'admin',
  route: { name: 'StaffUserInvite' },
} as const;
const log = { staffRole: 'admin', route: { name: 'StaffAuditLog' } } as const;
const account = {
  staffRole: 'editor',
  route: { name: 'StaffAccount' },
} as const;
const change = {
  staffRole: 'editor',
  route: { name: 'StaffPasswordChange' },
} as const;
const reset = { route: { name: 'StaffPasswordReset' } } as const;
const code = {
  route: {
    name: 'StaffPasswordReset',
    params: { email: INVITEE_EMAIL, isCodeRequested: true },
  },
} as const;

async function getUserRoute(staffApi: StaffApi, email: string) {
  const { uid } = await findStaffUser(staffApi, email);
  return { name: 'StaffUser', params: { userId: uid } } as const;
}

async function inviteDeactivatedUser(staffApi: StaffApi, email: string) {
  const { uid, role, version } = await inviteStaffUser(staffApi, email);
  await staffApi.PUT('/staff/users/{id}', {
    params: { path: { id: uid } },
    body: { role, version, isActive: false },
  });
}

export const screenStates: ScreenState[] = [
  {
    ...users,
    name: 'users',
    arrange: async ({ staffApi }) => {
      await inviteStaffUser(staffApi, INVITEE_EMAIL);
      await inviteDeactivatedUser(
        staffApi,
        'takahashi.kenichiro@bousai.town.wakaba.example',
      );
    },
    getReadyElement: findText('staffAccounts.statuses.deactivated'),
  },
  {
    ...users,
    name: 'users-loading',
    responses: { '/staff/users': 'pending' },
    getReadyElement: getProgressBar,
  },
  {
    ...users,
    name: 'users-error',
    responses: { '/staff/users': 503 },
    getReadyElement: findText('common.retry'),
  },
  {
    ...users,
    name: 'users-offline',
    act: async device => {
      await device.page.getByText(logins.editor.email).waitFor();
      await device.setOnline(false);
    },
    getReadyElement: ({ page }) => page.getByRole('status'),
  },
  {
    name: 'user-not-found',
    staffRole: 'admin',
    route: { name: 'StaffUser', params: { userId: 'unknown' } },
    getReadyElement: findText('common.errors.notFound'),
  },
  {
    name: 'user-invited',
    staffRole: 'admin',
    arrange: async ({ staffApi }) => {
      await inviteStaffUser(staffApi, INVITEE_EMAIL);
      return getUserRoute(staffApi, INVITEE_EMAIL);
    },
    getReadyElement: findText('staffAccounts.invite.resend'),
  },
  {
    name: 'user-deactivate',
    staffRole: 'admin',
    arrange: ({ staffApi }) => getUserRoute(staffApi, logins.editor.email),
    act: device =>
      new StaffAccountsPage(device).clickButton(
        'staffAccounts.changes.deactivate.confirm',
      ),
    getReadyElement: findText('staffAccounts.changes.deactivate.title'),
  },
  {
    name: 'user-last-admin',
    staffRole: 'admin',
    arrange: ({ staffApi }) => getUserRoute(staffApi, logins.admin.email),
    act: device => new StaffAccountsPage(device).demoteUser(),
    getReadyElement: findText('staffAccounts.errors.last_admin'),
  },
  {
    ...invite,
    name: 'invite',
    getReadyElement: findText('staffAccounts.invite.emailHint'),
  },
  {
    ...invite,
    name: 'invite-taken',
    act: device =>
      new StaffAccountsPage(device).submitInvitation(logins.editor.email),
    getReadyElement: findText('staffAccounts.errors.email_taken'),
  },
  {
    ...invite,
    name: 'invite-sent',
    act: device =>
      new StaffAccountsPage(device).submitInvitation(INVITEE_EMAIL),
    getReadyElement: findText('staffAccounts.invite.sentTitle'),
  },
  {
    ...invite,
    name: 'invite-without-mail',
    responses: {
      '/staff/users': {
        json: {
          user: { email: INVITEE_EMAIL, role: 'editor' },
          isMailConfigured: false,
        },
      },
    },
    act: device =>
      new StaffAccountsPage(device).submitInvitation(INVITEE_EMAIL),
    getReadyElement: findText('staffAccounts.invite.noMailTitle'),
  },
  {
    ...log,
    name: 'log',
    arrange: async ({ server, staffApi }) => {
      await server.setScenario('typhoon');
      await inviteStaffUser(staffApi, INVITEE_EMAIL);
      await publishBroadcast(staffApi);
    },
    getReadyElement: findText('staffAccounts.actions.broadcast.publish'),
  },
  {
    ...log,
    name: 'log-empty',
    responses: {
      '/staff/audit-log': { json: { items: [], nextCursor: null } },
    },
    getReadyElement: findText('staffAccounts.log.empty'),
  },
  {
    ...log,
    name: 'log-loading',
    responses: { '/staff/audit-log': 'pending' },
    getReadyElement: getProgressBar,
  },
  {
    ...log,
    name: 'log-error',
    responses: { '/staff/audit-log': 503 },
    getReadyElement: findText('common.retry'),
  },
  {
    ...account,
    name: 'account',
    getReadyElement: findText('staffAccounts.password.change'),
  },
  {
    ...account,
    name: 'account-sign-out',
    act: device =>
      new StaffAccountsPage(device).clickButton(
        'staffAccounts.account.signOut',
      ),
    getReadyElement: findText('staffAccounts.account.signOutMessage'),
  },
  {
    ...change,
    name: 'change-incorrect',
    act: device =>
      new StaffAccountsPage(device).submitPasswordChange(
        'incorrect',
        NEW_PASSWORD,
      ),
    getReadyElement: findText('staffAccounts.errors.incorrect_password'),
  },
  {
    ...change,
    name: 'change-offline',
    act: async device => {
      await expect(
        findText('staffAccounts.password.current')(device),
      ).toBeVisible();
      await device.setOnline(false);
      await new StaffAccountsPage(device).submitPasswordChange(
        logins.editor.password,
        NEW_PASSWORD,
      );
    },
    getReadyElement: findText('common.noConnection'),
  },
  {
    ...reset,
    name: 'reset',
    getReadyElement: findText('staffAccounts.reset.haveCode'),
  },
  {
    ...reset,
    name: 'reset-without-mail',
    act: async device => {
      await device.page.route('**/staff/password-resets', route =>
        route.fulfill({ status: 501, json: { code: 'mail_unavailable' } }),
      );
      await new StaffAccountsPage(device).submitResetEmail(
        INVITEE_EMAIL,
        'sendCode',
      );
    },
    getReadyElement: findText('staffAccounts.errors.mail_unavailable'),
  },
  {
    ...code,
    name: 'code',
    getReadyElement: findText('staffAccounts.reset.resend'),
  },
  {
    ...code,
    name: 'code-invalid',
    act: device =>
      new StaffAccountsPage(device).submitCode('0000 0000 0000', NEW_PASSWORD),
    getReadyElement: findText('staffAccounts.errors.invalid_code'),
  },
];
