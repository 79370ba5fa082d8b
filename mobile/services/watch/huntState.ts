import { getElapsedSeconds, type Hunt, type WatchHunt, type WatchItemType } from '@furrow/core';

import type { Account } from '../openAccount';

const JUST_ENDED_MS = 60 * 60_000;

/** An interrupted hunt records no trail, so the watch must not show it as running. */
const WATCH_STATUSES = {
  recording: 'recording',
  paused: 'paused',
  interrupted: 'paused',
  idle: 'finished',
} as const;

function findJustEndedHunt({ deviceId, stores }: Account, nowMs: number): Hunt | undefined {
  return stores.hunt
    .getState()
    .getAll()
    .filter(({ recordingDeviceId }) => recordingDeviceId === deviceId)
    .filter(({ endedAt }) => endedAt !== null && nowMs - Date.parse(endedAt) < JUST_ENDED_MS)
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt))[0];
}

/** Includes the items that await a position, so that the watch's count does not drop on delivery. */
function countItems(
  { stores, watchReviewService }: Account,
  huntId: string,
  type: WatchItemType,
): number {
  const unassignedItems = watchReviewService.store.getState().getByHuntId(huntId);
  return (
    stores[type].getState().getByHuntId(huntId).length +
    unassignedItems.filter((item) => item.type === type).length
  );
}

/** The unfinished hunt, or the one that has just ended on this phone. */
export function buildWatchHunt(account: Account, nowMs: number): WatchHunt | null {
  const { recordingService, stores } = account;
  const { huntId, periods, status } = recordingService.store.getState();
  const hunt = huntId ? stores.hunt.getState().getById(huntId) : findJustEndedHunt(account, nowMs);
  if (!hunt) return null;

  const elapsedSeconds = huntId
    ? getElapsedSeconds(periods, nowMs)
    : hunt.activeSeconds + hunt.idleSeconds;
  return {
    id: hunt.id,
    siteName: hunt.siteName,
    status: WATCH_STATUSES[status],
    startedAtMs: Date.parse(hunt.startedAt),
    elapsedMs: elapsedSeconds * 1000,
    flagCount: countItems(account, hunt.id, 'flag'),
    findCount: countItems(account, hunt.id, 'find'),
  };
}

/** Calls `listener` when the result of `buildWatchHunt` may have changed, other than by time. */
export function subscribeToHuntChanges(
  { closeSignal, recordingService, stores, watchReviewService }: Account,
  listener: () => void,
): void {
  const unsubscribeFunctions = [
    stores.hunt.subscribe(listener),
    stores.find.subscribe(listener),
    stores.flag.subscribe(listener),
    watchReviewService.store.subscribe(listener),
    recordingService.store.subscribe(({ status }, previous) => {
      if (status !== previous.status) listener();
    }),
  ];
  closeSignal.addEventListener('abort', () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  });
}
