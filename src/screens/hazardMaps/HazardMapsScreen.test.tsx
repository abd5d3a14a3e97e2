import { act, screen } from '@testing-library/react-native';

import { buildHazardMap } from '../../../test/factories/shelters';
import { createFakeServices } from '../../../test/fakes';
import { mockGetResponse } from '../../../test/mockServer';
import { renderRoute } from '../../../test/render';
import { deleteSavedHazardMaps } from '../../queries/savedHazardMaps';

function renderWithSavedLandslideMap() {
  const services = createFakeServices();
  services.files.contents.set('landslide-1.pdf', 'content');
  return renderRoute({ name: 'HazardMaps' }, services);
}

it('offers a saved map although the list has never loaded', async () => {
  await renderWithSavedLandslideMap();

  expect(
    await screen.findByRole('button', {
      name: 'Saved for offline',
    }),
  ).toHaveTextContent(/Landslide hazard map/);
});

it('does not offer a saved map that the town has withdrawn', async () => {
  mockGetResponse('/hazard-maps', {
    items: [buildHazardMap({ kind: 'earthquake' })],
  });

  await renderWithSavedLandslideMap();

  expect(await screen.findByText('Not published')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Landslide/ })).toBeNull();
});

it('shows a map as not saved after the saved maps are deleted', async () => {
  mockGetResponse('/hazard-maps', { items: [buildHazardMap()] });
  const { services } = await renderWithSavedLandslideMap();
  await screen.findByText('Saved for offline');

  await act(() => deleteSavedHazardMaps(services.files));

  expect(
    await screen.findByRole('button', {
      name: 'Not saved yet',
    }),
  ).toHaveTextContent(/Landslide hazard map/);
});
