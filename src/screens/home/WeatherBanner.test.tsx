import { screen } from '@testing-library/react-native';

import {
  buildGaleAdvisory,
  buildWeatherNotice,
  buildWeatherReport,
} from '../../../test/factories/weather';
import { mockGetResponse } from '../../../test/mockServer';
import { renderWithProviders } from '../../../test/render';
import type { WeatherReport } from '../../api/weather';
import { WeatherBanner } from './WeatherBanner';
import { WeatherTile } from './WeatherTile';

async function renderWithReport(overrides: Partial<WeatherReport>) {
  mockGetResponse('/weather', buildWeatherReport(overrides));
  await renderWithProviders(
    <>
      <WeatherBanner />
      <WeatherTile />
    </>,
  );
}

it('names the most severe warning and counts the others', async () => {
  const urgent = buildWeatherNotice({
    code: '49',
    level: 'danger',
    alertLevel: 4,
  });

  await renderWithReport({
    items: [urgent, buildWeatherNotice(), buildGaleAdvisory()],
  });

  expect(
    await screen.findByText('Level 4 Urgent Warning (Landslide)'),
  ).toBeVisible();
  expect(screen.getByText(/ · 1 more$/)).toBeVisible();
});

it('leaves an advisory to the tile', async () => {
  await renderWithReport({ items: [buildGaleAdvisory()] });

  expect(await screen.findByText('1 advisory')).toBeVisible();
  expect(screen.queryByText('Gale Advisory')).toBeNull();
});

it('keeps an unconfirmed warning, with its time', async () => {
  await renderWithReport({ items: [buildWeatherNotice()], source: 'backup' });

  expect(await screen.findByText('Level 3 Warning (Heavy Rain)')).toBeVisible();
  expect(screen.getByText(/^As of /)).toBeVisible();
});
