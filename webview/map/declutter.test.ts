import type { MarkerStatus } from '../../src/components/maps/mapMessages';
import { type ProjectedMarker, selectIconMarkers } from './declutter';

function buildCandidate(status: MarkerStatus, x: number): ProjectedMarker {
  return {
    x,
    y: 0,
    marker: {
      id: status,
      label: status,
      type: 'shelter',
      status,
      lat: 0,
      lon: 0,
    },
  };
}

function selectIds(
  candidates: ProjectedMarker[],
  selectedId: string | null = null,
) {
  return selectIconMarkers(candidates, selectedId).map(({ id }) => id);
}

it('gives every marker an icon when none overlap', () => {
  expect(
    selectIds([buildCandidate('open', 0), buildCandidate('closed', 40)]),
  ).toEqual(['open', 'closed']);
});

it('prefers an open shelter where markers overlap', () => {
  expect(
    selectIds([buildCandidate('closed', 0), buildCandidate('open', 10)]),
  ).toEqual(['open']);
});

it('prefers the selected shelter to an open one', () => {
  expect(
    selectIds(
      [buildCandidate('open', 0), buildCandidate('closed', 10)],
      'closed',
    ),
  ).toEqual(['closed']);
});
