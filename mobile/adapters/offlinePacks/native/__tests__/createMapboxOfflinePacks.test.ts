import type { OfflineRegion } from '@furrow/core';
import { offlineManager, setAccessToken } from '@rnmapbox/maps';

import { createMapboxOfflinePacks } from '../createMapboxOfflinePacks';

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(),
  offlineManager: {
    createPack: jest.fn(),
    deletePack: jest.fn(),
    getPack: jest.fn(),
    subscribe: jest.fn(),
    unsubscribe: jest.fn(),
  },
}));

const REGION: OfflineRegion = {
  bbox: [-1.4, 51.9, -1.3, 52],
  baseStyle: 'satellite',
  minZoom: 10,
  maxZoom: 18,
};
const manager = jest.mocked(offlineManager);
const offlinePacks = createMapboxOfflinePacks('pk.test');

function buildStatus(completedResourceCount, requiredResourceCount) {
  const state = completedResourceCount === requiredResourceCount ? 'complete' : 'active';
  return { state, completedResourceCount, requiredResourceCount, completedResourceSize: 9000 };
}

async function startDownload(region = REGION) {
  const listener = jest.fn();
  await offlinePacks.startDownload('farm', region, listener);
  const [options, onStatus, onError] = manager.createPack.mock.lastCall ?? [];
  return { listener, options, onStatus, onError };
}

function mockStoredPack(status) {
  const pack = { status: async () => status, resume: jest.fn() };
  manager.getPack.mockResolvedValue(pack);
  return pack;
}

beforeEach(() => jest.resetAllMocks());

test('creates a pack with its north-east corner first and whole zoom bands', async () => {
  const { options } = await startDownload();

  expect(options).toEqual({
    name: 'farm',
    styleURL: 'mapbox://styles/mapbox/satellite-v9',
    bounds: [
      [-1.3, 52],
      [-1.4, 51.9],
    ],
    minZoom: 11,
    maxZoom: 16,
  });
});

test('downloads the style that the outdoors map loads', async () => {
  const { options } = await startDownload({ ...REGION, baseStyle: 'outdoors' });

  expect(options.styleURL).toBe('mapbox://styles/mapbox/outdoors-v12');
});

test('sets the access token before it opens the tile store', async () => {
  await startDownload();

  expect(jest.mocked(setAccessToken).mock.invocationCallOrder[0]).toBeLessThan(
    manager.getPack.mock.invocationCallOrder[0],
  );
});

test.each([
  [0, 0, { type: 'progress', fraction: 0 }],
  [1, 4, { type: 'progress', fraction: 0.25 }],
  [4, 4, { type: 'complete', sizeBytes: 9000 }],
])('reports %d of %d resources as %j', async (completedCount, requiredCount, expectedEvent) => {
  const { listener, onStatus } = await startDownload();

  onStatus({}, buildStatus(completedCount, requiredCount));

  expect(listener.mock.calls).toEqual([[expectedEvent]]);
});

test('reports an error and unsubscribes', async () => {
  const { listener, onError } = await startDownload();

  onError({}, { name: 'farm', message: 'Disk full' });

  expect(listener).toHaveBeenCalledWith({ type: 'error', message: 'Disk full' });
  expect(manager.unsubscribe).toHaveBeenCalledWith('farm');
});

test('ignores the cancellation of a superseded load', async () => {
  const { listener, onError } = await startDownload();

  onError({}, { name: 'farm', message: 'Load was canceled' });

  expect(listener).not.toHaveBeenCalled();
});

test('resumes a stored pack instead of creating a duplicate', async () => {
  const pack = mockStoredPack(buildStatus(1, 4));

  await startDownload();

  expect(pack.resume).toHaveBeenCalled();
  expect(manager.createPack).not.toHaveBeenCalled();
});

test('completes a stored pack that already has every resource', async () => {
  mockStoredPack(buildStatus(4, 4));

  const { listener } = await startDownload();

  expect(listener).toHaveBeenCalledWith({ type: 'complete', sizeBytes: 9000 });
});

test('reads a status without counts as no progress', async () => {
  mockStoredPack({ name: 'farm', state: 'unknown', percentage: null });

  const { listener } = await startDownload();

  expect(listener).toHaveBeenCalledWith({ type: 'progress', fraction: 0 });
});

test('deletes a pack and its listeners', async () => {
  await offlinePacks.deletePack('farm');

  expect(manager.deletePack).toHaveBeenCalledWith('farm');
  expect(manager.unsubscribe).toHaveBeenCalledWith('farm');
});
