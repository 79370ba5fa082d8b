import { computeTrashTotals, countFinds, type Find, type Hunt } from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { joinCaption, type MeasureFormatters } from '../measureFormatters';

/** "11 pieces of trash, 600 g". A weight that omits some pieces is marked as a minimum. */
function formatTrashTotal(
  hunt: Hunt,
  finds: readonly Find[],
  { formatWeight }: MeasureFormatters,
): string | null {
  const { itemCount, weightKg, unweighedCount } = computeTrashTotals(finds, [hunt]);
  if (weightKg === 0)
    return itemCount > 0 ? i18n.t('hunts.totals.trash', { count: itemCount }) : null;

  const { value, unit, text } = formatWeight(weightKg);
  const weight = unweighedCount > 0 ? i18n.t('hunts.totals.atLeast', { value, unit }) : text;
  return i18n.t('hunts.totals.weighedTrash', { count: itemCount, weight });
}

/** "9 finds · 11 pieces of trash, 600 g · 1 flag to dig" */
export function formatHuntTotals(
  hunt: Hunt,
  finds: readonly Find[],
  openFlagCount: number,
  formatters: MeasureFormatters,
): string {
  return joinCaption([
    i18n.t('hunts.findCount', { count: countFinds(finds) }),
    formatTrashTotal(hunt, finds, formatters),
    openFlagCount > 0 && i18n.t('hunts.totals.openFlags', { count: openFlagCount }),
  ]);
}
