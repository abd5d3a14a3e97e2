import axios from 'axios';

import type { FileService } from '../../src/services';

const openDirectory = () => caches.open('documents');

async function readBlob(fileName: string): Promise<Blob> {
  const response = await (await openDirectory()).match(fileName);
  if (!response) {
    throw new Error(`File ${fileName} does not exist`);
  }
  return response.blob();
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
    async downloadFile({ url, fileName, onProgress }) {
      const { data } = await axios.get<Blob>(url, {
        responseType: 'blob',
        onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
      await (await openDirectory()).put(fileName, new Response(data));
    },
    hasFile: async fileName =>
      (await (await openDirectory()).match(fileName)) !== undefined,
    readFileAsBase64: async fileName => encodeBase64(await readBlob(fileName)),
    async deleteFile(fileName) {
      await (await openDirectory()).delete(fileName);
    },
    async openInAnotherApp(fileName) {
      window.open(URL.createObjectURL(await readBlob(fileName)));
    },
  };
}
