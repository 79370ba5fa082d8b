import { expect, test } from 'vitest';

import { buildRectangle } from '../../../../core/permissions/__tests__/permissionFixtures';
import { createTestApp } from '../../../test-utils/createTestApp';
import { GRANTED, insertPermission } from '../../../test-utils/insertPermission';
import { buildGpx, importContents, listRecords } from '../../import/__tests__/importSteps';

const BOUNDARY = buildRectangle(200, 200, { lat: 51.9995, lon: -1.001 });

/** An app with an empty site, and a hunt and its find inside `BOUNDARY` that have no site. */
async function createImportedApp() {
  const app = await createTestApp();
  await importContents(app, buildGpx());
  const { siteService } = app.account;
  const site = await siteService.findOrCreateSite('Top Field');
  const listSiteIds = () => ['hunt', 'find'].map((entity) => listRecords(app, entity)[0].siteId);
  return { app, siteService, site, listSiteIds };
}

test('gives a site the hunts and finds inside its new boundary', async () => {
  const { siteService, site, listSiteIds } = await createImportedApp();

  await siteService.saveBoundary(site.id, BOUNDARY);

  expect(listSiteIds()).toEqual([site.id, site.id]);
});

test('undoes those links', async () => {
  const { siteService, site, listSiteIds } = await createImportedApp();
  const { undoLinks } = await siteService.saveBoundary(site.id, BOUNDARY);

  await undoLinks();

  expect(listSiteIds()).toEqual([null, null]);
});

test('leaves the records of another site there', async () => {
  const { siteService, site, listSiteIds } = await createImportedApp();
  await siteService.saveBoundary(site.id, BOUNDARY);
  const otherSite = await siteService.findOrCreateSite('Home Farm');

  await siteService.saveBoundary(otherSite.id, BOUNDARY);

  expect(listSiteIds()).toEqual([site.id, site.id]);
});

test('gives a site the records inside the boundary that it takes from a permission', async () => {
  const { app, siteService, site, listSiteIds } = await createImportedApp();
  const permission = await insertPermission(app, { ...GRANTED, boundary: BOUNDARY });

  await siteService.prepareHuntSite('Top Field', permission, { lat: 52, lon: -1 });

  await expect.poll(listSiteIds).toEqual([site.id, site.id]);
});
