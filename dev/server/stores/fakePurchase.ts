import { BILLING_PERIODS, MS_PER_DAY, type BillingPeriod } from '@furrow/core';

// The browser preview imports this file, so it imports no Node API.
import { z } from 'zod';

export const PERIOD_DURATIONS_MS: Record<BillingPeriod, number> = {
  year: 365 * MS_PER_DAY,
  month: 30 * MS_PER_DAY,
};

/** `POST /dev/app-store/purchases` answers `{ purchaseToken }`. */
export const fakePurchaseSchema = z.object({ userId: z.uuid(), period: z.enum(BILLING_PERIODS) });
export type FakePurchase = z.infer<typeof fakePurchaseSchema>;
