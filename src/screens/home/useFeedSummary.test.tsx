import { screen } from '@testing-library/react-native';

import {
  buildOutageArea,
  buildOutageSummary,
} from '../../../test/factories/outages';
import { buildWeatherReport } from '../../../test/factories/weather';
import { mockGetResponse } from '../../../test/mockServer';
import { renderWithProviders } from '../../../test/render';
import { OutagesTile } from './OutagesTile';
import { WeatherTile } from './WeatherTile';

it('gives the all-clear for current data', async () => {
  mockGetResponse('/weather', buildWeatherReport());

  await renderWithProviders(<WeatherTile />);

  expect(await screen.findByText('No warnings')).toBeVisible();
});

it('gives only the time for stale data with nothing active', async () => {
  mockGetResponse('/weather', buildWeatherReport({ source: 'backup' }));

  await renderWithProviders(<WeatherTile />);

  expect(await screen.findByText(/^Last checked /)).toBeVisible();
});

it('describes what is active', async () => {
  mockGetResponse(
    '/outages',
    buildOutageSummary({ areas: [buildOutageArea()] }),
  );

  await renderWithProviders(<OutagesTile />);

  expect(await screen.findByText('620 households')).toBeVisible();
});

it('says that it cannot check when nothing has loaded', async () => {
  await renderWithProviders(<OutagesTile />);

  expect(await screen.findByText("Can't check now")).toBeVisible();
});
