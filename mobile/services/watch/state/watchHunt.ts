import {
  computeTrashTotals,
  countFinds,
  getDurationSeconds,
  getElapsedMs,
  MS_PER_HOUR,
  MS_PER_SECOND,
  sortByTime,
  type Hunt,
  type WatchHunt,
} from '@furrow/core';

import { createMemo } from '../../../utils/createMemo';
import type { Account } from '../../openAccount';
import { getEndMs, getLiveHunt, getStatusChangedAtMs, listLocalHunts } from '../hunts/localHunts';

const JUST_ENDED_MS = MS_PER_HOUR;

const memoizeFlagNumber = createMemo<number>();

function getNextFlagNumber({ flagService, stores }: Account, huntId: string): number {
  const records = [stores.flag, stores.hunt, stores.site].map((store) => store.getState().getAll());
  return memoizeFlagNumber([huntId, ...records], () => flagService.getNextFlagNumber(huntId, null));
}

function findJustEndedHunt(account: Account, nowMs: number): Hunt | undefined {
  const hunts = listLocalHunts(account).filter((hunt) => nowMs - getEndMs(hunt) < JUST_ENDED_MS);
  return sortByTime(hunts, ({ startedAt }) => startedAt, 'newestFirst')[0];
}

function getTimer(
  { recordingService }: Account,
  hunt: Hunt,
  nowMs: number,
): Pick<WatchHunt, 'status' | 'statusChangedAtMs' | 'elapsedMs'> {
  if (hunt.endedAt) {
    const elapsedMs = getDurationSeconds(hunt) * MS_PER_SECOND;
    return { status: 'finished', statusChangedAtMs: getEndMs(hunt), elapsedMs };
  }
  const recording = recordingService.store.getState();
  return {
    // While the phone's recording is interrupted, the watch has the only trail.
    status: recording.status === 'paused' ? 'paused' : 'recording',
    statusChangedAtMs: Math.round(getStatusChangedAtMs(recording)),
    elapsedMs: Math.round(getElapsedMs(recording.periods, nowMs)),
  };
}

/** The unfinished hunt, or the one that has just ended on this phone. */
export function buildWatchHunt(account: Account, nowMs: number): WatchHunt | null {
  const hunt = getLiveHunt(account) ?? findJustEndedHunt(account, nowMs);
  if (!hunt) return null;

  const finds = account.stores.find.getState().getByHuntId(hunt.id);
  const flags = account.stores.flag.getState().getByHuntId(hunt.id);
  return {
    ...getTimer(account, hunt, nowMs),
    id: hunt.id,
    siteName: hunt.siteName,
    startedAtMs: Date.parse(hunt.startedAt),
    flagCount: flags.length,
    findCount: countFinds(finds),
    trashCount: computeTrashTotals(finds).itemCount,
    nextFlagNumber: getNextFlagNumber(account, hunt.id),
  };
}
