import type { WatchHunt, WatchItem } from '@furrow/core';

import type { RecentFind } from './durableState';
import type { WearState } from './wearStore';

const ENDED_HUNT_DISPLAY_MS = 60 * 60_000;
const RECENT_FIND_DISPLAY_MS = 18 * 60 * 60_000;

export function selectUnfinishedHunt({ outbox }: WearState): WatchHunt | null {
  const hunt = outbox.huntState?.hunt;
  return hunt && hunt.status !== 'finished' ? hunt : null;
}

/** Without the phone, the watch cannot rule out a running hunt, so it keeps logging. */
export function selectCanLog(state: WearState): boolean {
  return state.isLoaded && (selectUnfinishedHunt(state) !== null || !state.isPhoneReachable);
}

export function selectHasHuntJustEnded({ outbox: { huntState }, nowMs }: WearState): boolean {
  if (huntState?.hunt?.status !== 'finished') return false;
  return nowMs - huntState.publishedAtMs < ENDED_HUNT_DISPLAY_MS;
}

export function selectElapsedMs({ outbox: { huntState }, nowMs }: WearState): number {
  if (!huntState?.hunt) return 0;
  const { hunt, publishedAtMs } = huntState;
  return hunt.elapsedMs + (hunt.status === 'recording' ? Math.max(0, nowMs - publishedAtMs) : 0);
}

/** Undo never reaches back into an earlier hunt. */
export function selectUndoableItem(state: WearState): WatchItem | null {
  const { lastItem, notice } = state;
  if (notice?.type === 'saved') return lastItem;

  const huntId = selectUnfinishedHunt(state)?.id ?? null;
  return selectCanLog(state) && lastItem?.huntId === huntId ? lastItem : null;
}

/** Finds are listed by time of day, which identifies one only within a single outing. */
export function selectRecentFinds({ recentFinds, nowMs }: WearState): RecentFind[] {
  return recentFinds.filter(({ atMs }) => nowMs - atMs < RECENT_FIND_DISPLAY_MS);
}

export function selectLastFindNumber(state: WearState): number | null {
  const hunt = selectUnfinishedHunt(state);
  const [lastFind] = state.recentFinds;
  return hunt && lastFind && lastFind.atMs >= hunt.startedAtMs ? lastFind.findNumber : null;
}
