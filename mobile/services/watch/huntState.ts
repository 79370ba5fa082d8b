import {
  getElapsedSeconds,
  getNextFlagNumber,
  MS_PER_HOUR,
  MS_PER_SECOND,
  sortByTime,
  type Hunt,
  type WatchHunt,
} from '@furrow/core';

import type { Account } from '../openAccount';

const JUST_ENDED_MS = MS_PER_HOUR;

/** An interrupted hunt records no trail, so the watch must not show it as running. */
const WATCH_STATUSES = {
  recording: 'recording',
  paused: 'paused',
  interrupted: 'paused',
  idle: 'finished',
} as const;

function findJustEndedHunt({ deviceId, stores }: Account, nowMs: number): Hunt | undefined {
  const hunts = stores.hunt
    .getState()
    .getAll()
    .filter(({ recordingDeviceId }) => recordingDeviceId === deviceId)
    .filter(({ endedAt }) => endedAt !== null && nowMs - Date.parse(endedAt) < JUST_ENDED_MS);
  return sortByTime(hunts, ({ startedAt }) => startedAt, 'newestFirst')[0];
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
    statusChangedAtMs: Date.parse(hunt.endedAt ?? hunt.startedAt),
    elapsedMs: elapsedSeconds * MS_PER_SECOND,
    flagCount: stores.flag.getState().getByHuntId(hunt.id).length,
    findCount: stores.find.getState().getByHuntId(hunt.id).length,
    trashCount: 0,
    nextFlagNumber: getNextFlagNumber(stores.flag.getState().getByHuntId(hunt.id)),
  };
}

/** Calls `listener` when the result of `buildWatchHunt` may have changed, other than by time. */
export function subscribeToHuntChanges(
  { closeSignal, recordingService, stores }: Account,
  listener: () => void,
): void {
  const unsubscribeFunctions = [
    stores.hunt.subscribe(listener),
    stores.find.subscribe(listener),
    stores.flag.subscribe(listener),
    recordingService.store.subscribe(({ status }, previous) => {
      if (status !== previous.status) listener();
    }),
  ];
  closeSignal.addEventListener('abort', () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  });
}
