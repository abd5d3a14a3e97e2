import type { FileService } from '../../src/services';

export interface FakeFiles extends jest.Mocked<FileService> {
  /** Content by file name. A download stores `content of <url>`. */
  contents: Map<string, string>;
}

export function createFakeFiles(): FakeFiles {
  const contents = new Map<string, string>();
  const files = jest.mocked<FileService>({
    downloadFile: jest.fn(async ({ url, fileName }) => {
      contents.set(fileName, `content of ${url}`);
    }),
    listFiles: jest.fn(async () =>
      [...contents].map(([fileName, content]) => ({
        fileName,
        byteCount: content.length,
      })),
    ),
    readFileInChunks: jest.fn(async (fileName, onChunk) => {
      const content = contents.get(fileName);
      if (content === undefined) {
        throw new Error(`File ${fileName} does not exist`);
      }
      onChunk(content);
    }),
    deleteFile: jest.fn(async fileName => {
      contents.delete(fileName);
    }),
    openInAnotherApp: jest.fn(async () => {}),
  });
  return { ...files, contents };
}
