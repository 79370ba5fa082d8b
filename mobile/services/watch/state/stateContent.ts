import {
  getDistanceM,
  hasPosition,
  PHONE_MESSAGE_LIMITS,
  WATCH_PROTOCOL_VERSION,
  type Flag,
  type Position,
  type WatchHuntState,
  type WatchOpenFlag,
  type WatchSettings,
} from '@furrow/core';

import { createMemo } from '../../../utils/createMemo';
import type { Account } from '../../openAccount';
import { buildRecentItems } from './recentItems';
import { buildReminders } from './reminders';
import { buildWatchHunt } from './watchHunt';

export type StateContent = Omit<WatchHuntState, 'publishedAtMs'>;

const memoizeOpenFlags = createMemo<WatchOpenFlag[]>();

function getHuntPosition({ locationService, recordingService }: Account): Position | null {
  const { trailChunks } = recordingService.store.getState();
  return trailChunks.at(-1)?.segments.at(-1)?.at(-1) ?? locationService.getCurrentFix();
}

/** Sorted by `id`, so that walking changes the state only when it changes the selection. */
function selectOpenFlags(flags: readonly Flag[], position: Position | null): WatchOpenFlag[] {
  return flags
    .filter(({ closedAt }) => closedAt === null)
    .filter(hasPosition)
    .map((flag) => ({
      flag,
      rank: position ? getDistanceM(position, flag) : -Date.parse(flag.createdAt),
    }))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, PHONE_MESSAGE_LIMITS.openFlagCount)
    .map(({ flag: { id, flagNumber, lat, lon } }) => ({ id, flagNumber, lat, lon }))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}

function buildOpenFlags(account: Account): WatchOpenFlag[] {
  const flags = account.stores.flag.getState().getAll();
  const position = getHuntPosition(account);
  return memoizeOpenFlags([flags, position], () => selectOpenFlags(flags, position));
}

export function buildStateContent(
  account: Account | null,
  settings: WatchSettings,
  nowMs: number,
): StateContent {
  return {
    protocolVersion: WATCH_PROTOCOL_VERSION,
    settings,
    userId: account?.userId ?? null,
    hunt: account && buildWatchHunt(account, nowMs),
    unitSystem: account?.preferencesService.getPreferences().unitSystem ?? 'metric',
    nextFindNumber: account?.findNumberCounter.store.getState().nextFindNumber ?? null,
    recentItems: account ? buildRecentItems(account, nowMs) : [],
    openFlags: account ? buildOpenFlags(account) : [],
    reminders: account ? buildReminders(account) : [],
  };
}

/** Calls `listener` when the result of `buildStateContent` may have changed, other than by a fix. */
export function subscribeToStateChanges(
  { closeSignal, findNumberCounter, permissionMonitor, recordingService, stores }: Account,
  listener: () => void,
): void {
  const { find, flag, hunt, permission, preferences } = stores;
  const unsubscribeFunctions = [
    ...[find, flag, hunt, permission, preferences].map((store) => store.subscribe(listener)),
    findNumberCounter.store.subscribe(listener),
    permissionMonitor.store.subscribe(listener),
    recordingService.store.subscribe(({ reminder, status }, previous) => {
      if (status !== previous.status || reminder !== previous.reminder) listener();
    }),
  ];
  closeSignal.addEventListener('abort', () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  });
}
