import logins from '../dev/logins.json';
import {
  findStaffUser,
  StaffAccountsPage,
  waitForMailedCode,
} from './pages/staffAccounts';
import { expect, publishBroadcast, test } from './support';

const INVITEE_EMAIL = 'sato@wakaba.example';
const NEW_PASSWORD = 'another-password-0002';

test('an invited officer sets a password and signs in', async ({
  server,
  device,
  createDevice,
}) => {
  const admin = new StaffAccountsPage(device);
  await device.signInAsStaff();
  await admin.clickButton('staff.console.staffAccounts');
  await admin.clickButton('staffAccounts.invite.title');
  await admin.submitInvitation(INVITEE_EMAIL);
  const inviteeDevice = await createDevice({ language: 'ja' });
  const invitee = new StaffAccountsPage(inviteeDevice);

  await inviteeDevice.launch({ name: 'StaffSignIn' });
  await invitee.clickButton('staff.signIn.forgotPassword');
  await invitee.submitResetEmail(INVITEE_EMAIL, 'haveCode');
  await invitee.submitCode(
    await waitForMailedCode(server, INVITEE_EMAIL),
    NEW_PASSWORD,
  );
  await invitee.signIn(INVITEE_EMAIL, NEW_PASSWORD);

  await expect(invitee.getText('staff.console.title')).toBeVisible();
});

test('the list shows a new invitation', async ({ device }) => {
  const admin = new StaffAccountsPage(device);
  await device.signInAsStaff();
  await admin.clickButton('staff.console.staffAccounts');
  await admin.clickButton('staffAccounts.invite.title');

  await admin.submitInvitation(INVITEE_EMAIL);
  await admin.clickButton('common.close');

  await expect(
    device.page.getByRole('button', { name: INVITEE_EMAIL }),
  ).toBeVisible();
});

test('a forgotten password is replaced with a mailed code', async ({
  server,
  device,
}) => {
  const { email } = logins.editor;
  const editor = new StaffAccountsPage(device);
  await device.launch({ name: 'StaffSignIn' });

  await editor.clickButton('staff.signIn.forgotPassword');
  await editor.submitResetEmail(email, 'sendCode');
  await editor.submitCode(await waitForMailedCode(server, email), NEW_PASSWORD);
  await editor.signIn(email, NEW_PASSWORD);

  await expect(editor.getText('staff.console.title')).toBeVisible();
});

test('deactivation signs the officer out on their device', async ({
  device,
  createDevice,
}) => {
  const editorDevice = await createDevice({});
  await editorDevice.signInAsStaff('editor');
  const admin = new StaffAccountsPage(device);
  await device.signInAsStaff();
  await admin.clickButton('staff.console.staffAccounts');
  await device.page.getByRole('button', { name: logins.editor.email }).click();

  await admin.clickButton('staffAccounts.changes.deactivate.confirm');
  await admin.clickButton('staffAccounts.changes.deactivate.confirm');
  await expect(
    admin.getText('staffAccounts.statuses.deactivated'),
  ).toBeVisible();
  await editorDevice.launch({ name: 'StaffConsole' });

  await expect(
    new StaffAccountsPage(editorDevice).getText('common.errors.signedOut'),
  ).toBeVisible();
});

test('an admin who steps down returns to a console without account management', async ({
  staffApi,
  device,
}) => {
  const { uid, version } = await findStaffUser(staffApi, logins.editor.email);
  await staffApi.PUT('/staff/users/{id}', {
    params: { path: { id: uid } },
    body: { role: 'admin', isActive: true, version },
  });
  const admin = new StaffAccountsPage(device);
  await device.signInAsStaff();
  await admin.clickButton('staff.console.staffAccounts');
  await device.page.getByRole('button', { name: logins.admin.email }).click();

  await admin.demoteUser();

  await expect(admin.getText('staff.console.title')).toBeVisible();
  await expect(admin.getText('staff.console.staffAccounts')).toBeHidden();
});

test('a changed password works after signing out', async ({ device }) => {
  const editor = new StaffAccountsPage(device);
  await device.signInAsStaff('editor');
  await editor.clickButton('staff.console.account');
  await editor.clickButton('staffAccounts.password.change');

  await editor.submitPasswordChange(logins.editor.password, NEW_PASSWORD);
  await editor.clickButton('staffAccounts.account.signOut');
  await editor.clickButton('staffAccounts.account.signOut');
  await expect(editor.getText('staffAccounts.account.signedOut')).toBeVisible();
  await device.launch({ name: 'StaffSignIn' });
  await editor.signIn(logins.editor.email, NEW_PASSWORD);

  await expect(editor.getText('staff.console.title')).toBeVisible();
});

test('the activity log scrolls past its first page', async ({
  staffApi,
  device,
}) => {
  const PAGE_SIZE = 50;
  for (let index = 0; index <= PAGE_SIZE; index++) {
    await publishBroadcast(staffApi, { titleJa: `お知らせ ${index}` });
  }
  await device.signInAsStaff();
  await new StaffAccountsPage(device).clickButton('staff.console.auditLog');
  await device.page
    .getByText(`お知らせ ${PAGE_SIZE}`)
    .filter({ visible: true })
    .hover();

  await expect(async () => {
    await device.page.mouse.wheel(0, 2000);
    await expect(
      device.page.getByText('お知らせ 0', { exact: true }),
    ).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
});
