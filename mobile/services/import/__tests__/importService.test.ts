import { expect, test } from 'vitest';

import { createTestApp, restartTestApp } from '../../../test-utils/createTestApp';
import { ImportCancelledError } from '../importService';
import { buildGpx, countRecords, importContents, listRecords } from './importSteps';

test('saves a track as a finished hunt with its figures and its find', async () => {
  const app = await createTestApp();

  await importContents(app, buildGpx());

  const [hunt] = listRecords(app, 'hunt');
  expect(hunt).toMatchObject({
    status: 'finished',
    endedAt: '2021-05-14T10:02:30.000Z',
    distanceM: expect.closeTo(100, -1),
  });
  expect(listRecords(app, 'find')).toMatchObject([{ huntId: hunt.id }]);
});

test('numbers the finds without a number by date, after the highest of the sheet', async () => {
  const app = await createTestApp();

  await importContents(
    app,
    'No,Item,Date\n,Bell,2021-01-01\n40,Groat,2022-01-01\n,Key,2020-01-01\n,Ring pull,',
  );

  const numbers = Object.fromEntries(
    listRecords(app, 'find').map((find) => [find.title, find.findNumber]),
  );
  expect(numbers).toEqual({ Groat: 40, Key: 41, Bell: 42, 'Ring pull': null });
});

test('continues the numbering of an imported sheet', async () => {
  const app = await createTestApp();

  await importContents(app, 'No,Item\n412,Groat');

  expect(await app.account.findNumberCounter.reserveFindNumber()).toBe(413);
});

test('adds nothing when a file is imported again', async () => {
  const app = await createTestApp();
  await importContents(app, buildGpx());

  await importContents(app, buildGpx());

  expect(countRecords(app)).toBe(2);
});

test('leaves no record after a cancellation halfway', async () => {
  const app = await createTestApp();
  const controller = new AbortController();
  const onProgress = () => countRecords(app) > 0 && controller.abort();

  const result = importContents(app, buildGpx([14, 15]), { signal: controller.signal, onProgress });

  await expect(result).rejects.toThrow(ImportCancelledError);
  expect(countRecords(app)).toBe(0);
});

test('undoes only the chosen import, also after a relaunch', async () => {
  const firstLaunch = await createTestApp();
  const importId = await importContents(firstLaunch, buildGpx());
  await importContents(firstLaunch, 'Item\nGroat');
  const app = await restartTestApp(firstLaunch);

  await app.account.importService.undoImport(importId);

  expect([...listRecords(app, 'hunt'), ...listRecords(app, 'find')]).toMatchObject([
    { title: 'Groat' },
  ]);
});

test('keeps an edited find and its site on undo', async () => {
  const app = await createTestApp();
  const importId = await importContents(app, 'Item,Field\nGroat,Top Field\nBell,Mill Ground');
  await app.account.findService.updateFind(listRecords(app, 'find')[0].id, { depthCm: 12 });

  const keptCount = await app.account.importService.undoImport(importId);

  expect([...listRecords(app, 'find'), ...listRecords(app, 'site')]).toMatchObject([
    { title: 'Groat' },
    { name: 'Top Field' },
  ]);
  expect(keptCount).toBe(2);
});

test('keeps a find with an added photo on undo', async () => {
  const app = await createTestApp();
  const importId = await importContents(app, 'Item\nGroat');
  const photoKeys = [`photo-${crypto.randomUUID()}.jpg`];
  await app.account.repository.updateRecord('find', listRecords(app, 'find')[0].id, { photoKeys });

  await app.account.importService.undoImport(importId);

  expect(countRecords(app)).toBe(1);
});

test('removes the finds on undo after a change of region', async () => {
  const app = await createTestApp();
  await app.account.complianceService.setCurrentRegion('ireland');
  const importId = await importContents(app, 'Item\nGroat');
  await app.account.complianceService.setCurrentRegion('norway');

  await app.account.importService.undoImport(importId);

  expect(countRecords(app)).toBe(0);
});

test('removes a hunt on undo after its site was merged', async () => {
  const app = await createTestApp();
  const { importService, siteService } = app.account;
  const source = await siteService.findOrCreateSite('Top Field');
  const target = await siteService.findOrCreateSite('Home Farm');
  const gpx = buildGpx().replace('<trk>', '<trk><name>Top Field</name>');
  const importId = await importContents(app, gpx);
  await siteService.mergeSites(source.id, target.id);

  await importService.undoImport(importId);

  expect(listRecords(app, 'hunt')).toEqual([]);
});

test('imports a file again after its undo', async () => {
  const app = await createTestApp();
  await app.account.importService.undoImport(await importContents(app, buildGpx()));

  await importContents(app, buildGpx());

  expect(countRecords(app)).toBe(2);
});
