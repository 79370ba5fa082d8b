import type { BillingPeriod, StoreName } from '@furrow/core';

export interface ProPlan {
  period: BillingPeriod;
  /** In the store's currency. For comparing plans only. */
  price: number;
  /** The recurring price, as the store formats it. */
  displayPrice: string;
}

/** A purchase that has been paid for. It grants nothing until the server has verified it. */
export interface StorePurchase {
  purchaseToken: string;
  isFinished: boolean;
  /**
   * Until this is called, the App Store redelivers the purchase. Google refunds it after three
   * days.
   */
  finishTransaction(): Promise<void>;
}

/** `pending`: the purchase awaits a parent's approval or a slow payment method. */
export type PurchaseResult = StorePurchase | 'cancelled' | 'pending' | 'alreadyOwned';

/** The phone's app store. A method rejects when the store is unreachable or fails. */
export interface Billing {
  storeName: StoreName;
  getPlans(): Promise<ProPlan[]>;
  /** The store account's active and unfinished purchases. It shows no prompt. */
  getStatus(): Promise<{ purchases: StorePurchase[]; hasPendingPurchase: boolean }>;
  purchase(period: BillingPeriod, userId: string): Promise<PurchaseResult>;
  /** Reloads the account's purchases from the store, which can ask the user to sign in. */
  restore(): Promise<StorePurchase[] | 'cancelled'>;
  /** Reports purchases that complete outside `purchase`. Returns a function that removes `listener`. */
  onPurchase(listener: (purchase: StorePurchase) => void): () => void;
  openSubscriptionSettings(period?: BillingPeriod): Promise<void>;
}
