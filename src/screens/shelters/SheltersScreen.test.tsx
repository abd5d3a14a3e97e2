import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildShelter } from '../../../test/factories/shelters';
import { createFakeServices, type FakeServices } from '../../../test/fakes';
import { mockGetResponse } from '../../../test/mockServer';
import { renderRoute } from '../../../test/render';
import { emitPageEvent, getPageCommands } from '../../../test/webViewMessages';
import { bundledShelters } from '../../town/bundledShelters';

// A virtualised list updates itself from a timer, which would fire outside act().
jest.useFakeTimers();

const TOWN_CENTER = { latitude: 36.05, longitude: 138.82 };
const OSAKA = { latitude: 34.7025, longitude: 135.4959 };

const SHELTERS = [
  buildShelter({ names: { en: 'Site C' }, lat: 36.053, isOpen: true }),
  buildShelter({ names: { en: 'Site A' }, lat: 36.06, hazards: ['flood'] }),
  buildShelter({
    names: { en: 'Site B' },
    lat: 36.056,
    type: 'base',
    hazards: ['landslide'],
  }),
];

function createServices(location: Partial<FakeServices['location']> = {}) {
  const services = createFakeServices();
  Object.assign(services.location, location);
  return services;
}

function createLocatedServices(position = TOWN_CENTER) {
  return createServices({ permissionStatus: 'granted', position });
}

async function renderShelters(
  services = createServices(),
  params?: { isOpenOnly: boolean },
) {
  mockGetResponse('/shelters', { items: SHELTERS });
  await renderRoute({ name: 'Shelters', params }, services);
  await screen.findByText('Site C');
  return services;
}

function getListedNames() {
  return screen.getAllByText(/^Site /).map(({ children }) => children[0]);
}

function getMarkerStatuses(services: FakeServices) {
  return getPageCommands(services, 'setMarkers')
    .at(-1)
    ?.markers.map(({ status }) => status);
}

describe('order', () => {
  it('lists the nearest shelter first, with its distance and direction', async () => {
    await renderShelters(createLocatedServices());

    await screen.findByText('Nearest first');
    expect(screen.getByRole('button', { name: 'Site C' })).toHaveTextContent(
      /330\smnorth/,
    );
    expect(getListedNames()).toEqual(['Site C', 'Site B', 'Site A']);
  });

  it('lists by name without distances when location permission is denied', async () => {
    await renderShelters(
      createServices({ permissionStatus: 'denied', position: TOWN_CENTER }),
    );

    expect(getListedNames()).toEqual(['Site A', 'Site B', 'Site C']);
    expect(screen.queryByText(/\d\sk?m$/)).toBeNull();
  });

  it('lists by name while the first fix is pending', async () => {
    await renderShelters(
      createServices({
        permissionStatus: 'granted',
        getCurrentPosition: () => new Promise(() => {}),
      }),
    );

    expect(getListedNames()).toEqual(['Site A', 'Site B', 'Site C']);
    expect(screen.getByText('Finding your location…')).toBeVisible();
  });

  it('says so when no fix arrives', async () => {
    await renderShelters(
      createServices({ permissionStatus: 'granted', position: null }),
    );

    expect(await screen.findByText("Can't find your location")).toBeVisible();
  });
});

describe('location permission', () => {
  it('does not prompt on opening', async () => {
    const services = await renderShelters();

    expect(services.location.permissionStatus).toBe('undetermined');
  });

  it('sorts by distance after the user accepts the offer', async () => {
    await renderShelters(createServices({ position: TOWN_CENTER }));

    fireEvent.press(screen.getByText('Show the nearest first'));

    expect(await screen.findByText('Nearest first')).toBeVisible();
  });

  it('leads to the system settings, not to a second prompt, after a refusal', async () => {
    const requestPermission = jest.fn(async () => 'denied' as const);
    const services = await renderShelters(
      createServices({ requestPermission }),
    );
    fireEvent.press(screen.getByText('Show the nearest first'));

    fireEvent.press(await screen.findByText('Location is off'));

    expect(services.linking.openSystemSettings).toHaveBeenCalled();
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('filters', () => {
  it('keeps the shelters that suit every selected hazard', async () => {
    await renderShelters();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Flood' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Landslide' }));

    expect(getListedNames()).toEqual(['Site C']);
  });

  it('keeps the shelters of the selected type', async () => {
    await renderShelters();

    fireEvent.press(screen.getByRole('button', { name: 'All types' }));
    fireEvent.press(
      screen.getByRole('radio', { name: 'Disaster-response base' }),
    );

    expect(getListedNames()).toEqual(['Site B']);
  });

  it('starts with the open shelters when the route asks for them', async () => {
    await renderShelters(createServices(), { isOpenOnly: true });

    expect(getListedNames()).toEqual(['Site C']);
  });

  it('does not claim that nothing is open when the status is unknown', async () => {
    await renderRoute({ name: 'Shelters', params: { isOpenOnly: true } });

    expect(
      await screen.findByRole('button', { name: 'Show all shelters' }),
    ).toBeVisible();
    expect(screen.queryByText(/No open shelters/)).toBeNull();
  });
});

describe('status', () => {
  it('shows the bundled shelters as unknown, with Retry, when the server fails', async () => {
    mockGetResponse('/shelters', {}, { status: 503 });

    const { services } = await renderRoute({ name: 'Shelters' });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
    expect(getMarkerStatuses(services)).toEqual(
      bundledShelters.map(() => 'unknown'),
    );
  });

  it('words an open status in the past, with its time, when offline', async () => {
    const services = await renderShelters();

    act(() => services.networkStatus.setOnline(false));

    expect(screen.getByText(/^Was open at \d+:\d\d/)).toBeVisible();
    expect(screen.queryByText('Open')).toBeNull();
  });

  it('draws no marker as open when offline', async () => {
    const services = await renderShelters();

    act(() => services.networkStatus.setOnline(false));

    expect(getMarkerStatuses(services)).toEqual([
      'unknown',
      'unknown',
      'unknown',
    ]);
  });
});

describe('map', () => {
  it('frames the shelters, not the position, for a visitor far outside the town', async () => {
    const services = await renderShelters(createLocatedServices(OSAKA));
    await screen.findByText('Nearest first');

    const coordinates =
      getPageCommands(services, 'setCamera').at(-1)?.camera.coordinates ?? [];

    expect(Math.min(...coordinates.map(({ lat }) => lat))).toBeCloseTo(
      36.05,
      1,
    );
  });

  it('frames the position of someone in the town', async () => {
    const services = await renderShelters(createLocatedServices());

    await waitFor(() =>
      expect(
        getPageCommands(services, 'setCamera').at(-1)?.camera.coordinates,
      ).toContainEqual({ lat: 36.05, lon: 138.82 }),
    );
  });

  it('shows only the shelter whose marker was pressed', async () => {
    const services = await renderShelters();

    emitPageEvent(services, { type: 'markerPressed', markerId: 'Site B' });

    expect(getListedNames()).toEqual(['Site B']);
  });

  it('keeps the list when the map page fails', async () => {
    const services = await renderShelters();

    emitPageEvent(services, { type: 'failed', reason: 'corrupt archive' });

    expect(screen.getByText("The map can't be shown.")).toBeVisible();
    expect(getListedNames()).toHaveLength(3);
  });
});
