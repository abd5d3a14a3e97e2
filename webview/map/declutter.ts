import type {
  MapMarker,
  MarkerStatus,
} from '../../src/components/maps/mapMessages';

export interface ProjectedMarker {
  marker: MapMarker;
  x: number;
  y: number;
}

/** The least distance between two icons' centres, in pixels. */
const MIN_ICON_DISTANCE = 40;

const STATUS_PRIORITY: MarkerStatus[] = [
  'open',
  'crowded',
  'full',
  'unknown',
  'closed',
];

/**
 * Chooses the markers that get a full icon so that no two icons overlap: the
 * selected one first, then by status. The screen's area bounds their number.
 */
export function selectIconMarkers(
  candidates: ProjectedMarker[],
  selectedId: string | null,
): MapMarker[] {
  const getRank = ({ marker }: ProjectedMarker) =>
    marker.id === selectedId ? -1 : STATUS_PRIORITY.indexOf(marker.status);

  const accepted: ProjectedMarker[] = [];
  for (const candidate of [...candidates].sort(
    (a, b) => getRank(a) - getRank(b),
  )) {
    const isOverlapping = accepted.some(
      ({ x, y }) =>
        Math.hypot(x - candidate.x, y - candidate.y) < MIN_ICON_DISTANCE,
    );
    if (!isOverlapping) {
      accepted.push(candidate);
    }
  }
  return accepted.map(({ marker }) => marker);
}
