import { expect, test } from 'vitest';

import { buildContribution } from '../buildContribution';

const HUNT = {
  id: 'hunt-id',
  siteName: 'Long Meadow',
  startedAt: '2027-01-02T09:14:07Z',
  utcOffsetMinutes: 0,
  activeSeconds: 5231,
  areaM2: 3140.4,
  bbox: [-1.39412, 51.97105, -1.39133, 51.97311],
};

test('holds only rounded values and counts', () => {
  const finds = [
    { category: 'coin', quantity: 1 },
    { category: 'trash', quantity: 1 },
    { category: 'trash', quantity: 1 },
  ];

  expect(buildContribution('random-id', HUNT, finds)).toEqual({
    id: 'random-id',
    lat: 51.97,
    lon: -1.39,
    month: '2027-01',
    activeMinutes: 90,
    areaM2: 3100,
    findCount: 1,
    trashCount: 2,
  });
});

test('centers a hunt that crosses the antimeridian', () => {
  const hunt = { ...HUNT, bbox: [179.99, -16.8, -179.97, -16.8] };

  expect(buildContribution('random-id', hunt, []).lon).toBe(-179.99);
});

test('returns null for a hunt without a trail', () => {
  expect(buildContribution('random-id', { ...HUNT, bbox: null }, [])).toBeNull();
});
