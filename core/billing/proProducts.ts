export const BILLING_PERIODS = ['year', 'month'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

/** The ids of the auto-renewing subscriptions, in App Store Connect and in the Play Console. */
export const PRO_PRODUCT_IDS: Record<BillingPeriod, string> = {
  year: 'furrow_pro_yearly',
  month: 'furrow_pro_monthly',
};

/** Null for a product that does not grant Pro. */
export function getBillingPeriod(productId: string): BillingPeriod | null {
  return BILLING_PERIODS.find((period) => PRO_PRODUCT_IDS[period] === productId) ?? null;
}
