import type { ProPlan } from '../../adapters/billing/billing';

const MONTHS_PER_YEAR = 12;

/** Against twelve monthly payments, rounded down. Null when the yearly plan saves nothing. */
export function getYearlySavingPercent(plans: readonly ProPlan[]): number | null {
  const yearlyPlan = plans.find(({ period }) => period === 'year');
  const monthlyPlan = plans.find(({ period }) => period === 'month');
  if (!yearlyPlan || !monthlyPlan) return null;
  const percent = Math.floor(
    100 - (100 * yearlyPlan.price) / (monthlyPlan.price * MONTHS_PER_YEAR),
  );
  return percent > 0 ? percent : null;
}
