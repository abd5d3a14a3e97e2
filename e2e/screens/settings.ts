import type { ScreenState } from '../support';
import { getShelterId } from '../support/orders';

export const screenStates: ScreenState[] = [
  {
    name: 'content',
    route: { name: 'Settings' },
    getReadyElement: ({ page, t }) => page.getByText(t('settings.cache.title')),
  },
  {
    name: 'clear-cache',
    route: { name: 'Settings' },
    act: ({ page, t }) =>
      page.getByRole('button', { name: t('settings.cache.title') }).click(),
    getReadyElement: ({ page }) => page.getByRole('dialog'),
  },
  {
    name: 'language',
    route: { name: 'Language' },
    getReadyElement: ({ page }) => page.getByRole('radio'),
  },
  {
    name: 'appearance',
    route: { name: 'Appearance' },
    getReadyElement: ({ page }) => page.getByRole('radio'),
  },
  {
    name: 'privacy',
    route: { name: 'Privacy' },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('settings.privacy.usage.title')),
  },
  {
    name: 'licences',
    route: { name: 'Licences' },
    act: ({ page }) =>
      page.getByRole('button', { name: 'Japan Meteorological Agency' }).click(),
    getReadyElement: ({ page }) => page.getByText('気象庁ホームページ'),
  },
  {
    name: 'favourites',
    route: {
      name: 'ShelterDetail',
      params: { shelterId: getShelterId('若葉小学校') },
    },
    async act(device) {
      // The star follows the back button in the header.
      await device.page.getByRole('button').nth(1).click();
      await device.launch({ name: 'Settings' });
    },
    getReadyElement: ({ page }) => page.getByText('若葉小学校'),
  },
];
