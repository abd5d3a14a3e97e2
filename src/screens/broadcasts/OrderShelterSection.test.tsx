import { act, screen, waitFor } from '@testing-library/react-native';

import { buildEvacuationOrder } from '../../../test/factories/evacuationOrders';
import { buildShelter } from '../../../test/factories/shelters';
import { mockGetResponse } from '../../../test/mockServer';
import { renderWithProviders } from '../../../test/render';
import type { EvacuationOrder } from '../../api/evacuationOrders';
import { queryClient } from '../../queries/queryClient';
import { setDistrictId } from '../../stores/settingsStore';
import { OrderShelterSection } from './OrderShelterSection';

const level4Order = buildEvacuationOrder({
  broadcastId: 'level-4',
  districtIds: ['narato'],
});
const level5Order = buildEvacuationOrder({ broadcastId: 'level-5', level: 5 });

async function renderSection(broadcastId: string, items: EvacuationOrder[]) {
  mockGetResponse('/evacuation-orders', { revision: 1, items });
  mockGetResponse('/shelters', { items: [buildShelter({ isOpen: true })] });
  await renderWithProviders(<OrderShelterSection broadcastId={broadcastId} />);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

it('links to the open shelters below an active level 4 order', async () => {
  await renderSection('level-4', [level4Order]);

  expect(await screen.findByText('See open shelters')).toBeOnTheScreen();
});

it('offers no shelter below a level 5 order', async () => {
  await renderSection('level-5', [level4Order, level5Order]);

  expect(screen.queryByRole('button')).toBeNull();
});

it("offers no shelter while the resident's district is under level 5", async () => {
  await renderSection('level-4', [level4Order, level5Order]);
  await screen.findByText('See open shelters');

  act(() => setDistrictId('honmachi'));

  expect(screen.queryByRole('button')).toBeNull();
});
