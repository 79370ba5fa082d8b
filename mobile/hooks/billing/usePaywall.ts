import { getProState, type BillingPeriod, type ProState, type Subscription } from '@furrow/core';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { ProPlan } from '../../adapters/billing/billing';
import type { BillingOutcome, BillingState } from '../../services/billing/billingService';
import { playHaptic } from '../../utils/haptics';
import { formatLocalTime } from '../../utils/timeFormatters';
import { useAsyncAction } from '../useAsyncAction';
import { useAccount, useAdapters } from '../useServices';
import { useSession } from '../useSession';

export type PaywallNoticeName =
  Exclude<BillingOutcome, 'active'> | 'pricesUnreachable' | 'statusUnreachable';

export interface Paywall {
  proState: ProState;
  expiry: { date: string; isPast: boolean } | null;
  subscription: Subscription | null;
  plans: BillingState['plans'];
  selectedPlan: ProPlan | null;
  notice: PaywallNoticeName | null;
  isPurchasing: boolean;
  isRestoring: boolean;
  isResubmitting: boolean;
  selectPeriod(period: BillingPeriod): void;
  purchasePlan(period: BillingPeriod): Promise<void>;
  restorePurchases(): Promise<void>;
  resubmitPurchases(): Promise<void>;
  reloadBilling(): void;
}

function selectNotice(
  proState: ProState,
  { plans, incompletePurchase, isServerUnreachable }: BillingState,
  outcome: BillingOutcome | null,
): PaywallNoticeName | null {
  if (proState === 'active') return isServerUnreachable ? 'statusUnreachable' : null;
  if (outcome && outcome !== 'active' && outcome !== 'unconfirmed') return outcome;
  return incompletePurchase ?? (plans === 'unreachable' ? 'pricesUnreachable' : null);
}

export function usePaywall(): Paywall {
  const { clock, connectivity, device } = useAdapters();
  const { billingService } = useAccount();
  const { user } = useSession();
  const state = useStore(billingService.store);
  const [selectedPeriod, selectPeriod] = useState<BillingPeriod>('year');
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  const reloadBilling = useCallback(() => {
    void billingService.loadPlans();
    void billingService.refreshStatus();
  }, [billingService]);

  useEffect(reloadBilling, [reloadBilling]);
  useEffect(
    () => connectivity.onConnectivityChange((isOnline) => isOnline && reloadBilling()),
    [connectivity, reloadBilling],
  );
  // The user can have changed the subscription in the store's settings.
  useEffect(
    () => device.onForegroundChange((isInForeground) => isInForeground && reloadBilling()),
    [device, reloadBilling],
  );

  async function showOutcome(request: Promise<BillingOutcome>): Promise<void> {
    setOutcome(null);
    const nextOutcome = await request;
    if (nextOutcome === 'active') playHaptic('success');
    setOutcome(nextOutcome);
  }

  const [purchasePlan, isPurchasing] = useAsyncAction('purchasePlan', (period: BillingPeriod) =>
    showOutcome(billingService.purchasePlan(period)),
  );
  const [restorePurchases, isRestoring] = useAsyncAction('restorePurchases', () =>
    showOutcome(billingService.restorePurchases()),
  );
  const [resubmitPurchases, isResubmitting] = useAsyncAction(
    'resubmitPurchases',
    billingService.submitUnfinishedPurchases,
  );

  function describeExpiry(expiresAtMs: number): Paywall['expiry'] {
    const date = formatLocalTime(expiresAtMs, clock.getUtcOffsetMinutes(expiresAtMs), 'date');
    return { date, isPast: expiresAtMs < clock.getNowMs() };
  }

  const proState = getProState(user);
  const loadedPlans = typeof state.plans === 'string' ? [] : state.plans;
  return {
    proState,
    expiry: user?.proExpiresAt ? describeExpiry(Date.parse(user.proExpiresAt)) : null,
    subscription: state.subscription,
    plans: state.plans,
    selectedPlan:
      loadedPlans.find(({ period }) => period === selectedPeriod) ?? loadedPlans[0] ?? null,
    notice: selectNotice(proState, state, outcome),
    isPurchasing,
    isRestoring,
    isResubmitting,
    selectPeriod,
    purchasePlan,
    restorePurchases,
    resubmitPurchases,
    reloadBilling,
  };
}
