import { describe, expect, test } from 'vitest';

import { buildOutline, buildRectangle } from '../../permissions/__tests__/permissionFixtures';
import { mergeBoundaries } from '../mergeBoundaries';
import { getSiteIndex } from '../siteIndex';
import { buildSite, buildSquare } from './siteFixtures';

function buildIndex(targetsById) {
  return getSiteIndex(
    Object.entries(targetsById).map(([id, mergedIntoId]) => buildSite(id, { mergedIntoId })),
  );
}

test('follows a chain of merges', () => {
  expect(buildIndex({ a: 'b', b: 'c', c: null }).resolveSite('a').id).toBe('c');
});

test.each([
  { a: 'c', b: 'c', c: 'b' },
  { c: 'b', b: 'c', a: 'c' },
])('keeps the lowest id of a merge cycle, in the order %o', (targetsById) => {
  expect(buildIndex(targetsById).sites.map(({ id }) => id)).toEqual(['b']);
});

test('keeps a site whose merge target is deleted', () => {
  expect(buildIndex({ a: 'deleted' }).resolveSite('a').id).toBe('a');
});

test('finds the merge target by the name of the merged site', () => {
  expect(buildIndex({ a: 'b', b: null }).findSiteByName(' A ').id).toBe('b');
});

test('merges the boundaries of two fields into a MultiPolygon', () => {
  expect(mergeBoundaries(buildSquare(100), buildSquare(50, 100))).toEqual({
    type: 'MultiPolygon',
    coordinates: [buildSquare(100).coordinates, buildSquare(50, 100).coordinates],
  });
});

test('keeps the larger of two boundaries of one field', () => {
  expect(mergeBoundaries(buildSquare(90), buildSquare(100))).toEqual(buildSquare(100));
});

describe('an L-shaped field', () => {
  const buildCorner = (widthM) =>
    buildOutline([
      [-widthM, -widthM],
      [100, -widthM],
      [100, 0],
      [0, 0],
      [0, 100],
      [-widthM, 100],
    ]);

  test('stays beside the larger field that it surrounds', () => {
    expect(mergeBoundaries(buildCorner(20), buildRectangle(100, 100)).coordinates).toHaveLength(2);
  });

  test('has one outline after a merge of two', () => {
    expect(mergeBoundaries(buildCorner(20), buildCorner(22))).toEqual(buildCorner(22));
  });
});
