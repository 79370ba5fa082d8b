import { describe, expect, test } from 'vitest';

import { createTestWatch, HUNT } from '../../test-utils/createTestWatch';

const HOUR_MS = 60 * 60_000;

/** No timer runs with the wrist lowered, so only the next fix can notice the elapsed time. */
async function idleFor(watch, durationMs) {
  await watch.lowerWrist();
  await watch.advanceBy(durationMs);
  await watch.emitFix();
}

describe('position', () => {
  test.each([
    [10_000, 52.1],
    [10_001, null],
  ])('from a fix %i ms old has latitude %s', async (ageMs, expectedLat) => {
    const watch = await createTestWatch();
    await watch.emitFix();
    await watch.advanceBy(ageMs);

    await watch.logItem('flag');

    expect(watch.getQueuedMessages()[0].lat).toBe(expectedLat);
  });

  test.each([
    ['coarse', { lat: 53, accuracyM: 26 }],
    ['0,0', { lat: 0, lon: 0 }],
  ])('ignores a later %s fix', async (_description, fix) => {
    const watch = await createTestWatch();
    await watch.emitFix();
    await watch.emitFix(fix);

    await watch.logItem('flag');

    expect(watch.getQueuedMessages()[0].lat).toBe(52.1);
  });
});

describe('GPS', () => {
  test('waits for a wrist raise when the hunt starts while dimmed', async () => {
    const watch = await createTestWatch({ hunt: null });
    await watch.lowerWrist();
    await watch.publishState({ hunt: HUNT });
    expect(watch.device.locationProvider.isRunning).toBe(false);

    await watch.raiseWrist();

    expect(watch.device.locationProvider.isRunning).toBe(true);
  });

  test('restarts on a wrist raise after the system stopped it', async () => {
    const watch = await createTestWatch();
    await watch.lowerWrist();
    watch.device.locationProvider.isRunning = false;

    await watch.raiseWrist();

    expect(watch.device.locationProvider.isRunning).toBe(true);
  });

  test('stops when the hunt ends', async () => {
    const watch = await createTestWatch();

    await watch.publishState({ hunt: { ...HUNT, status: 'finished' } });

    expect(watch.device.locationProvider.isRunning).toBe(false);
  });

  test('stops on Exit', async () => {
    const watch = await createTestWatch();

    await watch.exitApp();

    expect(watch.device.locationProvider.isRunning).toBe(false);
  });

  test('stops after two hours with nothing but wrist raises', async () => {
    const watch = await createTestWatch();

    await idleFor(watch, HOUR_MS);
    await watch.raiseWrist();
    await idleFor(watch, HOUR_MS);

    expect(watch.device.locationProvider.isRunning).toBe(false);
  });

  test('keeps running while the phone publishes the hunt', async () => {
    const watch = await createTestWatch();

    await idleFor(watch, HOUR_MS);
    await watch.publishState();
    await idleFor(watch, HOUR_MS);

    expect(watch.device.locationProvider.isRunning).toBe(true);
  });

  test('restarts on the first item after the inactivity timeout', async () => {
    const watch = await createTestWatch();
    await idleFor(watch, 2 * HOUR_MS);
    await watch.raiseWrist();

    await watch.logItem('flag');

    expect(watch.device.locationProvider.isRunning).toBe(true);
  });
});

describe('denied permission', () => {
  test('is requested once', async () => {
    const watch = await createTestWatch({ isLocationGranted: false });

    await watch.advanceBy(5000);

    expect(watch.device.locationProvider.permissionRequestCount).toBe(1);
  });

  test('starts the GPS once it is granted in Settings', async () => {
    const watch = await createTestWatch({ isLocationGranted: false });
    await watch.lowerWrist();
    watch.device.locationProvider.isGranted = true;

    await watch.raiseWrist();

    expect(watch.getState().gpsStatus).toBe('searching');
  });
});
