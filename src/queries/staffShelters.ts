import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Shelter, ShelterList } from '../api/shelters';
import type { Snapshot } from '../api/snapshot';
import {
  createShelter,
  deleteShelter,
  importShelters,
  previewShelterImport,
  setShelterStatus,
  updateShelter,
} from '../api/staffShelters';
import type { Schemas } from '../api/types';
import type { PickedDocument } from '../services';
import { withIdempotencyKey } from '../stores/idempotencyStore';
import { queryClient } from './queryClient';
import { sheltersQuery } from './shelters';

/** Updates `stored` at the version that was read, or creates a shelter. */
export function useSaveShelter(stored: Shelter | undefined) {
  return useMutation({
    mutationFn: (input: Schemas['ShelterInput']) =>
      stored
        ? updateShelter(stored.id, { ...input, version: stored.version })
        : withIdempotencyKey('shelter', input, key =>
            createShelter(input, key),
          ),
    onSuccess: shelter => replaceCachedShelters([shelter.id], [shelter]),
    onSettled: refetchShelters,
  });
}

export async function removeShelter(shelterId: string): Promise<void> {
  try {
    await deleteShelter(shelterId);
    replaceCachedShelters([shelterId], []);
  } finally {
    refetchShelters();
  }
}

export function useSetShelterStatus() {
  return useMutation({
    mutationFn: setShelterStatus,
    onSuccess: (shelters, { shelterIds }) =>
      replaceCachedShelters(shelterIds, shelters),
    onSettled: refetchShelters,
  });
}

export function usePreviewShelterImport() {
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: (document: PickedDocument) =>
      previewShelterImport(document, setProgress),
    onMutate: () => setProgress(0),
  });
  return { ...mutation, progress };
}

export function useImportShelters() {
  return useMutation({
    mutationFn: (document: PickedDocument) =>
      withIdempotencyKey(
        'shelterImport',
        [document.name, document.sizeBytes],
        key => importShelters(document, key),
      ),
    onSettled: refetchShelters,
  });
}

/** Returns the server's current state of one shelter, bypassing the cache. */
export async function fetchLatestShelter(
  shelterId: string,
): Promise<Shelter | undefined> {
  const { data } = await queryClient.fetchQuery({
    ...sheltersQuery,
    staleTime: 0,
  });
  return data.items.find(shelter => shelter.id === shelterId);
}

/** Shows a confirmed write even if the refetch fails. The other shelters keep their age. */
function replaceCachedShelters(removedIds: string[], added: Shelter[]): void {
  const removedIdSet = new Set(removedIds);
  queryClient.setQueryData<Snapshot<ShelterList>>(
    sheltersQuery.queryKey,
    snapshot =>
      snapshot && {
        ...snapshot,
        data: {
          items: [
            ...snapshot.data.items.filter(({ id }) => !removedIdSet.has(id)),
            ...added,
          ],
        },
      },
  );
}

/** Also runs after a failure: a request that timed out may still have been saved. */
function refetchShelters(): void {
  void queryClient.invalidateQueries({ queryKey: sheltersQuery.queryKey });
}
