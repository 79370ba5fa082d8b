import { MS_PER_DAY } from '@furrow/core';
import { expect, test } from 'vitest';

import { getFinds } from '../../../test-utils/findDrafts';
import { setProState } from '../../../test-utils/setProState';
import {
  captureRequests,
  disconnectPhone,
  logFind,
  restartPhone,
  setUpSyncServer,
  syncPhones,
} from '../../../test-utils/syncedApps';

const { signInPhone } = await setUpSyncServer();
const OLD_COIN = { category: 'coin', estAge: '400 years' };

async function signInWithRules() {
  const phone = await signInPhone();
  await expect
    .poll(phone.account.complianceService.store.getState, { timeout: 10_000 })
    .toEqual({ regions: expect.any(Array), isLoading: false });
  return phone;
}

/** Offline, so that no pull replaces the Pro state. */
async function createOfflinePhone({ region = 'england-wales', proState = 'active' } = {}) {
  const phone = await signInWithRules();
  await disconnectPhone(phone);
  await phone.account.preferencesService.updatePreferences({ region });
  await setProState(phone, proState);
  return phone;
}

test.each([
  ['an old coin', OLD_COIN, 'possibly_reportable'],
  ['an undated relic', { category: 'relic' }, 'possibly_reportable'],
  ['a modern coin', { estAge: '1971' }, 'not_reportable'],
  ['trash', { category: 'trash' }, 'none'],
  ['an incomplete quick find', { category: 'other', needsCompletion: true }, 'none'],
])('stores the status of %s', async (_description, fields, expectedStatus) => {
  const phone = await createOfflinePhone();

  const find = await logFind(phone, fields);

  expect(find.complianceStatus).toBe(expectedStatus);
});

test.each([
  [{ proState: 'lapsed' }, 'locked'],
  [{ region: null }, 'regionRequired'],
  [{ region: 'other' }, 'regionUnsupported'],
])('with %o, skips the check as %s', async (options, reason) => {
  const phone = await createOfflinePhone(options);

  const find = await logFind(phone, OLD_COIN);

  expect(phone.account.complianceService.checkFind(find)).toEqual({ status: 'none', reason });
});

test('checks a find again when its age is edited', async () => {
  const phone = await createOfflinePhone();
  const { id } = await logFind(phone, OLD_COIN);

  const find = await phone.account.findService.updateFind(id, { estAge: '1971' });

  expect(find.complianceStatus).toBe('not_reportable');
});

test('checks a quick find when it is completed', async () => {
  const phone = await createOfflinePhone();
  const { id } = await logFind(phone, { category: 'other', needsCompletion: true });

  const find = await phone.account.findService.updateFind(id, { category: 'coin' });

  expect(find.complianceStatus).toBe('possibly_reportable');
});

test('stores the result of a find that was saved before the region was chosen', async () => {
  const phone = await createOfflinePhone({ region: null });
  const { id } = await logFind(phone, OLD_COIN);

  await phone.account.findService.updateFind(id, { region: 'sweden' });

  expect(getFinds(phone)).toMatchObject([{ complianceStatus: 'possibly_reportable' }]);
});

test('keeps the rules across a restart without a network', async () => {
  const phone = await restartPhone(await createOfflinePhone());
  await phone.account.complianceService.refreshRules();

  const find = await logFind(phone, OLD_COIN);

  expect(find.complianceStatus).toBe('possibly_reportable');
});

test('downloads the rules again only at the first sync after a day', async () => {
  const phone = await signInWithRules();
  const requests = captureRequests(phone);

  await syncPhones(phone);
  phone.adapters.clock.advanceBy(MS_PER_DAY);
  await syncPhones(phone);

  await expect
    .poll(() => requests.map(({ path }) => path))
    .toEqual(['/sync/pull', '/sync/pull', '/compliance/rules']);
});
