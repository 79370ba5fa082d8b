import { setImmediate as flushPromises } from 'node:timers/promises';

import { parseTrackFile } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { simulateHunt } from '../../../../dev/simulation/simulateHunt';
import { buildFindInput } from '../../../test-utils/buildFindInput';
import { restartTestApp, TEST_START_MS } from '../../../test-utils/createTestApp';
import {
  buildFix,
  buildWalkFixes,
  createRecordingApp,
  deliverBatch,
  deliverFix,
  getShownTitles,
  walkNorth,
} from '../../../test-utils/walking';

const LEFT_AT_MS = TEST_START_MS + 60_000;

function getStoredEntries({ adapters }) {
  return [...adapters.fileStore.contentsByPath.values()].flatMap(parseTrackFile);
}

describe('after a drive home and a walk there', () => {
  async function createAppAtHome() {
    const app = await createRecordingApp();
    await walkNorth(app, { distanceM: 60 });
    await walkNorth(app, { northM: 60, distanceM: 6000, speedMps: 15 });
    await walkNorth(app, { northM: 6060, distanceM: 60 });
    return app;
  }

  test('asks only whether the user is still detecting', async () => {
    expect(getShownTitles(await createAppAtHome())).toEqual(['Still detecting?']);
  });

  test('ends with the figures of the visit', async () => {
    const { recordingService } = await createAppAtHome();

    const hunt = await recordingService.endHunt(recordingService.store.getState().departure);

    expect(hunt).toMatchObject({
      endedAt: '2027-01-02T09:01:00.000Z',
      distanceM: expect.closeTo(60, 0),
    });
  });

  test('erases the later fixes from the phone', async () => {
    const app = await createAppAtHome();

    await app.recordingService.endHunt({ atMs: LEFT_AT_MS });

    const timesMs = getStoredEntries(app).map(({ recordedAtMs }) => recordedAtMs);
    expect(Math.max(...timesMs)).toBe(LEFT_AT_MS);
  });

  test('keeps a dismissal after a relaunch', async () => {
    const app = await createAppAtHome();
    await app.recordingService.dismissReminder();

    const { account } = await restartTestApp(app);

    expect(account.recordingService.store.getState().departure).toBeNull();
  });

  test('takes a later find as a sign that the hunt went on', async () => {
    const { account, adapters, hunt, recordingService } = await createAppAtHome();
    const createdAt = new Date(adapters.clock.getNowMs()).toISOString();

    await account.findService.createFind(buildFindInput({ huntId: hunt.id, createdAt }));

    expect(recordingService.store.getState()).toMatchObject({ departure: null, reminder: null });
  });
});

test('asks after half an hour without movement', async () => {
  const app = await createRecordingApp();

  await deliverBatch(app, buildWalkFixes(app, { distanceM: 1.9, speedMps: 0.001 }));
  await flushPromises();

  expect(getShownTitles(app)).toEqual(['Still detecting?']);
});

describe('during a pause', () => {
  async function createPausedApp() {
    const app = await createRecordingApp();
    await app.recordingService.pauseHunt();
    app.adapters.clock.advanceBy(1000);
    return app;
  }

  test.each([
    [30, []],
    [60, ['Still paused?']],
  ])('a walk of %i m notifies %j', async (distanceM, expectedTitles) => {
    const app = await createPausedApp();

    await walkNorth(app, { distanceM });

    expect(getShownTitles(app)).toEqual(expectedTitles);
  });

  async function deliverLunchFixes(app, rmsM) {
    const { fixes } = simulateHunt({
      seed: 1,
      startPosition: buildFix(app, {}),
      noise: { rmsM, correlationSeconds: 60 },
      startedAtMs: app.adapters.clock.getNowMs(),
      phases: [{ activity: { type: 'dig' }, durationSeconds: 2700 }],
    });
    while (fixes.length > 0) await deliverBatch(app, fixes.splice(0, 15));
  }

  test('a lunch in poor reception notifies nothing', async () => {
    const app = await createPausedApp();

    await deliverLunchFixes(app, 10);

    expect(getShownTitles(app)).toEqual([]);
  });

  test('a walk after a lunch notifies', async () => {
    const app = await createPausedApp();
    await deliverLunchFixes(app, 0);

    await walkNorth(app, { distanceM: 70 });

    expect(getShownTitles(app)).toEqual(['Still paused?']);
  });

  test('no fix is stored', async () => {
    const app = await createPausedApp();

    await walkNorth(app, { distanceM: 60 });

    expect(getStoredEntries(app).map(({ type }) => type)).toEqual(['pause']);
  });

  test.each(['resumeHunt', 'dismissReminder', 'endHunt'])(
    '%s removes the notification',
    async (methodName) => {
      const app = await createPausedApp();
      await walkNorth(app, { distanceM: 60 });

      await app.recordingService[methodName]();
      await flushPromises();

      expect(getShownTitles(app)).toEqual([]);
    },
  );

  test('the location task stops after two hours', async () => {
    const app = await createPausedApp();
    app.adapters.clock.advanceBy(7_200_000);

    await deliverFix(app);

    expect(app.adapters.locationProvider.isBackgroundTaskRegistered).toBe(false);
  });
});
