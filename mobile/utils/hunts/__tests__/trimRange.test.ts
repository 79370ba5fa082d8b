import { describe, expect, test } from 'vitest';

import {
  getAdjacentStepMs,
  moveEdge,
  selectDeparture,
  selectEventsOnErasedTrail,
} from '../trimRange';

const FULL_RANGE = { startMs: 40_000, endMs: 3_620_000 };
const FIELD = { lat: 52, lon: -1 };
const HOME = { lat: 51.9, lon: -1 };

function buildEvent(atMs, position = FIELD) {
  return { ...position, createdAt: new Date(atMs).toISOString() };
}

test.each([
  ['rounds to a whole minute', 'endMs', 1_210_000, 1_200_000],
  ['reaches the exact start', 'startMs', 40_000, 40_000],
  ['stops at the exact end', 'endMs', 9_000_000, 3_620_000],
  ['stops a minute after the start handle', 'endMs', 0, 660_000],
  ['stops a minute before the end handle', 'startMs', 3_000_000, 1_740_000],
])('a moved edge %s', (_description, edge, atMs, expectedMs) => {
  const range = moveEdge(FULL_RANGE, { startMs: 600_000, endMs: 1_800_000 }, edge, atMs);

  expect(range[edge]).toBe(expectedMs);
});

test.each([
  [100_000, 1, 120_000],
  [100_000, -1, 60_000],
  [120_000, -1, 60_000],
])('steps from %i ms by %i to %i ms', (atMs, direction, expectedMs) => {
  expect(getAdjacentStepMs(FULL_RANGE, atMs, direction)).toBe(expectedMs);
});

test('steps through a one-minute hunt by five seconds', () => {
  expect(getAdjacentStepMs({ startMs: 0, endMs: 60_000 }, 60_000, -1)).toBe(55_000);
});

describe('selectDeparture', () => {
  const departure = { reason: 'leftField', atMs: 600_000 };

  test('keeps a drive after which one of two finds was logged', () => {
    expect(
      selectDeparture([departure], FULL_RANGE, [buildEvent(300_000), buildEvent(900_000)]),
    ).toBe(departure);
  });

  test('skips the drive to the field', () => {
    expect(selectDeparture([departure], FULL_RANGE, [buildEvent(900_000)])).toBeUndefined();
  });
});

test.each([
  ['logged at home after the new end', buildEvent(900_000, HOME), 1],
  ['logged later and pinned in the field', buildEvent(900_000, FIELD), 0],
  ['logged before the new end', buildEvent(300_000, HOME), 0],
  ['without a position', buildEvent(900_000, { lat: null, lon: null }), 0],
])('counts the pins on the erased trail for a find %s', (_description, event, expectedCount) => {
  const fixes = [
    { ...FIELD, recordedAtMs: 300_000 },
    { ...HOME, recordedAtMs: 900_000 },
  ];

  const events = selectEventsOnErasedTrail([event], fixes, { startMs: 0, endMs: 600_000 });

  expect(events).toHaveLength(expectedCount);
});
