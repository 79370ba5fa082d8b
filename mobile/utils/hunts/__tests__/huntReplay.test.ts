import { expect, test } from 'vitest';

import { getProgressAtTime, sliceTrail } from '../huntReplay';

/** The latitude is 0.0001° per second. */
function buildSegment(seconds) {
  return seconds.map((second) => ({ lat: second / 10_000, lon: 0, recordedAtMs: second * 1000 }));
}

function sliceToSeconds(startMs, endMs) {
  const segments = [buildSegment([0, 10, 20]), buildSegment([60, 70])];
  return sliceTrail(segments, { startMs, endMs }).map((segment) =>
    segment.map(({ lat }) => Math.round(lat * 10_000)),
  );
}

test('interpolates both ends of a slice', () => {
  expect(sliceToSeconds(5000, 15_000)).toEqual([[5, 10, 15]]);
});

test('leaves out a segment that has not begun', () => {
  expect(sliceToSeconds(15_000, 20_000)).toEqual([[15, 20]]);
});

test('keeps the gap between two segments', () => {
  expect(sliceToSeconds(15_000, 65_000)).toHaveLength(2);
});

test('has no trail during a pause', () => {
  expect(sliceToSeconds(30_000, 50_000)).toEqual([]);
});

test('places an event logged after the hunt at its end', () => {
  expect(getProgressAtTime({ startMs: 0, endMs: 1000 }, 5000)).toBe(1);
});
