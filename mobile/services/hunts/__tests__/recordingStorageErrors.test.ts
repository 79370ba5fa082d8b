import { beforeEach, expect, test, vi } from 'vitest';

import { restartFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import {
  createTestApp,
  restartTestApp,
  throwStorageError,
} from '../../../test-utils/createTestApp';
import { createRecordingApp, getShownTitles, walkNorth } from '../../../test-utils/walking';
import { createServices } from '../../createServices';

beforeEach(() => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
});

async function createAppWithFailedAppends() {
  const app = await createRecordingApp();
  app.adapters.fileStore.beforeWrite = throwStorageError;
  await walkNorth(app, { distanceM: 30 });
  return app;
}

test('shows that an append failed', async () => {
  const { recordingService } = await createAppWithFailedAppends();

  expect(recordingService.store.getState().hasUnsavedTrack).toBe(true);
});

test('notifies when storage is full', async () => {
  const app = await createRecordingApp();
  app.adapters.fileStore.beforeWrite = throwStorageError;
  app.adapters.keyValueStore.beforeWrite = throwStorageError;

  await walkNorth(app, { distanceM: 30 });

  expect(getShownTitles(app)).toEqual(['Your trail isn’t being saved']);
});

test('retries failed appends without waiting for another fix', async () => {
  const { account, adapters, hunt, recordingService } = await createAppWithFailedAppends();

  adapters.fileStore.beforeWrite = () => undefined;
  adapters.clock.advanceBy(5000);

  await vi.waitUntil(() => !recordingService.store.getState().hasUnsavedTrack);
  expect((await account.huntService.loadTrack(hunt.id)).points).toHaveLength(11);
});

test('keeps recording when the hunt cannot be ended without losing fixes', async () => {
  const { recordingService } = await createAppWithFailedAppends();

  await expect(recordingService.endHunt()).rejects.toThrow('No space left on device');

  expect(recordingService.store.getState().status).toBe('recording');
});

test('stops the background task when the new hunt cannot be saved', async () => {
  const { account, adapters } = await createTestApp();
  adapters.keyValueStore.beforeWrite = throwStorageError;

  await expect(account.recordingService.startHunt()).rejects.toThrow('No space left on device');

  expect(adapters.locationProvider.isBackgroundTaskRegistered).toBe(false);
});

test('opens the account when the track file is unreadable', async () => {
  const app = await createRecordingApp();
  vi.spyOn(app.adapters.fileStore, 'readText').mockRejectedValue(new Error('I/O error'));

  const { account } = await restartTestApp(app);

  expect(account.recordingService.store.getState().status).toBe('interrupted');
});

test('keeps the fixes that arrive while storage is locked on a headless launch', async () => {
  const adapters = restartFakeAdapters((await createRecordingApp()).adapters);
  const getItem = vi
    .spyOn(adapters.keyValueStore, 'getItem')
    .mockRejectedValue(new Error('Locked'));
  const { sessionService } = createServices(adapters);
  await walkNorth({ adapters }, { distanceM: 30 });

  getItem.mockRestore();
  await walkNorth({ adapters }, { northM: 30, distanceM: 30 });

  const { recordingService } = await sessionService.loadAccount();
  expect(recordingService.store.getState().figures.distanceM).toBeCloseTo(60, 0);
});
