import { expect, test } from 'vitest';

import { getDistanceM } from '../../../geo';
import { analyzeTrack, analyzeTrackInChunks } from '../analyzeTrack';
import { getPositionAtTime } from '../positionAtTime';
import {
  buildEntries,
  buildEntriesPerSecond,
  buildPosition,
  buildWalk,
  buildWalkWithDig,
  ORIGIN,
} from './trackFixtures';

test('has no trail or bounding box without fixes', () => {
  expect(analyzeTrack([])).toMatchObject({ segments: [], bbox: null, figures: { distanceM: 0 } });
});

test('gives the same analysis in chunks', async () => {
  const entries = buildWalk(0, 2100);

  expect(await analyzeTrackInChunks(entries, async () => undefined)).toEqual(analyzeTrack(entries));
});

test('keeps a walk in which every fifth fix jitters by 4 m', () => {
  const entries = buildEntriesPerSecond(60, (seconds) =>
    buildPosition(seconds % 5 === 4 ? 4 : 0, seconds),
  );

  expect(analyzeTrack(entries).figures.activeSeconds).toBe(60);
});

test('drops a ride at 4 m/s with a fix every second', () => {
  const entries = buildEntriesPerSecond(60, (seconds) => buildPosition(0, 4 * seconds));

  expect(analyzeTrack(entries).figures.distanceM).toBe(0);
});

test('drops a jump and keeps the segment whole', () => {
  const entries = buildWalk(0, 60);
  Object.assign(entries[10], buildPosition(60, 30));

  const { figures, points } = analyzeTrack(entries);

  expect(points).toHaveLength(20);
  expect(figures).toMatchObject({ distanceM: expect.closeTo(60, 0), segmentCount: 1 });
});

test('counts a drive toward neither distance nor time', () => {
  const drive = buildEntries([
    [60, 0, 60],
    [300, 3000, 300],
  ]);

  const { figures } = analyzeTrack([...buildWalk(0, 60), ...drive, ...buildWalk(300, 360, 3000)]);

  expect(figures).toMatchObject({ distanceM: expect.closeTo(120, 0), activeSeconds: 120 });
});

test.each([
  { lat: -16.8, lon: 179.9998 },
  { lat: 0.0001, lon: -0.0002 },
  { lat: 89.9999, lon: 0 },
])('measures a 60 m walk east from $lat, $lon', (origin) => {
  const { figures } = analyzeTrack(
    buildEntries(
      [
        [0, 0, 0],
        [60, 60, 0],
      ],
      origin,
    ),
  );

  expect(figures).toMatchObject({
    distanceM: expect.closeTo(60, 0),
    areaM2: expect.closeTo(123, 0),
  });
});

test('lists the activities of the timeline in order', () => {
  const { timeline } = analyzeTrack(buildWalkWithDig());

  expect(timeline.map(({ activity }) => activity)).toEqual(['active', 'idle', 'active']);
});

test.each([
  ['before the start', -5, 0],
  ['between two points', 31, 31],
  ['in a gap', 200, 60],
  ['after the end', 999, 360],
])('locates the replay position %s', (_, seconds, expectedNorthM) => {
  const { segments } = analyzeTrack([...buildWalk(0, 60), ...buildWalk(300, 360)]);

  const position = getPositionAtTime(segments, seconds * 1000);

  expect(getDistanceM(ORIGIN, position)).toBeCloseTo(expectedNorthM, 0);
});
