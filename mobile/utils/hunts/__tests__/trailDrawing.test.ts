import { offsetPosition, simplifyTrack } from '@furrow/core';
import { expect, test } from 'vitest';

import { buildTrailDrawing } from '../trailDrawing';

/** One straight segment per `[fromEastM, fromNorthM, toEastM, toNorthM]`. */
function buildTrack(lines, origin = { lat: 60, lon: 10 }) {
  return simplifyTrack(
    lines.map(([fromEastM, fromNorthM, toEastM, toNorthM]) => [
      offsetPosition(origin, { eastM: fromEastM, northM: fromNorthM }),
      offsetPosition(origin, { eastM: toEastM, northM: toNorthM }),
    ]),
  );
}

test('draws north up, with equal scales on both axes', () => {
  expect(buildTrailDrawing(buildTrack([[0, 0, 200, 200]])).path).toBe('M11.0 89.0L89.0 11.0');
});

test('draws no line between segments', () => {
  const track = buildTrack([
    [0, 0, 0, 200],
    [200, 0, 200, 200],
  ]);

  expect(buildTrailDrawing(track).path).toBe('M11.0 89.0L11.0 11.0M89.0 89.0L89.0 11.0');
});

test('draws a trail across the antimeridian', () => {
  const track = buildTrack([[-100, 0, 100, 0]], { lat: -16.8, lon: 180 });

  expect(buildTrailDrawing(track).path).toBe('M11.0 50.0L89.0 50.0');
});

test('returns null for an empty track', () => {
  expect(buildTrailDrawing([])).toBeNull();
});
