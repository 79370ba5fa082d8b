import type { Find, WatchItemType } from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { formatFindLabel } from '../finds/findTitle';

/** Each of these keys has a `flag` variant, and a `find` variant that also serves trash. */
type ItemTextKey =
  | `watch.arrivals.${'saved' | 'unplaced' | 'undone'}`
  | `watch.triage.${'itemName' | 'discard.label' | 'discard.title' | 'unplaced.saved'}`;

interface LabeledItem extends Partial<Pick<Find, 'findNumber' | 'findNumberSuffix'>> {
  type: WatchItemType;
}

export function formatWatchItemText(
  key: ItemTextKey,
  { type, findNumber = null, findNumberSuffix = null }: LabeledItem,
): string {
  if (type === 'flag') return i18n.t(`${key}.flag`);
  const category = type === 'trash' ? 'trash' : 'other';
  const findLabel = formatFindLabel({ category, findNumber, findNumberSuffix });
  return i18n.t(`${key}.find`, { findLabel });
}
