import { expect, test } from 'vitest';

import { replayFixes } from '../headlessHunt';
import { parseRecording } from '../parseRecording';

const TIME = '<time>2020-01-01T00:00:01Z</time>';
const TIME_MS = Date.UTC(2020, 0, 1, 0, 0, 1);
const LAST_POINT = '<trkpt lat="52.5" lon="-1.5"><time>2020-01-01T00:00:04Z</time></trkpt>';

function parseText(text) {
  return parseRecording(Buffer.from(text));
}

async function parseFirstPoint(children) {
  const point = `<trkpt lat="52.5" lon="-1.5">${children}</trkpt>`;
  const gpx = `<gpx><trk><trkseg/><trkseg>${point}${LAST_POINT}</trkseg></trk></gpx>`;
  return (await parseText(gpx))[0];
}

test('gives a GPX point without an accuracy 5 m', async () => {
  expect(await parseFirstPoint(TIME)).toEqual({
    lat: 52.5,
    lon: -1.5,
    accuracyM: 5,
    recordedAtMs: TIME_MS,
  });
});

test('reads the accuracy of a GPX point', async () => {
  expect((await parseFirstPoint(`${TIME}<accuracy>31.5</accuracy>`)).accuracyM).toBe(31.5);
});

test('reads a GPX time without an offset as UTC', async () => {
  expect((await parseFirstPoint('<time>2020-01-01T00:00:01</time>')).recordedAtMs).toBe(TIME_MS);
});

test.each([
  ['times in 1901', 'trk', 'trkpt', '<time>1901-12-13T20:45:52.2073437Z</time>'],
  ['no times', 'trk', 'trkpt', ''],
  ['only a route', 'rte', 'rtept', ''],
])('replays the whole length of a file with %s', async (_, lineName, pointName, time) => {
  const points = [52, 52.001].map(
    (lat) => `<${pointName} lat="${lat}" lon="-1">${time}</${pointName}>`,
  );

  const fixes = await parseText(`<gpx><${lineName}>${points.join('')}</${lineName}></gpx>`);

  expect((await replayFixes(fixes)).distanceM).toBeCloseTo(111, -1);
});

test('reads no fixes from a file with only waypoints', async () => {
  expect(await parseText('<gpx><wpt lat="52" lon="-1"/></gpx>')).toEqual([]);
});

test('reads JSON that starts with a byte order mark', async () => {
  const text =
    '\uFEFF{"fixes":[{"lat":1,"lon":2,"accuracyM":3,"recordedAt":"1970-01-01T00:00:01Z"}]}';

  expect(await parseText(text)).toEqual([{ lat: 1, lon: 2, accuracyM: 3, recordedAtMs: 1000 }]);
});

test.each([
  ['The file is empty', ' '],
  ['Unknown format', 'lat,lon'],
  ['Invalid XML at line 1', '<gpx><trk>'],
  ['The root element is <html>', '<html/>'],
  ['no track points', '<gpx/>'],
  ['Invalid recording: fixes', '{}'],
])('rejects unusable text with "%s"', async (expectedMessage, text) => {
  await expect(parseText(text)).rejects.toThrow(expectedMessage);
});
