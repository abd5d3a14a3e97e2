import { useMemo } from 'react';

import {
  fetchShelters,
  type Shelter,
  type ShelterDetails,
} from '../api/shelters';
import {
  getShelterStatus,
  type ListedShelter,
} from '../shelters/shelterStatus';
import { bundledShelters } from '../town/bundledShelters';
import {
  createPublicQuery,
  usePublicQuery,
  type PublicQueryResult,
} from './publicQuery';
import { queryKeys } from './queryKeys';

export interface SheltersResult extends Omit<
  PublicQueryResult<unknown>,
  'data'
> {
  shelters: ListedShelter[];
  /** `asOf`, but only while the data is stale. */
  staleAsOf: number | undefined;
}

export const sheltersQuery = createPublicQuery(
  queryKeys.public('shelters'),
  fetchShelters,
);

/** Returns the server's shelters or, until they have loaded once, the bundled ones. */
export function useShelters(): SheltersResult {
  const { data, ...query } = usePublicQuery(sheltersQuery);
  const isCurrent = query.freshness === 'current';
  const shelters = useMemo(
    () =>
      data?.items.map(shelter => listServerShelter(shelter, isCurrent)) ??
      bundledShelters.map(listBundledShelter),
    [data, isCurrent],
  );
  return { ...query, shelters, staleAsOf: isCurrent ? undefined : query.asOf };
}

function listServerShelter(
  shelter: Shelter,
  isCurrent: boolean,
): ListedShelter {
  const lastKnownStatus = getShelterStatus(shelter);
  return {
    ...shelter,
    lastKnownStatus,
    status: isCurrent ? lastKnownStatus : 'unknown',
  };
}

function listBundledShelter(shelter: ShelterDetails): ListedShelter {
  return {
    ...shelter,
    status: 'unknown',
    lastKnownStatus: 'unknown',
    statusUpdatedAt: null,
  };
}
