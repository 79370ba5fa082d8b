import { area } from '@turf/area';
import { buffer } from '@turf/buffer';
import { multiLineString } from '@turf/helpers';
import { expect, test } from 'vitest';

import { decodeSimplifiedTrack, toCoordinates } from '../../geo';
import { computeCoverageAreaM2 } from '../../hunts';
import { buildPosition, ORIGIN } from '../../hunts/track/__tests__/trackFixtures';
import { buildOutline } from '../../permissions/__tests__/permissionFixtures';
import { createSearchedArea } from '../searchedGround/searchedArea';
import { buildLaneHunt, buildSquare, buildTrackHunt, skipYield } from './siteFixtures';

async function measureAreaM2(hunts, boundary = null) {
  const searchedArea = createSearchedArea();
  for (const hunt of hunts) await searchedArea.addHunt(hunt, skipYield);
  return searchedArea.measureAreaM2(boundary, skipYield);
}

/** Turf's polygon union of 1 m buffers. Clamping its vertices clips it at the latitude `maxLat`. */
function computeBufferAreaM2(segments, maxLat = 90) {
  const lines = multiLineString(segments.map((segment) => segment.map(toCoordinates)));
  const { geometry } = buffer(lines, 1, { units: 'meters' });
  for (const vertex of geometry.coordinates.flat(geometry.type === 'Polygon' ? 1 : 2)) {
    vertex[1] = Math.min(vertex[1], maxLat);
  }
  return area(geometry);
}

function buildCurve(pointCount, getOffsetsM) {
  return Array.from({ length: pointCount }, (_, index) => buildPosition(...getOffsetsM(index)));
}

function expectWithinThreePercent(areaM2, expectedM2) {
  expect(Math.abs(areaM2 / expectedM2 - 1)).toBeLessThan(0.03);
}

test('is within 3% of the union of buffers clipped to the boundary', async () => {
  const segments = [17, 23, 29].map((period) =>
    buildCurve(600, (index) => [
      50 + 30 * Math.sin(index / period),
      90 + 30 * Math.sin(index / 37),
    ]),
  );
  const hunts = segments.map((segment) => buildTrackHunt([segment]));

  const areaM2 = await measureAreaM2(hunts, buildSquare(100));

  expectWithinThreePercent(areaM2, computeBufferAreaM2(segments, buildPosition(0, 100).lat));
});

test('is within 3% of the full track when simplifiedTrack is coarse', async () => {
  const segment = buildCurve(400, (index) => [50 + 0.9 * Math.sin(index / 2), index / 2]);
  const { simplifiedTrack } = buildTrackHunt([[segment[0], segment.at(-1)]]);
  const hunt = buildTrackHunt([segment], { simplifiedTrack });
  expect(computeCoverageAreaM2(decodeSimplifiedTrack(simplifiedTrack))).toBeLessThan(
    0.9 * hunt.areaM2,
  );

  const areaM2 = await measureAreaM2([hunt], buildSquare(100));

  expectWithinThreePercent(areaM2, computeBufferAreaM2([segment], buildPosition(0, 100).lat));
});

test('counts ground that is walked twice once', async () => {
  const onceM2 = await measureAreaM2([buildLaneHunt(0)]);

  expect(await measureAreaM2([buildLaneHunt(0), buildLaneHunt(0)])).toBe(onceM2);
});

test('clips to a concave boundary', async () => {
  const offsetsM = [
    [0, 10],
    [60, 10],
    [60, 30],
    [20, 30],
    [20, 70],
    [60, 70],
    [60, 90],
    [0, 90],
  ];

  const areaM2 = await measureAreaM2([buildLaneHunt(40)], buildOutline(offsetsM, ORIGIN));

  expectWithinThreePercent(areaM2, 80);
});

test('clips to each polygon of a MultiPolygon', async () => {
  const coordinates = [buildSquare(50).coordinates, buildSquare(20, 100).coordinates];
  const hunts = [10, 75, 110].map((eastM) => buildLaneHunt(eastM));

  expectWithinThreePercent(await measureAreaM2(hunts, { type: 'MultiPolygon', coordinates }), 140);
});
