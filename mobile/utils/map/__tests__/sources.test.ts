import { expect, test } from 'vitest';

import { buildPositionSource } from '../pointSources';
import { buildChunkedTrailSources, buildTrailSource } from '../trailSources';

function buildSegment(lat: number) {
  return [
    { lat, lon: 1 },
    { lat, lon: 2 },
  ];
}

/** At zoom 20 one point spans 0.07465 m on the equator, and half of that at 60°. */
function matchGroundSize(pointsAtZoom20: number) {
  return [
    'interpolate',
    ['exponential', 2],
    ['zoom'],
    0,
    expect.closeTo(pointsAtZoom20 / 2 ** 20, 7),
    20,
    expect.closeTo(pointsAtZoom20, 1),
  ];
}

test.each([
  [0, 26.79],
  [60, 53.59],
  [-60, 53.59],
])('draws the band 2 m wide at latitude %d', (lat, expectedPoints) => {
  const [band] = buildTrailSource('trail', [buildSegment(lat)]).layers;

  expect(band?.paint).toMatchObject({ 'line-width': matchGroundSize(expectedPoints) });
});

test('draws no line across the gap between two segments', () => {
  const { data } = buildTrailSource('trail', [buildSegment(50), buildSegment(51)]);

  expect(data).toEqual({
    type: 'MultiLineString',
    coordinates: [
      [
        [1, 50],
        [2, 50],
      ],
      [
        [1, 51],
        [2, 51],
      ],
    ],
  });
});

test.each([
  [179.9999, -179.9999, 180.0001],
  [-179.9999, 179.9999, -180.0001],
])('draws a walk from longitude %d to %d as a short line', (startLon, endLon, expectedLon) => {
  const { data } = buildTrailSource('trail', [
    [startLon, endLon].map((lon) => ({ lat: -16.8, lon })),
  ]);

  expect(data.coordinates[0].map(([lon]) => lon)).toEqual([startLon, expectedLon]);
});

test('omits a segment of one point, which is not a valid line', () => {
  const { data } = buildTrailSource('trail', [[{ lat: 50, lon: 1 }]]);

  expect(data).toEqual({ type: 'MultiLineString', coordinates: [] });
});

test('gives the accuracy circle the radius of the fix on the ground', () => {
  const [circle] = buildPositionSource({ lat: 60, lon: 1, accuracyM: 5 }).layers;

  expect(circle?.paint).toMatchObject({ 'circle-radius': matchGroundSize(133.97) });
});

test('reuses the source of an unchanged chunk', () => {
  const fullChunk = { index: 0, segments: [buildSegment(50)] };
  const [firstSource] = buildChunkedTrailSources([fullChunk]);

  const sources = buildChunkedTrailSources([fullChunk, { index: 1, segments: [buildSegment(51)] }]);

  expect(sources[0]).toBe(firstSource);
});
