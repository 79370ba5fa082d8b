import { expect, test } from 'vitest';

import { decodeSimplifiedTrack } from '../../../geo';
import { simplifyTrack } from '../simplifyTrack';
import { buildEntries, buildPosition, buildWalk, ORIGIN } from './trackFixtures';

test('keeps the corners of lanes that are 1.5 m apart', () => {
  const lanes = buildEntries([
    [0, 0, 0],
    [60, 0, 40],
    [63, 1.5, 40],
    [123, 1.5, 0],
  ]);

  expect(decodeSimplifiedTrack(simplifyTrack([lanes]))[0]).toHaveLength(4);
});

test('keeps the turn of a walk that returns along the same line', () => {
  const walk = buildEntries([
    [0, 0, 0],
    [60, 0, 40],
    [120, 0, 0],
  ]);

  expect(decodeSimplifiedTrack(simplifyTrack([walk]))[0]).toHaveLength(3);
});

test('keeps two points of a segment that never moves', () => {
  expect(decodeSimplifiedTrack(simplifyTrack([[ORIGIN, ORIGIN, ORIGIN]]))).toEqual([
    [ORIGIN, ORIGIN],
  ]);
});

test('fits a long winding track within the record limit', () => {
  const track = Array.from({ length: 30_000 }, (_, index) =>
    buildPosition(
      9 * Math.sin(index / 2) + 200 * Math.sin(index / 900),
      150 * Math.cos(index / 170),
    ),
  );

  expect(simplifyTrack([track]).join('').length).toBeLessThanOrEqual(20_000);
});

test('fits thousands of segments within the record limit', () => {
  const segments = Array.from({ length: 3000 }, (_, index) => buildWalk(0, 12, index));

  expect(simplifyTrack(segments).join('').length).toBeLessThanOrEqual(20_000);
});
