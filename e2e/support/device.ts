import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  DEVICE_ACTIVITY_KEY,
  EMPTY_DEVICE_ACTIVITY,
  type DeviceActivity,
} from '../../dev/device/deviceActivity';
import {
  DEVICE_SETTINGS_KEY,
  type DeviceSettings,
} from '../../dev/device/deviceSettings';
import { KEY_VALUE_STORAGE_PREFIX } from '../../dev/device/storagePrefixes';
import logins from '../../dev/logins.json';
import type { StaffRole } from './staffApi';

export interface Route {
  name: string;
  params?: object;
}

/** `pending` never answers, `unreachable` fails at the network level, a number is an HTTP status. */
export type ResponseStub =
  'pending' | 'unreachable' | number | { json: unknown };

/** One simulated phone: a browser context that runs the preview. */
export class Device {
  constructor(
    readonly page: Page,
    /** Translates into the device's language, so that steps work in all of them. */
    readonly t: TFunction,
    private readonly serverUrl: string,
  ) {}

  /** Starts or restarts the app with `routes` stacked on Home. Stored data remains. */
  async launch(...routes: Route[]): Promise<void> {
    const query = new URLSearchParams(
      routes.length > 0
        ? { routes: JSON.stringify([{ name: 'Home' }, ...routes]) }
        : {},
    );
    await this.page.goto(`/app.html?${query}`);
    await expect(this.page.locator('#root')).not.toBeEmpty();
  }

  /** Going offline cuts requests and sockets to the server, and survives `launch`. */
  async setOnline(isOnline: boolean): Promise<void> {
    await this.updateSettings({ isOnline });
  }

  /** Changes the device's settings while the app runs. */
  async updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate(
      ({ key, settings }) => {
        const stored = JSON.parse(localStorage.getItem(key) ?? '') as {
          state: object;
        };
        Object.assign(stored.state, settings);
        localStorage.setItem(key, JSON.stringify(stored));
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: DEVICE_SETTINGS_KEY, settings: changes },
    );
  }

  /** Returns the opened URLs, clipboard text, notifications and so on. Use with `expect.poll`. */
  async getActivity(): Promise<DeviceActivity> {
    const json = await this.page.evaluate(
      key => localStorage.getItem(key),
      DEVICE_ACTIVITY_KEY,
    );
    return json
      ? (JSON.parse(json) as { state: DeviceActivity }).state
      : EMPTY_DEVICE_ACTIVITY;
  }

  /** Returns the contents of the app's key-value storage. */
  getStoredItems(): Promise<Record<string, string>> {
    return this.page.evaluate(
      prefix =>
        Object.fromEntries(
          Object.entries<string>(localStorage)
            .filter(([key]) => key.startsWith(prefix))
            .map(([key, value]) => [key.slice(prefix.length), value]),
        ),
      KEY_VALUE_STORAGE_PREFIX,
    );
  }

  /** Locates the banner of a system notification; clicking it taps the notification. */
  getNotificationBanner(text: string | RegExp): Locator {
    return this.page
      .getByRole('region', { name: 'System notifications' })
      .getByRole('button', { name: text });
  }

  /** Replaces the server's responses at `path`, with any query. Returns a function that restores them. */
  async stubResponse(
    path: string,
    stub: ResponseStub,
  ): Promise<() => Promise<void>> {
    const matchesUrl = (url: URL) =>
      url.origin === this.serverUrl && url.pathname === path;
    await this.page.route(matchesUrl, async route => {
      if (stub === 'unreachable') {
        await route.abort();
      } else if (typeof stub === 'number') {
        await route.fulfill({ status: stub });
      } else if (stub !== 'pending') {
        await route.fulfill(stub);
      }
    });
    return () => this.page.unroute(matchesUrl);
  }

  /** Answers the document picker that clicking `button` opens. */
  async pickDocument(
    button: Locator,
    file: Parameters<Locator['setInputFiles']>[0],
  ): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button.click(),
    ]);
    await chooser.setFiles(file);
  }

  /** Signs in through the form and ends on the staff console. The session survives `launch`. */
  async signInAsStaff(role: StaffRole = 'admin'): Promise<void> {
    await this.launch({ name: 'StaffSignIn' });
    const passwordField = this.page.locator('input[type=password]');
    await this.page.getByRole('textbox').first().fill(logins[role].email);
    await passwordField.fill(logins[role].password);
    await passwordField.press('Enter');
    await expect(passwordField).toBeHidden();
  }
}
