import { describe, expect, test } from 'vitest';

import { measureDrawing } from '../measureDrawing';

const MAX_RELATIVE_ERROR = 0.005;
const SPAN_DEG = 0.01;

/** One hundredth of the published length of a degree on the WGS 84 ellipsoid, and their product. */
const KNOWN_RECTANGLES = [
  { lat: 0, heightM: 1105.74, widthM: 1113.19, areaM2: 1_230_899 },
  { lat: 60, heightM: 1114.12, widthM: 558.0, areaM2: 621_679 },
];

function getRelativeError(measured, expected) {
  return Math.abs(measured / expected - 1);
}

describe.each(KNOWN_RECTANGLES)('at latitude $lat', ({ lat, heightM, widthM, areaM2 }) => {
  const [south, north] = [lat - SPAN_DEG / 2, lat + SPAN_DEG / 2];
  const [west, east] = [10, 10 + SPAN_DEG];

  test('measures a line from south to north within 0.5%', () => {
    const { lengthM } = measureDrawing('line', [
      { lat: south, lon: west },
      { lat: north, lon: west },
    ]);

    expect(getRelativeError(lengthM, heightM)).toBeLessThan(MAX_RELATIVE_ERROR);
  });

  test('measures a line from west to east within 0.5%', () => {
    const { lengthM } = measureDrawing('line', [
      { lat, lon: west },
      { lat, lon: east },
    ]);

    expect(getRelativeError(lengthM, widthM)).toBeLessThan(MAX_RELATIVE_ERROR);
  });

  test('measures an area within 0.5%', () => {
    const measurement = measureDrawing('polygon', [
      { lat: south, lon: west },
      { lat: south, lon: east },
      { lat: north, lon: east },
      { lat: north, lon: west },
    ]);

    expect(getRelativeError(measurement.areaM2, areaM2)).toBeLessThan(MAX_RELATIVE_ERROR);
  });
});
