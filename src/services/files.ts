export interface DownloadRequest {
  url: string;
  fileName: string;
  /** Receives the downloaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Files in the app's document directory, addressed by relative name. */
export interface FileService {
  /** Replaces `fileName` only after the download has completed. */
  downloadFile: (request: DownloadRequest) => Promise<void>;
  hasFile: (fileName: string) => Promise<boolean>;
  readFileAsBase64: (fileName: string) => Promise<string>;
  /** Succeeds when `fileName` does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
  openInAnotherApp: (fileName: string, mimeType: string) => Promise<void>;
}
