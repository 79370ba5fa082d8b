import { mapboxModule, offlineModule } from '../../../../test-utils/fakeMapboxModules';
import { createMapboxOfflinePacks } from '../createMapboxOfflinePacks';

const REGION = { bbox: [-1.4, 51.9, -1.3, 52], baseStyle: 'satellite', minZoom: 10, maxZoom: 18 };
const COMPLETE_EVENT = { type: 'complete', sizeBytes: 4000 };
const offlinePacks = createMapboxOfflinePacks('pk.test');
let packId;

// `offlineManager` is a singleton that caches packs by name.
beforeEach(() => {
  packId = expect.getState().currentTestName;
  jest.clearAllMocks();
});

async function startDownload(region = REGION) {
  const events = [];
  await offlinePacks.startDownload(packId, region, (event) => events.push(event));
  return events;
}

test('creates a pack with its north-east corner first and whole zoom bands', async () => {
  await startDownload();

  const { options } = offlineModule.packsByName.get(packId);
  expect(options).toMatchObject({
    styleURL: 'mapbox://styles/mapbox/satellite-v9',
    minZoom: 11,
    maxZoom: 16,
  });
  expect(JSON.parse(options.bounds).features.map(({ geometry }) => geometry.coordinates)).toEqual([
    [-1.3, 52],
    [-1.4, 51.9],
  ]);
});

test('downloads the style that the outdoors map loads', async () => {
  await startDownload({ ...REGION, baseStyle: 'outdoors' });

  const { options } = offlineModule.packsByName.get(packId);
  expect(options.styleURL).toBe('mapbox://styles/mapbox/outdoors-v12');
});

test('sets the access token before it opens the tile store', async () => {
  const getPacks = jest.spyOn(offlineModule, 'getPacks');

  await startDownload();

  expect(mapboxModule.setAccessToken.mock.invocationCallOrder[0]).toBeLessThan(
    getPacks.mock.invocationCallOrder[0],
  );
});

test.each([
  [0, 0, { type: 'progress', fraction: 0 }],
  [1, 4, { type: 'progress', fraction: 0.25 }],
  [4, 4, COMPLETE_EVENT],
])('reports %d of %d resources as %j', async (completedCount, requiredCount, expectedEvent) => {
  const events = await startDownload();

  await offlineModule.emitProgress(packId, completedCount, requiredCount);

  expect(events).toEqual([expectedEvent]);
});

test('completes a download whose first event is 0 of 0 resources', async () => {
  const events = await startDownload();
  await offlineModule.emitProgress(packId, 0, 0);

  await offlineModule.emitProgress(packId, 4, 4);

  expect(events.at(-1)).toEqual(COMPLETE_EVENT);
});

test('reports nothing after an error', async () => {
  const events = await startDownload();

  await offlineModule.emitError(packId, 'Disk full');
  await offlineModule.emitProgress(packId, 1, 4);

  expect(events).toEqual([{ type: 'error', message: 'Disk full' }]);
});

test('ignores the cancellation of a superseded load', async () => {
  const events = await startDownload();

  await offlineModule.emitError(packId, 'Load was canceled');

  expect(events).toEqual([]);
});

test('resumes a stored pack instead of creating a duplicate', async () => {
  await startDownload();
  await offlineModule.emitProgress(packId, 1, 4);
  await offlineModule.emitError(packId, 'No network');

  const events = await startDownload();

  expect(events).toEqual([{ type: 'progress', fraction: 0.25 }]);
  expect(offlineModule.packsByName.get(packId).loadCount).toBe(2);
});

test('completes a stored pack that already has every resource', async () => {
  await startDownload();
  await offlineModule.emitProgress(packId, 4, 4);

  expect(await startDownload()).toEqual([COMPLETE_EVENT]);
});

test('reads a status without counts as no progress', async () => {
  await startDownload();

  expect(await startDownload()).toEqual([{ type: 'progress', fraction: 0 }]);
});

test('deletes a pack and its listeners', async () => {
  const events = await startDownload();

  await offlinePacks.deletePack(packId);
  await offlineModule.emitError(packId, 'Region does not exist');

  expect(offlineModule.packsByName.has(packId)).toBe(false);
  expect(events).toEqual([]);
});
