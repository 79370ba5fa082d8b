import { afterEach, expect, test } from 'vitest';

import { FakePlayStore } from '../../../dev/server/stores/FakePlayStore';
import { createBuyer, createSubscriber } from '../../test-utils/purchases';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { systemClock } from '../../time';
import { checkDueSubscriptions } from '../subscriptionChecks';

const playStore = new FakePlayStore(systemClock);
const { server } = await setUpTestServer({ storeVerifiers: [playStore.createVerifier()] });

afterEach(() => {
  playStore.isAvailable = true;
  playStore.acceptsAcknowledgements = true;
});

test.each([
  ['ACTIVE', true],
  ['IN_GRACE_PERIOD', true],
  ['CANCELED', true],
  ['ON_HOLD', false],
  ['PAUSED', false],
  ['EXPIRED', false],
])('in the state %s, isPro is %s', async (state, expectedIsPro) => {
  const buyer = await createBuyer(server, 'playStore');
  const subscriptionState = `SUBSCRIPTION_STATE_${state}`;
  const purchase = playStore.sellSubscription(buyer.order, { subscriptionState });

  const { body } = await buyer.submitPurchase(purchase);

  expect(body.user.isPro).toBe(expectedIsPro);
});

test('ends a cancelled subscription at its expiry', async () => {
  const { subscription, refreshStatus } = await createSubscriber(server, playStore, 'playStore');
  subscription.subscriptionState = 'SUBSCRIPTION_STATE_CANCELED';
  subscription.lineItems[0].expiryTime = '2026-01-01T00:00:00.123456789Z';

  const { user } = await refreshStatus();

  expect(user).toMatchObject({ isPro: false, proExpiresAt: '2026-01-01T00:00:00.123Z' });
});

test('refuses a purchase whose payment is pending', async () => {
  const buyer = await createBuyer(server, 'playStore');
  const purchase = playStore.sellSubscription(buyer.order, {
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    lineItems: [{ productId: 'furrow_pro_monthly', autoRenewingPlan: {} }],
  });

  const { body } = await buyer.submitPurchase(purchase);

  expect(body.error.code).toBe('purchase_invalid');
});

test('refuses an unknown token', async () => {
  const buyer = await createBuyer(server, 'playStore');

  const { body } = await buyer.submitPurchase({ purchaseToken: 'unknown' });

  expect(body.error.code).toBe('purchase_invalid');
});

test('reports an outage as unavailable', async () => {
  const buyer = await createBuyer(server, 'playStore');
  playStore.isAvailable = false;

  const { body } = await buyer.submitPurchase(playStore.sellSubscription(buyer.order));

  expect(body.error.code).toBe('unavailable');
});

test('stops counting a purchase that another one has replaced', async () => {
  const subscriber = await createSubscriber(server, playStore, 'playStore');
  const replacement = playStore.sellSubscription(subscriber.order, {
    linkedPurchaseToken: subscriber.purchaseToken,
    subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
  });

  const { body } = await subscriber.submitPurchase(replacement);

  expect(body.user.isPro).toBe(false);
});

test('retries a failed acknowledgement at the next maintenance run', async () => {
  playStore.acceptsAcknowledgements = false;
  const { subscription } = await createSubscriber(server, playStore, 'playStore');
  playStore.acceptsAcknowledgements = true;

  await checkDueSubscriptions(server.dependencies);

  expect(subscription.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});
