import {
  formatFindNumber,
  hasPosition,
  PHONE_MESSAGE_LIMITS,
  sortByTime,
  type Find,
  type Flag,
  type WatchItemType,
  type WatchRecentItem,
} from '@furrow/core';

import type { Account } from '../openAccount';

function describeNewest(type: WatchItemType, records: readonly (Find | Flag)[]): WatchRecentItem[] {
  return sortByTime(records, ({ createdAt }) => createdAt, 'newestFirst')
    .slice(0, PHONE_MESSAGE_LIMITS.recentItemCountPerType)
    .map((record) => ({
      id: record.id,
      type,
      atMs: Math.max(0, Date.parse(record.createdAt)),
      huntId: record.huntId,
      numberLabel: 'flagNumber' in record ? String(record.flagNumber) : formatFindNumber(record),
      hasPosition: hasPosition(record),
    }));
}

export function buildRecentItems({ stores }: Account): WatchRecentItem[] {
  const finds = stores.find.getState().getAll();
  return [
    ...describeNewest('flag', stores.flag.getState().getAll()),
    ...describeNewest(
      'find',
      finds.filter(({ category }) => category !== 'trash'),
    ),
  ];
}
