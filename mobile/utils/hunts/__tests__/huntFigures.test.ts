import { expect, test } from 'vitest';

import { buildFinishedHunt } from '../../../test-utils/buildFinishedHunt';
import { buildActivityTicks, computeEfficiencyM2PerHour, getRoughReason } from '../huntFigures';

test('divides the area by the active hours', () => {
  const hunt = buildFinishedHunt({ areaM2: 1500, activeSeconds: 1800 });

  expect(computeEfficiencyM2PerHour(hunt)).toBe(3000);
});

test('gives a ten-second hunt no efficiency', () => {
  const hunt = buildFinishedHunt({ areaM2: 12, activeSeconds: 10 });

  expect(computeEfficiencyM2PerHour(hunt)).toBeNull();
});

test.each([
  { activeSeconds: 3000, poorSignalSeconds: 600, expectedReason: null },
  { activeSeconds: 3000, poorSignalSeconds: 1200, expectedReason: 'poorSignal' },
  { activeSeconds: 2400, poorSignalSeconds: 0, expectedReason: 'gaps' },
])(
  'gives $expectedReason as the reason for rough figures',
  ({ activeSeconds, poorSignalSeconds, expectedReason }) => {
    const hunt = buildFinishedHunt({ activeSeconds, idleSeconds: 0 });

    expect(getRoughReason(hunt, { poorSignalSeconds })).toBe(expectedReason);
  },
);

test('follows the order of the timeline in the ticks', () => {
  const hunt = buildFinishedHunt();
  const startMs = Date.parse(hunt.startedAt);
  const timeline = [
    { activity: 'idle', startMs, endMs: startMs + 900_000 },
    { activity: 'active', startMs: startMs + 1_800_000, endMs: startMs + 3_600_000 },
  ];

  expect(buildActivityTicks(hunt, timeline, 4)).toEqual(['idle', 'unrecorded', 'active', 'active']);
});

test('keeps the proportions in the ticks when there is no timeline', () => {
  const hunt = buildFinishedHunt({ activeSeconds: 1800, idleSeconds: 900 });

  expect(buildActivityTicks(hunt, null, 4)).toEqual(['active', 'active', 'idle', 'unrecorded']);
});
