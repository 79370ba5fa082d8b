import {
  billingStatusSchema,
  hasApiErrorCode,
  hasProAccess,
  type BillingStatus,
  type PurchaseRequest,
} from '@furrow/core';

import type { StorePurchase } from '../../adapters/billing/billing';
import type { AccountContext } from '../accountContext';
import { reportFailure } from '../sync/syncFailure';

/**
 * In order of precedence:
 * - `unconfirmed`: the server has not verified a purchase.
 * - `inUse`: a purchase belongs to another account.
 * - `inactive`: no purchase grants Pro.
 */
const VERIFICATION_RESULTS = ['active', 'unconfirmed', 'inUse', 'inactive'] as const;
export type VerificationResult = (typeof VERIFICATION_RESULTS)[number];

/** The returned function sends `purchases` to the server for verification. It never rejects. */
export function createPurchaseSubmitter(
  { adapters: { billing }, apiClient, errorLog }: AccountContext,
  onStatus: (status: BillingStatus) => void,
): (purchases: readonly StorePurchase[]) => Promise<VerificationResult> {
  async function verifyPurchase({ purchaseToken }: StorePurchase): Promise<VerificationResult> {
    try {
      const status = await apiClient.sendRequest({
        method: 'POST',
        path: '/billing/purchases',
        body: { storeName: billing.storeName, purchaseToken } satisfies PurchaseRequest,
        responseSchema: billingStatusSchema,
      });
      onStatus(status);
      return hasProAccess(status.user) ? 'active' : 'inactive';
    } catch (error) {
      if (hasApiErrorCode(error, 'purchase_in_use')) return 'inUse';
      reportFailure({ errorLog }, 'verifyPurchase', error);
      return 'unconfirmed';
    }
  }

  async function submitPurchase(purchase: StorePurchase): Promise<VerificationResult> {
    const result = await verifyPurchase(purchase);
    // Unless `result` is `unconfirmed`, the server has stored the subscription.
    if (result !== 'unconfirmed' && !purchase.isFinished) {
      await purchase
        .finishTransaction()
        .catch((error: unknown) => errorLog.logError('finishTransaction', error));
    }
    return result;
  }

  return async (purchases) => {
    const results = await Promise.all(purchases.map(submitPurchase));
    return VERIFICATION_RESULTS.find((result) => results.includes(result)) ?? 'inactive';
  };
}
