import { useMutation, useQuery } from '@tanstack/react-query';

import {
  deleteHazardMap,
  fetchHazardMapVersions,
  type HazardMapUpload,
  uploadHazardMap,
} from '../api/staffHazardMaps';
import { withIdempotencyKey } from '../stores/idempotencyStore';
import { hazardMapsQuery } from './hazardMaps';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const versionsKey = queryKeys.staff('hazardMaps');

/** Returns every version of every kind, newest first. */
export function useHazardMapVersions() {
  return useQuery({ queryKey: versionsKey, queryFn: fetchHazardMapVersions });
}

export function useUploadHazardMap() {
  return useMutation({
    mutationFn: (upload: HazardMapUpload) =>
      withIdempotencyKey(
        'hazardMap',
        [upload.kind, upload.document.name, upload.document.sizeBytes],
        key => uploadHazardMap(upload, key),
      ),
    onSettled: refetchHazardMaps,
  });
}

export function removeHazardMapVersion(hazardMapId: string): Promise<void> {
  return deleteHazardMap(hazardMapId).finally(refetchHazardMaps);
}

function refetchHazardMaps(): void {
  void queryClient.invalidateQueries({ queryKey: versionsKey });
  void queryClient.invalidateQueries({ queryKey: hazardMapsQuery.queryKey });
}
