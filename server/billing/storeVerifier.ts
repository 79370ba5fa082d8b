import {
  awaitWithTimeout,
  getBillingPeriod,
  type BillingPeriod,
  type StoreName,
  type Subscription,
} from '@furrow/core';

import { ApiError } from '../http/apiError';
import { systemTimer } from '../time';

export const STORE_TIMEOUT_MS = 10_000;

export interface PurchaseReference {
  purchaseId: string;
  isSandbox: boolean;
}

/** The current state of a subscription, as its store reports it. */
export interface StoreSubscription extends Subscription, PurchaseReference {
  /** The user id that the app gave the store with the purchase. */
  buyerId: string | null;
  isActive: boolean;
  /** When access ends or ended. It includes a grace period. */
  expiresAtMs: number;
  /** The purchase that this one supersedes, after a change of plan on Google Play. */
  replacedPurchaseId: string | null;
  /** Google Play refunds a purchase that is not acknowledged within three days. */
  needsAcknowledgement: boolean;
}

/** Each method rejects with the `ApiError` `purchase_invalid` or `unavailable`. */
export interface StoreVerifier {
  storeName: StoreName;
  verifyPurchase(purchaseToken: string): Promise<StoreSubscription>;
  fetchSubscription(reference: PurchaseReference): Promise<StoreSubscription>;
  /** Absent for a store that never sets `needsAcknowledgement`. */
  sendAcknowledgement?(subscription: StoreSubscription): Promise<void>;
}

export function requireBillingPeriod(productId: string): BillingPeriod {
  const period = getBillingPeriod(productId);
  if (!period) throw new ApiError('purchase_invalid', `The product ${productId} is not Pro`);
  return period;
}

/**
 * Rejects with `purchase_invalid` for an error that matches `isInvalidPurchaseError`, and with
 * `unavailable` for another store error or after `STORE_TIMEOUT_MS`.
 */
export async function awaitStoreQuery<T>(
  query: Promise<T>,
  isInvalidPurchaseError: (error: unknown) => boolean,
): Promise<T> {
  try {
    return await awaitWithTimeout(query, STORE_TIMEOUT_MS, systemTimer);
  } catch (cause) {
    if (cause instanceof ApiError) throw cause;
    throw isInvalidPurchaseError(cause)
      ? new ApiError('purchase_invalid', 'The store does not recognize the purchase', { cause })
      : new ApiError('unavailable', 'The store is unavailable. Retry later', { cause });
  }
}
