import type { BillingPeriod, StoreName } from '@furrow/core';
import type { ApiClient } from '@furrow/mobile/adapters/api/apiClient';
import type {
  Billing,
  ProPlan,
  PurchaseResult,
  StorePurchase,
} from '@furrow/mobile/adapters/billing/billing';
import type { Connectivity } from '@furrow/mobile/adapters/connectivity/connectivity';
import { createEmitter } from '@furrow/mobile/utils/createEmitter';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { FakePurchase } from '../server/stores/fakePurchase';

export const FAKE_PLANS: Record<BillingPeriod, ProPlan> = {
  year: { period: 'year', price: 29.99, displayPrice: '£29.99' },
  month: { period: 'month', price: 3.99, displayPrice: '£3.99' },
};

export type PaymentChoice = 'pay' | 'defer' | 'decline' | 'cancel';

interface StoreAccountState {
  storePurchase: { purchaseToken: string; isFinished: boolean } | null;
}

/** The state of the App Store account. It outlives the app's process. */
interface StoreAccount {
  getState(): StoreAccountState;
  setState(state: StoreAccountState): void;
}

/** The App Store on a phone. Its purchases are signed by the dev server's `FakeAppStore`. */
export class FakeBilling implements Billing {
  readonly storeName: StoreName = 'appStore';
  /** What the user does on the payment sheet. */
  choosePayment: (period: BillingPeriod) => Promise<PaymentChoice> = async () => 'pay';
  openSubscriptionSettings: () => Promise<void> = async () => undefined;

  private readonly purchaseEmitter = createEmitter<StorePurchase>();
  private deferredPurchase: FakePurchase | null = null;
  readonly onPurchase = this.purchaseEmitter.addListener;

  constructor(
    private readonly apiClient: ApiClient,
    private readonly connectivity: Connectivity,
    public storeAccount: StoreAccount = createStore<StoreAccountState>(() => ({
      storePurchase: null,
    })),
  ) {}

  async getPlans(): Promise<ProPlan[]> {
    await this.requireNetwork();
    return Object.values(FAKE_PLANS);
  }

  async getStatus(): ReturnType<Billing['getStatus']> {
    const { storePurchase } = this.storeAccount.getState();
    return {
      purchases: storePurchase
        ? [this.buildPurchase(storePurchase.purchaseToken, storePurchase.isFinished)]
        : [],
      // StoreKit has no transaction for a purchase that awaits approval.
      hasPendingPurchase: false,
    };
  }

  async purchase(period: BillingPeriod, userId: string): Promise<PurchaseResult> {
    const choice = await this.choosePayment(period);
    if (choice === 'pay') return this.createPurchase({ period, userId });
    if (choice === 'decline') throw new Error(`Cannot purchase a ${period}: payment declined`);
    if (choice === 'cancel') return 'cancelled';
    this.deferredPurchase = { period, userId };
    return 'pending';
  }

  async restore(): Promise<StorePurchase[]> {
    await this.requireNetwork();
    return (await this.getStatus()).purchases;
  }

  async approveDeferredPurchase(): Promise<void> {
    if (!this.deferredPurchase) throw new Error('Cannot approve a purchase: none is deferred');
    const purchase = await this.createPurchase(this.deferredPurchase);
    this.deferredPurchase = null;
    this.purchaseEmitter.emitEvent(purchase);
  }

  private async requireNetwork(): Promise<void> {
    if (!(await this.connectivity.isOnline()))
      throw new Error('Cannot reach the store: no network');
  }

  private async createPurchase(body: FakePurchase): Promise<StorePurchase> {
    const { purchaseToken } = await this.apiClient.sendRequest({
      method: 'POST',
      path: '/dev/app-store/purchases',
      body,
      responseSchema: z.object({ purchaseToken: z.string() }),
    });
    this.storeAccount.setState({ storePurchase: { purchaseToken, isFinished: false } });
    return this.buildPurchase(purchaseToken, false);
  }

  private buildPurchase(purchaseToken: string, isFinished: boolean): StorePurchase {
    return {
      purchaseToken,
      isFinished,
      finishTransaction: async () =>
        this.storeAccount.setState({ storePurchase: { purchaseToken, isFinished: true } }),
    };
  }
}
