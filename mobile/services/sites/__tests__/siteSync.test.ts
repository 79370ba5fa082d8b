import { getSiteIndex } from '@furrow/core';
import { expect, test } from 'vitest';

import {
  disconnectPhone,
  reconnectPhone,
  setUpSyncServer,
  syncPhones,
} from '../../../test-utils/syncedApps';

const { signInPhone } = await setUpSyncServer();

/** Runs `edit` while two phones of one account are offline. Resolves to each phone's sites. */
async function editOffline(edit) {
  const first = await signInPhone();
  const { id: northId } = await first.account.siteService.findOrCreateSite('North');
  const { id: southId } = await first.account.siteService.findOrCreateSite('South');
  await syncPhones(first);
  const phones = [first, await signInPhone(first.email)];
  for (const phone of phones) await disconnectPhone(phone);

  await edit(
    phones.map(({ account }) => account.siteService),
    northId,
    southId,
  );

  for (const phone of phones) await reconnectPhone(phone);
  await syncPhones(...phones, first);
  return phones.map(({ account }) => getSiteIndex(account.stores.site.getState().getAll()).sites);
}

test('keeps one site when two phones merge in opposite directions', async () => {
  const [firstSites, secondSites] = await editOffline(async ([first, second], northId, southId) => {
    await first.mergeSites(northId, southId);
    await second.mergeSites(southId, northId);
  });

  expect(firstSites).toHaveLength(1);
  expect(secondSites).toEqual(firstSites);
});

test('keeps a site that is merged into one that another phone deletes', async () => {
  const [sites] = await editOffline(async ([first, second], northId, southId) => {
    await first.mergeSites(northId, southId);
    await second.deleteSite(southId);
  });

  expect(sites.map(({ name }) => name)).toEqual(['North']);
});

test('keeps one site, with its notes, when two phones create the same name', async () => {
  const [sites] = await editOffline(async ([first, second]) => {
    await first.findOrCreateSite('East', { notes: 'Sheep' });
    await second.findOrCreateSite('East');
  });

  expect(sites.filter(({ name }) => name === 'East')).toMatchObject([{ notes: 'Sheep' }]);
});
