import { expect, test } from 'vitest';

import { restartFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { restartTestApp } from '../../../test-utils/createTestApp';
import { createRecordingApp, deliverFix, walkNorth } from '../../../test-utils/walking';
import { createServices } from '../../createServices';

/** Records 100 samples, kills the app and relaunches it `downtimeMs` later. */
async function createInterruptedApp(downtimeMs) {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 297 });
  app.adapters.clock.advanceBy(downtimeMs);
  const restartedApp = await restartTestApp(app);
  return { ...restartedApp, recordingService: restartedApp.account.recordingService };
}

test('keeps every point after a kill', async () => {
  const { recordingService } = await createInterruptedApp(5000);

  expect(recordingService.store.getState().trailChunks[0].segments[0]).toHaveLength(100);
});

test('warns after a kill while the registered task delivers no fix', async () => {
  const { recordingService } = await createInterruptedApp(5000);

  expect(recordingService.store.getState()).toMatchObject({
    status: 'interrupted',
    isStalled: true,
  });
});

test('resumes an interrupted hunt in a new segment', async () => {
  const app = await createInterruptedApp(5000);

  await app.recordingService.resumeHunt();
  await walkNorth(app, { northM: 300, distanceM: 30 });

  expect(app.recordingService.store.getState().figures).toMatchObject({
    segmentCount: 2,
    activeSeconds: 327,
  });
});

test('finishes an interrupted hunt at its last fix', async () => {
  const { recordingService } = await createInterruptedApp(8 * 3_600_000);

  const hunt = await recordingService.endHunt();

  expect(hunt.endedAt).toBe('2027-01-02T09:04:57.000Z');
});

test('continues the segment on a headless relaunch that receives fixes', async () => {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 30 });
  const adapters = restartFakeAdapters(app.adapters);
  const { sessionService } = createServices(adapters);

  await walkNorth({ adapters }, { northM: 30, distanceM: 30 });

  const { recordingService } = await sessionService.loadAccount();
  expect(recordingService.store.getState()).toMatchObject({
    status: 'recording',
    figures: { distanceM: expect.closeTo(60, 0), segmentCount: 1 },
  });
});

test('does not resume automatically when fixes return hours later', async () => {
  const app = await createInterruptedApp(8 * 3_600_000);

  await deliverFix(app, { eastM: 20_000 });

  expect(app.recordingService.store.getState().status).toBe('interrupted');
});

test.each([
  { eastM: 6000, isInForeground: true },
  { eastM: 6000, isInForeground: false },
  { eastM: 0, isInForeground: true },
])('ends where it stopped after a relaunch 50 minutes later with %j', async (options) => {
  const app = await createInterruptedApp(50 * 60_000);
  app.adapters.device.setIsInForeground(options.isInForeground);
  await walkNorth(app, { eastM: options.eastM, northM: 297, distanceM: 30 });

  const hunt = await app.recordingService.endHunt();

  expect(hunt.endedAt).toBe('2027-01-02T09:04:57.000Z');
});

test.each([
  { delayMs: 4 * 60_000, hasHunt: true },
  { delayMs: 24 * 3_600_000, hasHunt: false },
])('gives an item $delayMs ms after an interruption a hunt: $hasHunt', async (options) => {
  const { adapters, recordingService } = await createInterruptedApp(options.delayMs);

  expect(recordingService.findHuntAt(adapters.clock.getNowMs()) !== null).toBe(options.hasHunt);
});

test('stays paused after a kill', async () => {
  const app = await createRecordingApp();
  await app.recordingService.pauseHunt();

  const { account } = await restartTestApp(app);

  expect(account.recordingService.store.getState().status).toBe('paused');
});

test('never restores a hunt that another device is recording', async () => {
  const app = await createRecordingApp();
  await app.account.repository.updateRecord('hunt', app.hunt.id, {
    recordingDeviceId: crypto.randomUUID(),
  });

  const { account } = await restartTestApp(app);

  expect(account.recordingService.store.getState().status).toBe('idle');
});
