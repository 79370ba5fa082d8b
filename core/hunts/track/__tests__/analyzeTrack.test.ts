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

test('counts a dig as idle, without its drift', () => {
  expect(analyzeTrack(buildWalkWithDig()).figures).toMatchObject({
    distanceM: expect.closeTo(240, 0),
    activeSeconds: 129,
    idleSeconds: 291,
  });
});

test('counts a dig with a step of 4.5 m as idle', () => {
  const entries = buildEntries([
    [0, 0, 0],
    [66, 0, 0],
    [69, 0, 4.5],
    [135, 0, 4.5],
  ]);

  expect(analyzeTrack(entries).figures.idleSeconds).toBe(135);
});

test('counts a stop under two minutes as active', () => {
  const { figures } = analyzeTrack(
    buildEntries([
      [0, 0, 0],
      [114, 0, 1],
    ]),
  );

  expect(figures).toMatchObject({ activeSeconds: 114, idleSeconds: 0 });
});

test('counts a signal gap during a stop as idle', () => {
  const entries = buildEntries([
    [0, 0, 0],
    [900, 0, 1],
  ]);

  expect(analyzeTrack(entries.toSpliced(10, 280)).figures.idleSeconds).toBe(900);
});

test.each([
  { accuracyM: 4, movedM: 5, activeSeconds: 0 },
  { accuracyM: 4, movedM: 18, activeSeconds: 120 },
  { accuracyM: 25, movedM: 18, activeSeconds: 0 },
])(
  'counts $movedM m in two minutes at $accuracyM m accuracy as $activeSeconds active seconds',
  ({ accuracyM, movedM, activeSeconds }) => {
    const entries = buildEntries([
      [0, 0, 0],
      [120, 0, movedM],
    ]).map((entry) => ({ ...entry, accuracyM }));

    expect(analyzeTrack(entries).figures.activeSeconds).toBe(activeSeconds);
  },
);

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
