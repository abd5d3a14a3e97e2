import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, type Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../support/paths';

/** A built page opened from `file://` with the network off, as a web view opens it. */
export class AssetPage<Command, Event extends { type: string }> {
  readonly events: Event[] = [];

  private constructor(readonly page: Page) {}

  static async open<Command, Event extends { type: string }>(
    page: Page,
    name: 'map' | 'viewer',
  ): Promise<AssetPage<Command, Event>> {
    const assetPage = new AssetPage<Command, Event>(page);
    await page.context().setOffline(true);
    await page.exposeFunction('receiveMessage', (data: string) =>
      assetPage.events.push(JSON.parse(data) as Event),
    );
    await page.addInitScript(
      'window.ReactNativeWebView = { postMessage: window.receiveMessage };',
    );
    await page.goto(
      pathToFileURL(
        path.join(PROJECT_DIRECTORY, `build/assets/webview/${name}.html`),
      ).href,
    );
    return assetPage;
  }

  /** Dispatches `command` as react-native-webview does on Android. */
  async post(command: Command): Promise<void> {
    await this.page.evaluate(
      data => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(command),
    );
  }

  /** Waits for an event of `type`, and discards the events received so far. */
  async waitForEvent(type: Event['type']): Promise<void> {
    await expect
      .poll(() => this.events.map(event => event.type))
      .toContain(type);
    this.events.length = 0;
  }
}
