import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

import type { DownloadRequest, FileService } from '../files';

/** On Android, the library sets no read timeout for a download to a file. */
const STALL_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 200;
/** A multiple of 3, as the library requires for Base64. */
const CHUNK_BYTE_COUNT = 3 * 128 * 1024;

// iOS moves the app's container on an update, so an absolute path is never stored.
const getDirectory = () =>
  `${ReactNativeBlobUtil.fs.dirs.DocumentDir}/downloads`;
const getPath = (fileName: string) => `${getDirectory()}/${fileName}`;

async function deletePath(path: string): Promise<void> {
  if (await ReactNativeBlobUtil.fs.exists(path)) {
    await ReactNativeBlobUtil.fs.unlink(path);
  }
}

async function createDirectory(): Promise<void> {
  const { fs, ios } = ReactNativeBlobUtil;
  // Checking first would race with a concurrent download.
  await fs.mkdir(getDirectory()).catch((error: Error & { code?: string }) => {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  });
  if (Platform.OS === 'ios') {
    // Apple requires files that can be downloaded again to stay out of iCloud backups.
    await ios.excludeFromBackupKey(getDirectory());
  }
}

/** Writes the response to `path`, and rejects unless its status is 200. */
async function fetchToPath(
  { url, expectedByteCount, onProgress, signal }: DownloadRequest,
  path: string,
): Promise<void> {
  const task = ReactNativeBlobUtil.config({ path }).fetch('GET', url);
  const cancelTask = () => void task.cancel();
  let stallTimer = setTimeout(cancelTask, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', cancelTask);
  try {
    const response = await task.progress(
      { interval: PROGRESS_INTERVAL_MS },
      receivedByteCount => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(cancelTask, STALL_TIMEOUT_MS);
        onProgress(Number(receivedByteCount) / expectedByteCount);
      },
    );
    const { status } = response.info();
    if (status !== 200) {
      throw new Error(`GET ${url}: status ${status}`);
    }
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', cancelTask);
  }
}

async function downloadFile(request: DownloadRequest): Promise<void> {
  const { fs } = ReactNativeBlobUtil;
  const { url, fileName, expectedByteCount } = request;
  // The system purges the cache directory, including what a killed app leaves.
  const temporaryPath = `${fs.dirs.CacheDir}/${createUuid()}.download`;
  try {
    await fetchToPath(request, temporaryPath);
    const byteCount = Number((await fs.stat(temporaryPath)).size);
    if (byteCount !== expectedByteCount) {
      throw new Error(
        `GET ${url}: received ${byteCount} of ${expectedByteCount} bytes`,
      );
    }
    await createDirectory();
    // iOS refuses to move onto an existing file.
    await deletePath(getPath(fileName));
    await fs.mv(temporaryPath, getPath(fileName));
  } finally {
    await deletePath(temporaryPath);
  }
}

export function createNativeFiles(): FileService {
  const { fs, android, ios } = ReactNativeBlobUtil;
  return {
    downloadFile,
    async listFiles() {
      const entries = (await fs.exists(getDirectory()))
        ? await fs.lstat(getDirectory())
        : [];
      return entries.map(({ filename, size }) => ({
        fileName: filename,
        byteCount: Number(size),
      }));
    },
    async readFileInChunks(fileName, onChunk) {
      const stream = await fs.readStream(
        getPath(fileName),
        'base64',
        CHUNK_BYTE_COUNT,
      );
      await new Promise<void>((resolve, reject) => {
        stream.onData(chunk => onChunk(String(chunk)));
        stream.onError(reject);
        stream.onEnd(resolve);
        stream.open();
      });
    },
    deleteFile: fileName => deletePath(getPath(fileName)),
    async openInAnotherApp(fileName, mimeType) {
      await (Platform.OS === 'android'
        ? android.actionViewIntent(getPath(fileName), mimeType)
        : ios.openDocument(getPath(fileName)));
    },
  };
}
