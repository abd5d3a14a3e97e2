import {
  buildWeatherNotice,
  buildWeatherReport,
} from '../../test/factories/weather';
import type { ScreenState } from '../support/screenCatalogue';

const route = { name: 'Weather' };

const rareNotices = [
  buildWeatherNotice({ code: '33', level: 'emergency', alertLevel: 5 }),
  buildWeatherNotice({ code: '35', level: 'emergency', alertLevel: null }),
  buildWeatherNotice({
    code: '99',
    alertLevel: null,
    text: '今後の気象情報に留意してください。',
  }),
];

export const screenStates: ScreenState[] = [
  {
    name: 'loading',
    route,
    responses: { '/weather': 'pending' },
    getReadyElement: ({ page }) => page.getByRole('progressbar'),
  },
  {
    name: 'empty',
    route,
    getReadyElement: ({ page, t }) => page.getByText(t('weather.empty')),
  },
  {
    name: 'typhoon',
    route,
    arrange: ({ server }) => server.setScenario('typhoon'),
    getReadyElement: ({ page, t }) => page.getByText(t('weather.codes.15')),
  },
  {
    name: 'rare-notices',
    route,
    responses: {
      '/weather': { json: buildWeatherReport({ items: rareNotices }) },
    },
    getReadyElement: ({ page, t }) => page.getByText(t('weather.codes.35')),
  },
  {
    name: 'backup-empty',
    route,
    arrange: ({ server }) => server.setScenario('upstream-error'),
    getReadyElement: ({ page, t }) =>
      page.getByText(t('weather.agencyUnreachable')),
  },
  {
    name: 'error',
    route,
    responses: { '/weather': 'unreachable' },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('weather.unknown.title')),
  },
  {
    name: 'offline',
    route,
    arrange: ({ server }) => server.setScenario('typhoon'),
    act: async device => {
      await device.page.getByText(device.t('weather.codes.15')).waitFor();
      await device.setOnline(false);
    },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('weather.staleNoticeCount', { count: 5 })),
  },
  {
    name: 'alert-levels',
    route: { name: 'AlertLevels' },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('weather.levels.introduction')),
  },
];
