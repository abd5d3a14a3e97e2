import type { PickedDocument } from '../services';
import { apiClient } from './client';
import { deleteRecord } from './deleteRecord';
import type { Shelter, ShelterList } from './shelters';
import type { Schemas } from './types';
import { uploadDocument } from './upload';

export async function createShelter(
  input: Schemas['ShelterInput'],
  idempotencyKey: string,
): Promise<Shelter> {
  const { data } = await apiClient.post<Shelter>('/staff/shelters', input, {
    headers: { 'Idempotency-Key': idempotencyKey },
  });
  return data;
}

export async function updateShelter(
  shelterId: string,
  update: Schemas['ShelterUpdate'],
): Promise<Shelter> {
  const { data } = await apiClient.put<Shelter>(
    `/staff/shelters/${shelterId}`,
    update,
  );
  return data;
}

export function deleteShelter(shelterId: string): Promise<void> {
  return deleteRecord(`/staff/shelters/${shelterId}`);
}

export async function setShelterStatus(
  input: Schemas['ShelterStatusInput'],
): Promise<Shelter[]> {
  const { data } = await apiClient.post<ShelterList>(
    '/staff/shelters/status',
    input,
  );
  return data.items;
}

export function previewShelterImport(
  document: PickedDocument,
  onProgress: (fraction: number) => void,
): Promise<Schemas['ShelterImportReport']> {
  return uploadDocument({
    method: 'POST',
    path: '/staff/shelters/import-preview',
    document,
    onProgress,
  });
}

export function importShelters(
  document: PickedDocument,
  idempotencyKey: string,
): Promise<Schemas['ShelterImportReport']> {
  return uploadDocument({
    method: 'POST',
    path: '/staff/shelters/import',
    document,
    idempotencyKey,
  });
}
