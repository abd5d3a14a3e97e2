import { fireEvent, screen } from '@testing-library/react-native';

import { bootstrapApp } from '../../../test/bootstrapApp';
import { buildShelter } from '../../../test/factories/shelters';
import { mockGetResponse } from '../../../test/mockServer';
import { renderWithProviders } from '../../../test/render';
import { setFavourite, useFavouritesStore } from '../../stores/favouritesStore';
import { FavouritesSection } from './FavouritesSection';

async function renderFavourites(...shelterIds: string[]) {
  mockGetResponse('/shelters', { items: [buildShelter({ id: 'school' })] });
  const services = await bootstrapApp();
  shelterIds.forEach(shelterId => setFavourite(shelterId, true));
  await renderWithProviders(<FavouritesSection />, services);
}

it('lists a shelter once, however often it was starred', async () => {
  await renderFavourites('school', 'school');

  expect(await screen.findAllByText('School')).toHaveLength(1);
});

it('removes a favourite', async () => {
  await renderFavourites('school');

  fireEvent.press(
    await screen.findByRole('button', {
      name: 'Remove School from favourites',
    }),
  );

  expect(useFavouritesStore.getState().favourites).toEqual([]);
});

it('tells that a favourite is no longer listed', async () => {
  await renderFavourites('school', 'deleted');

  await screen.findByText('School');

  expect(screen.getByText('Shelter no longer listed')).toBeVisible();
});
