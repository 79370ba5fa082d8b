import { beforeEach, expect, test } from 'vitest';

import { createTestApp } from '../../../test-utils/createTestApp';
import { finishHunts } from '../../../test-utils/finishHunts';
import {
  disconnectPhone,
  reconnectPhone,
  restartPhone,
  setUpSyncServer,
  syncPhones,
} from '../../../test-utils/syncedApps';
import { openContributionIdRegistry } from '../contributionIdRegistry';

const { server, signInPhone } = await setUpSyncServer();
const { pool } = server.dependencies;

beforeEach(() => pool.query('DELETE FROM contributions'));

async function expectRowCount(expectedCount) {
  const countRows = async () => (await pool.query('SELECT FROM contributions')).rowCount;
  await expect.poll(countRows, { timeout: 20_000 }).toBe(expectedCount);
}

async function signInContributor() {
  const phone = await signInPhone();
  await phone.account.contributionService.grantConsent();
  await syncPhones(phone);
  return phone;
}

async function contributeAndDisconnect(phone) {
  await finishHunts(phone);
  await expectRowCount(1);
  await disconnectPhone(phone);
}

test.each([
  ['withdrawal', ({ account }) => account.contributionService.withdrawConsent()],
  ['deletion', ({ services }) => services.authService.deleteAccount()],
])('a %s on a new phone deletes the contributions of a lost one', async (_name, runAction) => {
  const lostPhone = await signInContributor();
  await contributeAndDisconnect(lostPhone);

  await runAction(await signInPhone(lostPhone.email));

  await expectRowCount(0);
});

test('withdraws the contributions of two phones that created secrets concurrently', async () => {
  const firstPhone = await signInContributor();
  const phones = [firstPhone, await signInPhone(firstPhone.email)];
  for (const phone of phones) await disconnectPhone(phone);
  for (const phone of phones) await finishHunts(phone);
  for (const phone of phones) await reconnectPhone(phone);
  await expectRowCount(2);
  for (const phone of phones) await disconnectPhone(phone);

  await (await signInPhone(firstPhone.email)).account.contributionService.withdrawConsent();

  await expectRowCount(0);
});

test('applies an offline withdrawal to a secret that arrives later', async () => {
  const lostPhone = await signInContributor();
  const phone = await signInPhone(lostPhone.email);
  await disconnectPhone(phone);
  await phone.account.contributionService.withdrawConsent();
  await contributeAndDisconnect(lostPhone);

  await reconnectPhone(phone);

  await expectRowCount(0);
});

test('keeps the rows of a later consent when a new phone repeats a withdrawal', async () => {
  const phone = await signInContributor();
  await phone.account.contributionService.withdrawConsent();
  await phone.account.contributionService.grantConsent();
  await contributeAndDisconnect(phone);

  const { withdrawalQueue } = (await restartPhone(await signInPhone(phone.email))).services;

  await expect
    .poll(() => withdrawalQueue.store.getState().queuedIds, { timeout: 20_000 })
    .toEqual([]);
  await expectRowCount(1);
});

test('withdraws a format 1 contribution, whose id is random', async () => {
  const phone = await signInContributor();
  const id = crypto.randomUUID();
  await pool.query("INSERT INTO contributions VALUES ($1, 52.6, 1.3, '2026-09', 60, 100, 1, 0)", [
    id,
  ]);
  await phone.adapters.keyValueStore.setItem(
    `users/${phone.account.userId}/contributions`,
    JSON.stringify({ withdrawalCount: 0, queuedContributions: [], sentIds: [id] }),
  );

  await (await restartPhone(phone)).account.contributionService.withdrawConsent();

  await expectRowCount(0);
});

test('lists every reserved id when one secret is exhausted', async () => {
  const { account, services } = await createTestApp();
  const registry = await openContributionIdRegistry({ ...account, ...services });
  const reservedIds = new Set();

  for (let index = 0; index < 101; index += 1) reservedIds.add(await registry.reserveId());

  expect(registry.listCurrentIds().filter((id) => reservedIds.has(id))).toHaveLength(101);
});
