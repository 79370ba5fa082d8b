import { expect, test } from 'vitest';

import { clipTrack, getPausedSeconds, selectNewEntries } from '../track';

const EVENTS = [
  { type: 'pause', recordedAtMs: 10_000 },
  { type: 'resume', recordedAtMs: 40_000 },
];

test.each([
  { startedAtMs: 0, endedAtMs: 60_000, expectedSeconds: 30 },
  { startedAtMs: 20_000, endedAtMs: 60_000, expectedSeconds: 20 },
  { startedAtMs: 0, endedAtMs: 15_000, expectedSeconds: 5 },
  { startedAtMs: 50_000, endedAtMs: 60_000, expectedSeconds: 0 },
])(
  'keeps $expectedSeconds s of a pause between $startedAtMs and $endedAtMs',
  ({ expectedSeconds, ...times }) => {
    expect(getPausedSeconds(clipTrack({ entries: EVENTS, ...times }))).toBe(expectedSeconds);
  },
);

test.each([
  ['watchFix', 3600, 'watchFix', 0],
  ['watchFix', 3601, 'watchFix', 3601],
  ['watchFix', 3601, 'resume', 3601],
  ['fix', 3601, 'watchFix', 0],
])(
  'after a %s, counts %i s until a %s as %i s of pause',
  (type, gapSeconds, nextType, expectedSeconds) => {
    const endedAtMs = gapSeconds * 1000;
    const entries = [
      { type, recordedAtMs: 0 },
      { type: nextType, recordedAtMs: endedAtMs },
    ];

    expect(getPausedSeconds({ entries, startedAtMs: 0, endedAtMs })).toBe(expectedSeconds);
  },
);

test('selects each unknown entry once', () => {
  expect(selectNewEntries([EVENTS[0]], [...EVENTS, ...EVENTS])).toEqual([EVENTS[1]]);
});
