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
import { createPurchaseSubmitter, type VerificationResult } from './purchaseSubmitter';

const RESUBMIT_DELAY_MS = 60_000;

/** `unavailable`: no purchase was started, as the server is unreachable or lacks this store. */
export type BillingOutcome =
  VerificationResult | 'pending' | 'cancelled' | 'unavailable' | 'purchaseFailed' | 'restoreFailed';

export interface BillingState {
  plans: readonly ProPlan[] | 'loading' | 'unreachable';
  /** The server's last response. Its `user` replaces the session's. */
  status: BillingStatus | null;
  isServerUnreachable: boolean;
  /** A purchase that awaits the store (`pending`) or the server (`unconfirmed`). */
  incompletePurchase: 'pending' | 'unconfirmed' | null;
}

/** No method rejects. */
export interface BillingService {
  store: StoreApi<BillingState>;
  loadPlans(): Promise<void>;
  /** Makes the server query the stores. Resolves to null when the server is unreachable. */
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

  async function submitPurchases(purchases: readonly StorePurchase[]): Promise<VerificationResult> {
    const result = await sendPurchases(purchases);
    const needsResubmit = result === 'unconfirmed' && purchases.some(isUnfinished);
    store.setState({ incompletePurchase: needsResubmit ? 'unconfirmed' : null });
    cancelResubmit?.();
    if (needsResubmit) cancelResubmit = clock.startTimeout(submitInForeground, RESUBMIT_DELAY_MS);
    return result;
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
    const purchases = await billing.restore();
    if (purchases === 'cancelled') return 'cancelled';
    const result = await submitPurchases(purchases);
    // A purchase with `isFinished` is never resubmitted, so the user must retry the restore.
    return result === 'unconfirmed' && !purchases.some(isUnfinished) ? 'restoreFailed' : result;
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

  /** Skips the request in the background, where retries would drain the battery during a hunt. */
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
