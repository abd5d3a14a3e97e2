import { expect, type Locator } from '@playwright/test';
import axios from 'axios';
import type { ParseKeys } from 'i18next';

import {
  createIdempotencyParams,
  type Device,
  getData,
  type StaffApi,
  type TestServer,
} from '../support';
import { getButton } from './locators';

/** Drives the account screens in the device's language. */
export class StaffAccountsPage {
  constructor(private readonly device: Device) {}

  getText(key: ParseKeys): Locator {
    return this.device.page
      .getByText(this.device.t(key), { exact: true })
      .filter({ visible: true });
  }

  async clickButton(key: ParseKeys): Promise<void> {
    await getButton(this.device, this.device.t(key)).click();
  }

  async signIn(email: string, password: string): Promise<void> {
    await this.fillField('staff.signIn.email', email);
    await this.fillField('staff.signIn.password', password);
    await this.clickButton('staff.signIn.submit');
  }

  async submitInvitation(email: string): Promise<void> {
    await this.fillField('staff.signIn.email', email);
    await this.clickButton('staffAccounts.invite.submit');
  }

  async demoteUser(): Promise<void> {
    await this.device.page.getByRole('radio', { checked: false }).click();
    await this.clickButton('staffAccounts.changes.demote.confirm');
  }

  async submitResetEmail(
    email: string,
    button: 'sendCode' | 'haveCode',
  ): Promise<void> {
    await expect(
      this.getText('staffAccounts.reset.introduction'),
    ).toBeVisible();
    await this.fillField('staff.signIn.email', email);
    await this.clickButton(`staffAccounts.reset.${button}`);
  }

  async submitCode(code: string, newPassword: string): Promise<void> {
    await this.fillField('staffAccounts.reset.code', code);
    await this.fillField('staffAccounts.password.new', newPassword);
    await this.clickButton('staffAccounts.reset.submit');
  }

  async submitPasswordChange(
    currentPassword: string,
    newPassword: string,
  ): Promise<void> {
    await this.fillField('staffAccounts.password.current', currentPassword);
    await this.fillField('staffAccounts.password.new', newPassword);
    await this.clickButton('common.save');
  }

  private async fillField(labelKey: ParseKeys, value: string): Promise<void> {
    await this.device.page
      .getByLabel(this.device.t(labelKey), { exact: true })
      .filter({ visible: true })
      .fill(value);
  }
}

export async function inviteStaffUser(staffApi: StaffApi, email: string) {
  const { user } = await getData(
    staffApi.POST('/staff/users', {
      params: createIdempotencyParams(),
      body: { email, role: 'editor' },
    }),
  );
  return user;
}

export async function findStaffUser(staffApi: StaffApi, email: string) {
  const { items } = await getData(staffApi.GET('/staff/users'));
  const user = items.find(item => item.email === email);
  if (!user) {
    throw new Error(`No staff user has email ${email}`);
  }
  return user;
}

/** Returns the code in the newest mail to `email`, from the development mailer. */
export async function waitForMailedCode(
  server: TestServer,
  email: string,
): Promise<string> {
  async function readCode() {
    const { data } = await axios.get<{ items: { to: string; body: string }[] }>(
      `${server.url}/dev/mail`,
      { proxy: false },
    );
    return (
      data.items
        .find(({ to }) => to === email)
        ?.body.match(/\d{4} \d{4} \d{4}/)?.[0] ?? ''
    );
  }

  await expect.poll(readCode).not.toBe('');
  return readCode();
}
