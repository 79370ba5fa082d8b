import type { RecentItem } from '@furrow/core';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

/** Always 24-hour, so that a time written on a bag needs no AM or PM. */
export function formatTimeOfDay(epochMs: number): string {
  return dayjs(epochMs).format('HH:mm');
}

/** "No. 214", "Flag 3" or "Trash". */
export function formatItemName(
  t: TFunction<'wear'>,
  { type, numberLabel }: Pick<RecentItem, 'type' | 'numberLabel'>,
): string {
  if (type === 'trash' || numberLabel === null) return t(`item.${type}`);
  return t(`numberedItem.${type}`, { number: numberLabel });
}
