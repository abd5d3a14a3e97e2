import { fireEvent, screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';

import {
  buildOutageArea,
  buildOutageSummary,
} from '../../../test/factories/outages';
import { mockGetResponse } from '../../../test/mockServer';
import { renderWithProviders } from '../../../test/render';
import type { OutageArea } from '../../api/outages';
import { townConfig } from '../../town/townConfig';
import { OutagesScreen } from './OutagesScreen';

const ALL_CLEAR = 'No outages reported';

afterEach(() => jest.restoreAllMocks());

async function renderWithAreas(...areas: Partial<OutageArea>[]) {
  mockGetResponse(
    '/outages',
    buildOutageSummary({ areas: areas.map(area => buildOutageArea(area)) }),
  );
  return renderWithProviders(<OutagesScreen />);
}

function pressCompanyPageButton(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Open company page' }));
}

it('says that none are reported for a current empty summary', async () => {
  await renderWithAreas();

  expect(await screen.findByText(ALL_CLEAR)).toBeVisible();
});

it('words an old empty summary in the past', async () => {
  const fetchedAt = subMinutes(Date.now(), 16).toISOString();
  mockGetResponse('/outages', buildOutageSummary({ fetchedAt }));

  await renderWithProviders(<OutagesScreen />);

  expect(await screen.findByText(/^None had been reported/)).toBeVisible();
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
});

it('shows the total and the number of areas', async () => {
  await renderWithAreas({ households: 1200 }, { name: '楢戸', households: 80 });

  expect(await screen.findByText('1,280 households')).toBeVisible();
  expect(screen.getByText('without power in 2 areas')).toBeVisible();
});

it("shows an estimate in the company's own words", async () => {
  await renderWithAreas({ restoreEta: '10月11日6時頃' });

  expect(await screen.findByText('Restoration: 10月11日6時頃')).toBeVisible();
});

it.each([
  ['tepco', 'Under 10'],
  ['tohoku', '9'],
])('shows a count of 9 as %s does', async (provider, expected) => {
  jest.replaceProperty(townConfig.outage, 'provider', provider);

  await renderWithAreas({ households: 9 });

  expect(await screen.findByText(expected)).toBeVisible();
});

it("opens the town's configured page when nothing has ever loaded", async () => {
  mockGetResponse(
    '/outages',
    { code: 'upstream_unavailable' },
    { status: 502 },
  );
  const { services } = await renderWithProviders(<OutagesScreen />);
  await screen.findByText("Couldn't reach the power company");

  pressCompanyPageButton();

  expect(services.linking.openUrl).toHaveBeenCalledWith(
    townConfig.outage.sourceUrl,
  );
});

it('shows the address when no browser opens', async () => {
  const { services } = await renderWithAreas();
  services.linking.openUrl.mockRejectedValue(new Error('no activity found'));
  await screen.findByText(ALL_CLEAR);

  pressCompanyPageButton();

  expect(await screen.findByText(/power\.example\/outages/)).toBeOnTheScreen();
});

it("links to the company's page in a town without a provider", async () => {
  jest.replaceProperty(townConfig.outage, 'provider', undefined);
  const { services } = await renderWithProviders(<OutagesScreen />);

  pressCompanyPageButton();

  expect(screen.getByText("See the power company's page")).toBeVisible();
  expect(services.linking.openUrl).toHaveBeenCalledWith(
    townConfig.outage.sourceUrl,
  );
});
