import type { FileService } from '../../src/services';

export interface FakeFiles extends FileService {
  /** Base64 content by file name. */
  contents: Map<string, string>;
}

export function createFakeFiles(): FakeFiles {
  const contents = new Map<string, string>();
  return {
    contents,
    async downloadFile({ url, fileName, onProgress }) {
      contents.set(fileName, `content of ${url}`);
      onProgress?.(1);
    },
    hasFile: async fileName => contents.has(fileName),
    async readFileAsBase64(fileName) {
      const content = contents.get(fileName);
      if (content === undefined) {
        throw new Error(`File ${fileName} does not exist`);
      }
      return content;
    },
    async deleteFile(fileName) {
      contents.delete(fileName);
    },
    openInAnotherApp: jest.fn(async () => {}),
  };
}
