import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildHazardMap } from '../../../test/factories/shelters';
import {
  createFakeServices,
  type FakeServices,
  TEST_SERVER_URL,
} from '../../../test/fakes';
import { mockGetResponse } from '../../../test/mockServer';
import { renderRoute } from '../../../test/render';
import { emitPageEvent, getPageCommands } from '../../../test/webViewMessages';

const DOWNLOADED_CONTENT = `content of ${TEST_SERVER_URL}/files/landslide-2.pdf`;

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  mockGetResponse('/hazard-maps', { items: [buildHazardMap({ version: 2 })] });
});

function renderViewer() {
  return renderRoute(
    { name: 'HazardMapViewer', params: { kind: 'landslide' } },
    services,
  );
}

function waitForDisplayedContent(expectedContent: string) {
  return waitFor(() => {
    expect(getPageCommands(services, 'appendChunk').at(-1)?.base64).toBe(
      expectedContent,
    );
    expect(getPageCommands(services, 'open')).not.toHaveLength(0);
  });
}

it('downloads a map that is not saved, and displays it', async () => {
  await renderViewer();

  await waitForDisplayedContent(DOWNLOADED_CONTENT);
});

it('does not download a saved map again', async () => {
  services.files.contents.set('landslide-2.pdf', 'saved');

  await renderViewer();

  await waitForDisplayedContent('saved');
  expect(services.files.downloadFile).not.toHaveBeenCalled();
});

it('shows the progress of the download', async () => {
  services.files.downloadFile.mockImplementation(
    ({ onProgress }) => new Promise(() => onProgress(0.5)),
  );

  await renderViewer();

  expect(await screen.findByText('1 KB / 2 KB')).toBeVisible();
});

it('downloads again on Retry', async () => {
  services.files.downloadFile.mockRejectedValueOnce(
    new Error('connection reset'),
  );
  await renderViewer();

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitForDisplayedContent(DOWNLOADED_CONTENT);
});

it('downloads again when the connection returns', async () => {
  services.networkStatus.setOnline(false);
  services.files.downloadFile.mockRejectedValueOnce(new Error('no network'));
  await renderViewer();
  await screen.findByRole('button', { name: 'Retry' });

  act(() => services.networkStatus.setOnline(true));

  await waitForDisplayedContent(DOWNLOADED_CONTENT);
});

it('cancels the download on leaving', async () => {
  services.files.downloadFile.mockReturnValue(new Promise(() => {}));
  await renderViewer();
  await screen.findByText('Downloading the map…');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(services.files.downloadFile.mock.lastCall?.[0].signal.aborted).toBe(
    true,
  );
});

it('replaces the earlier version after the new one has downloaded', async () => {
  services.files.contents.set('landslide-1.pdf', 'earlier');
  services.files.contents.set('earthquake-1.png', 'other kind');

  await renderViewer();

  await waitForDisplayedContent(DOWNLOADED_CONTENT);
  expect([...services.files.contents.keys()]).toEqual([
    'earthquake-1.png',
    'landslide-2.pdf',
  ]);
});

it('keeps displaying the earlier version, with a notice, when the download fails', async () => {
  services.files.contents.set('landslide-1.pdf', 'earlier');
  services.files.downloadFile.mockRejectedValue(new Error('connection reset'));

  await renderViewer();

  expect(await screen.findByText(/A newer version exists/)).toBeVisible();
  await waitForDisplayedContent('earlier');
});

it('offers another app when the page cannot render the file', async () => {
  await renderViewer();
  await waitForDisplayedContent(DOWNLOADED_CONTENT);
  emitPageEvent(services, { type: 'failed', reason: 'unsupported web view' });

  fireEvent.press(screen.getByText('Open in another app'));

  expect(services.files.openInAnotherApp).toHaveBeenCalledWith(
    'landslide-2.pdf',
    'application/pdf',
  );
});

it('says so when no other app opens the file', async () => {
  services.files.openInAnotherApp.mockRejectedValue(new Error('ENOAPP'));
  await renderViewer();

  fireEvent.press(
    await screen.findByRole('button', { name: 'Open in another app' }),
  );

  expect(await screen.findByText(/No app on this phone/)).toBeOnTheScreen();
});
