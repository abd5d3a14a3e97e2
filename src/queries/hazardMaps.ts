import {
  fetchHazardMaps,
  type HazardMap,
  type HazardMapKind,
  hazardMapKinds,
  type HazardMapList,
} from '../api/hazardMaps';
import {
  createPublicQuery,
  usePublicQuery,
  type PublicQueryResult,
} from './publicQuery';
import { queryKeys } from './queryKeys';
import { type SavedHazardMap, useSavedHazardMaps } from './savedHazardMaps';

export type HazardMapState = 'saved' | 'outdated' | 'notSaved' | 'unpublished';

export interface HazardMapEntry {
  kind: HazardMapKind;
  state: HazardMapState;
  /** Also absent while the list has never loaded. */
  published?: HazardMap;
  saved?: SavedHazardMap;
}

export interface HazardMapEntriesResult extends PublicQueryResult<HazardMapList> {
  /** One entry per kind; undefined until the saved files have been listed. */
  entries: HazardMapEntry[] | undefined;
}

export const hazardMapsQuery = createPublicQuery(
  queryKeys.public('hazardMaps'),
  fetchHazardMaps,
);

/** Joins the maps that the town publishes with the files on this device. */
export function useHazardMapEntries(): HazardMapEntriesResult {
  const query = usePublicQuery(hazardMapsQuery);
  const savedMaps = useSavedHazardMaps();
  return {
    ...query,
    entries:
      savedMaps &&
      hazardMapKinds.map(kind => createEntry(kind, query.data, savedMaps)),
  };
}

function createEntry(
  kind: HazardMapKind,
  list: HazardMapList | undefined,
  savedMaps: SavedHazardMap[],
): HazardMapEntry {
  const published = list?.items.find(item => item.kind === kind);
  const savedVersions = savedMaps.filter(savedMap => savedMap.kind === kind);
  const saved =
    savedVersions.find(({ version }) => version === published?.version) ??
    savedVersions[0];

  if (!list) {
    return { kind, saved, state: saved ? 'saved' : 'notSaved' };
  }
  if (!published) {
    // The town has withdrawn the map, so a saved copy is no longer offered.
    return { kind, state: 'unpublished' };
  }
  if (!saved) {
    return { kind, published, state: 'notSaved' };
  }
  return {
    kind,
    published,
    saved,
    state: saved.version === published.version ? 'saved' : 'outdated',
  };
}
