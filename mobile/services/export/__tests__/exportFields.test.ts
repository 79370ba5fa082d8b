import { SITE_DEFAULTS } from '@furrow/core';
import JSZip from 'jszip';
import { expect, test } from 'vitest';

import { insertHunt } from '../../../test-utils/buildFinishedHunt';
import { createTestApp } from '../../../test-utils/createTestApp';
import { createFindWithPhoto, exportAndOpen } from '../../../test-utils/exportedArchive';

async function exportFind(changes, app) {
  app ??= await createTestApp();
  const find = await createFindWithPhoto(app, 'pixels', changes);
  await app.account.repository.updateRecord('find', find.id, changes);
  return exportAndOpen(app);
}

test('writes the details and the report of a find', async () => {
  const { readCsv } = await exportFind({
    findNumber: 12,
    findNumberSuffix: 'b',
    material: 'silver',
    quantity: 3,
    detectorReading: '82',
    reportStatus: 'reported',
    reportReference: '2027 T12',
  });

  expect(await readCsv()).toMatchObject([
    {
      find_number: '12b',
      material: 'silver',
      quantity: '3',
      target_id: '82',
      report_status: 'reported',
      report_reference: '2027 T12',
      photos: 'photos/find-12b-1.jpg',
    },
  ]);
});

test('names the photo of an unnumbered find by its id', async () => {
  const { listPaths } = await exportFind({ findNumber: null });

  expect(listPaths('photos/')).toEqual([
    expect.stringMatching(/^photos\/find-unnumbered-\w{8}-1.jpg$/),
  ]);
});

test('writes the site of a find without a hunt', async () => {
  const app = await createTestApp();
  const site = await app.account.repository.insertRecord('site', crypto.randomUUID(), {
    ...SITE_DEFAULTS,
    name: 'Long Meadow',
  });

  const { readCsv, readJson } = await exportFind({ siteId: site.id }, app);

  expect(await readCsv()).toMatchObject([{ site: 'Long Meadow' }]);
  expect((await readJson()).records.site).toEqual([site]);
});

test("writes a find's corrected site in place of its hunt's", async () => {
  const app = await createTestApp();
  const hunt = await insertHunt(app);
  const site = await app.account.siteService.findOrCreateSite('Top Field');

  const { readCsv } = await exportFind({ huntId: hunt.id, siteId: site.id }, app);

  expect(await readCsv()).toMatchObject([{ site: 'Top Field' }]);
});

test('writes the site that replaced a merged one', async () => {
  const app = await createTestApp();
  const { siteService } = app.account;
  const source = await siteService.findOrCreateSite('Top Field');
  await siteService.mergeSites(source.id, (await siteService.findOrCreateSite('Home Farm')).id);

  const { readCsv } = await exportFind({ siteId: source.id }, app);

  expect(await readCsv()).toMatchObject([{ site: 'Home Farm' }]);
});

test('writes the current reporting status to both finds.csv and records.json', async () => {
  const { readCsv, readJson } = await exportFind({ complianceStatus: 'possibly_reportable' });

  expect(await readCsv()).toMatchObject([{ possibly_reportable: '' }]);
  expect((await readJson()).records.find).toMatchObject([{ complianceStatus: 'none' }]);
});

test('marks entries as Unix files, whose names Info-ZIP reads as UTF-8', async () => {
  const app = await createTestApp();
  const { archive } = await exportAndOpen(app);

  const zip = await JSZip.loadAsync(
    Buffer.concat(app.adapters.fileStore.temporaryChunksByUri.get(archive.file.uri)),
  );

  expect(zip.file('finds.csv').unixPermissions).toBe(0o100644);
});
