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
const VERDICTS = ['active', 'unconfirmed', 'inUse', 'inactive'] as const;
export type PurchaseVerdict = (typeof VERDICTS)[number];

/** The returned function has the server verify each purchase. It never rejects. */
export function createPurchaseSubmitter(
  { adapters: { billing }, apiClient, errorLog }: AccountContext,
  onStatus: (status: BillingStatus) => void,
): (purchases: readonly StorePurchase[]) => Promise<PurchaseVerdict> {
  async function verifyPurchase({ purchaseToken }: StorePurchase): Promise<PurchaseVerdict> {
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

  async function submitPurchase(purchase: StorePurchase): Promise<PurchaseVerdict> {
    const verdict = await verifyPurchase(purchase);
    // After any other verdict, the server has credited the purchase to its owner.
    if (verdict !== 'unconfirmed' && !purchase.isFinished) {
      await purchase
        .finishTransaction()
        .catch((error: unknown) => errorLog.logError('finishTransaction', error));
    }
    return verdict;
  }

  return async (purchases) => {
    const verdicts = await Promise.all(purchases.map(submitPurchase));
    return VERDICTS.find((verdict) => verdicts.includes(verdict)) ?? 'inactive';
  };
}
