import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { buildHazardMap } from '../../../../test/factories/shelters';
import { buildPickedDocument } from '../../../../test/fakes';
import {
  getApiUrl,
  mockGetResponse,
  mockServer,
} from '../../../../test/mockServer';
import { pressButton } from '../../../../test/pressControl';
import { renderRoute } from '../../../../test/render';
import { signInAsStaff } from '../../../../test/staffSession';

async function renderVersions(...versions: number[]) {
  mockGetResponse('/staff/hazard-maps', {
    items: versions.map(version => buildHazardMap({ version })),
  });
  signInAsStaff();
  const { services } = await renderRoute({ name: 'StaffHazardMaps' });
  return services;
}

async function pickFile(sizeBytes: number) {
  const services = await renderVersions(1);
  services.documentPicker.pickDocument.mockResolvedValue(
    buildPickedDocument({ name: 'map.pdf', sizeBytes }),
  );
  await pressButton('Upload a new version: Landslide hazard map');
}

describe('StaffHazardMapsScreen', () => {
  it('names the version that replaces a deleted one', async () => {
    await renderVersions(3, 1);

    await pressButton('Delete version 3: Landslide hazard map');

    expect(screen.getByText(/Residents will see version 1/)).toBeOnTheScreen();
  });

  it('warns before the only version is deleted', async () => {
    await renderVersions(1);

    await pressButton('Delete version 1: Landslide hazard map');

    expect(screen.getByText(/This is the only version/)).toBeOnTheScreen();
  });

  it('does not offer to publish a file over 30 MB', async () => {
    await pickFile(30 * 1024 * 1024 + 1);

    expect(
      await screen.findByText('The file is larger than 30 MB.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
  });

  it('repeats a failed upload with the same idempotency key', async () => {
    const keys: (string | null)[] = [];
    mockServer.use(
      http.post(getApiUrl('/staff/hazard-maps'), ({ request }) => {
        keys.push(request.headers.get('Idempotency-Key'));
        return keys.length === 1
          ? HttpResponse.error()
          : HttpResponse.json(buildHazardMap({ version: 2 }));
      }),
    );
    await pickFile(1024);
    await pressButton('Publish');
    await screen.findByText("Can't reach the town's server");

    await pressButton('Publish');

    await screen.findByText('Hazard map published');
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });
});
