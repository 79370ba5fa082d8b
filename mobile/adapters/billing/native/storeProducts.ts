import { BILLING_PERIODS, PRO_PRODUCT_IDS, type BillingPeriod } from '@furrow/core';
import { fetchProducts, type Product, type ProductSubscription } from 'expo-iap';

import type { ProPlan } from '../billing';

const MICROS_PER_UNIT = 1_000_000;

interface StoreOffer {
  plan: ProPlan;
  /** Google Play sells an offer of a product. Null on iOS. */
  offerToken: string | null;
}

function getOffer(
  period: BillingPeriod,
  product: Product | ProductSubscription,
): StoreOffer | null {
  if (product.type !== 'subs') return null;
  if (product.platform === 'ios') {
    const { price, displayPrice } = product;
    return price ? { plan: { period, price, displayPrice }, offerToken: null } : null;
  }

  // A promotion adds phases before the recurring one, and can set the product's own `displayPrice`.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  if (!phase || !basePlan.offerTokenAndroid) return null;
  const price = Number(phase.priceAmountMicros) / MICROS_PER_UNIT;
  return {
    plan: { period, price, displayPrice: phase.formattedPrice },
    offerToken: basePlan.offerTokenAndroid,
  };
}

/** Omits a plan that the store does not sell to this account. */
export async function fetchOffers(): Promise<StoreOffer[]> {
  const products = await fetchProducts({ skus: Object.values(PRO_PRODUCT_IDS), type: 'subs' });
  return BILLING_PERIODS.flatMap((period) => {
    const product = products?.find(({ id }) => id === PRO_PRODUCT_IDS[period]);
    return (product && getOffer(period, product)) ?? [];
  });
}
