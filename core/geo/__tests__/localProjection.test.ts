import { expect, test } from 'vitest';

import { createLocalProjection, offsetPosition } from '../localProjection';

test.each([
  { lat: 0, lon: 10 },
  { lat: -37.5, lon: 179.9999 },
  { lat: 89.9999, lon: -60 },
])('converts an offset to a position and back at $lat, $lon', (origin) => {
  const projection = createLocalProjection(origin);

  const point = projection.toLocalPoint(projection.toPosition({ eastM: 300, northM: 400 }));

  expect(point).toEqual({ eastM: expect.closeTo(300, 3), northM: expect.closeTo(400, 3) });
});

test('wraps a position that is offset across the antimeridian', () => {
  const { lon } = offsetPosition({ lat: 0, lon: 180 }, { eastM: 111.32, northM: 0 });

  expect(lon).toBeCloseTo(-179.999, 6);
});
