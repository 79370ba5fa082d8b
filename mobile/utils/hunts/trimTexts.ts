import { MS_PER_SECOND } from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { formatDuration } from '../timeFormatters';
import type { TimeRange } from './huntFigures';

/** "The last 2h 09m will be erased." Null when `range` is all of `fullRange`. */
export function describeErasure(fullRange: TimeRange, range: TimeRange): string | null {
  const firstMs = range.startMs - fullRange.startMs;
  const lastMs = fullRange.endMs - range.endMs;
  const first = formatDuration(Math.ceil(firstMs / MS_PER_SECOND));
  const last = formatDuration(Math.ceil(lastMs / MS_PER_SECOND));

  if (firstMs > 0 && lastMs > 0) return i18n.t('hunts.trim.erasure.both', { first, last });
  if (firstMs > 0) return i18n.t('hunts.trim.erasure.first', { first });
  return lastMs > 0 ? i18n.t('hunts.trim.erasure.last', { last }) : null;
}
