import type { ScreenState } from '../support/screenCatalogue';

const route = { name: 'Outages' };

export const screenStates: ScreenState[] = [
  {
    name: 'loading',
    route,
    responses: { '/outages': 'pending' },
    getReadyElement: ({ page }) => page.getByRole('progressbar'),
  },
  {
    name: 'empty',
    route,
    getReadyElement: ({ page, t }) =>
      page.getByText(t('outages.empty.message')),
  },
  {
    name: 'typhoon',
    route,
    arrange: ({ server }) => server.setScenario('typhoon'),
    getReadyElement: ({ page, t }) => page.getByText(t('outages.noEstimate')),
  },
  {
    name: 'error',
    route,
    arrange: ({ server }) => server.setScenario('upstream-error'),
    getReadyElement: ({ page, t }) => page.getByText(t('outages.unknown')),
  },
  {
    name: 'error-with-cache',
    route,
    arrange: ({ server }) => server.setScenario('typhoon'),
    act: async ({ page, t }, { server }) => {
      await page.getByText(t('outages.noEstimate')).first().waitFor();
      await server.setScenario('upstream-error');
    },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('outages.companyUnreachable')),
  },
  {
    name: 'offline',
    route,
    act: async device => {
      await device.page.getByText(device.t('outages.empty.message')).waitFor();
      await device.setOnline(false);
    },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('outages.staleEmpty.message')),
  },
  {
    name: 'first-launch-offline',
    route,
    deviceOptions: { isOnline: false },
    getReadyElement: ({ page, t }) => page.getByText(t('outages.unknown')),
  },
];
