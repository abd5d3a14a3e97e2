import { screen } from '@testing-library/react-native';

import { buildHazardMap } from '../../../test/factories/shelters';
import { createFakeServices } from '../../../test/fakes';
import { mockGetResponse } from '../../../test/mockServer';
import { renderWithProviders } from '../../../test/render';
import { HazardMapsTile } from './HazardMapsTile';

it.each([
  [[], 'Not saved yet'],
  [['landslide-2.pdf'], '1 of 2 saved'],
  [['landslide-2.pdf', 'earthquake-1.png'], 'Saved for offline'],
  [['landslide-1.pdf', 'earthquake-1.png'], 'New version available'],
])('summarises the files %j as "%s"', async (fileNames, expectedText) => {
  mockGetResponse('/hazard-maps', {
    items: [
      buildHazardMap({ version: 2 }),
      buildHazardMap({ kind: 'earthquake' }),
    ],
  });
  const services = createFakeServices();
  fileNames.forEach(fileName =>
    services.files.contents.set(fileName, 'content'),
  );

  await renderWithProviders(<HazardMapsTile />, services);

  expect(await screen.findByText(expectedText)).toBeVisible();
});
