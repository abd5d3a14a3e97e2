import { fireEvent, screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';

import { bootstrapApp } from '../../../test/bootstrapApp';
import {
  buildWeatherNotice,
  buildWeatherReport,
} from '../../../test/factories/weather';
import { mockGetResponse } from '../../../test/mockServer';
import { renderRoute } from '../../../test/render';
import { storeFeedData } from '../../queries/feedQuery';
import { weatherQuery } from '../../queries/weather';

const ALL_CLEAR = 'No warnings in effect.';
const RAIN_WARNING = 'Level 3 Warning (Heavy Rain)';
const buildWarningReport = () =>
  buildWeatherReport({ items: [buildWeatherNotice()] });

async function renderWithCachedReport(report = buildWeatherReport()) {
  const services = await bootstrapApp();
  await storeFeedData(weatherQuery, report);
  await renderRoute({ name: 'Weather' }, services);
}

it('says that no warnings are in effect for a current empty report', async () => {
  mockGetResponse('/weather', buildWeatherReport());

  await renderRoute({ name: 'Weather' });

  expect(await screen.findByText(ALL_CLEAR)).toBeVisible();
});

it("shows a notice's name, issue time, expiry and action", async () => {
  mockGetResponse('/weather', buildWarningReport());

  await renderRoute({ name: 'Weather' });

  expect(await screen.findByText(RAIN_WARNING)).toBeVisible();
  expect(
    screen.getByText(/^Issued Oct 11.*1:40.* · until lifted$/),
  ).toBeVisible();
  expect(screen.getByText(/^People who need time/)).toBeVisible();
});

it.each([
  ['a backup', { source: 'backup' }],
  ['16 minutes old', { fetchedAt: subMinutes(Date.now(), 16).toISOString() }],
] as const)(
  'words an empty report in the past when it is %s',
  async (_description, overrides) => {
    mockGetResponse('/weather', buildWeatherReport(overrides));

    await renderRoute({ name: 'Weather' });

    expect(await screen.findByText(/^There were no warnings/)).toBeVisible();
    expect(screen.queryByText(ALL_CLEAR)).toBeNull();
  },
);

it('names the agency when the server has nothing from it', async () => {
  mockGetResponse(
    '/weather',
    { code: 'upstream_unavailable' },
    { status: 502 },
  );

  await renderRoute({ name: 'Weather' });

  expect(
    await screen.findByText("Couldn't reach the weather agency"),
  ).toBeVisible();
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
});

it('refreshes a fresh report when the screen opens', async () => {
  mockGetResponse('/weather', buildWarningReport());

  await renderWithCachedReport();

  expect(await screen.findByText(RAIN_WARNING)).toBeVisible();
});

it('keeps the cached notices when the server is unreachable', async () => {
  await renderWithCachedReport(buildWarningReport());

  expect(
    await screen.findByText("Can't reach the town's server"),
  ).toBeVisible();
  expect(screen.getByText(RAIN_WARNING)).toBeVisible();
});

it('loads the report on Retry', async () => {
  await renderRoute({ name: 'Weather' });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockGetResponse('/weather', buildWeatherReport());

  fireEvent.press(retryButton);

  expect(await screen.findByText(ALL_CLEAR)).toBeVisible();
});

it('explains who issues each of the five levels', async () => {
  mockGetResponse('/weather', buildWeatherReport());
  await renderRoute({ name: 'Weather' });
  await screen.findByText(ALL_CLEAR);

  fireEvent.press(screen.getByRole('button', { name: 'What the levels mean' }));

  expect(await screen.findAllByText('Issued by the town')).toHaveLength(3);
  expect(screen.getAllByText(/^Issued by the Japan/)).toHaveLength(2);
});
