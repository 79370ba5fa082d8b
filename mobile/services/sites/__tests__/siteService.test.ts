import { getSiteIndex, offsetPosition } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { insertHunt } from '../../../test-utils/buildFinishedHunt';
import { createTestApp } from '../../../test-utils/createTestApp';
import { GRANTED, insertPermission } from '../../../test-utils/insertPermission';
import { FIELD_ORIGIN } from '../../../test-utils/walking';

/** An app with the site Long Meadow, and one hunt with one find on it. */
async function createSiteApp() {
  const app = await createTestApp();
  const { findService, repository, siteService, stores } = app.account;
  const site = await siteService.findOrCreateSite('Long Meadow');
  const hunt = await insertHunt(app, { siteId: site.id, detectorDescription: 'Deep program' });
  const { siteId: _siteId, ...findInput } = buildFindInput({ huntId: hunt.id });
  const find = await findService.createFind(findInput);
  const listNames = () =>
    getSiteIndex(stores.site.getState().getAll()).sites.map(({ name }) => name);
  return { app, siteService, site, hunt, find, listNames, getRecord: repository.getRecord };
}

describe('findOrCreateSite', () => {
  test('ignores case and spaces', async () => {
    const { siteService, site } = await createSiteApp();

    expect(await siteService.findOrCreateSite(' longmeadow')).toEqual(site);
  });

  test('creates one site for two concurrent calls', async () => {
    const { siteService, listNames } = await createSiteApp();

    await Promise.all(
      ['Top  Field', 'top field'].map((name) => siteService.findOrCreateSite(name)),
    );

    expect(listNames()).toEqual(['Long Meadow', 'Top Field']);
  });

  test('reuses the name of a deleted site', async () => {
    const { siteService, site, listNames } = await createSiteApp();
    await siteService.deleteSite(site.id);

    await siteService.findOrCreateSite('Long Meadow');

    expect(listNames()).toEqual(['Long Meadow']);
  });

  test('reuses the former name of a renamed site', async () => {
    const { siteService, site, listNames } = await createSiteApp();
    await siteService.updateSite(site.id, { name: 'Top Field' });

    await siteService.findOrCreateSite('Long Meadow');

    expect(listNames()).toEqual(['Top Field', 'Long Meadow']);
  });

  test('rejects a blank name', async () => {
    const { siteService } = await createSiteApp();

    await expect(siteService.findOrCreateSite(' ')).rejects.toThrow('name is blank');
  });
});

test('renames only the hunts that are named after the site', async () => {
  const { app, siteService, site, hunt, getRecord } = await createSiteApp();
  const rally = await insertHunt(app, { siteId: site.id, siteName: 'Club rally' });

  await siteService.updateSite(site.id, { name: 'Top Field' });

  const names = [hunt, rally].map(({ id }) => getRecord('hunt', id).siteName);
  expect(names).toEqual(['Top Field', 'Club rally']);
});

test('keeps the site of a find whose hunt is deleted', async () => {
  const { app, site, hunt, find, getRecord } = await createSiteApp();

  await app.account.huntService.deleteHunt(hunt.id);

  expect(getRecord('find', find.id).siteId).toBe(site.id);
});

describe('mergeSites', () => {
  async function createMergedApp() {
    const siteApp = await createSiteApp();
    const { siteService, site } = siteApp;
    await siteService.updateSite(site.id, { notes: 'Wet' });
    const target = await siteService.findOrCreateSite('Top Field', { notes: 'Sheep' });
    return { ...siteApp, target, undoMerge: await siteService.mergeSites(site.id, target.id) };
  }

  test('keeps the notes of both sites', async () => {
    const { siteService, site } = await createMergedApp();

    expect(siteService.getSite(site.id)).toMatchObject({
      name: 'Top Field',
      notes: 'Sheep\n\nWet',
    });
  });

  test('can be undone', async () => {
    const { siteService, hunt, target, undoMerge, getRecord } = await createMergedApp();

    await undoMerge();

    expect(siteService.getSite(hunt.siteId).name).toBe('Long Meadow');
    expect(siteService.getSite(target.id).notes).toBe('Sheep');
    expect(getRecord('hunt', hunt.id).siteName).toBe('Long Meadow');
  });

  test('deletes the merged site with its target', async () => {
    const { siteService, target, listNames } = await createMergedApp();

    await siteService.deleteSite(target.id);

    expect(listNames()).toEqual([]);
  });
});

describe('setHuntSite', () => {
  test('moves and renames the hunt, and moves its find', async () => {
    const { siteService, hunt, find, getRecord } = await createSiteApp();
    const { id: siteId } = await siteService.findOrCreateSite('Top Field');

    await siteService.setHuntSite(hunt.id, siteId);

    expect(getRecord('hunt', hunt.id)).toMatchObject({ siteId, siteName: 'Top Field' });
    expect(getRecord('find', find.id).siteId).toBe(siteId);
  });

  test('leaves a find that has another site than its hunt', async () => {
    const { app, siteService, hunt, find, getRecord } = await createSiteApp();
    const { id: siteId } = await siteService.findOrCreateSite('Top Field');
    await app.account.repository.updateRecord('find', find.id, { siteId });

    await siteService.setHuntSite(hunt.id, null);

    expect(getRecord('find', find.id).siteId).toBe(siteId);
  });
});

describe('a new hunt', () => {
  test('gives its site the boundary of its permission', async () => {
    const { app, siteService } = await createSiteApp();
    const permission = await insertPermission(app, GRANTED);

    const { id } = await siteService.prepareHuntSite('Top Field', permission, FIELD_ORIGIN);

    expect(siteService.getSite(id).boundary).toEqual(permission.boundary);
  });

  test('does not give another site the permission of the site at the position', async () => {
    const { app, siteService, site } = await createSiteApp();
    const permission = await insertPermission(app, GRANTED);
    await siteService.linkPermission(site.id, permission, null);

    const { id } = await siteService.prepareHuntSite('Top Field', permission, FIELD_ORIGIN);

    expect(siteService.getSite(id)).toMatchObject({ boundary: null, permissionId: null });
  });

  test('defaults to the site at the position, its permission and the last detector', async () => {
    const { app, siteService, site } = await createSiteApp();
    const permission = await insertPermission(app, GRANTED);
    await siteService.linkPermission(site.id, permission, null);

    expect(siteService.getHuntDefaults(FIELD_ORIGIN)).toEqual({
      siteId: site.id,
      siteName: 'Long Meadow',
      permissionId: permission.id,
      detectorDescription: 'Deep program',
    });
  });
});

test("offers the farm's permission at the gate of a site that has none linked", async () => {
  const { app, siteService, site } = await createSiteApp();
  const { id: permissionId, boundary } = await insertPermission(app, GRANTED);
  await siteService.saveBoundary(site.id, boundary);

  const defaults = siteService.getHuntDefaults(
    offsetPosition(FIELD_ORIGIN, { eastM: 0, northM: -55 }),
  );

  expect(defaults).toMatchObject({ siteId: site.id, permissionId });
});
