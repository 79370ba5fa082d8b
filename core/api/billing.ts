import { z } from 'zod';

import { BILLING_PERIODS } from '../billing';
import { userSchema } from '../records';

const storeNameSchema = z.enum(['appStore', 'playStore']);
export type StoreName = z.infer<typeof storeNameSchema>;

/** `POST /billing/purchases` */
export const purchaseRequestSchema = z.object({
  storeName: storeNameSchema,
  /** The App Store's signed transaction, or Google Play's purchase token. */
  purchaseToken: z.string().regex(/^\w[\w.-]*$/, 'Expected a token of the store'),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

export const subscriptionSchema = z.object({
  storeName: storeNameSchema,
  period: z.enum(BILLING_PERIODS),
  willRenew: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** The answer of `POST /billing/purchases` and `POST /billing/refresh`. */
export const billingStatusSchema = z.object({
  user: userSchema,
  /** The subscription that grants Pro. */
  subscription: subscriptionSchema.nullable(),
  /** The stores whose purchases the server can verify. */
  enabledStoreNames: z.array(storeNameSchema),
});
export type BillingStatus = z.infer<typeof billingStatusSchema>;
