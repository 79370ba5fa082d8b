import {
  billingStatusSchema,
  hasProAccess,
  MS_PER_DAY,
  type BillingPeriod,
  type BillingStatus,
  type Subscription,
} from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ProPlan, StorePurchase } from '../../adapters/billing/billing';
import type { CancelTimeout } from '../../adapters/clock/clock';
import { coalesceCalls } from '../../utils/coalesceCalls';
import type { AccountContext } from '../accountContext';
import { openAccountState } from '../storage/storedState';
import { reportFailure } from '../sync/syncFailure';
import { createPurchaseSubmitter, type VerificationResult } from './purchaseSubmitter';

const RESUBMIT_DELAY_MS = 60_000;
/** The App Store reports neither a waiting nor a declined request, and drops one after this time. */
const APPROVAL_TIMEOUT_MS = MS_PER_DAY;

/** `unavailable`: no purchase was started, as the server is unreachable or lacks this store. */
export type BillingOutcome =
  VerificationResult | 'pending' | 'cancelled' | 'unavailable' | 'purchaseFailed' | 'restoreFailed';

export interface BillingState {
  plans: readonly ProPlan[] | 'loading' | 'unreachable';
  /** The server's last response. Its `user` replaces the session's. */
  status: BillingStatus | null;
  /** The `subscription` of the last `status`, also of an earlier launch. */
  subscription: Subscription | null;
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

export async function openBillingService(context: AccountContext): Promise<BillingService> {
  const { apiClient, closeSignal, userId } = context;
  const { billing, clock, connectivity, device } = context.adapters;
  const storedSubscription = await openAccountState(context, 'subscription');
  const approvalRequestTime = await openAccountState(context, 'approvalRequestedAtMs');
  const store = createStore<BillingState>(() => ({
    plans: 'loading',
    status: null,
    subscription: storedSubscription.store.getState(),
    isServerUnreachable: false,
    incompletePurchase: getApprovalStatus(),
  }));
  const sendPurchases = createPurchaseSubmitter(context, storeStatus);
  let cancelResubmit: CancelTimeout | null = null;

  function getApprovalStatus(): 'pending' | null {
    const requestedAtMs = approvalRequestTime.store.getState() ?? -Infinity;
    return clock.getNowMs() < requestedAtMs + APPROVAL_TIMEOUT_MS ? 'pending' : null;
  }

  function storeApprovalRequest(requestedAtMs: number | null): Promise<unknown> {
    const write = approvalRequestTime.updateState(() => requestedAtMs);
    return runWithFallback('storeApprovalRequest', write, null);
  }

  function storeStatus(status: BillingStatus): void {
    const { subscription } = status;
    store.setState({ status, subscription, isServerUnreachable: false });
    const write = storedSubscription.updateState(() => subscription);
    void runWithFallback('storeSubscription', write, null);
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
    if (purchases.some(isUnfinished)) await storeApprovalRequest(null);
    store.setState({ incompletePurchase: needsResubmit ? 'unconfirmed' : getApprovalStatus() });
    cancelResubmit?.();
    if (needsResubmit) cancelResubmit = clock.startTimeout(submitInForeground, RESUBMIT_DELAY_MS);
    return result;
  }

  async function readStoreStatus(): Promise<void> {
    const { purchases, hasPendingPurchase } = await billing.getStatus();
    const unfinishedPurchases = purchases.filter(isUnfinished);
    if (unfinishedPurchases.length > 0) await submitPurchases(unfinishedPurchases);
    else
      store.setState({ incompletePurchase: hasPendingPurchase ? 'pending' : getApprovalStatus() });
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
    if (result === 'pending') {
      if (billing.storeName === 'appStore') await storeApprovalRequest(clock.getNowMs());
      store.setState({ incompletePurchase: 'pending' });
    }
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
