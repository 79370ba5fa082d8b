import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { multiPolygon, polygon } from '@turf/helpers';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getBoundingBoxAround } from '../../geo';
import { buildPosition, ORIGIN } from '../../hunts/track/__tests__/trackFixtures';
import { rasterizeTrack } from '../searchedGround/mercatorGrid';
import { createTilePyramid } from '../searchedGround/tilePyramid';
import { traceTile } from '../searchedGround/traceTile';
import { buildTrackHunt, skipYield } from './siteFixtures';

/** Forty overlapping lanes, centered on `origin`. */
function buildBlockHunt(origin = ORIGIN) {
  return buildTrackHunt(
    Array.from({ length: 40 }, (_, index) => [
      buildPosition(1.5 * index - 40, -40, origin),
      buildPosition(1.5 * index - 20, 40, origin),
    ]),
  );
}

async function queryHunts(hunts, bbox, pyramid = createTilePyramid()) {
  const tiles = new Map();
  for (const hunt of hunts) await rasterizeTrack(tiles, hunt, skipYield);
  pyramid.addTiles(tiles);
  return pyramid.queryPolygons(bbox, skipYield);
}

test.each([
  ['in England', ORIGIN, 100],
  ['at a coarse level', ORIGIN, 600],
  ['across the equator and the prime meridian', { lat: 0, lon: 0 }, 600],
  ['across the antimeridian', { lat: -16.8, lon: 180 }, 100],
])('fills ground that is walked twice once, %s', async (_name, origin, radiusM) => {
  const hunt = buildBlockHunt(origin);

  const polygons = await queryHunts([hunt, hunt], getBoundingBoxAround(origin, radiusM));

  expect(area(multiPolygon(polygons)) / hunt.areaM2).toBeCloseTo(1, 1);
});

test('gives 50 overlapping hunts at most three times the coordinates of one', async () => {
  const bbox = getBoundingBoxAround(ORIGIN, 150);
  const hunts = Array.from({ length: 50 }, (_, index) =>
    buildBlockHunt(buildPosition(3.1 * (index % 7), 2.9 * Math.floor(index / 7))),
  );

  const coordinateCount = (await queryHunts(hunts, bbox)).flat(2).length;

  expect(coordinateCount).toBeLessThan(
    3 * (await queryHunts(hunts.slice(0, 1), bbox)).flat(2).length,
  );
});

test('traces a full tile as one square', () => {
  expect(traceTile(new Int32Array(32).fill(-1))).toEqual([
    [
      [
        { x: 0, y: 32 },
        { x: 32, y: 32 },
        { x: 32, y: 0 },
        { x: 0, y: 0 },
      ],
    ],
  ]);
});

test('returns nothing of a hunt outside the bbox', async () => {
  const bbox = getBoundingBoxAround(buildPosition(300, 0), 100);

  expect(await queryHunts([buildBlockHunt()], bbox)).toEqual([]);
});

test('updates a queried fill when an overlapping hunt is added', async () => {
  const bbox = getBoundingBoxAround(ORIGIN, 600);
  const [hunt, laterHunt] = [buildBlockHunt(), buildBlockHunt(buildPosition(30, 30))];
  const pyramid = createTilePyramid();
  await queryHunts([hunt], bbox, pyramid);

  const polygons = await queryHunts([laterHunt], bbox, pyramid);

  expect(polygons).toEqual(await queryHunts([hunt, laterHunt], bbox));
});

test('puts each set cell of a tile in exactly one polygon', () => {
  const rows = fc.int32Array({ minLength: 32, maxLength: 32 });
  const property = fc.property(fc.noBias(rows), fc.noBias(rows), (first, second) => {
    const rowBits = first.map((bits, y) => bits | second[y]);
    const polygons = traceTile(rowBits).map((rings) =>
      polygon(rings.map((ring) => [...ring, ring[0]].map(({ x, y }) => [x, y]))),
    );

    const polygonCounts = new Set();
    rowBits.forEach((bits, y) => {
      for (let x = 0; x < 32; x += 1) {
        if (((bits >>> x) & 1) === 0) continue;
        polygonCounts.add(
          polygons.filter((item) => booleanPointInPolygon([x + 0.5, y + 0.5], item)).length,
        );
      }
    });

    expect([...polygonCounts]).toEqual([1]);
  });

  fc.assert(property, { seed: 1, numRuns: 10 });
});
