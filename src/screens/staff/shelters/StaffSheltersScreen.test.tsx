import { screen, userEvent } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { buildShelter } from '../../../../test/factories/shelters';
import {
  getApiUrl,
  mockGetResponse,
  mockServer,
} from '../../../../test/mockServer';
import { renderRoute } from '../../../../test/render';
import { signInAsStaff } from '../../../../test/staffSession';
import type { Shelter } from '../../../api/shelters';

// FlatList renders its rows from a timer, which would otherwise run outside act().
jest.useFakeTimers();

const school = buildShelter();
const hall = buildShelter({
  id: 'hall',
  nameJa: '楢戸公民館',
  nameKana: 'ならとこうみんかん',
  names: { en: 'Narato Hall' },
  isOpen: true,
});

async function renderList(items: Shelter[]) {
  mockGetResponse('/shelters', { items });
  signInAsStaff();
  await renderRoute({ name: 'StaffShelters' });
  await screen.findByLabelText('Search by name or district');
}

describe('StaffSheltersScreen', () => {
  it('keeps the old status and says so when saving fails', async () => {
    await renderList([school]);

    await userEvent.press(screen.getByRole('radio', { name: 'Open' }));

    expect(
      await screen.findByText(/^The change was not confirmed/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Not open' })).toBeChecked();
  });

  it('shows a saved status even when the refetch fails', async () => {
    await renderList([school]);
    const items = [{ ...school, isOpen: true, occupancy: 'full' }];
    mockServer.use(
      http.post(getApiUrl('/staff/shelters/status'), () =>
        HttpResponse.json({ items }),
      ),
    );
    mockGetResponse('/shelters', {}, { status: 503 });

    await userEvent.press(screen.getByRole('radio', { name: 'Full' }));

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByRole('radio', { name: 'Full' })).toBeChecked();
  });

  it('keeps the selection when saving it fails', async () => {
    await renderList([school, hall]);
    await userEvent.press(screen.getByRole('button', { name: 'Select all' }));

    await userEvent.press(screen.getByRole('button', { name: 'Not open' }));

    await screen.findByText(/^The change was not confirmed/);
    expect(screen.getByText('Set the status of 2 selected')).toBeOnTheScreen();
  });

  it('selects only the shelters that the filter shows', async () => {
    await renderList([school, hall]);
    await userEvent.press(
      screen.getByRole('checkbox', { name: 'Open now (1)' }),
    );

    await userEvent.press(screen.getByRole('button', { name: 'Select all' }));

    expect(screen.getByText('Set the status of 1 selected')).toBeOnTheScreen();
  });

  it('finds a shelter by its reading', async () => {
    await renderList([school, hall]);

    await userEvent.paste(
      screen.getByLabelText('Search by name or district'),
      'こうみんかん',
    );

    expect(screen.getByText('Narato Hall')).toBeOnTheScreen();
    expect(screen.queryByText('School')).toBeNull();
  });

  it('does not claim that there are no shelters when loading fails', async () => {
    signInAsStaff();

    await renderRoute({ name: 'StaffShelters' });

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.queryByText('No shelters yet.')).toBeNull();
  });
});
