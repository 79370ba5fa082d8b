import { expect, test } from 'vitest';

import { buildFinishedHunt } from '../../../test-utils/buildFinishedHunt';
import { computeEfficiencyM2PerHour, getRoughReason } from '../huntFigures';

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
