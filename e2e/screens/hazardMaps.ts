import { expireCachedLists, getVisibleFrame } from '../maps/helpers';
import { expect, type Device, type ScreenState } from '../support';

const LIST = { name: 'HazardMaps' };
const LANDSLIDE = { name: 'HazardMapViewer', params: { kind: 'landslide' } };
const EARTHQUAKE = { name: 'HazardMapViewer', params: { kind: 'earthquake' } };
const FILE_PATH = '/files/stub.pdf';

/** A list whose only map is a file of `sizeBytes` at FILE_PATH. */
function createListStub(sizeBytes: number, version = 1) {
  const item = {
    id: 'stub',
    kind: 'landslide',
    fileUrl: FILE_PATH,
    fileType: 'pdf',
    sizeBytes,
    version,
    updatedAt: '2026-04-01T00:00:00Z',
  };
  return { json: { items: [item] } };
}

const getZoomButton = ({ page, t }: Device) =>
  page.getByLabel(t('shelters.map.zoomIn'));
const getRetryButton = ({ page, t }: Device) =>
  page.getByRole('button', { name: t('common.retry') });

const states: ScreenState[] = [
  {
    name: 'list',
    route: LANDSLIDE,
    async act(device) {
      await getZoomButton(device).waitFor();
      await device.launch(LIST);
    },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('hazardMaps.state.saved')),
  },
  {
    name: 'list-loading',
    route: LIST,
    responses: { '/hazard-maps': 'pending' },
    getReadyElement: ({ page }) => page.getByRole('progressbar'),
  },
  {
    name: 'list-unpublished',
    route: LIST,
    responses: { '/hazard-maps': { json: { items: [] } } },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('hazardMaps.state.unpublished')),
  },
  {
    name: 'list-first-launch-offline',
    route: LIST,
    deviceOptions: { isOnline: false },
    getReadyElement: getRetryButton,
  },
  { name: 'viewer-pdf', route: LANDSLIDE, getReadyElement: getZoomButton },
  { name: 'viewer-image', route: EARTHQUAKE, getReadyElement: getZoomButton },
  {
    name: 'viewer-zoomed',
    route: LANDSLIDE,
    async act(device) {
      await getZoomButton(device).click({ clickCount: 2 });
      await expect(
        getVisibleFrame(device).locator('canvas.bitmap'),
      ).toHaveCount(2);
    },
    getReadyElement: ({ page, t }) =>
      page.getByLabel(t('hazardMaps.viewer.move.left')),
  },
  {
    name: 'viewer-downloading',
    route: LANDSLIDE,
    responses: {
      '/hazard-maps': createListStub(12_000_000),
      [FILE_PATH]: 'pending',
    },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('hazardMaps.viewer.downloading')),
  },
  {
    name: 'viewer-download-failed',
    route: LANDSLIDE,
    responses: {
      '/hazard-maps': createListStub(12_000_000),
      [FILE_PATH]: 503,
    },
    getReadyElement: getRetryButton,
  },
  {
    name: 'viewer-update-failed',
    route: LANDSLIDE,
    async act(device) {
      await getZoomButton(device).waitFor();
      await device.stubResponse('/hazard-maps', createListStub(12_000_000, 2));
      await device.stubResponse(FILE_PATH, 503);
      await expireCachedLists(device);
      await device.launch(LANDSLIDE);
      await getZoomButton(device).waitFor();
    },
    getReadyElement: getRetryButton,
  },
  {
    name: 'viewer-unreadable',
    route: LANDSLIDE,
    responses: {
      '/hazard-maps': createListStub('{}'.length),
      [FILE_PATH]: { json: {} },
    },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('hazardMaps.viewer.renderFailed'), { exact: true }),
  },
  {
    name: 'list-error',
    route: LIST,
    responses: { '/hazard-maps': 503 },
    getReadyElement: getRetryButton,
  },
  {
    name: 'viewer-first-launch-offline',
    route: LANDSLIDE,
    deviceOptions: { isOnline: false },
    getReadyElement: getRetryButton,
  },
  {
    name: 'viewer-unpublished',
    route: LANDSLIDE,
    responses: { '/hazard-maps': { json: { items: [] } } },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('hazardMaps.viewer.unpublished')),
  },
];

export const screenStates: ScreenState[] = states.map(state => ({
  seed: 'minimal',
  ...state,
}));
