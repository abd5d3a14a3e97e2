import { expect } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import logins from '../../dev/logins.json';
import {
  findStaffUser,
  inviteStaffUser,
  StaffAccountsPage,
} from '../pages/staffAccounts';
import {
  type Device,
  publishBroadcast,
  type ScreenState,
  type StaffApi,
} from '../support';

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

const getText = (key: ParseKeys) => (device: Device) =>
  device.page.getByText(device.t(key));
const getSkeleton = (device: Device) =>
  device.page.getByLabel(device.t('common.loading'));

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
    getReadyElement: getText('staffAccounts.statuses.deactivated'),
  },
  {
    ...users,
    name: 'users-loading',
    responses: { '/staff/users': 'pending' },
    getReadyElement: getSkeleton,
  },
  {
    ...users,
    name: 'users-error',
    responses: { '/staff/users': 503 },
    getReadyElement: getText('common.retry'),
  },
  {
    name: 'user-invited',
    staffRole: 'admin',
    arrange: async ({ staffApi }) => {
      await inviteStaffUser(staffApi, INVITEE_EMAIL);
      return getUserRoute(staffApi, INVITEE_EMAIL);
    },
    getReadyElement: getText('staffAccounts.invite.resend'),
  },
  {
    name: 'user-deactivate',
    staffRole: 'admin',
    arrange: ({ staffApi }) => getUserRoute(staffApi, logins.editor.email),
    act: device =>
      new StaffAccountsPage(device).clickButton(
        'staffAccounts.changes.deactivate.confirm',
      ),
    getReadyElement: getText('staffAccounts.changes.deactivate.title'),
  },
  {
    name: 'user-last-admin',
    staffRole: 'admin',
    arrange: ({ staffApi }) => getUserRoute(staffApi, logins.admin.email),
    act: device => new StaffAccountsPage(device).demoteUser(),
    getReadyElement: getText('staffAccounts.errors.last_admin'),
  },
  {
    ...invite,
    name: 'invite',
    getReadyElement: getText('staffAccounts.invite.emailHint'),
  },
  {
    ...invite,
    name: 'invite-taken',
    act: device =>
      new StaffAccountsPage(device).submitInvitation(logins.editor.email),
    getReadyElement: getText('staffAccounts.errors.email_taken'),
  },
  {
    ...invite,
    name: 'invite-sent',
    act: device =>
      new StaffAccountsPage(device).submitInvitation(INVITEE_EMAIL),
    getReadyElement: getText('staffAccounts.invite.sentTitle'),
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
    getReadyElement: getText('staffAccounts.invite.noMailTitle'),
  },
  {
    ...log,
    name: 'log',
    arrange: async ({ server, staffApi }) => {
      await server.setScenario('typhoon');
      await inviteStaffUser(staffApi, INVITEE_EMAIL);
      await publishBroadcast(staffApi);
    },
    getReadyElement: getText('staffAccounts.actions.broadcast.publish'),
  },
  {
    ...log,
    name: 'log-empty',
    responses: {
      '/staff/audit-log': { json: { items: [], nextCursor: null } },
    },
    getReadyElement: getText('staffAccounts.log.empty'),
  },
  {
    ...log,
    name: 'log-loading',
    responses: { '/staff/audit-log': 'pending' },
    getReadyElement: getSkeleton,
  },
  {
    ...log,
    name: 'log-error',
    responses: { '/staff/audit-log': 503 },
    getReadyElement: getText('common.retry'),
  },
  {
    ...account,
    name: 'account',
    getReadyElement: getText('staffAccounts.password.change'),
  },
  {
    ...account,
    name: 'account-sign-out',
    act: device =>
      new StaffAccountsPage(device).clickButton(
        'staffAccounts.account.signOut',
      ),
    getReadyElement: getText('staffAccounts.account.signOutMessage'),
  },
  {
    ...change,
    name: 'change-incorrect',
    act: device =>
      new StaffAccountsPage(device).submitPasswordChange(
        'incorrect',
        NEW_PASSWORD,
      ),
    getReadyElement: getText('staffAccounts.errors.incorrect_password'),
  },
  {
    ...change,
    name: 'change-offline',
    act: async device => {
      await expect(
        getText('staffAccounts.password.current')(device),
      ).toBeVisible();
      await device.setOnline(false);
      await new StaffAccountsPage(device).submitPasswordChange(
        logins.editor.password,
        NEW_PASSWORD,
      );
    },
    getReadyElement: getText('common.noConnection'),
  },
  {
    ...reset,
    name: 'reset',
    getReadyElement: getText('staffAccounts.reset.haveCode'),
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
    getReadyElement: getText('staffAccounts.errors.mail_unavailable'),
  },
  {
    ...code,
    name: 'code',
    getReadyElement: getText('staffAccounts.reset.resend'),
  },
  {
    ...code,
    name: 'code-invalid',
    act: device =>
      new StaffAccountsPage(device).submitCode('0000 0000 0000', NEW_PASSWORD),
    getReadyElement: getText('staffAccounts.errors.invalid_code'),
  },
];
