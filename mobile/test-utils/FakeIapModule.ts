import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

export const SKU = 'furrow_pro_yearly';

const TRIAL_PHASE = { formattedPrice: 'Free', priceAmountMicros: '0' };
const RECURRING_PHASE = { formattedPrice: '34,50 €', priceAmountMicros: '34500000' };
const PRODUCT_FIELDS = {
  ios: { price: 30, displayPrice: '£30.00' },
  android: {
    displayPrice: 'Free',
    subscriptionOffers: [
      {
        offerTokenAndroid: 'trial',
        pricingPhasesAndroid: { pricingPhaseList: [TRIAL_PHASE, RECURRING_PHASE] },
      },
      { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [RECURRING_PHASE] } },
    ],
  },
};

/** As `IapException`, which carries the error's fields as JSON in its message. */
function buildNativeError(code) {
  const envelope = JSON.stringify({ code, message: 'Store error', platform: Platform.OS });
  return Object.assign(new Error(`OPENIAP_ERROR_JSON:${envelope}`), { code });
}

/** Follows `ExpoIapModule.swift` and `ExpoIapModule.kt` of expo-iap, as `Platform.OS` selects. */
export class FakeIapModule {
  emitter = new EventEmitter();
  purchases = [];
  requests = [];
  /** The code with which the payment sheet or the sign-in prompt fails. */
  errorCode = null;
  purchaseState = 'purchased';

  // expo-iap calls these through a proxy, which does not bind `this`.
  initConnection = async () => true;
  fetchProducts = async () => [
    { id: SKU, type: 'subs', platform: Platform.OS, ...PRODUCT_FIELDS[Platform.OS] },
  ];
  getAvailableItems = async () =>
    this.purchases.map((purchase) => this.serializePurchase(purchase));
  getPendingTransactionsIOS = async () =>
    this.purchases
      .filter(({ isFinished }) => !isFinished)
      .map((purchase) => this.serializePurchase(purchase));
  finishTransaction = async ({ purchaseToken }) => this.finishPurchase(purchaseToken);
  acknowledgePurchaseAndroid = async (purchaseToken) => this.finishPurchase(purchaseToken);

  addListener = (eventName, listener) => {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  };

  syncIOS = async () => {
    if (this.errorCode) throw buildNativeError(this.errorCode);
    return true;
  };

  /** A failure is both emitted and thrown. */
  requestPurchase = async (request) => {
    this.requests.push(request);
    if (!this.errorCode) return this.deliverPurchase('token');
    this.emitter.emit('purchase-error', { code: this.errorCode, message: 'Store error' });
    throw buildNativeError(this.errorCode);
  };

  /** expo-iap caches the module, so the tests of a file share one instance. */
  resetState() {
    this.emitter.removeAllListeners();
    Object.assign(this, {
      purchases: [],
      requests: [],
      errorCode: null,
      purchaseState: 'purchased',
    });
  }

  deliverPurchase(purchaseToken) {
    const { purchaseState } = this;
    const purchase = { id: crypto.randomUUID(), purchaseToken, purchaseState, isFinished: false };
    this.purchases.push(purchase);
    this.emitter.emit('purchase-updated', this.serializePurchase(purchase));
    return [this.serializePurchase(purchase)];
  }

  private finishPurchase(purchaseToken) {
    this.purchases.find((purchase) => purchase.purchaseToken === purchaseToken).isFinished = true;
  }

  private serializePurchase({ isFinished, ...purchase }) {
    const storeFields =
      Platform.OS === 'ios'
        ? { store: 'apple', transactionId: purchase.id }
        : { store: 'google', isAcknowledgedAndroid: isFinished };
    return {
      ...purchase,
      ...storeFields,
      productId: SKU,
      transactionDate: 0,
      quantity: 1,
      isAutoRenewing: true,
    };
  }
}
