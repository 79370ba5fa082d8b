import { SITE_DEFAULTS } from '@furrow/core';
import { expect, test, vi } from 'vitest';

import { createTestApp } from '../../../test-utils/createTestApp';
import { buildFix } from '../../../test-utils/walking';

async function createSite({ account, adapters }) {
  const payload = { ...SITE_DEFAULTS, name: 'Long Meadow' };
  const site = await account.repository.insertRecord('site', adapters.device.createUuid(), payload);
  return site.id;
}

/** Records a hunt with one flag, and returns the flag. */
async function flagOnVisit(app, { siteId = null, northM = 0, ...details } = {}) {
  const { flagService, recordingService, repository } = app.account;
  app.adapters.clock.advanceBy(60_000);
  const hunt = await recordingService.startHunt();
  await repository.updateRecord('hunt', hunt.id, { siteId });
  const flag = await flagService.createFlag(hunt.id, buildFix(app, { northM }), details);
  await recordingService.endHunt();
  return flag;
}

test('continues from the open flags of an earlier visit to the site', async () => {
  const app = await createTestApp();
  const siteId = await createSite(app);
  await flagOnVisit(app, { siteId });

  const flag = await flagOnVisit(app, { siteId, northM: 2000 });

  expect(flag).toMatchObject({ siteId, flagNumber: 2 });
});

test.each([
  ['continues from a nearby open flag without a site', 100, 2],
  ['starts at 1 far from every open flag', 5000, 1],
])('%s', async (_description, northM, expectedNumber) => {
  const app = await createTestApp();
  await flagOnVisit(app);

  const flag = await flagOnVisit(app, { northM });

  expect(flag.flagNumber).toBe(expectedNumber);
});

test('gives concurrent flags different numbers', async () => {
  const app = await createTestApp();

  const flags = await Promise.all([0, 1].map(() => app.account.flagService.createFlag(null, null)));

  expect(flags.map(({ flagNumber }) => flagNumber)).toEqual([1, 2]);
});

test.each([
  ['keeps a requested number that is free', 7, 7],
  ['replaces a requested number that is in use', 1, 2],
])('%s', async (_description, flagNumber, expectedNumber) => {
  const app = await createTestApp();
  await flagOnVisit(app);

  const flag = await flagOnVisit(app, { flagNumber });

  expect(flag.flagNumber).toBe(expectedNumber);
});

test('renumbers a reopened flag whose number was reused', async () => {
  const app = await createTestApp();
  const { id } = await flagOnVisit(app);
  await app.account.flagService.closeFlag(id, 'nothing');
  const laterFlag = await flagOnVisit(app);

  const reopenedFlag = await app.account.flagService.reopenFlag(id);

  expect([laterFlag.flagNumber, reopenedFlag.flagNumber]).toEqual([1, 2]);
});

test('renumbers the newer flag when a merge of sites repeats a number', async () => {
  const app = await createTestApp();
  const { repository } = app.account;
  const olderFlag = await flagOnVisit(app, { siteId: await createSite(app) });
  const newerFlag = await flagOnVisit(app, { siteId: await createSite(app), northM: 2000 });

  await repository.updateRecord('site', olderFlag.siteId, { mergedIntoId: newerFlag.siteId });

  await vi.waitFor(() =>
    expect(
      [olderFlag, newerFlag].map(({ id }) => repository.getRecord('flag', id).flagNumber),
    ).toEqual([1, 2]),
  );
});
