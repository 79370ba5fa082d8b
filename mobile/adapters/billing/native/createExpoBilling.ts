import { PRO_PRODUCT_IDS, type BillingPeriod } from '@furrow/core';
import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Billing, PurchaseResult, StorePurchase } from '../billing';
import { fetchOffers } from './storeProducts';

const RESULTS_BY_ERROR_CODE: Partial<Record<string, PurchaseResult>> = {
  [Iap.ErrorCode.UserCancelled]: 'cancelled',
  [Iap.ErrorCode.Pending]: 'pending',
  [Iap.ErrorCode.DeferredPayment]: 'pending',
  [Iap.ErrorCode.AlreadyOwned]: 'alreadyOwned',
};

/** The listener's errors are plain objects. */
const storeErrorSchema = z.object({ code: z.string() }).catch({ code: Iap.ErrorCode.Unknown });

/** Null for a purchase that is not paid for yet. */
function convertPurchase(purchase: Iap.Purchase, isFinished = false): StorePurchase | null {
  const { purchaseState, purchaseToken } = purchase;
  if (purchaseState !== 'purchased' || !purchaseToken) return null;
  return {
    purchaseToken,
    isFinished,
    finishTransaction: () => Iap.finishTransaction({ purchase, isConsumable: false }),
  };
}

async function listUnfinishedPurchases(activePurchases: Iap.Purchase[]): Promise<Iap.Purchase[]> {
  if (Platform.OS === 'ios') return Iap.getPendingTransactionsIOS();
  return activePurchases.filter(
    (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
  );
}

async function getStatus(): ReturnType<Billing['getStatus']> {
  await Iap.initConnection();
  const activePurchases = await Iap.getAvailablePurchases();
  const unfinishedPurchases = await listUnfinishedPurchases(activePurchases);
  const unfinishedIds = unfinishedPurchases.map(({ id }) => id);
  const finishedPurchases = activePurchases.filter(({ id }) => !unfinishedIds.includes(id));
  return {
    purchases: [
      ...unfinishedPurchases.flatMap((purchase) => convertPurchase(purchase) ?? []),
      ...finishedPurchases.flatMap((purchase) => convertPurchase(purchase, true) ?? []),
    ],
    hasPendingPurchase: activePurchases.some(({ purchaseState }) => purchaseState === 'pending'),
  };
}

async function openPaymentSheet(period: BillingPeriod, userId: string): Promise<void> {
  const sku = PRO_PRODUCT_IDS[period];
  await Iap.initConnection();
  const offer = (await fetchOffers()).find(({ plan }) => plan.period === period);
  if (!offer) throw new Error(`Cannot purchase ${sku}: the store does not offer it`);
  const subscriptionOffers = offer.offerToken ? [{ sku, offerToken: offer.offerToken }] : [];
  await Iap.requestPurchase({
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: userId },
      google: { skus: [sku], subscriptionOffers, obfuscatedAccountId: userId },
    },
  });
}

/** Each method connects first, because Google Play drops idle connections. */
export function createExpoBilling(): Billing {
  let awaitedProductId: string | null = null;

  /** The outcome arrives through the listeners, not as the result of `requestPurchase`. */
  async function purchase(period: BillingPeriod, userId: string): Promise<PurchaseResult> {
    const listeners: { remove(): void }[] = [];
    awaitedProductId = PRO_PRODUCT_IDS[period];
    try {
      const update = await new Promise<Iap.Purchase>((resolve, reject) => {
        function handleUpdate(candidate: Iap.Purchase): void {
          if (candidate.productId === awaitedProductId) resolve(candidate);
        }
        listeners.push(
          // For a current subscriber, StoreKit repeats a transaction that it has already delivered.
          Iap.purchaseUpdatedListener(handleUpdate, { dedupeTransactionIOS: false }),
          Iap.purchaseErrorListener(reject),
        );
        openPaymentSheet(period, userId).catch(reject);
      });
      return convertPurchase(update) ?? 'pending';
    } catch (cause) {
      const { code } = storeErrorSchema.parse(cause);
      const result = RESULTS_BY_ERROR_CODE[code];
      if (result) return result;
      throw new Error(`Cannot purchase ${awaitedProductId}: error code is ${code}`, { cause });
    } finally {
      awaitedProductId = null;
      for (const listener of listeners) listener.remove();
    }
  }

  return {
    storeName: Platform.OS === 'ios' ? 'appStore' : 'playStore',
    getStatus,
    purchase,

    async getPlans() {
      await Iap.initConnection();
      return (await fetchOffers()).map(({ plan }) => plan);
    },

    async restore() {
      await Iap.initConnection();
      try {
        await Iap.restorePurchases();
      } catch (error) {
        if (Iap.isUserCancelledError(error)) return 'cancelled';
        throw error;
      }
      return (await getStatus()).purchases;
    },

    onPurchase(listener) {
      const subscription = Iap.purchaseUpdatedListener((update) => {
        const storePurchase = convertPurchase(update);
        if (storePurchase && update.productId !== awaitedProductId) listener(storePurchase);
      });
      return () => subscription.remove();
    },

    async openSubscriptionSettings(period) {
      await Iap.initConnection();
      await Iap.deepLinkToSubscriptions({
        skuAndroid: period && PRO_PRODUCT_IDS[period],
        packageNameAndroid: Constants.expoConfig?.android?.package,
      });
    },
  };
}
