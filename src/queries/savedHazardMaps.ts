import { useQuery } from '@tanstack/react-query';

import { resolveServerUrl } from '../api/client';
import {
  type HazardMap,
  type HazardMapKind,
  hazardMapKinds,
} from '../api/hazardMaps';
import {
  type DownloadRequest,
  type FileService,
  type StoredFile,
  useServices,
} from '../services';
import { queryClient } from './queryClient';

export interface SavedHazardMap extends StoredFile {
  kind: HazardMapKind;
  version: number;
  fileType: HazardMap['fileType'];
  mimeType: string;
}

const QUERY_KEY = ['device', 'savedHazardMaps'];

/** `<kind>-<version>.<extension>`. The name is the only record, so none can disagree with the disk. */
const FILE_NAME_PATTERN = /^([a-z]+)-(\d+)\.([a-z]+)$/;

const MIME_TYPES: Record<string, string | undefined> = {
  pdf: 'application/pdf',
  png: 'image/png',
  jpg: 'image/jpeg',
};

/** Returns the maps on this device, newest version first; undefined until they are listed. */
export function useSavedHazardMaps(): SavedHazardMap[] | undefined {
  const { files } = useServices();
  const { data, isError } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => listSavedHazardMaps(files),
  });
  return data ?? (isError ? [] : undefined);
}

/** Downloads `hazardMap`, and only then deletes the other versions of its kind. */
export async function saveHazardMap(
  files: FileService,
  { kind, version, fileUrl, sizeBytes }: HazardMap,
  options: Pick<DownloadRequest, 'onProgress' | 'signal'>,
): Promise<void> {
  const extension = fileUrl.slice(fileUrl.lastIndexOf('.') + 1);
  await files.downloadFile({
    ...options,
    url: resolveServerUrl(fileUrl),
    fileName: `${kind}-${version}.${extension}`,
    expectedByteCount: sizeBytes,
  });
  await deleteSavedHazardMaps(
    files,
    savedMap => savedMap.kind === kind && savedMap.version !== version,
  );
}

export async function getSavedHazardMapByteCount(
  files: FileService,
): Promise<number> {
  const savedMaps = await listSavedHazardMaps(files);
  return savedMaps.reduce((total, { byteCount }) => total + byteCount, 0);
}

/** Deletes the saved maps that match `predicate`: all of them by default. */
export async function deleteSavedHazardMaps(
  files: FileService,
  predicate: (savedMap: SavedHazardMap) => boolean = () => true,
): Promise<void> {
  try {
    const savedMaps = await listSavedHazardMaps(files);
    await Promise.all(
      savedMaps
        .filter(predicate)
        .map(({ fileName }) => files.deleteFile(fileName)),
    );
  } finally {
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  }
}

async function listSavedHazardMaps(
  files: FileService,
): Promise<SavedHazardMap[]> {
  const storedFiles = await files.listFiles();
  return storedFiles
    .flatMap(file => parseStoredFile(file) ?? [])
    .sort((a, b) => b.version - a.version);
}

function parseStoredFile(file: StoredFile): SavedHazardMap | null {
  const [, kindName, version, extension = ''] =
    FILE_NAME_PATTERN.exec(file.fileName) ?? [];
  const kind = hazardMapKinds.find(candidate => candidate === kindName);
  const mimeType = MIME_TYPES[extension];
  if (!kind || !mimeType) {
    return null;
  }
  return {
    ...file,
    kind,
    mimeType,
    version: Number(version),
    fileType: extension === 'pdf' ? 'pdf' : 'image',
  };
}
