import { expect, test } from 'vitest';

import { parseRecording } from '../parseRecording';

const TIME = '<time>1970-01-01T00:00:01Z</time>';

function buildGpx(children, attributes = 'lat="52.5" lon="-1.5"') {
  return `<gpx><trk><trkseg/><trkseg><trkpt ${attributes}>${children}</trkpt></trkseg></trk></gpx>`;
}

test('gives a GPX point without an accuracy 5 m', () => {
  expect(parseRecording(buildGpx(TIME))).toEqual([
    { lat: 52.5, lon: -1.5, accuracyM: 5, recordedAtMs: 1000 },
  ]);
});

test('reads the accuracy of a GPX point', () => {
  expect(parseRecording(buildGpx(`${TIME}<accuracy>31.5</accuracy>`))[0].accuracyM).toBe(31.5);
});

test('reads a GPX time without an offset as UTC', () => {
  expect(parseRecording(buildGpx('<time>1970-01-01T00:00:01</time>'))[0].recordedAtMs).toBe(1000);
});

test('reads JSON that starts with a byte order mark', () => {
  const text =
    '\uFEFF{"fixes":[{"lat":1,"lon":2,"accuracyM":3,"recordedAt":"1970-01-01T00:00:01Z"}]}';

  expect(parseRecording(text)).toEqual([{ lat: 1, lon: 2, accuracyM: 3, recordedAtMs: 1000 }]);
});

test.each([
  ['The file is empty', ' '],
  ['Unknown format', 'lat,lon'],
  ['Invalid XML at line 1', '<gpx><trk>'],
  ['Not a GPX file', '<kml/>'],
  ['no track points', '<gpx/>'],
  ['Invalid track point 1: time', buildGpx('')],
  ['Invalid track point 1: lat', buildGpx(TIME, 'lat="" lon="1"')],
  ['Invalid recording: fixes', '{}'],
])('rejects unusable text with "%s"', (expectedMessage, text) => {
  expect(() => parseRecording(text)).toThrow(expectedMessage);
});
