import { getDistanceM, getDurationParts, getDurationSeconds } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { deliverFixes } from '../../../../dev/replay/headlessHunt';
import { GPS_NOISE } from '../../../../dev/simulation/gpsNoise';
import { simulateHunt } from '../../../../dev/simulation/simulateHunt';
import { TEST_START_MS } from '../../../test-utils/createTestApp';
import {
  buildFix,
  buildWalkFixes,
  createRecordingApp,
  deliverBatch,
  deliverFix,
  FIELD_ORIGIN,
  getShownTitles,
  walkNorth,
} from '../../../test-utils/walking';
import { getRoughReason } from '../../../utils/hunts/huntFigures';
import { getGpsSignal, getGpsWarning } from '../../location/gpsSignal';

async function recordSimulation(phases, noise) {
  const app = await createRecordingApp();
  const plan = { seed: 1, startPosition: FIELD_ORIGIN, startedAtMs: TEST_START_MS, phases, noise };
  await deliverBatch(app, simulateHunt(plan).fixes);
  return app;
}

test('counts the 150 m between ten digs', async () => {
  const phases = Array.from({ length: 10 }).flatMap(() => [
    { activity: { type: 'straight', speedMps: 0.5 }, durationSeconds: 30 },
    { activity: { type: 'dig' }, durationSeconds: 120 },
  ]);
  const { recordingService } = await recordSimulation(phases, GPS_NOISE.none);

  expect(await recordingService.endHunt()).toMatchObject({
    distanceM: expect.closeTo(150, -1),
    areaM2: expect.closeTo(303, -1),
  });
});

describe('standing for 20 minutes at ±15 m', () => {
  const phases = [{ activity: { type: 'dig' }, durationSeconds: 1200 }];
  const noise = { rmsM: 10, correlationSeconds: 60 };

  test('adds under 100 m', async () => {
    const { recordingService } = await recordSimulation(phases, noise);

    expect((await recordingService.endHunt()).distanceM).toBeLessThan(100);
  });

  test('warns of the poor signal', async () => {
    const { account } = await recordSimulation(phases, noise);

    expect(getGpsWarning(account)).toBe('poor');
  });

  test('gives rough figures', async () => {
    const { recordingService } = await recordSimulation(phases, noise);

    const hunt = await recordingService.endHunt();

    expect(getRoughReason(hunt, await recordingService.loadAnalysis(hunt))).toBe('poorSignal');
  });
});

describe('the position of an item', () => {
  async function createWalkedApp() {
    const app = await createRecordingApp();
    await walkNorth(app, { distanceM: 20 });
    return { ...app, locationService: app.services.locationService };
  }

  test('stays on the trail during a 300 m jump', async () => {
    const app = await createWalkedApp();
    app.adapters.clock.advanceBy(1000);

    await walkNorth(app, { eastM: 300, distanceM: 2 });

    const { lat, lon } = buildFix(app, { northM: 20 });
    expect(app.locationService.getItemPosition()).toEqual({ lat, lon, accuracyM: 8 });
  });

  test('follows a jump whose fixes agree for 10 s', async () => {
    const app = await createWalkedApp();
    app.adapters.clock.advanceBy(1000);

    await walkNorth(app, { eastM: 300, distanceM: 10 });

    expect(getDistanceM(FIELD_ORIGIN, app.locationService.getItemPosition())).toBeCloseTo(300, -1);
  });

  test.each([
    [80_000, 116],
    [121_000, undefined],
  ])('has, %i ms after the last fix, an accuracy of %s', async (ageMs, expectedAccuracyM) => {
    const app = await createWalkedApp();

    app.adapters.clock.advanceBy(ageMs);

    expect(app.locationService.getItemPosition()?.accuracyM).toBe(expectedAccuracyM);
  });

  test('is less accurate when its fix arrives 28 s late', async () => {
    const app = await createRecordingApp();
    app.adapters.clock.advanceBy(28_000);

    await deliverFix(app);

    expect(app.services.locationService.getItemPosition(TEST_START_MS).accuracyM).toBe(43);
  });
});

test('says that the trail is not recording during continuous jumps', async () => {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 30 });
  const fixes = buildWalkFixes(app, { northM: 30, distanceM: 90 }).map((fix, index) => ({
    ...fix,
    lon: fix.lon + 0.002 * (Math.ceil(index / 5) % 8),
  }));

  await deliverFixes(app.adapters, fixes);

  expect(getGpsSignal(app.account)).toBe('jumping');
  expect(getShownTitles(app)).toEqual(['Your trail isn’t recording']);
});

test('leaves a 30-minute pause out of the duration', async () => {
  const app = await createRecordingApp();
  app.adapters.clock.advanceBy(300_000);
  await app.recordingService.pauseHunt();
  app.adapters.clock.advanceBy(1_800_000);
  await app.recordingService.resumeHunt();
  app.adapters.clock.advanceBy(300_000);

  expect(getDurationSeconds(await app.recordingService.endHunt())).toBe(600);
});

test('counts 9 of 12 minutes without GPS as not recorded', async () => {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 90 });
  app.adapters.clock.advanceBy(540_000);
  await walkNorth(app, { northM: 300, distanceM: 90 });

  expect(getDurationParts(await app.recordingService.endHunt())).toMatchObject({
    activeSeconds: 180,
    unrecordedSeconds: 540,
  });
});
