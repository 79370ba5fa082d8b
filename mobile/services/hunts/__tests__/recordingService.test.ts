import { getElapsedSeconds } from '@furrow/core';
import { expect, test, vi } from 'vitest';

import { createTestApp } from '../../../test-utils/createTestApp';
import {
  buildWalkFixes,
  createRecordingApp,
  deliverFix,
  walkNorth,
} from '../../../test-utils/walking';

test('starts a hunt with its site name and permission', async () => {
  const { account } = await createTestApp();
  const permissionId = crypto.randomUUID();

  const hunt = await account.recordingService.startHunt({
    siteName: ' Long  Meadow ',
    permissionId,
  });

  expect(hunt).toMatchObject({ siteName: 'Long Meadow', permissionId, status: 'recording' });
});

test.each([
  ['denied', { permission: 'denied' }],
  ['approximate', { isPrecise: false }],
  ['serviceDisabled', { isServiceEnabled: false }],
])('refuses to start when location access is %s', async (problem, access) => {
  const { account, adapters } = await createTestApp();
  Object.assign(adapters.locationProvider.access, access);

  await expect(account.recordingService.startHunt()).rejects.toMatchObject({ problem });

  expect(account.stores.hunt.getState().getAll()).toEqual([]);
});

test('records while the notification prompt is unanswered', async () => {
  const app = await createTestApp();
  app.adapters.notifier.requestPermission = () => new Promise(() => undefined);

  await app.account.recordingService.startHunt();

  expect(app.account.recordingService.store.getState().status).toBe('recording');
});

test('starts one hunt on a double tap', async () => {
  const { account } = await createTestApp();
  const { startHunt } = account.recordingService;

  await Promise.allSettled([startHunt(), startHunt()]);

  expect(account.stores.hunt.getState().getAll()).toHaveLength(1);
});

test('refuses to resume a hunt that is recording', async () => {
  const { recordingService } = await createRecordingApp();

  await expect(recordingService.resumeHunt()).rejects.toThrow(
    'Cannot resume hunt: status is recording, expected paused or interrupted',
  );
});

test('updates the live figures during a walk', async () => {
  const app = await createRecordingApp();

  await walkNorth(app, { distanceM: 30 });

  expect(app.recordingService.store.getState().figures.distanceM).toBeCloseTo(30, 0);
});

test('summarizes a 50 m walk up to its last fix', async () => {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 50 });

  const hunt = await app.recordingService.endHunt();

  expect(hunt).toMatchObject({
    status: 'finished',
    endedAt: '2027-01-02T09:00:50.000Z',
    distanceM: expect.closeTo(50, 0),
    activeSeconds: 50,
    areaM2: expect.closeTo(103, 0),
  });
});

test('stops the background task when the hunt ends', async () => {
  const { adapters, recordingService } = await createRecordingApp();

  await recordingService.endHunt();

  expect(adapters.locationProvider.isBackgroundTaskRegistered).toBe(false);
});

test('stops a background task that delivers without a hunt', async () => {
  const app = await createTestApp();
  app.adapters.locationProvider.isBackgroundTaskRegistered = true;

  await deliverFix(app);

  expect(app.adapters.locationProvider.isBackgroundTaskRegistered).toBe(false);
});

test('leaves pauses out of the elapsed time', async () => {
  const { adapters, recordingService } = await createRecordingApp();
  adapters.clock.advanceBy(40_000);
  await recordingService.pauseHunt();
  adapters.clock.advanceBy(600_000);
  await recordingService.resumeHunt();
  adapters.clock.advanceBy(5000);

  const { periods } = recordingService.store.getState();

  expect(getElapsedSeconds(periods, adapters.clock.getNowMs())).toBe(45);
});

test('includes a batch that is being written when the hunt ends', async () => {
  const app = await createRecordingApp();
  const fixes = buildWalkFixes(app, { distanceM: 30 });
  app.adapters.clock.advanceBy(30_000);

  void app.recordingService.recordFixes(fixes);
  const hunt = await app.recordingService.endHunt();

  expect(hunt.distanceM).toBeCloseTo(30, 0);
});

test('stops recording when the hunt record is deleted', async () => {
  const { account, adapters, hunt, recordingService } = await createRecordingApp();

  await account.repository.deleteRecord('hunt', hunt.id);

  await vi.waitFor(() => expect(recordingService.store.getState().status).toBe('idle'));
  expect(adapters.locationProvider.isBackgroundTaskRegistered).toBe(false);
  expect(await account.huntService.loadTrack(hunt.id)).toBeNull();
});

test('finishes the hunt when the account closes', async () => {
  const { account, hunt } = await createRecordingApp();

  await account.closeAccount();

  expect(account.repository.getRecord('hunt', hunt.id).status).toBe('finished');
});
