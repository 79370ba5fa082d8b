import { describe, expect, test } from 'vitest';

import { buildKml, buildPolygon } from '../../../../core/import/__tests__/importFixtures';
import { buildPickedFile } from '../../../../dev/fakes/FakeFilePicker';
import { createTestApp, restartTestApp } from '../../../test-utils/createTestApp';
import { readSiteIndex } from '../../sites/siteEdits';
import { buildGpx, countRecords, importContents, listRecords } from './importSteps';

const FILES = {
  sheet: `Item,Date,Field,Lat,Lon
Groat,2021-05-14,Top Field,52.0003,-1
Bell,2021-05-14,Top Field,,
Key,2021-05-14 10:01,,,`,
  tracks: buildGpx().replace(/<wpt.*<\/wpt>/, ''),
  outlines: buildKml(`<name>top field</name>${buildPolygon()}`),
};
const ORDERS = [
  ['sheet', 'tracks', 'outlines'],
  ['sheet', 'outlines', 'tracks'],
  ['tracks', 'sheet', 'outlines'],
  ['tracks', 'outlines', 'sheet'],
  ['outlines', 'sheet', 'tracks'],
  ['outlines', 'tracks', 'sheet'],
];

async function importFiles(...fileNames) {
  const app = await createTestApp();
  const importIds = {};
  for (const name of fileNames) importIds[name] = await importContents(app, FILES[name]);
  const undoImport = (name) => app.account.importService.undoImport(importIds[name]);
  return { ...app, undoImport };
}

function listPayloads(app) {
  return ['site', 'hunt', 'find']
    .flatMap((entity) => listRecords(app, entity))
    .map(({ updatedAt: _updatedAt, ...payload }) => payload)
    .sort((first, second) => first.id.localeCompare(second.id));
}

test.each(ORDERS)('links every record after importing %s, %s and %s', async (...fileNames) => {
  const app = await importFiles(...fileNames);

  const { sites, resolveSite } = readSiteIndex(app.account.stores);
  const [hunt] = listRecords(app, 'hunt');
  const finds = listRecords(app, 'find');
  expect(sites).toMatchObject([{ boundary: { type: 'Polygon' } }]);
  expect(finds.map(({ huntId }) => huntId)).toEqual([hunt.id, hunt.id, hunt.id]);
  expect([hunt, ...finds].map(({ siteId }) => resolveSite(siteId))).toEqual(
    Array(4).fill(sites[0]),
  );
});

test.each([
  ['sheet', 'tracks'],
  ['tracks', 'sheet'],
])('gives a hunt the site of its finds after importing %s and %s', async (...fileNames) => {
  const app = await importFiles(...fileNames);

  const [{ id: siteId }] = listRecords(app, 'site');
  expect(listRecords(app, 'hunt')).toMatchObject([{ siteId, siteName: 'Top Field' }]);
});

test.each([
  ['elsewhere on its day', 'Groat,2021-05-14,53,-1'],
  ['an hour after it', 'Groat,2021-05-14 11:05,52,-1'],
  ['without a date', 'Bell,2021-05-14,53,-1\nGroat,,52,-1'],
])('leaves an earlier find %s out of a hunt', async (_, rows) => {
  const app = await createTestApp();
  await importContents(app, `Item,Date,Lat,Lon\n${rows}`);

  await importContents(app, FILES.tracks);

  expect(listRecords(app, 'find').filter(({ huntId }) => huntId)).toEqual([]);
});

describe('undo', () => {
  test.each(ORDERS)('restores %s and %s when it removes %s', async (first, second, third) => {
    const firstLaunch = await importFiles(first, second);
    const expectedPayloads = listPayloads(firstLaunch);
    const importId = await importContents(firstLaunch, FILES[third]);
    const app = await restartTestApp(firstLaunch);

    await app.account.importService.undoImport(importId);

    expect(listPayloads(app)).toEqual(expectedPayloads);
  });

  test.each([
    ['sheet', 'tracks'],
    ['tracks', 'sheet'],
    ['tracks', 'outlines'],
    ['outlines', 'tracks'],
    ['sheet', 'outlines'],
  ])('leaves no record when it removes %s and then the later %s', async (...fileNames) => {
    const app = await importFiles(...fileNames);

    for (const name of fileNames) await app.undoImport(name);

    expect(countRecords(app)).toBe(0);
  });

  test('leaves a hunt inside its outline when it removes the sheet that named the site', async () => {
    const app = await importFiles('sheet', 'tracks', 'outlines');

    await app.undoImport('sheet');

    const [{ id: siteId }] = listRecords(app, 'site');
    expect(listRecords(app, 'hunt')).toMatchObject([{ siteId }]);
  });

  test('keeps a hunt that the user moved to another site', async () => {
    const app = await importFiles('sheet', 'tracks');
    const { siteService } = app.account;
    const { id: siteId } = await siteService.findOrCreateSite('Mill Ground');
    app.adapters.clock.advanceBy(60_000);
    await siteService.setHuntSite(listRecords(app, 'hunt')[0].id, siteId);

    await app.undoImport('tracks');

    expect(listRecords(app, 'hunt')).toMatchObject([{ siteId }]);
  });
});

test('unlinks the earlier finds after a cancellation halfway through linking', async () => {
  const app = await createTestApp();
  await importContents(app, `${FILES.sheet}${'\nButton,2021-05-14,Top Field,52,-1'.repeat(150)}`);
  const expectedPayloads = listPayloads(app);
  const controller = new AbortController();
  const onProgress = () =>
    listRecords(app, 'find').some(({ huntId }) => huntId) && controller.abort();

  const result = importContents(app, FILES.tracks, { signal: controller.signal, onProgress });

  await expect(result).rejects.toThrow();
  expect(listPayloads(app)).toEqual(expectedPayloads);
});

test('imports a hunt whose find was deleted after the preview', async () => {
  const app = await importFiles('sheet');
  const { importService, repository } = app.account;
  const source = await importService.readFile(buildPickedFile('tracks', FILES.tracks));
  const plan = await importService.planImport(source, {});
  await repository.deleteRecord('find', listRecords(app, 'find')[0].id);

  await importService.saveImport({ fileName: 'tracks', source, plan });

  expect(listRecords(app, 'hunt')).toHaveLength(1);
});
