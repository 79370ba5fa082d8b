import { expect, test } from 'vitest';

import { getBoundsCenter } from '../mercator';

test('returns the center of bounds', () => {
  expect(getBoundsCenter([-3, 50, 1, 52])).toEqual({ lat: 51, lon: -1 });
});

test('returns the center of bounds that cross the antimeridian', () => {
  expect(getBoundsCenter([179, -17, -177, -15])).toEqual({ lat: -16, lon: -179 });
});
