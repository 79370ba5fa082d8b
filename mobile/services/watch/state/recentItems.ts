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
import { createRecentRecordIndex } from '../../storage/recentRecordIndex';

const MAX_AGE_MS = 18 * MS_PER_HOUR;
/** The watch's clock can be ahead of the phone's. */
const MAX_CLOCK_SKEW_MS = MS_PER_HOUR;

interface RecentIndexes {
  listFinds: (minCreatedAtMs: number) => Find[];
  listFlags: (minCreatedAtMs: number) => Flag[];
}

const indexesByAccount = new WeakMap<Account, RecentIndexes>();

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

function getIndexes(account: Account): RecentIndexes {
  const indexes = indexesByAccount.get(account) ?? {
    listFinds: createRecentRecordIndex(account, 'find'),
    listFlags: createRecentRecordIndex(account, 'flag'),
  };
  indexesByAccount.set(account, indexes);
  return indexes;
}

export function buildRecentItems(account: Account, nowMs: number): WatchRecentItem[] {
  function isLoggedItem({ createdAt, importId }: Find | Flag): boolean {
    return !importId && Date.parse(createdAt) < nowMs + MAX_CLOCK_SKEW_MS;
  }

  const { listFinds, listFlags } = getIndexes(account);
  const finds = listFinds(nowMs - MAX_AGE_MS).filter(isLoggedItem);
  const keptFinds = finds.filter((find) => !isTrash(find));
  return [
    ...describeNewest('flag', listFlags(nowMs - MAX_AGE_MS).filter(isLoggedItem)),
    ...describeNewest('find', keptFinds),
    ...describeNewest('trash', finds.filter(isTrash)),
  ];
}
