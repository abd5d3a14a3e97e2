import ReactNativeBlobUtil from 'react-native-blob-util';

import type { DownloadRequest } from '../files';
import { createNativeFiles } from './files';

const mockFetch = jest.fn();

jest.mock('react-native-blob-util', () => ({
  config: () => ({ fetch: mockFetch }),
  ios: { excludeFromBackupKey: jest.fn() },
  fs: {
    dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
    exists: jest.fn(async (path: string) => !path.endsWith('.pdf')),
    stat: jest.fn(async () => ({ size: '100' })),
    lstat: jest.fn(async () => [{ filename: 'map.pdf', size: '100' }]),
    mkdir: jest.fn(async () => true),
    mv: jest.fn(),
    unlink: jest.fn(),
  },
}));

const { fs, ios } = ReactNativeBlobUtil;

/** Mocks the library's cancellable task. Without `status`, it settles only when cancelled. */
function mockDownloadTask(status?: number) {
  let cancel = () => {};
  const response = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('cancelled'));
    if (status) {
      resolve({ info: () => ({ status }) });
    }
  });
  mockFetch.mockReturnValue({ cancel, progress: () => response });
}

function downloadFile(overrides: Partial<DownloadRequest> = {}) {
  return createNativeFiles().downloadFile({
    url: 'https://server.test/files/map.pdf',
    fileName: 'map.pdf',
    expectedByteCount: 100,
    onProgress: jest.fn(),
    signal: new AbortController().signal,
    ...overrides,
  });
}

afterEach(() => jest.useRealTimers());

it('moves a complete download into the document directory', async () => {
  mockDownloadTask(200);

  await downloadFile();

  expect(fs.mv).toHaveBeenCalledWith(
    expect.stringMatching(/^\/cache\//),
    '/documents/downloads/map.pdf',
  );
});

it('saves a download when another has just created the directory', async () => {
  mockDownloadTask(200);
  jest.mocked(fs.mkdir).mockRejectedValueOnce({ code: 'EEXIST' });

  await downloadFile();

  expect(fs.mv).toHaveBeenCalledTimes(1);
});

it('excludes downloads from iCloud backups', async () => {
  mockDownloadTask(200);

  await downloadFile();

  expect(ios.excludeFromBackupKey).toHaveBeenCalledWith('/documents/downloads');
});

it.each([
  ['an error response', 503, 100],
  ['an incomplete response', 200, 500],
])('discards %s', async (_description, status, expectedByteCount) => {
  mockDownloadTask(status);

  await expect(downloadFile({ expectedByteCount })).rejects.toThrow('GET');

  expect(fs.mv).not.toHaveBeenCalled();
  expect(fs.unlink).toHaveBeenCalledWith(expect.stringMatching(/^\/cache\//));
});

it('cancels a download that receives nothing for 30 seconds', async () => {
  jest.useFakeTimers();
  mockDownloadTask();
  const download = downloadFile();

  jest.advanceTimersByTime(30_000);

  await expect(download).rejects.toThrow('cancelled');
});

it('cancels a download when its signal aborts', async () => {
  const controller = new AbortController();
  mockDownloadTask();
  const download = downloadFile({ signal: controller.signal });

  controller.abort();

  await expect(download).rejects.toThrow('cancelled');
});

it('converts the sizes that the library reports as strings', async () => {
  expect(await createNativeFiles().listFiles()).toEqual([
    { fileName: 'map.pdf', byteCount: 100 },
  ]);
});
