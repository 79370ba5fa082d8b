import { expect, test } from 'vitest';

import { analyzeTrack } from '../analyzeTrack';
import { buildEntries, buildWalk, buildWalkWithDig } from './trackFixtures';

test('counts a dig as idle, without its drift', () => {
  expect(analyzeTrack(buildWalkWithDig()).figures).toMatchObject({
    distanceM: expect.closeTo(240, 0),
    activeSeconds: 120,
    idleSeconds: 300,
  });
});

test.each([3, 18])('counts a dig with a move of 4.5 m in %i s as idle', (moveSeconds) => {
  const entries = buildEntries([
    [0, 0, 0],
    [66, 0, 0],
    [66 + moveSeconds, 0, 4.5],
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

test.each(
  [0.25, 0.45, 1, 1.4].flatMap((speedMps) =>
    [60, 63].map((walkSeconds) => ({ speedMps, walkSeconds })),
  ),
)(
  'counts two minutes as idle after $walkSeconds s at $speedMps m/s',
  ({ speedMps, walkSeconds }) => {
    const walkM = speedMps * walkSeconds;
    const entries = buildEntries([
      [0, 0, 0],
      [walkSeconds, 0, walkM],
      [walkSeconds + 120, 0, walkM],
      [2 * walkSeconds + 120, 0, 2 * walkM],
    ]);

    expect(analyzeTrack(entries).figures.idleSeconds).toBeGreaterThanOrEqual(120);
  },
);

test('keeps an hour of standing as one idle interval', () => {
  const entries = buildEntries([
    [0, 0, 0],
    [3600, 0, 1],
  ]);

  expect(analyzeTrack(entries).timeline).toMatchObject([
    { activity: 'idle', startMs: 0, endMs: 3_600_000 },
  ]);
});

test('measures the walk after a lasting jump of 2 km', () => {
  const entries = [...buildWalk(0, 60), ...buildWalk(63, 303, 2000)];

  expect(analyzeTrack(entries).figures).toMatchObject({
    distanceM: expect.closeTo(300, 0),
    idleSeconds: 0,
  });
});

test('finds a dig in a track with a fix every 30 s', () => {
  const entries = buildWalkWithDig().filter((_, index) => index % 10 === 0);

  expect(analyzeTrack(entries).figures.idleSeconds).toBe(300);
});

test('counts lanes of 8 m as active, although their turns resemble drift', () => {
  const waypoints = Array.from({ length: 31 }, (_, index) => [
    21 * index,
    1.5 * index,
    8 * (index % 2),
  ]);

  expect(analyzeTrack(buildEntries(waypoints)).figures.activeSeconds).toBe(630);
});
