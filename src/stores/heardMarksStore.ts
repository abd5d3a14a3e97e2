import { z } from 'zod';

import type { Broadcast } from '../api/broadcasts';
import { createPersistedStore } from './persistedStore';

const MAX_MARK_COUNT = 2000;

const heardMarkSchema = z.object({
  broadcastId: z.string(),
  heardAt: z.string(),
  /**
   * The `correctedAt` of the text that was heard. Comparing it instead of
   * `heardAt` keeps the result independent of the device's clock.
   */
  correctedAt: z.string().nullable(),
});

export type HeardMark = z.infer<typeof heardMarkSchema>;
type BroadcastRevision = Pick<Broadcast, 'id' | 'correctedAt'>;

export const useHeardMarksStore = createPersistedStore<{ marks: HeardMark[] }>({
  name: 'heardMarks',
  version: 1,
  schema: z.object({ marks: z.array(heardMarkSchema) }),
  initialState: { marks: [] },
});

/** Returns false for a broadcast that was corrected after it was heard. */
export function isHeard(
  marks: HeardMark[],
  broadcast: BroadcastRevision,
): boolean {
  const mark = marks.find(({ broadcastId }) => broadcastId === broadcast.id);
  return (
    mark !== undefined &&
    getCorrectionTime(mark) >= getCorrectionTime(broadcast)
  );
}

export function useIsHeard(broadcast: BroadcastRevision): boolean {
  return useHeardMarksStore(({ marks }) => isHeard(marks, broadcast));
}

export function useUnheardCount(broadcasts: BroadcastRevision[]): number {
  return useHeardMarksStore(
    ({ marks }) =>
      broadcasts.filter(broadcast => !isHeard(marks, broadcast)).length,
  );
}

export function markAsHeard(...broadcasts: BroadcastRevision[]): void {
  const { marks } = useHeardMarksStore.getState();
  const heardAt = new Date().toISOString();
  const newMarks = broadcasts
    .filter(broadcast => !isHeard(marks, broadcast))
    .map(({ id, correctedAt }) => ({ broadcastId: id, heardAt, correctedAt }));
  if (newMarks.length > 0) {
    const otherMarks = omitMarks(
      marks,
      newMarks.map(mark => mark.broadcastId),
    );
    useHeardMarksStore.setState({
      marks: [...newMarks, ...otherMarks].slice(0, MAX_MARK_COUNT),
    });
  }
}

export function removeHeardMarks(broadcastIds: string[]): void {
  const { marks } = useHeardMarksStore.getState();
  const remainingMarks = omitMarks(marks, broadcastIds);
  if (remainingMarks.length < marks.length) {
    useHeardMarksStore.setState({ marks: remainingMarks });
  }
}

function omitMarks(marks: HeardMark[], broadcastIds: string[]): HeardMark[] {
  const omittedIds = new Set(broadcastIds);
  return marks.filter(mark => !omittedIds.has(mark.broadcastId));
}

function getCorrectionTime({
  correctedAt,
}: {
  correctedAt: string | null;
}): number {
  return correctedAt ? Date.parse(correctedAt) : 0;
}
