import type { Find, WatchItemType } from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { formatFindLabel } from '../finds/findTitle';

/** Each of these keys has a `find` and a `flag` variant. */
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
  const findLabel = formatFindLabel({ category: 'other', findNumber, findNumberSuffix });
  return i18n.t(`${key}.find`, { findLabel });
}
