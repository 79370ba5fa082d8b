import { MS_PER_HOUR } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { createTestWatch, HUNT } from '../../test-utils/createTestWatch';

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
    ['coarse', { lat: 52.10001, accuracyM: 26 }],
    ['jumping', { lat: 52.103 }],
    ['0,0', { lat: 0, lon: 0 }],
  ])('ignores a later %s fix', async (_description, fix) => {
    const watch = await createTestWatch();
    await watch.emitSamples(5);
    await watch.advanceBy(1000);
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

  test('stops when the hunt has ended and the display dims', async () => {
    const watch = await createTestWatch();
    await watch.lowerWrist();

    await watch.publishState({ hunt: { ...HUNT, status: 'finished' } });

    expect(watch.device.locationProvider.isRunning).toBe(false);
  });

  test('runs without a hunt while the display is awake', async () => {
    const watch = await createTestWatch({ hunt: null });

    expect(watch.device.locationProvider.isRunning).toBe(true);
  });

  test('keeps running through three quiet hours out of range', async () => {
    const watch = await createTestWatch();
    await watch.setLinkStatus('outOfRange');
    await watch.lowerWrist();

    await watch.advanceBy(3 * MS_PER_HOUR);
    await watch.emitFix();

    expect(watch.device.locationProvider.isRunning).toBe(true);
  });

  test('lowers its accuracy while paused', async () => {
    const watch = await createTestWatch();

    await watch.pauseHunt();

    expect(watch.device.locationProvider).toMatchObject({ isRunning: true, isLowPower: true });
  });

  test('stops after three hours of a pause with the wrist lowered', async () => {
    const watch = await createTestWatch();
    await watch.pauseHunt();
    await watch.lowerWrist();

    await watch.advanceBy(3 * MS_PER_HOUR);
    await watch.emitFix();

    expect(watch.device.locationProvider.isRunning).toBe(false);
  });

  test('regains its accuracy when the phone resumes the hunt while dimmed', async () => {
    const watch = await createTestWatch({ hunt: { ...HUNT, status: 'paused' } });
    await watch.lowerWrist();

    await watch.publishState({ hunt: HUNT });

    expect(watch.device.locationProvider).toMatchObject({ isRunning: true, isLowPower: false });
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
