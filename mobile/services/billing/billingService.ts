import {
  billingStatusSchema,
  hasProAccess,
  type BillingPeriod,
  type BillingStatus,
} from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ProPlan, StorePurchase } from '../../adapters/billing/billing';
import type { CancelTimeout } from '../../adapters/clock/clock';
import { coalesceCalls } from '../../utils/coalesceCalls';
import type { AccountContext } from '../accountContext';
import { reportFailure } from '../sync/syncFailure';
import { createPurchaseSubmitter, type PurchaseVerdict } from './purchaseSubmitter';

const RESUBMIT_DELAY_MS = 60_000;

/** `unavailable`: the server could not have verified a purchase, so none was started. */
export type BillingOutcome =
  PurchaseVerdict | 'pending' | 'cancelled' | 'unavailable' | 'purchaseFailed' | 'restoreFailed';

export interface BillingState {
  plans: readonly ProPlan[] | 'loading' | 'unreachable';
  /** The server's last answer. The session adopts its `user`. */
  status: BillingStatus | null;
  isServerUnreachable: boolean;
  /** A purchase that awaits the store (`pending`) or the server (`unconfirmed`). */
  incompletePurchase: 'pending' | 'unconfirmed' | null;
}

/** No method rejects. */
export interface BillingService {
  store: StoreApi<BillingState>;
  loadPlans(): Promise<void>;
  /** Has the server ask the stores again. Resolves to null when the server is unreachable. */
  refreshStatus(): Promise<BillingStatus | null>;
  purchasePlan(period: BillingPeriod): Promise<BillingOutcome>;
  restorePurchases(): Promise<BillingOutcome>;
  /** Also runs at launch, on foreground, on reconnect, and every minute after a failure. */
  submitUnfinishedPurchases(): Promise<void>;
}

function isUnfinished({ isFinished }: StorePurchase): boolean {
  return !isFinished;
}

export function createBillingService(context: AccountContext): BillingService {
  const { apiClient, closeSignal, userId } = context;
  const { billing, clock, connectivity, device } = context.adapters;
  const store = createStore<BillingState>(() => ({
    plans: 'loading',
    status: null,
    isServerUnreachable: false,
    incompletePurchase: null,
  }));
  const sendPurchases = createPurchaseSubmitter(context, storeStatus);
  let cancelResubmit: CancelTimeout | null = null;

  function storeStatus(status: BillingStatus): void {
    store.setState({ status, isServerUnreachable: false });
  }

  async function runWithFallback<T>(operation: string, task: Promise<T>, fallback: T): Promise<T> {
    return task.catch((error: unknown) => {
      reportFailure(context, operation, error);
      return fallback;
    });
  }

  async function submitPurchases(purchases: readonly StorePurchase[]): Promise<PurchaseVerdict> {
    const verdict = await sendPurchases(purchases);
    const needsResubmit = verdict === 'unconfirmed' && purchases.some(isUnfinished);
    store.setState({ incompletePurchase: needsResubmit ? 'unconfirmed' : null });
    cancelResubmit?.();
    if (needsResubmit) cancelResubmit = clock.startTimeout(submitInForeground, RESUBMIT_DELAY_MS);
    return verdict;
  }

  async function readStoreStatus(): Promise<void> {
    const { purchases, hasPendingPurchase } = await billing.getStatus();
    const unfinishedPurchases = purchases.filter(isUnfinished);
    if (unfinishedPurchases.length > 0) await submitPurchases(unfinishedPurchases);
    else store.setState({ incompletePurchase: hasPendingPurchase ? 'pending' : null });
  }

  const submitUnfinishedPurchases = coalesceCalls(() =>
    runWithFallback('readStoreStatus', readStoreStatus(), undefined),
  );

  async function refreshStatus(): Promise<BillingStatus | null> {
    const request = apiClient.sendRequest({
      method: 'POST',
      path: '/billing/refresh',
      responseSchema: billingStatusSchema,
    });
    const status = await runWithFallback('refreshBillingStatus', request, null);
    if (status) storeStatus(status);
    else store.setState({ isServerUnreachable: true });
    return status;
  }

  async function restorePurchases(): Promise<BillingOutcome> {
    const result = await billing.restore();
    if (result === 'cancelled') return result;
    const verdict = await submitPurchases(result);
    // Nothing submits a finished purchase again, so the user has to.
    return verdict === 'unconfirmed' && !result.some(isUnfinished) ? 'restoreFailed' : verdict;
  }

  async function purchasePlan(period: BillingPeriod): Promise<BillingOutcome> {
    const status = await refreshStatus();
    // The user may have subscribed on another phone, through the other store.
    if (status && hasProAccess(status.user)) return 'active';
    if (!status?.enabledStoreNames.includes(billing.storeName)) return 'unavailable';

    const result = await billing.purchase(period, userId);
    if (result === 'alreadyOwned') return restorePurchases();
    return typeof result === 'string' ? result : submitPurchases([result]);
  }

  /** A hunt that records in the background must not keep the radio on. */
  function submitInForeground(): void {
    if (device.isInForeground() && !closeSignal.aborted) void submitUnfinishedPurchases();
  }

  const removeListeners = [
    billing.onPurchase((purchase) => void submitPurchases([purchase])),
    connectivity.onConnectivityChange((isOnline) => isOnline && submitInForeground()),
    device.onForegroundChange(submitInForeground),
  ];
  closeSignal.addEventListener('abort', () => {
    cancelResubmit?.();
    for (const removeListener of removeListeners) removeListener();
  });
  submitInForeground();

  return {
    store,
    refreshStatus,
    submitUnfinishedPurchases,
    purchasePlan: (period) =>
      runWithFallback('purchasePlan', purchasePlan(period), 'purchaseFailed'),
    restorePurchases: () =>
      runWithFallback('restorePurchases', restorePurchases(), 'restoreFailed'),

    async loadPlans() {
      if (store.getState().plans === 'unreachable') store.setState({ plans: 'loading' });
      const plans = await runWithFallback('loadPlans', billing.getPlans(), []);
      store.setState({ plans: plans.length > 0 ? plans : 'unreachable' });
    },
  };
}
