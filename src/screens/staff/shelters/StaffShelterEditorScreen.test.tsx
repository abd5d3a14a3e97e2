import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildShelter } from '../../../../test/factories/shelters';
import type { FakeServices } from '../../../../test/fakes';
import { mockGetResponse } from '../../../../test/mockServer';
import { pressButton } from '../../../../test/pressControl';
import { renderRoute } from '../../../../test/render';
import { signInAsStaff } from '../../../../test/staffSession';
import type { MapCoordinate } from '../../../components/maps/mapMessages';

async function renderEditor(shelter = buildShelter()) {
  mockGetResponse('/shelters', { items: [shelter] });
  signInAsStaff();
  const { services } = await renderRoute({
    name: 'StaffShelterEditor',
    params: { shelterId: shelter.id },
  });
  await screen.findByLabelText('Name in Japanese');
  return services;
}

function pressMap({ webView }: FakeServices, coordinate: MapCoordinate) {
  act(() =>
    webView.emitMessage(JSON.stringify({ type: 'mapPressed', coordinate })),
  );
}

describe('StaffShelterEditorScreen', () => {
  it("names the town's range beside a latitude outside it", async () => {
    await renderEditor();
    await userEvent.paste(screen.getByLabelText('Latitude'), '35.5');

    await pressButton('Save');

    expect(
      await screen.findByText('Outside the town. Use 36.0159 to 36.0811.'),
    ).toBeOnTheScreen();
  });

  it('takes the coordinates and the district from the pin', async () => {
    const services = await renderEditor(buildShelter({ districtId: null }));
    await pressButton('Place on the map');
    pressMap(services, { lat: 36.04905712345, lon: 138.81346498765 });

    await pressButton('Use this location');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('36.049057');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('138.813465');
    expect(screen.getByRole('radio', { name: 'Honmachi' })).toBeChecked();
  });

  it('refuses a pin outside the town', async () => {
    const services = await renderEditor();
    await pressButton('Place on the map');

    pressMap(services, { lat: 36.2, lon: 138.82 });

    expect(screen.getByText('The pin is outside the town.')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Use this location' }),
    ).toBeDisabled();
  });

  it('keeps the typed text when saving fails', async () => {
    await renderEditor();
    await userEvent.paste(screen.getByLabelText('Capacity'), '500');

    await pressButton('Save');

    await screen.findByText("Can't reach the town's server");
    expect(screen.getByLabelText('Capacity')).toHaveDisplayValue('500');
  });

  it('points to the translations after a rename', async () => {
    await renderEditor();

    await userEvent.paste(
      screen.getByLabelText('Name in Japanese'),
      '若葉東小学校',
    );

    expect(
      screen.getByText(/Check the names in other languages/),
    ).toBeOnTheScreen();
  });

  it('leaves with unsaved changes only after a confirmation', async () => {
    await renderEditor();
    await userEvent.paste(screen.getByLabelText('Capacity'), '500');

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() =>
      expect(screen.queryByLabelText('Capacity')).not.toBeOnTheScreen(),
    );
  });

  it('warns before deleting an open shelter', async () => {
    await renderEditor(buildShelter({ isOpen: true }));

    await pressButton('Delete shelter');

    expect(screen.getByText('This shelter is open now.')).toBeOnTheScreen();
  });
});
