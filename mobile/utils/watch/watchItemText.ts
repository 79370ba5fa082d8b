import { i18n } from '../../i18n/i18n';

/** Each of these keys has a `find` and a `flag` variant. */
type ItemTextKey =
  | `watch.arrivals.${'saved' | 'unassigned' | 'undone'}`
  | `watch.triage.${'itemName' | 'discard.label' | 'discard.title' | 'review.saved'}`;

/** `findNumber` is null exactly when the item is a flag. */
export function formatWatchItemText(key: ItemTextKey, findNumber: number | null): string {
  return findNumber === null ? i18n.t(`${key}.flag`) : i18n.t(`${key}.find`, { findNumber });
}
