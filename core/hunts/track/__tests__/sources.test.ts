import { expect, test } from 'vitest';

import { analyzeTrack } from '../analyzeTrack';
import { buildEntries, buildWalk } from './trackFixtures';

const STATIONARY_ENTRIES = buildEntries([
  [0, 0, 0],
  [600, 0, 0],
]);

function convertToWatch(entries) {
  return entries.map((entry) => ({ ...entry, type: 'watchFix' }));
}

function getDistanceM(phoneEntries, watchEntries) {
  return analyzeTrack([...phoneEntries, ...convertToWatch(watchEntries)]).figures.distanceM;
}

test.each([
  ['both devices walk', buildWalk(0, 600), buildWalk(0, 600, 4)],
  ['the phone stays in the car', STATIONARY_ENTRIES, buildWalk(0, 600)],
  ['the watch stays in the car', buildWalk(0, 600), STATIONARY_ENTRIES],
  ['the phone stops recording', buildWalk(0, 201), buildWalk(0, 600)],
  ['the watch stops recording', buildWalk(0, 600), buildWalk(0, 201)],
])('counts a 600 m walk once when %s', (_, phoneEntries, watchEntries) => {
  expect(getDistanceM(phoneEntries, watchEntries)).toBeCloseTo(600, 0);
});

test('ignores the drift of a distant phone during a dig', () => {
  const phoneEntries = buildEntries([
    [0, 0, 0],
    [360, 0, 0],
    [420, 20, 0],
    [600, 20, 0],
  ]);
  const watchEntries = buildEntries([
    [0, 0, 0],
    [300, 0, 300],
    [600, 0, 300],
  ]);

  expect(getDistanceM(phoneEntries, watchEntries)).toBeCloseTo(300, 0);
});

test('leaves out the fixes that one device stored during the pause of the other', () => {
  const events = [
    { type: 'pause', recordedAtMs: 120_000 },
    { type: 'resume', recordedAtMs: 479_000 },
  ];

  expect(analyzeTrack([...buildWalk(0, 600), ...events]).figures.distanceM).toBeCloseTo(240, 0);
});
