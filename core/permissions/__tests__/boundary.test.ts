import { expect, test } from 'vitest';

import {
  buildBoundary,
  drawBoundary,
  findSelfCrossings,
  getBoundaryAreaM2,
  isInsideBoundary,
} from '..';
import { buildOutline, buildRectangle, FIELD_CORNER } from './permissionFixtures';

const WEST_OF_ANTIMERIDIAN = { lat: -16.8, lon: 179.999 };

test('builds no boundary from two distinct vertices', () => {
  expect(buildBoundary([FIELD_CORNER, FIELD_CORNER, { lat: 52.64, lon: 1.3 }])).toBeNull();
});

test.each([
  ['in England', FIELD_CORNER],
  ['across the antimeridian', WEST_OF_ANTIMERIDIAN],
])('measures a field of two hectares %s', (_name, origin) => {
  expect(getBoundaryAreaM2(buildRectangle(200, 100, origin)) / 20_000).toBeCloseTo(1, 2);
});

// On WGS 84, a degree is 110,574 m by 111,320 m at the equator, and 111,412 m by 55,800 m at 60°.
test.each([
  [0, 12_309],
  [60, 6217],
])('measures a square of 0.001° at latitude %d as %d m²', (lat, expectedAreaM2) => {
  const boundary = buildBoundary([
    { lat, lon: 0 },
    { lat, lon: 0.001 },
    { lat: lat + 0.001, lon: 0.001 },
    { lat: lat + 0.001, lon: 0 },
  ]);

  expect(Math.round(getBoundaryAreaM2(boundary))).toBe(expectedAreaM2);
});

test('contains a position on the far side of the antimeridian', () => {
  const boundary = buildRectangle(200, 100, WEST_OF_ANTIMERIDIAN);

  expect(isInsideBoundary({ lat: -16.7995, lon: -179.9995 }, boundary)).toBe(true);
});

test('finds where two edges cross', () => {
  const boundary = buildBoundary([
    { lat: 0, lon: 0 },
    { lat: 2, lon: 2 },
    { lat: 0, lon: 2 },
    { lat: 2, lon: 0 },
  ]);

  expect(findSelfCrossings(boundary)).toEqual([{ lat: 1, lon: 1 }]);
});

test('does not report a vertex that was added twice as a crossing', () => {
  const boundary = buildOutline([
    [0, 0],
    [90, 0],
    [90, 0],
    [90, 90],
  ]);

  expect(findSelfCrossings(boundary)).toEqual([]);
});

test('draws a boundary centered, undistorted and with north up', () => {
  const { path } = drawBoundary(buildRectangle(200, 100), { width: 120, height: 120, padding: 10 });

  expect(path).toBe('M10 85L110 85L110 35L10 35Z');
});
