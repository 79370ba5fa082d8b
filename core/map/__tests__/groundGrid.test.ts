import LatLon from 'geodesy/latlon-ellipsoidal-vincenty.js';
import { describe, expect, test } from 'vitest';

import { getBoundingBoxAround } from '../../geo/boundingBox';
import { computeGridLines, GRID_SIZES_M } from '../groundGrid';

const LATITUDES = [0, 0.03, 37.21, 51.97, 60, 60.05, 70.09, -45.5];

/** The largest relative error of the spacing, by Vincenty's formula. */
function getMaxSpacingError(starts, sizeM) {
  const points = starts.map(({ lat, lon }) => new LatLon(lat, lon));
  const spacingsM = points.slice(1).map((point, index) => point.distanceTo(points[index]));
  expect(spacingsM.length).toBeGreaterThan(5);
  return Math.max(...spacingsM.map((spacingM) => Math.abs(spacingM / sizeM - 1)));
}

describe.each(GRID_SIZES_M)('the %d m grid', (sizeM) => {
  test.each(LATITUDES)('has rows of that height at latitude %d', (lat) => {
    const { rowLines } = computeGridLines(getBoundingBoxAround({ lat, lon: 10 }, 100), sizeM);

    const starts = rowLines.map(([start]) => start);
    expect(getMaxSpacingError(starts, sizeM)).toBeLessThan(0.003);
  });

  test.each(LATITUDES)('has columns of that width at latitude %d', (lat) => {
    const bbox = getBoundingBoxAround({ lat, lon: 10 }, 100);

    const { columnLines } = computeGridLines(bbox, sizeM);

    const starts = columnLines.map(([start]) => start).filter((start) => start.lat === bbox[1]);
    expect(getMaxSpacingError(starts, sizeM)).toBeLessThan(0.003);
  });
});

function getCoordinates({ rowLines, columnLines }) {
  return [
    ...rowLines.map(([start]) => start.lat.toFixed(9)),
    ...columnLines.map(([start]) => start.lon.toFixed(9)),
  ];
}

test('draws the same lines from another viewport', () => {
  const smallGrid = computeGridLines([-1.3931, 51.9712, -1.3922, 51.9719], 10);

  const largeGrid = computeGridLines([-1.3957, 51.9703, -1.3919, 51.9741], 10);

  expect(getCoordinates(smallGrid).length).toBeGreaterThan(10);
  expect(getCoordinates(largeGrid)).toEqual(expect.arrayContaining(getCoordinates(smallGrid)));
});

test('puts every line of the 25 m grid on a line of the 5 m grid', () => {
  const bbox = getBoundingBoxAround({ lat: 51.97, lon: -1.39 }, 100);

  const fineCoordinates = getCoordinates(computeGridLines(bbox, 5));

  expect(fineCoordinates).toEqual(
    expect.arrayContaining(getCoordinates(computeGridLines(bbox, 25))),
  );
});

test('continues across the antimeridian', () => {
  const { columnLines } = computeGridLines(getBoundingBoxAround({ lat: -16.85, lon: 180 }, 55), 10);

  const starts = columnLines.map(([start]) => start);
  expect(getMaxSpacingError(starts, 10)).toBeLessThan(0.003);
});
