import { fireEvent, screen } from '@testing-library/react-native';

import { buildShelter } from '../../../test/factories/shelters';
import { mockGetResponse } from '../../../test/mockServer';
import { renderRoute } from '../../../test/render';
import type { Shelter } from '../../api/shelters';

async function renderDetail(overrides: Partial<Shelter> = {}) {
  const shelter = buildShelter(overrides);
  mockGetResponse('/shelters', { items: [shelter] });
  const { services } = await renderRoute({
    name: 'ShelterDetail',
    params: { shelterId: shelter.id },
  });
  await screen.findByText('Capacity');
  return services;
}

function requestDirections() {
  fireEvent.press(screen.getByRole('button', { name: 'Directions' }));
  fireEvent.press(screen.getByRole('button', { name: 'Open maps app' }));
}

it('states each hazard that the shelter is not designated for', async () => {
  await renderDetail({ hazards: ['flood'] });

  expect(screen.getAllByText('Not designated')).toHaveLength(2);
  expect(screen.getAllByText(/Suitable/)).toHaveLength(1);
});

it.each([
  [{ isOpen: true, occupancy: 'available' }, 'Space available'],
  [{ isOpen: true, occupancy: 'crowded' }, 'Crowded'],
  [{ isOpen: true, occupancy: 'full' }, 'Full'],
  [{ isOpen: false }, 'Not open'],
] as const)('shows the status %j as "%s"', async (status, expectedText) => {
  await renderDetail(status);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('claims no free space when staff have set no occupancy', async () => {
  await renderDetail({ isOpen: true });

  expect(screen.queryByText('Space available')).toBeNull();
});

it('shows when the status last changed, in Japan time', async () => {
  await renderDetail({ isOpen: true, statusUpdatedAt: '2020-10-08T17:05:00Z' });

  expect(screen.getByText(/^Updated Oct 9, 2020 2:05/)).toBeVisible();
});

it.each([
  [null, 'Not published'],
  [0, '0 people'],
  [1400, '1,400 people'],
])('shows the capacity %p as "%s"', async (capacity, expectedText) => {
  await renderDetail({ capacity });

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('notes a missing translation', async () => {
  await renderDetail({ names: {} });

  expect(screen.getByText(/Translation unavailable/)).toBeVisible();
});

it('warns that a welfare shelter is not for everyone', async () => {
  await renderDetail({ designations: ['emergencySite', 'welfareShelter'] });

  expect(screen.getByText(/Only for people who need care/)).toBeVisible();
});

it('says so when the shelter is not on the list', async () => {
  mockGetResponse('/shelters', { items: [] });

  await renderRoute({
    name: 'ShelterDetail',
    params: { shelterId: 'deleted' },
  });

  expect(
    await screen.findByText("This shelter isn't on the town's list."),
  ).toBeVisible();
});

it('opens no route until the notice of the sample town is confirmed', async () => {
  const { linking } = await renderDetail();

  fireEvent.press(screen.getByRole('button', { name: 'Directions' }));

  expect(screen.getByText('This is a sample town')).toBeVisible();
  expect(linking.openUrl).not.toHaveBeenCalled();
});

it('copies the coordinates when no maps app opens', async () => {
  const { linking, clipboard } = await renderDetail();
  linking.openUrl.mockRejectedValue(new Error('no handler'));

  requestDirections();

  expect(await screen.findByText(/Coordinates copied/)).toBeOnTheScreen();
  expect(clipboard.setText).toHaveBeenCalledWith('36.05,138.82');
});

it('shows the coordinates when the clipboard fails too', async () => {
  const { linking, clipboard } = await renderDetail();
  linking.openUrl.mockRejectedValue(new Error('no handler'));
  clipboard.setText.mockRejectedValue(new Error('no clipboard'));

  requestDirections();

  expect(
    await screen.findByText(/Coordinates: 36.05,138.82/),
  ).toBeOnTheScreen();
});
