import { expect, test } from 'vitest';

import { formatGridReference } from '../gridReference';

test('is within 4 m of the surveyed reference TQ 44359 80653', () => {
  const [square, easting, northing] = formatGridReference({ lat: 51.506377, lon: 0.078658 }).split(
    ' ',
  );

  expect(square).toBe('TQ');
  expect(Math.hypot(easting - 44359, northing - 80653)).toBeLessThan(4);
});

test.each([
  ['the Isles of Scilly', 49.915, -6.31, 'SV'],
  ['Dover', 51.128, 1.313, 'TR'],
  ['the Mull of Kintyre', 55.311, -5.8, 'NR'],
  ['St Kilda', 57.813, -8.57, 'NF'],
  ['Unst', 60.76, -0.86, 'HP'],
])('covers %s', (_name, lat, lon, expectedSquare) => {
  expect(formatGridReference({ lat, lon }).slice(0, 2)).toBe(expectedSquare);
});

test.each([
  ['Belfast', 54.597, -5.93],
  ['Rathlin Island', 55.3, -6.18],
  ['Dublin', 53.35, -6.26],
  ['Calais', 50.951, 1.858],
  ['Jersey', 49.21, -2.13],
  ['Gettysburg', 39.82, -77.23],
])('has no reference for %s', (_name, lat, lon) => {
  expect(formatGridReference({ lat, lon })).toBeNull();
});
