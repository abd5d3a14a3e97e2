import { bootstrapApp } from '../../test/bootstrapApp';
import {
  buildBroadcast,
  buildBroadcasts,
} from '../../test/factories/broadcasts';
import { isHeard, markAsHeard, useHeardMarksStore } from './heardMarksStore';

const original = buildBroadcast();
const corrected = buildBroadcast({ correctedAt: '2020-01-01T00:00:00Z' });
const getMarks = () => useHeardMarksStore.getState().marks;

beforeEach(() => bootstrapApp());

it('treats a corrected broadcast as unheard, whatever the device clock says', () => {
  markAsHeard(original);

  expect(isHeard(getMarks(), corrected)).toBe(false);
});

it('replaces the mark when the correction is heard', () => {
  markAsHeard(original);

  markAsHeard(corrected);

  expect(getMarks()).toEqual([
    {
      broadcastId: original.id,
      heardAt: expect.any(String),
      correctedAt: corrected.correctedAt,
    },
  ]);
});

it('treats an older cached copy of a heard correction as heard', () => {
  markAsHeard(corrected);

  expect(isHeard(getMarks(), original)).toBe(true);
});

it('drops the oldest mark beyond 2,000', () => {
  const oldest = buildBroadcast({ id: 'oldest' });
  markAsHeard(oldest);

  markAsHeard(...buildBroadcasts(2000));

  expect(isHeard(getMarks(), oldest)).toBe(false);
});
