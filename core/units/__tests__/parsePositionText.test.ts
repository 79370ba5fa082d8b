import { expect, test } from 'vitest';

import { formatGridReference } from '../gridReference';
import { parsePositionText } from '../parsePositionText';

test.each([
  '51.975, -1.3925',
  '51.975,-1.3925',
  ' 51.975   −1.3925 ',
  '(51.975, -1.3925)',
  '51,975; -1,3925',
  '51,975 -1,3925',
  '51,975, -1,3925',
  '51.975°N 1.3925°W',
  '1.3925 w, 51.975 n',
  'Lat: 51.975 Long: -1.3925',
  'lon -1.3925, lat 51.975',
  'N51 58.500 W001 23.550',
  "N 51° 58,5', W 1° 23,55'",
  '51 58.5, -1 23.55',
  "51°58.5' -1°23.55'",
  '51°58\'30"N 1°23\'33"W',
  '51º 58′ 30″ North, 1º 23′ 33″ West',
])('reads the degrees in %s', (text) => {
  expect(parsePositionText(text)).toEqual({ lat: 51.975, lon: -1.3925, accuracyM: null });
});

test('keeps the sign of an angle below one degree', () => {
  expect(parsePositionText('51 30, -0 30').lon).toBe(-0.5);
});

test.each(['SP 41827 30564', 'sp4182730564', 'SP 41827, 30564', '441827, 230564', '441827 230564'])(
  'reads the grid reference %s',
  (text) => {
    expect(formatGridReference(parsePositionText(text))).toBe('SP 41827 30564');
  },
);

test('converts a grid reference to WGS 84', () => {
  const { lat, lon } = parsePositionText('TG 51409 13177');

  expect(lat).toBeCloseTo(52.65798, 4);
  expect(lon).toBeCloseTo(1.71605, 4);
});

test('gives a short grid reference the center and the accuracy of its square', () => {
  const position = parsePositionText('SP 418 305');

  expect(position.lat).toBeCloseTo(parsePositionText('SP 41850 30550').lat, 4);
  expect(position.accuracyM).toBe(71);
});

test.each([
  '',
  'Top Field',
  '51.975',
  '51,975',
  '51 58.5',
  '91.0, 0.5',
  '51.975, (1.3925)',
  '51.5, 181.0',
  '51 60.5 N 1 0 W',
  '51.5 N 1.5 S',
  'SP 418 3056',
  'SP4183056',
  'ZZ 418 305',
  '588000 6140000',
])('rejects "%s"', (text) => {
  expect(parsePositionText(text)).toBeNull();
});
