export interface DownloadRequest {
  url: string;
  fileName: string;
  /** A response of any other size is incomplete or not the requested file. */
  expectedByteCount: number;
  /** Receives the downloaded fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export interface StoredFile {
  fileName: string;
  byteCount: number;
}

/** Downloaded files in the app's document directory, addressed by relative name. */
export interface FileService {
  /** Creates `fileName` only after the download has completed. */
  downloadFile: (request: DownloadRequest) => Promise<void>;
  listFiles: () => Promise<StoredFile[]>;
  /** Passes the content in order; each chunk is a complete Base64 string. */
  readFileInChunks: (
    fileName: string,
    onChunk: (base64: string) => void,
  ) => Promise<void>;
  /** Succeeds when `fileName` does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
  /** Rejects when no installed app handles `mimeType`. */
  openInAnotherApp: (fileName: string, mimeType: string) => Promise<void>;
}
