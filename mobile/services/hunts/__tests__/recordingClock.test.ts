import { getElapsedSeconds, MS_PER_HOUR } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { restartTestApp } from '../../../test-utils/createTestApp';
import { buildFix, createRecordingApp, walkNorth } from '../../../test-utils/walking';

/** A 50 m walk whose fixes carry a time `gpsOffsetMs` ahead of the phone's clock. */
async function walkWithGpsOffset(app, gpsOffsetMs, startNorthM = 0) {
  const { clock, locationProvider } = app.adapters;
  for (let northM = startNorthM; northM <= startNorthM + 50; northM += 1) {
    clock.advanceBy(1000);
    const recordedAtMs = clock.getNowMs() + gpsOffsetMs;
    await locationProvider.deliverFixes([buildFix(app, { northM, recordedAtMs })]);
  }
}

describe.each([30_000, MS_PER_HOUR])('with the clock set back by %i ms', (setBackMs) => {
  async function createAppAfterWalk() {
    const app = await createRecordingApp();
    await walkNorth(app, { distanceM: 60 });
    return app;
  }

  test('continues the track', async () => {
    const app = await createAppAfterWalk();

    app.adapters.clock.advanceBy(-setBackMs);
    await walkNorth(app, { northM: 60, distanceM: 60 });

    expect(await app.recordingService.endHunt()).toMatchObject({
      distanceM: expect.closeTo(120, 0),
      activeSeconds: 120,
      endedAt: '2027-01-02T09:02:00.000Z',
    });
  });

  test('continues the timer', async () => {
    const app = await createAppAfterWalk();

    app.adapters.clock.advanceBy(-setBackMs);
    await walkNorth(app, { northM: 60, distanceM: 60 });

    const { periods } = app.recordingService.store.getState();
    expect(getElapsedSeconds(periods, app.adapters.clock.getNowMs())).toBe(120);
  });

  test('records after a resume', async () => {
    const app = await createAppAfterWalk();
    await app.recordingService.pauseHunt();

    app.adapters.clock.advanceBy(-setBackMs);
    await app.recordingService.resumeHunt();
    app.adapters.clock.advanceBy(1000);
    await walkNorth(app, { northM: 500, distanceM: 60 });

    expect((await app.recordingService.endHunt()).distanceM).toBeCloseTo(120, 0);
  });

  test('records after a kill', async () => {
    const killedApp = await createAppAfterWalk();

    killedApp.adapters.clock.advanceBy(-setBackMs);
    const app = await restartTestApp(killedApp);
    await walkNorth(app, { northM: 60, distanceM: 60 });

    expect((await app.account.recordingService.endHunt()).distanceM).toBeCloseTo(120, 0);
  });
});

describe.each([-MS_PER_HOUR, -60_000, 60_000, MS_PER_HOUR])(
  'with GPS time %i ms ahead',
  (gpsOffsetMs) => {
    test('records all but the first 5 s, across a pause', async () => {
      const app = await createRecordingApp();

      await walkWithGpsOffset(app, gpsOffsetMs);
      await app.recordingService.pauseHunt();
      await app.recordingService.resumeHunt();
      await walkWithGpsOffset(app, gpsOffsetMs, 500);

      expect(await app.recordingService.endHunt()).toMatchObject({
        distanceM: expect.closeTo(95, 0),
        endedAt: '2027-01-02T09:01:42.000Z',
      });
    });

    test('has a current fix to log a find with', async () => {
      const app = await createRecordingApp();

      await walkWithGpsOffset(app, gpsOffsetMs);

      expect(app.services.locationService.getCurrentFix()).toEqual(buildFix(app, { northM: 50 }));
    });
  },
);

test('does not mistake a repeated cached fix for a wrong clock', async () => {
  const app = await createRecordingApp();
  const cachedFix = buildFix(app);

  for (let deliveryIndex = 0; deliveryIndex < 60; deliveryIndex += 1) {
    app.adapters.clock.advanceBy(1000);
    await app.adapters.locationProvider.deliverFixes([cachedFix]);
  }

  expect(app.services.locationService.getCurrentFix()).toBeNull();
});
