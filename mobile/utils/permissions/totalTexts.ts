import { computeTrashTotals, countFindsByCategory, type Find, type Hunt } from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import type { MeasureFormatters } from '../measureFormatters';

/** "2 coins, 1 piece of jewelry and 1 other find", or "none" */
export function describeFinds(finds: readonly Find[]): string {
  const counts = countFindsByCategory(finds).flatMap(({ category, findCount: count }) =>
    category === 'trash' ? [] : [i18n.t(`permissions.sharing.counts.${category}`, { count })],
  );
  const last = counts.pop() ?? i18n.t('permissions.sharing.counts.none');
  if (counts.length === 0) return last;
  return i18n.t('permissions.sharing.counts.list', { others: counts.join(', '), last });
}

/** "4 pieces, weighing 1.5 kg". Null without any trash. */
export function describeTrash(
  finds: readonly Find[],
  hunts: readonly Hunt[],
  formatters: MeasureFormatters,
): string | null {
  const { itemCount, weightKg, unweighedCount } = computeTrashTotals(finds, hunts);
  const pieces =
    itemCount > 0 ? i18n.t('permissions.sharing.counts.trash', { count: itemCount }) : null;
  const weight = weightKg > 0 ? formatters.formatWeight(weightKg).text : null;
  if (!pieces || !weight) return pieces ?? weight;
  const key = unweighedCount > 0 ? 'partlyWeighed' : 'weighed';
  return i18n.t(`permissions.sharing.counts.${key}`, { pieces, weight });
}
