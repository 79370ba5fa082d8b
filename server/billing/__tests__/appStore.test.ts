import { AutoRenewStatus, Status } from '@apple/app-store-server-library';
import { expect, test } from 'vitest';

import { FakeAppStore } from '../../../dev/server/stores/FakeAppStore';
import { createBuyer, createSubscriber } from '../../test-utils/purchases';
import { setUpTestServer } from '../../test-utils/setUpTestServer';

const { server, clock } = await setUpTestServer();
const EXPIRES_AT = '2040-01-01T00:00:00.000Z';

test('grants Pro until the expiry of a verified purchase', async () => {
  const buyer = await createBuyer(server);
  const expiresDate = Date.parse(EXPIRES_AT);
  const purchase = await server.appStore.sellSubscription(buyer.order, { expiresDate });

  const { body } = await buyer.submitPurchase(purchase);

  expect(body).toMatchObject({
    user: { isPro: true, proExpiresAt: EXPIRES_AT },
    subscription: { storeName: 'appStore', period: 'month', willRenew: true },
  });
});

test('accepts a sandbox purchase, as App Review makes', async () => {
  const buyer = await createBuyer(server);
  const purchase = await server.appStore.sellSubscription(buyer.order, { environment: 'Sandbox' });

  const { body } = await buyer.submitPurchase(purchase);

  expect(body.user.isPro).toBe(true);
});

test.each([
  ['of another app', { bundleId: 'com.example.other' }],
  ['of another product', { productId: 'tip_jar' }],
  ['from the Xcode environment', { environment: 'Xcode' }],
])('refuses a purchase %s', async (_description, overrides) => {
  const buyer = await createBuyer(server);
  const purchase = await server.appStore.sellSubscription(buyer.order, overrides);

  const { body } = await buyer.submitPurchase(purchase);

  expect(body.error.code).toBe('purchase_invalid');
});

test('refuses a known transaction that is signed under an untrusted root', async () => {
  const buyer = await createBuyer(server);
  const { subscription } = await server.appStore.sellSubscription(buyer.order);
  const untrustedStore = await FakeAppStore.createStore(clock);
  const purchase = await untrustedStore.sellSubscription(buyer.order, subscription.transaction);

  const { body } = await buyer.submitPurchase(purchase);

  expect(body.error.code).toBe('purchase_invalid');
});

test('refuses a token that is not a signed transaction', async () => {
  const buyer = await createBuyer(server);

  const { body } = await buyer.submitPurchase({ purchaseToken: 'receipt' });

  expect(body.error.code).toBe('purchase_invalid');
});

test('grants nothing for the signed transaction of a refunded purchase', async () => {
  const buyer = await createBuyer(server);
  const purchase = await server.appStore.sellSubscription(buyer.order);
  purchase.subscription.status = Status.REVOKED;

  const { body } = await buyer.submitPurchase(purchase);

  expect(body.user.isPro).toBe(false);
});

test.each(['EXPIRED', 'BILLING_RETRY'])('ends Pro in the status %s', async (statusName) => {
  const { subscription, refreshStatus } = await createSubscriber(server);
  subscription.status = Status[statusName];

  expect((await refreshStatus()).user.isPro).toBe(false);
});

test('keeps Pro until the end of a grace period', async () => {
  const { subscription, refreshStatus } = await createSubscriber(server);
  subscription.status = Status.BILLING_GRACE_PERIOD;
  subscription.renewal.gracePeriodExpiresDate = Date.parse(EXPIRES_AT);

  expect((await refreshStatus()).user).toMatchObject({ isPro: true, proExpiresAt: EXPIRES_AT });
});

test('reports that a cancelled subscription will not renew', async () => {
  const { subscription, refreshStatus } = await createSubscriber(server);
  subscription.renewal.autoRenewStatus = AutoRenewStatus.OFF;

  expect((await refreshStatus()).subscription.willRenew).toBe(false);
});

test('refuses a purchase from a store that is not configured', async () => {
  const buyer = await createBuyer(server, 'playStore');

  const { body } = await buyer.submitPurchase({ purchaseToken: 'token' });

  expect(body.error.code).toBe('provider_disabled');
});

test.each([
  [4040002, 'unavailable'],
  [4040004, 'unavailable'],
  [4040006, 'unavailable'],
  [4040010, 'purchase_invalid'],
])("reports Apple's error %i as %s", async (errorCode, expectedCode) => {
  const buyer = await createBuyer(server);
  const purchase = await server.appStore.sellSubscription(buyer.order);
  purchase.subscription.errorCode = errorCode;

  expect((await buyer.submitPurchase(purchase)).body.error.code).toBe(expectedCode);
});
