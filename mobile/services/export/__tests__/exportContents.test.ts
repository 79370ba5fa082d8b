import { expect, test } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { insertHunt } from '../../../test-utils/buildFinishedHunt';
import { createTestApp } from '../../../test-utils/createTestApp';
import { createFindWithPhoto, exportAndOpen } from '../../../test-utils/exportedArchive';
import { buildFix, createRecordingApp, walkNorth } from '../../../test-utils/walking';
import { getMediaPath } from '../../media/mediaPaths';

async function exportFindRow(overrides) {
  const app = await createTestApp();
  await app.account.findService.createFind(buildFindInput(overrides));
  const [row] = await (await exportAndOpen(app)).readCsv();
  return row;
}

test('holds every stored record', async () => {
  const app = await createTestApp();
  const { flagService, repository, userId } = app.account;
  const hunt = await insertHunt(app);
  const find = await createFindWithPhoto(app, 'pixels', { huntId: hunt.id });
  const flag = await flagService.createFlag(hunt.id, buildFix(app));
  const preferences = await repository.insertRecord(
    'preferences',
    userId,
    app.account.preferencesService.getPreferences(),
  );

  const { records } = await (await exportAndOpen(app)).readJson();

  expect(Object.keys(records)).toEqual(Object.keys(app.account.stores));
  expect(records).toMatchObject({
    hunt: [hunt],
    find: [find],
    flag: [flag],
    preferences: [preferences],
  });
});

test('holds every stored file, byte for byte, including an unfinished hunt’s track', async () => {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 30 });
  await createFindWithPhoto(app, '\xff\xd8\x00\x80 pixels');

  const { readJson, readBinary } = await exportAndOpen(app);

  const exportedFiles = new Map();
  for (const [mediaKey, path] of Object.entries((await readJson()).mediaPaths)) {
    exportedFiles.set(getMediaPath(app.account.userId, mediaKey), await readBinary(path));
  }
  expect(exportedFiles.size).toBe(2);
  expect(exportedFiles).toEqual(app.adapters.fileStore.contentsByPath);
});

test('holds the image of an overlay', async () => {
  const app = await createTestApp();
  const { repository, userId } = app.account;
  const imageKey = `overlay-${crypto.randomUUID()}.png`;
  await app.adapters.fileStore.appendText(getMediaPath(userId, imageKey), 'tithe map');
  await repository.insertRecord('overlay', crypto.randomUUID(), {
    name: 'Tithe map',
    imageKey,
    bounds: [
      [0, 1],
      [1, 1],
      [1, 0],
      [0, 0],
    ],
    opacity: 0.5,
    createdAt: '2027-01-02T09:00:00.000Z',
  });

  const { readBinary } = await exportAndOpen(app);

  expect(await readBinary(`media/${imageKey}`)).toBe('tithe map');
});

test('omits a deleted find', async () => {
  const app = await createTestApp();
  const find = await createFindWithPhoto(app, 'pixels');
  await app.account.findService.deleteFind(find.id);

  const { readCsv, listPaths } = await exportAndOpen(app);

  expect(await readCsv()).toEqual([]);
  expect(listPaths('photos/')).toEqual([]);
});

test('writes a find with its grid reference and its local time', async () => {
  const row = await exportFindRow({ lat: 51.506377, lon: 0.078658, depthCm: 14 });

  expect(row).toMatchObject({
    title: 'Hammered penny',
    grid_reference: 'TQ 44358 80653',
    found_local: '2027-01-02 09:00:00',
    depth_cm: '14',
  });
});

test('keeps a negative longitude numeric', async () => {
  expect((await exportFindRow({ lon: -1.3925 })).longitude).toBe('-1.3925');
});

test('keeps commas, quotes, line breaks and accents in a cell', async () => {
  const notes = 'Æthelred, "long cross"\nsecond line 🪙';

  expect((await exportFindRow({ notes })).notes).toBe(notes);
});

test.each(['=1+1', '+44 1234', '-5 cm', '@SUM(A1)', '=1+1\nsecond line'])(
  'marks %j as text for a spreadsheet',
  async (notes) => {
    expect((await exportFindRow({ notes })).notes).toBe(`'${notes}`);
  },
);

test('gives the photos of two finds with one number their own paths', async () => {
  const app = await createTestApp();
  await createFindWithPhoto(app, 'first', { findNumber: 7 });
  await createFindWithPhoto(app, 'second', { findNumber: 7 });

  const rows = await (await exportAndOpen(app)).readCsv();

  expect(rows.map(({ photos }) => photos)).toEqual([
    'photos/find-7-1.jpg',
    'photos/find-7-1_2.jpg',
  ]);
});

test('writes a hunt’s finds and flags as waypoints', async () => {
  const app = await createTestApp();
  const hunt = await insertHunt(app);
  await app.account.findService.createFind(buildFindInput({ huntId: hunt.id }));
  await app.account.flagService.createFlag(hunt.id, buildFix(app, { lat: 52, lon: -1 }));

  const features = await (await exportAndOpen(app)).readGpxFeatures();

  expect(features).toMatchObject([
    { properties: { name: 'Hammered penny' }, geometry: { coordinates: [-1.3925, 51.972] } },
    { properties: { name: 'Flag' }, geometry: { coordinates: [-1, 52] } },
  ]);
});

test('starts a new track segment after a pause', async () => {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 50 });
  await app.recordingService.pauseHunt();
  app.adapters.clock.advanceBy(600_000);
  await app.recordingService.resumeHunt();
  await walkNorth(app, { distanceM: 50, eastM: 500 });
  await app.recordingService.endHunt();

  const [{ geometry }] = await (await exportAndOpen(app)).readGpxFeatures();

  const startLongitudes = geometry.coordinates.map(([[lon]]) => lon.toFixed(4));
  expect(startLongitudes).toEqual(['-1.3925', '-1.3852']);
});

test('keeps markup in a title as text, without control characters', async () => {
  const app = await createTestApp();
  const { id: huntId } = await insertHunt(app);
  await app.account.findService.createFind(buildFindInput({ huntId, title: '<b>W\u0007 & M 🪙' }));

  const [{ properties }] = await (await exportAndOpen(app)).readGpxFeatures();

  expect(properties.name).toBe('<b>W & M 🪙');
});

test('gives each hunt a distinct file name that is valid on every system', async () => {
  const app = await createTestApp();
  await insertHunt(app, { siteName: '../Top: field?' });
  await insertHunt(app, { siteName: 'top field' });

  expect((await exportAndOpen(app)).listPaths('hunts/')).toEqual([
    'hunts/2027-01-02 Top field.gpx',
    'hunts/2027-01-02 top field_2.gpx',
  ]);
});
