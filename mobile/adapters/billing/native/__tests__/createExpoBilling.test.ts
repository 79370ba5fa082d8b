import { Platform } from 'react-native';

import { FakeIapModule, SKU } from '../../../../test-utils/FakeIapModule';
import { createExpoBilling } from '../createExpoBilling';

const nativeModule = new FakeIapModule();
// The real expo-iap finds it through `requireNativeModule`.
globalThis.expo.modules.ExpoIap = nativeModule;

function createBilling(platform, storeState = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  nativeModule.resetState();
  Object.assign(nativeModule, storeState);
  return createExpoBilling();
}

test('reads the App Store’s price', async () => {
  const plans = await createBilling('ios').getPlans();

  expect(plans).toEqual([{ period: 'year', price: 30, displayPrice: '£30.00' }]);
});

test('reads the recurring price of Google Play’s base plan', async () => {
  const plans = await createBilling('android').getPlans();

  expect(plans).toEqual([{ period: 'year', price: 34.5, displayPrice: '34,50 €' }]);
});

test.each([
  ['ios', { request: { apple: { sku: SKU, appAccountToken: 'user-id' } } }],
  [
    'android',
    {
      skus: [SKU],
      subscriptionOffers: [{ sku: SKU, offerToken: 'base' }],
      obfuscatedAccountId: 'user-id',
    },
  ],
])('requests the base plan with the user’s id on %s', async (platform, expectedRequest) => {
  await createBilling(platform).purchase('year', 'user-id');

  expect(nativeModule.requests).toMatchObject([{ type: 'subs', ...expectedRequest }]);
});

describe.each(['ios', 'android'])('%s', (platform) => {
  test('lists a new purchase once, as unfinished', async () => {
    const billing = createBilling(platform);

    await billing.purchase('year', 'user-id');

    const { purchases } = await billing.getStatus();
    expect(purchases).toMatchObject([{ purchaseToken: 'token', isFinished: false }]);
  });

  test('restores a finished purchase', async () => {
    const billing = createBilling(platform);
    const purchase = await billing.purchase('year', 'user-id');

    await purchase.finishTransaction();

    expect(await billing.restore()).toMatchObject([{ purchaseToken: 'token', isFinished: true }]);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'alreadyOwned'],
  ])('converts the error %s to %s', async (errorCode, expectedResult) => {
    const billing = createBilling(platform, { errorCode });

    expect(await billing.purchase('year', 'user-id')).toBe(expectedResult);
  });

  test('rejects when the request fails', async () => {
    const billing = createBilling(platform, { errorCode: 'network-error' });

    await expect(billing.purchase('year', 'user-id')).rejects.toThrow('network-error');
  });

  test('emits only the purchases that complete outside a request', async () => {
    const billing = createBilling(platform);
    const tokens = [];
    billing.onPurchase(({ purchaseToken }) => tokens.push(purchaseToken));

    await billing.purchase('year', 'user-id');
    nativeModule.deliverPurchase('renewal');

    expect(tokens).toEqual(['renewal']);
  });
});

test('reports an unpaid Google Play purchase as pending', async () => {
  const billing = createBilling('android', { purchaseState: 'pending' });

  expect(await billing.purchase('year', 'user-id')).toBe('pending');
  expect(await billing.getStatus()).toEqual({ purchases: [], hasPendingPurchase: true });
});

test('reports a restore whose sign-in prompt was dismissed as cancelled', async () => {
  const billing = createBilling('ios', { errorCode: 'user-cancelled' });

  expect(await billing.restore()).toBe('cancelled');
});
