import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { FakeClock } from '../../../fakes/FakeClock';
import { FakeLocationProvider } from '../../../fakes/FakeLocationProvider';
import { createAppProcess } from '../appProcess';
import { hostStateSchema } from '../hostState';
import { createSimulation } from '../simulation';

const REPLAY_STATE = {
  replay: { fileName: 'walk.gpx', nextFixIndex: 0, timeOffsetMs: null },
  replayFixes: [500_000, 501_500, 540_000].map((recordedAtMs) => ({
    lat: 52,
    lon: -1,
    accuracyM: 5,
    recordedAtMs,
  })),
};

function createRecordingHost(state = {}) {
  const store = createStore(() => hostStateSchema.parse({ nowMs: 0, ...state }));
  const recordedFixes = [];
  const locationProvider = new FakeLocationProvider();
  locationProvider.isBackgroundTaskRegistered = true;
  locationProvider.setBackgroundFixHandler(async (fixes) => void recordedFixes.push(...fixes));
  const appProcess = createAppProcess('/');
  appProcess.store.setState({ app: { locationProvider } });
  const simulation = createSimulation({ store, clock: new FakeClock(0), appProcess });
  return { store, simulation, appProcess, locationProvider, recordedFixes };
}

test('delivers one fix per simulated second', async () => {
  const { simulation, recordedFixes } = createRecordingHost();

  await simulation.advanceTime(1500);
  await simulation.advanceTime(1500);

  expect(recordedFixes.map((fix) => fix.recordedAtMs)).toEqual([1000, 2000, 3000]);
});

test('delivers no fix while the GPS signal is off', async () => {
  const { simulation, recordedFixes } = createRecordingHost({ gpsSignal: 'off' });

  await simulation.advanceTime(5000);

  expect(recordedFixes).toEqual([]);
});

test.each([100, 60_000])('replays the intervals of the file in ticks of %i ms', async (tickMs) => {
  const { simulation, recordedFixes } = createRecordingHost(REPLAY_STATE);

  for (let elapsedMs = 0; elapsedMs < 60_000; elapsedMs += tickMs)
    await simulation.advanceTime(tickMs);

  expect(recordedFixes.map((fix) => fix.recordedAtMs)).toEqual([0, 1500, 40_000]);
});

test('holds a replay until a hunt is recording', async () => {
  const { store, simulation, locationProvider } = createRecordingHost(REPLAY_STATE);
  await locationProvider.stopBackgroundUpdates();

  await simulation.advanceTime(60_000);

  expect(store.getState().replay.nextFixIndex).toBe(0);
});

test('keeps advancing when the app is killed while it handles a fix', async () => {
  const { store, simulation, appProcess, locationProvider } = createRecordingHost();
  locationProvider.setBackgroundFixHandler(() => new Promise(() => appProcess.killApp()));

  await simulation.advanceTime(30_000);

  expect(store.getState().nowMs).toBe(30_000);
});
