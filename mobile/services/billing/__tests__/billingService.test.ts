import { getProState } from '@furrow/core';
import { expect, test, vi } from 'vitest';

import { setProState } from '../../../../dev/server/setProState';
import { getFinds } from '../../../test-utils/findDrafts';
import {
  disconnectPhone,
  dropConnections,
  logFind,
  restartPhone,
  setUpSyncServer,
  syncPhones,
} from '../../../test-utils/syncedApps';

const { server, signInPhone } = await setUpSyncServer();

/** `loadAccount` waits for the session's pending writes. */
async function readProState({ services: { sessionService } }) {
  await sessionService.loadAccount();
  return getProState(sessionService.store.getState().user);
}

function purchaseYear({ account }) {
  return account.billingService.purchasePlan('year');
}

function getStorePurchase({ adapters }) {
  return adapters.billing.storeAccount.getState().storePurchase;
}

async function createPhoneWithUnconfirmedPurchase() {
  const phone = await signInPhone();
  phone.adapters.apiClient.beforeRequest = dropConnections('/billing/purchases');
  await purchaseYear(phone);
  phone.adapters.apiClient.beforeRequest = () => undefined;
  return phone;
}

test('unlocks Pro and finishes the transaction once the server has verified it', async () => {
  const phone = await signInPhone();

  await purchaseYear(phone);

  expect(await readProState(phone)).toBe('active');
  expect(getStorePurchase(phone).isFinished).toBe(true);
});

test.each([
  ['cancel', 'cancelled'],
  ['decline', 'purchaseFailed'],
  ['defer', 'pending'],
])('grants nothing when the payment choice is %s', async (choice, expectedOutcome) => {
  const phone = await signInPhone();
  phone.adapters.billing.choosePayment = async () => choice;

  expect(await purchaseYear(phone)).toBe(expectedOutcome);
  expect(await readProState(phone)).toBe('free');
});

test('unlocks Pro when a pending purchase is approved', async () => {
  const phone = await signInPhone();
  phone.adapters.billing.choosePayment = async () => 'defer';
  await purchaseYear(phone);

  await phone.adapters.billing.approveDeferredPurchase();

  await expect.poll(() => readProState(phone), { timeout: 10_000 }).toBe('active');
});

test('leaves a transaction unfinished until the server has verified it', async () => {
  const phone = await createPhoneWithUnconfirmedPurchase();

  expect(getStorePurchase(phone).isFinished).toBe(false);
  expect(await readProState(phone)).toBe('free');
});

test('submits an unfinished transaction at launch', async () => {
  const phone = await restartPhone(await createPhoneWithUnconfirmedPurchase());

  await expect.poll(() => readProState(phone), { timeout: 10_000 }).toBe('active');
});

test('submits an unfinished transaction again after a minute', async () => {
  const phone = await createPhoneWithUnconfirmedPurchase();

  phone.adapters.clock.advanceBy(60_000);

  await expect.poll(() => readProState(phone), { timeout: 10_000 }).toBe('active');
});

test('takes no payment through a store that the server cannot verify', async () => {
  const phone = await signInPhone();
  phone.adapters.billing.storeName = 'playStore';

  expect(await purchaseYear(phone)).toBe('unavailable');
  expect(getStorePurchase(phone)).toBeNull();
});

test('takes no payment from a user who has subscribed on another phone', async () => {
  const phone = await signInPhone();
  await purchaseYear(await signInPhone(phone.email));

  expect(await purchaseYear(phone)).toBe('active');
  expect(getStorePurchase(phone)).toBeNull();
});

test('restores a purchase that the store says is already owned', async () => {
  const phone = await createPhoneWithUnconfirmedPurchase();
  vi.spyOn(phone.adapters.billing, 'purchase').mockResolvedValue('alreadyOwned');

  expect(await purchaseYear(phone)).toBe('active');
});

test('reports that there is nothing to restore', async () => {
  const { account } = await signInPhone();

  expect(await account.billingService.restorePurchases()).toBe('inactive');
});

test('reports a failed restore when the server is unreachable', async () => {
  const phone = await signInPhone();
  await purchaseYear(phone);
  phone.adapters.apiClient.beforeRequest = dropConnections('/billing');

  expect(await phone.account.billingService.restorePurchases()).toBe('restoreFailed');
});

test('reports that a restored purchase belongs to another account', async () => {
  const [firstPhone, secondPhone] = [await signInPhone(), await signInPhone()];
  await purchaseYear(firstPhone);
  secondPhone.adapters.billing.storeAccount = firstPhone.adapters.billing.storeAccount;

  expect(await secondPhone.account.billingService.restorePurchases()).toBe('inUse');
});

test('keeps Pro past its expiry while offline', async () => {
  const phone = await signInPhone();
  await purchaseYear(phone);
  await readProState(phone);
  await disconnectPhone(phone);

  phone.adapters.clock.advanceBy(50 * 365 * 24 * 3_600_000);

  expect(await readProState(await restartPhone(phone))).toBe('active');
});

test('keeps the records when Pro lapses', async () => {
  const phone = await signInPhone();
  await purchaseYear(phone);
  await logFind(phone);

  await setProState(server.dependencies, phone.account.userId, 'lapsed');
  await syncPhones(phone);

  expect(await readProState(phone)).toBe('lapsed');
  expect(getFinds(phone)).toHaveLength(1);
});
