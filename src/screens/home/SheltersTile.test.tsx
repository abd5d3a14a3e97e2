import { act, screen } from '@testing-library/react-native';

import { buildShelter } from '../../../test/factories/shelters';
import { createFakeServices } from '../../../test/fakes';
import { mockGetResponse } from '../../../test/mockServer';
import { renderWithProviders } from '../../../test/render';
import { SheltersTile } from './SheltersTile';

it('counts only the open shelters that anyone can still go to', async () => {
  mockGetResponse('/shelters', {
    items: [
      buildShelter({ isOpen: true }),
      buildShelter({ isOpen: true, occupancy: 'crowded' }),
      buildShelter({ isOpen: true, occupancy: 'full' }),
      buildShelter({ isOpen: true, type: 'base' }),
      buildShelter({ isOpen: true, designations: ['welfareShelter'] }),
    ],
  });

  await renderWithProviders(<SheltersTile />);

  expect(await screen.findByText('2 open')).toBeVisible();
});

it('counts no open shelters when offline', async () => {
  mockGetResponse('/shelters', { items: [buildShelter({ isOpen: true })] });
  const { services } = await renderWithProviders(<SheltersTile />);
  await screen.findByText('1 open');

  act(() => services.networkStatus.setOnline(false));

  expect(screen.queryByText('1 open')).toBeNull();
});

it('shows the distance to the nearest shelter while none is open', async () => {
  mockGetResponse('/shelters', {
    items: [buildShelter({ lat: 36.06 }), buildShelter({ lat: 36.055 })],
  });
  const services = createFakeServices();
  services.location.permissionStatus = 'granted';
  services.location.position = { latitude: 36.05, longitude: 138.82 };

  await renderWithProviders(<SheltersTile />, services);

  expect(await screen.findByText(/Nearest 560\sm/)).toBeVisible();
});
