import type { Locator } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import type { Device, ScreenState } from '../support';

/** Locates the topmost button with exactly this label: a dialog's rather than its screen's. */
export function getButton({ page }: Device, label: string): Locator {
  return page.getByRole('button', { name: label, exact: true }).last();
}

/** Locates visible text; the screens below the top one stay in the page. */
export function getText({ page }: Device, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Returns a `getReadyElement` for the translation of `key`. */
export function findText(key: ParseKeys): ScreenState['getReadyElement'] {
  return ({ page, t }) => page.getByText(t(key));
}

export function getProgressBar({ page }: Device): Locator {
  return page.getByRole('progressbar');
}
