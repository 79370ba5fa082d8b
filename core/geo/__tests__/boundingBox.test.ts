import { expect, test } from 'vitest';

import { computeBoundingBox, doBoundingBoxesIntersect, getBoundingBoxAround } from '../boundingBox';

test('takes the short way across the antimeridian', () => {
  const bbox = computeBoundingBox([
    { lat: -16, lon: -179.9 },
    { lat: -17, lon: 179.9 },
  ]);

  expect(bbox).toEqual([179.9, -17, -179.9, -16]);
});

test.each([
  [[-179.5, 0, -178, 1], true],
  [[170, 0, 179.5, 1], true],
  [[0, 0, 1, 1], false],
  [[179, 2, -179, 3], false],
])('intersects a box across the antimeridian with %j: %s', (bbox, expected) => {
  expect(doBoundingBoxesIntersect([179, 0, -179, 1], bbox)).toBe(expected);
});

test('spans every longitude around a pole', () => {
  expect(getBoundingBoxAround({ lat: 90, lon: 5 }, 111)).toEqual([
    -180,
    expect.closeTo(89.999, 4),
    180,
    90,
  ]);
});
