import { expect, test } from 'vitest';

import { createTrackAnalyzer } from '../trackAnalyzer';
import { buildEntries, buildPosition, buildWalk } from './trackFixtures';

function getDepartures(entries) {
  const analyzer = createTrackAnalyzer();
  analyzer.addEntries(entries);
  return analyzer.getDepartures();
}

/** A five-minute walk, then `waypoints`. */
function buildHunt(...waypoints) {
  return buildEntries([[0, 0, 0], [300, 0, 150], ...waypoints]);
}

test('dates a journey with a short stop from its first drive', () => {
  const entries = buildHunt([420, 2000, 150], [720, 2000, 150], [840, 4000, 150]);

  expect(getDepartures(entries)).toEqual([{ reason: 'leftField', atMs: 300_000 }]);
});

test('dates the departure from a second field', () => {
  const entries = buildHunt([420, 2000, 150], [1620, 2000, 750], [1740, 4000, 750]);

  expect(getDepartures(entries)).toEqual([{ reason: 'leftField', atMs: 1_620_000 }]);
});

test('finds a drive during which no fix arrived', () => {
  const entries = [...buildWalk(0, 300), ...buildWalk(3300, 3360, 6000)];

  expect(getDepartures(entries)).toEqual([{ reason: 'leftField', atMs: 300_000 }]);
});

test('does not take a GPS jump for a drive', () => {
  const entries = buildWalk(0, 300);
  Object.assign(entries[50], buildPosition(2000, 0));

  expect(getDepartures(entries)).toEqual([]);
});

test('finds half an hour without movement', () => {
  expect(getDepartures(buildHunt([2160, 0, 150]))).toEqual([
    { reason: 'stationary', atMs: expect.closeTo(303_000, -4) },
  ]);
});

test('does not take short lanes in a garden for standing still', () => {
  const lanes = Array.from({ length: 60 }, (_, index) => [index * 45, 15 * (index % 2), index / 4]);

  expect(getDepartures(buildEntries(lanes))).toEqual([]);
});
