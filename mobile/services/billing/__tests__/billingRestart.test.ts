import { MS_PER_DAY } from '@furrow/core';
import { expect, test } from 'vitest';

import { disconnectPhone, restartPhone, setUpSyncServer } from '../../../test-utils/syncedApps';

const { signInPhone } = await setUpSyncServer();

function getState({ account }) {
  return account.billingService.store.getState();
}

async function createPhoneAwaitingApproval() {
  const phone = await signInPhone();
  phone.adapters.billing.choosePayment = async () => 'defer';
  await phone.account.billingService.purchasePlan('year');
  return phone;
}

test('knows that the plan renews after an offline restart', async () => {
  const phone = await signInPhone();
  await phone.account.billingService.purchasePlan('year');
  await disconnectPhone(phone);

  const { subscription } = getState(await restartPhone(phone));

  expect(subscription).toEqual({ storeName: 'appStore', period: 'year', willRenew: true });
});

test('still awaits approval after a restart', async () => {
  const phone = await restartPhone(await createPhoneAwaitingApproval());

  await phone.account.billingService.submitUnfinishedPurchases();

  expect(getState(phone).incompletePurchase).toBe('pending');
});

test('stops awaiting approval when the request expires', async () => {
  const phone = await createPhoneAwaitingApproval();
  phone.adapters.clock.advanceBy(MS_PER_DAY);

  await phone.account.billingService.submitUnfinishedPurchases();

  expect(getState(phone).incompletePurchase).toBeNull();
});

test('stops awaiting approval once the purchase is approved', async () => {
  const phone = await createPhoneAwaitingApproval();

  await phone.adapters.billing.approveDeferredPurchase();

  await expect.poll(() => getState(phone).incompletePurchase, { timeout: 10_000 }).toBeNull();
});
