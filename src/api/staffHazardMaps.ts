import { apiClient } from './client';
import { deleteRecord } from './deleteRecord';
import type { HazardMap, HazardMapKind, HazardMapList } from './hazardMaps';
import { uploadDocument, type UploadOptions } from './upload';

export interface HazardMapUpload extends UploadOptions {
  kind: HazardMapKind;
}

export async function fetchHazardMapVersions(): Promise<HazardMap[]> {
  const { data } = await apiClient.get<HazardMapList>('/staff/hazard-maps');
  return data.items;
}

export function uploadHazardMap(
  { kind, ...upload }: HazardMapUpload,
  idempotencyKey: string,
): Promise<HazardMap> {
  return uploadDocument({
    method: 'POST',
    path: '/staff/hazard-maps',
    params: { kind },
    idempotencyKey,
    ...upload,
  });
}

export function deleteHazardMap(hazardMapId: string): Promise<void> {
  return deleteRecord(`/staff/hazard-maps/${hazardMapId}`);
}
