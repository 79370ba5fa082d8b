import {
  formatFindNumber,
  hasPosition,
  isTrash,
  MS_PER_HOUR,
  PHONE_MESSAGE_LIMITS,
  sortByTime,
  type Find,
  type Flag,
  type WatchItemType,
  type WatchRecentItem,
} from '@furrow/core';

import type { Account } from '../../openAccount';

const MAX_AGE_MS = 18 * MS_PER_HOUR;
/** The watch's clock can be ahead of the phone's. */
const MAX_CLOCK_SKEW_MS = MS_PER_HOUR;

function describeNewest(type: WatchItemType, records: readonly (Find | Flag)[]): WatchRecentItem[] {
  return sortByTime(records, ({ createdAt }) => createdAt)
    .slice(-PHONE_MESSAGE_LIMITS.recentItemCountPerType)
    .reverse()
    .map((record) => ({
      id: record.id,
      type,
      atMs: Date.parse(record.createdAt),
      huntId: record.huntId,
      numberLabel: 'flagNumber' in record ? String(record.flagNumber) : formatFindNumber(record),
      hasPosition: hasPosition(record),
    }));
}

export function buildRecentItems({ stores }: Account, nowMs: number): WatchRecentItem[] {
  function isRecent({ createdAt, importId }: Find | Flag): boolean {
    const ageMs = nowMs - Date.parse(createdAt);
    return !importId && ageMs < MAX_AGE_MS && ageMs > -MAX_CLOCK_SKEW_MS;
  }

  const finds = stores.find.getState().getAll().filter(isRecent);
  const keptFinds = finds.filter((find) => !isTrash(find));
  return [
    ...describeNewest('flag', stores.flag.getState().getAll().filter(isRecent)),
    ...describeNewest('find', keptFinds),
    ...describeNewest('trash', finds.filter(isTrash)),
  ];
}
