import {
  buildWeatherNotice,
  buildWeatherReport,
} from '../../test/factories/weather';
import { type Device, expect, type ScreenState } from '../support';

const PUBLIC_PATHS = [
  '/broadcasts',
  '/evacuation-orders',
  '/hazard-maps',
  '/notifications',
  '/outages',
  '/shelters',
  '/weather',
];

const getUnheardDot = ({ page, t }: Device) =>
  page.getByRole('img', { name: t('broadcasts.unheard') });
const getOfflineBar = ({ page }: Device) => page.getByRole('status');

export const screenStates: ScreenState[] = [
  { name: 'content', getReadyElement: getUnheardDot },
  {
    name: 'typhoon',
    arrange: ({ server }) => server.setScenario('typhoon'),
    getReadyElement: getUnheardDot,
  },
  {
    name: 'empty',
    seed: 'minimal',
    getReadyElement: ({ page, t }) => page.getByText(t('broadcasts.empty')),
  },
  {
    name: 'loading',
    responses: Object.fromEntries(PUBLIC_PATHS.map(path => [path, 'pending'])),
    getReadyElement: ({ page }) => page.getByRole('progressbar'),
  },
  {
    name: 'server-error',
    responses: Object.fromEntries(PUBLIC_PATHS.map(path => [path, 503])),
    getReadyElement: ({ page, t }) =>
      page.getByText(t('common.serverUnreachable')),
  },
  {
    name: 'offline',
    async act(device) {
      await expect(getUnheardDot(device)).toBeVisible();
      await device.setOnline(false);
    },
    getReadyElement: getOfflineBar,
  },
  {
    name: 'offline-first-launch',
    deviceOptions: { isOnline: false },
    getReadyElement: getOfflineBar,
  },
  {
    name: 'weather-warning',
    responses: {
      '/weather': {
        json: buildWeatherReport({ items: [buildWeatherNotice()] }),
      },
    },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('weather.tile.warningCount', { count: 1 })),
  },
  {
    name: 'crash',
    responses: { '/evacuation-orders': { json: { revision: 1, items: [{}] } } },
    getReadyElement: ({ page, t }) => page.getByText(t('common.crash.title')),
  },
];
