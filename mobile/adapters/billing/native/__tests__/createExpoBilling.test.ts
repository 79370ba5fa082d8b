import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import { createEmitter } from '../../../../utils/createEmitter';
import { createExpoBilling } from '../createExpoBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  isUserCancelledError: jest.requireActual('expo-iap').isUserCancelledError,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const SKU = 'furrow_pro_yearly';
const PURCHASE = { id: '1', productId: SKU, purchaseState: 'purchased', purchaseToken: 'token' };
const IOS_PRODUCT = { id: SKU, type: 'subs', platform: 'ios', price: 30, displayPrice: '£30.00' };
const TRIAL_PHASE = { formattedPrice: 'Free', priceAmountMicros: '0' };
const RECURRING_PHASE = { formattedPrice: '34,50 €', priceAmountMicros: '34500000' };
const ANDROID_PRODUCT = {
  id: SKU,
  type: 'subs',
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [
    {
      offerTokenAndroid: 'trial',
      pricingPhasesAndroid: { pricingPhaseList: [TRIAL_PHASE, RECURRING_PHASE] },
    },
    { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [RECURRING_PHASE] } },
  ],
};

function setUpStore(platform) {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const updates = createEmitter();
  const errors = createEmitter();
  Iap.purchaseUpdatedListener.mockImplementation((listener) => ({
    remove: updates.addListener(listener),
  }));
  Iap.purchaseErrorListener.mockImplementation((listener) => ({
    remove: errors.addListener(listener),
  }));
  Iap.fetchProducts.mockResolvedValue([platform === 'ios' ? IOS_PRODUCT : ANDROID_PRODUCT]);
  Iap.requestPurchase.mockImplementation(async () => updates.emitEvent(PURCHASE));
  return { billing: createExpoBilling(), updates, errors };
}

test('reads the App Store’s price', async () => {
  const { billing } = setUpStore('ios');

  expect(await billing.getPlans()).toEqual([{ period: 'year', price: 30, displayPrice: '£30.00' }]);
});

test('reads the recurring price of Google Play’s base plan', async () => {
  const { billing } = setUpStore('android');

  expect(await billing.getPlans()).toEqual([
    { period: 'year', price: 34.5, displayPrice: '34,50 €' },
  ]);
});

test('requests the base plan in the name of the user', async () => {
  await setUpStore('android').billing.purchase('year', 'user-id');

  expect(Iap.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: {
      apple: { sku: SKU, appAccountToken: 'user-id' },
      google: {
        skus: [SKU],
        subscriptionOffers: [{ sku: SKU, offerToken: 'base' }],
        obfuscatedAccountId: 'user-id',
      },
    },
  });
});

test('resolves to the purchase without finishing it', async () => {
  const purchase = await setUpStore('ios').billing.purchase('year', 'user-id');

  expect(purchase).toMatchObject({ purchaseToken: 'token', isFinished: false });
  expect(Iap.finishTransaction).not.toHaveBeenCalled();
});

test('finishes a transaction without consuming it', async () => {
  const purchase = await setUpStore('android').billing.purchase('year', 'user-id');

  await purchase.finishTransaction();

  expect(Iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'alreadyOwned'],
])('converts the error %s to %s', async (code, expectedResult) => {
  const { billing, errors } = setUpStore('ios');
  Iap.requestPurchase.mockImplementation(async () => errors.emitEvent({ code }));

  expect(await billing.purchase('year', 'user-id')).toBe(expectedResult);
});

test('rejects when the request fails', async () => {
  const { billing } = setUpStore('ios');
  Iap.requestPurchase.mockRejectedValue({ code: 'network-error' });

  await expect(billing.purchase('year', 'user-id')).rejects.toThrow('network-error');
});

test('reports an unpaid purchase as pending', async () => {
  const { billing } = setUpStore('android');
  Iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, purchaseState: 'pending' }]);

  expect(await billing.getStatus()).toEqual({ purchases: [], hasPendingPurchase: true });
});

test.each([true, false])('reads isAcknowledgedAndroid %s as isFinished', async (isFinished) => {
  const { billing } = setUpStore('android');
  Iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledgedAndroid: isFinished }]);

  expect((await billing.getStatus()).purchases).toMatchObject([{ isFinished }]);
});

test('lists an active and unfinished iOS transaction once', async () => {
  const { billing } = setUpStore('ios');
  Iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  Iap.getPendingTransactionsIOS.mockResolvedValue([PURCHASE]);

  expect((await billing.getStatus()).purchases).toMatchObject([{ isFinished: false }]);
});

test('emits only the purchases that complete outside a request', async () => {
  const { billing, updates } = setUpStore('ios');
  const tokens = [];
  billing.onPurchase(({ purchaseToken }) => tokens.push(purchaseToken));

  await billing.purchase('year', 'user-id');
  updates.emitEvent({ ...PURCHASE, purchaseToken: 'renewal' });

  expect(tokens).toEqual(['renewal']);
});

test('reports a restore whose sign-in prompt was dismissed as cancelled', async () => {
  const { billing } = setUpStore('ios');
  Iap.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });

  expect(await billing.restore()).toBe('cancelled');
});
