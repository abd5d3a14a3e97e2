import axios from 'axios';

import type { FileService, StoredFile } from '../../src/services';

const CHUNK_BYTE_COUNT = 512 * 1024;

const openDirectory = () => caches.open('documents');

async function readBlob(fileName: string): Promise<Blob> {
  const response = await (await openDirectory()).match(fileName);
  if (!response) {
    throw new Error(`File ${fileName} does not exist`);
  }
  return response.blob();
}

async function describeFile({ url }: Request): Promise<StoredFile> {
  const fileName = url.slice(url.lastIndexOf('/') + 1);
  return { fileName, byteCount: (await readBlob(fileName)).size };
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () =>
      resolve((reader.result as string).replace(/^data:.*?,/, ''));
    reader.onerror = () => reject(new Error('FileReader failed'));
    reader.readAsDataURL(blob);
  });
}

/** Keeps the app's documents in the browser's Cache Storage. */
export function createBrowserFiles(): FileService {
  return {
    async downloadFile({
      url,
      fileName,
      expectedByteCount,
      onProgress,
      signal,
    }) {
      const { data } = await axios.get<Blob>(url, {
        responseType: 'blob',
        signal,
        onDownloadProgress: ({ loaded }) =>
          onProgress(loaded / expectedByteCount),
      });
      if (data.size !== expectedByteCount) {
        throw new Error(
          `GET ${url}: received ${data.size} of ${expectedByteCount} bytes`,
        );
      }
      await (await openDirectory()).put(fileName, new Response(data));
    },
    async listFiles() {
      const requests = await (await openDirectory()).keys();
      return Promise.all(requests.map(describeFile));
    },
    async readFileInChunks(fileName, onChunk) {
      const blob = await readBlob(fileName);
      for (let offset = 0; offset < blob.size; offset += CHUNK_BYTE_COUNT) {
        onChunk(
          await encodeBase64(blob.slice(offset, offset + CHUNK_BYTE_COUNT)),
        );
      }
    },
    async deleteFile(fileName) {
      await (await openDirectory()).delete(fileName);
    },
    async openInAnotherApp(fileName) {
      window.open(URL.createObjectURL(await readBlob(fileName)));
    },
  };
}
