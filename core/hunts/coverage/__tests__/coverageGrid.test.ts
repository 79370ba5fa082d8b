import { area } from '@turf/area';
import { buffer } from '@turf/buffer';
import { degreesToRadians, lineString } from '@turf/helpers';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildPosition, ORIGIN } from '../../track/__tests__/trackFixtures';
import { computeCoverageAreaM2 } from '../coverageGrid';

const ANTIPODE = { lat: -52, lon: 178.6 };
const LANE = [ORIGIN, buildPosition(0, 50)];

test('is within 1% of a polygon buffer', () => {
  const coordinateM = fc.noBias(fc.integer({ min: -4000, max: 4000 })).map((cm) => cm / 100);
  const offsets = fc.array(fc.tuple(coordinateM, coordinateM), { minLength: 4, maxLength: 12 });
  const property = fc.property(offsets, (points) => {
    const segment = points.map(([eastM, northM]) => buildPosition(eastM, northM));
    const line = lineString(segment.map(({ lat, lon }) => [lon, lat]));
    const expectedAreaM2 = area(buffer(line, 1, { units: 'meters' }));

    const areaM2 = computeCoverageAreaM2([segment]);

    expect(Math.abs(areaM2 / expectedAreaM2 - 1)).toBeLessThan(0.01);
  });

  fc.assert(property, { seed: 1, numRuns: 20 });
});

test('counts a lane that is walked twice once', () => {
  expect(computeCoverageAreaM2([LANE, LANE])).toBeCloseTo(103, 0);
});

test.each([0, 1, 30, 45, 89, 90, 135, 180, 270])(
  'measures a lane on a bearing of %i°',
  (bearingDeg) => {
    const bearingRad = degreesToRadians(bearingDeg);
    const end = buildPosition(100 * Math.sin(bearingRad), 100 * Math.cos(bearingRad));

    expect(computeCoverageAreaM2([[ORIGIN, end]])).toBeCloseTo(203.1, 0);
  },
);

test.each([10, 10.1, 10 + 1 / 3, 10.5])('measures a lane due east at %f m north', (northM) => {
  const lane = [buildPosition(0, northM), buildPosition(100, northM)];

  expect(computeCoverageAreaM2([[ORIGIN], lane])).toBeCloseTo(206.3, 0);
});

test('covers a circle around a single position', () => {
  expect(computeCoverageAreaM2([[ORIGIN], []])).toBeCloseTo(Math.PI, 0);
});

test('adds up segments on opposite sides of the globe', () => {
  const distantLane = [ANTIPODE, buildPosition(0, 50, ANTIPODE)];

  expect(computeCoverageAreaM2([LANE, distantLane])).toBeCloseTo(206.3, 0);
});

test('refuses an edge over 50 km', () => {
  expect(() => computeCoverageAreaM2([[ORIGIN, ANTIPODE]])).toThrow('expected at most 50000 m');
});
