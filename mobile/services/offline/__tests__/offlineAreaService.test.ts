import type { OfflineRegion } from '@furrow/core';
import { beforeEach, expect, test, vi } from 'vitest';

import {
  createTestApp,
  restartTestApp,
  throwStorageError,
} from '../../../test-utils/createTestApp';
import { createAccountEraser } from '../../account/session/accountEraser';
import { suggestAreaName } from '../suggestAreaName';

const REGION: OfflineRegion = {
  bbox: [0.001, 0.001, 0.02, 0.02],
  baseStyle: 'satellite',
  minZoom: 10,
  maxZoom: 18,
};

function getState({ account }) {
  return account.offlineAreaService.store.getState();
}

/** Also waits for the promises that the timeouts started. */
async function advanceClock({ adapters }, durationMs) {
  adapters.clock.advanceBy(durationMs);
  await new Promise((resolve) => setImmediate(resolve));
}

async function startDownload() {
  const app = await createTestApp();
  const service = app.account.offlineAreaService;
  const { id: areaId } = await service.createArea('Manor Farm', REGION);
  return { ...app, service, areaId };
}

beforeEach(() => void vi.spyOn(console, 'warn').mockReturnValue());

test('reserves the estimate while an area downloads', async () => {
  const app = await startDownload();

  expect(getState(app).areas).toMatchObject([{ status: 'downloading', sizeBytes: 6_300_000 }]);
});

test('reports the progress of a download', async () => {
  const app = await startDownload();

  await advanceClock(app, 4000);

  expect(getState(app).fractionsById[app.areaId]).toBe(0.4);
});

test('stores a finished area with its downloaded size', async () => {
  const app = await startDownload();

  await advanceClock(app, 10_000);

  expect(getState(await restartTestApp(app)).areas).toMatchObject([
    { name: 'Manor Farm', status: 'ready', sizeBytes: 5_040_000 },
  ]);
});

test('fails an area when the network is lost', async () => {
  const app = await startDownload();

  app.adapters.connectivity.setIsOnline(false);
  await advanceClock(app, 0);

  expect(getState(app).areas).toMatchObject([{ status: 'failed' }]);
});

test('keeps a finished area ready when the network is lost', async () => {
  const app = await startDownload();
  await advanceClock(app, 10_000);

  app.adapters.connectivity.setIsOnline(false);
  await advanceClock(app, 0);

  expect(getState(app).areas).toMatchObject([{ status: 'ready' }]);
});

test('fails an area when the disk is full', async () => {
  const app = await startDownload();
  app.adapters.keyValueStore.beforeWrite = throwStorageError;

  await advanceClock(app, 500);

  expect(getState(app).areas).toMatchObject([{ status: 'failed' }]);
});

test('fails an area whose download cannot start', async () => {
  const app = await createTestApp();
  app.adapters.offlinePacks.startDownload = () => Promise.reject(new Error('Invalid token'));

  await app.account.offlineAreaService.createArea('Manor Farm', REGION);

  expect(getState(app).areas).toMatchObject([{ status: 'failed' }]);
});

test('retries a failed download on request', async () => {
  const app = await createTestApp();
  vi.spyOn(app.adapters.offlinePacks, 'startDownload').mockRejectedValueOnce(
    new Error('Disk full'),
  );
  const { id } = await app.account.offlineAreaService.createArea('Manor Farm', REGION);

  await app.account.offlineAreaService.retryDownload(id);
  await advanceClock(app, 10_000);

  expect(getState(app).areas).toMatchObject([{ status: 'ready' }]);
});

test('resumes a failed download from where it stopped when the network returns', async () => {
  const app = await startDownload();
  await advanceClock(app, 6000);
  app.adapters.connectivity.setIsOnline(false);
  await advanceClock(app, 1000);

  app.adapters.connectivity.setIsOnline(true);
  await advanceClock(app, 0);
  await advanceClock(app, 4000);

  expect(getState(app).areas).toMatchObject([{ status: 'ready' }]);
});

test('fails a download that has no event for a minute', async () => {
  const app = await createTestApp();
  app.adapters.offlinePacks.startDownload = async () => undefined;
  await app.account.offlineAreaService.createArea('Manor Farm', REGION);

  await advanceClock(app, 60_000);

  expect(getState(app).areas).toMatchObject([{ status: 'failed' }]);
});

test('keeps a finished area ready past the stall timeout', async () => {
  const app = await startDownload();
  await advanceClock(app, 10_000);

  await advanceClock(app, 60_000);

  expect(getState(app).areas).toMatchObject([{ status: 'ready' }]);
});

test('resumes a download after a restart', async () => {
  const app = await startDownload();
  await advanceClock(app, 6000);

  const restartedApp = await restartTestApp(app);
  await advanceClock(restartedApp, 0);
  await advanceClock(restartedApp, 4000);

  expect(getState(restartedApp).areas).toMatchObject([{ status: 'ready' }]);
});

test('refuses the sixth of six concurrent requests', async () => {
  const { offlineAreaService } = (await createTestApp()).account;

  const requests = Array.from({ length: 6 }, () => offlineAreaService.createArea('Farm', REGION));

  await expect(Promise.all(requests)).rejects.toThrow('areaCount exceeds 5');
  expect(offlineAreaService.store.getState().areas).toHaveLength(5);
});

test('adds no area when it cannot be stored', async () => {
  const app = await createTestApp();
  app.adapters.keyValueStore.beforeWrite = throwStorageError;

  const creation = app.account.offlineAreaService.createArea('Manor Farm', REGION);

  await expect(creation).rejects.toThrow('No space left');
  expect(getState(app).areas).toEqual([]);
});

test('deletes an area and its pack during the download', async () => {
  const app = await startDownload();
  await advanceClock(app, 4000);

  await app.service.deleteArea(app.areaId);
  await advanceClock(app, 10_000);

  expect(getState(await restartTestApp(app)).areas).toEqual([]);
  expect(await app.adapters.offlinePacks.hasPack(app.areaId)).toBe(false);
});

test('deletes the packs of an erased account', async () => {
  const app = await startDownload();
  await advanceClock(app, 10_000);
  const eraser = createAccountEraser(app.adapters);
  await eraser.scheduleErasure(app.account.userId);

  await eraser.runScheduledErasure();

  expect(await app.adapters.offlinePacks.hasPack(app.areaId)).toBe(false);
});

test('suggests a numbered name that no area has', async () => {
  const { account } = await createTestApp();
  await account.offlineAreaService.createArea('Area 1', REGION);

  expect(suggestAreaName(account, REGION.bbox)).toBe('Area 2');
});
