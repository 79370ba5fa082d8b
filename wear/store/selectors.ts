import {
  canSendMessages,
  getCurrentSettings,
  getHuntElapsedMs,
  getRecentItems,
  MS_PER_HOUR,
  MS_PER_SECOND,
  type CurrentHunt,
  type RecentItem,
} from '@furrow/core';

import type { WearState } from './wearStore';

const ENDED_HUNT_DISPLAY_MS = MS_PER_HOUR;
/** Items are listed by time of day, which would be ambiguous across two outings. */
const RECENT_ITEM_DISPLAY_MS = 18 * MS_PER_HOUR;
const MAX_RECENT_ITEM_COUNT = 20;

export function selectUserId({ outbox }: WearState): string | null {
  return outbox.huntState?.userId ?? null;
}

export function selectUnfinishedHunt({ hunt }: WearState): CurrentHunt | null {
  return hunt?.status === 'finished' ? null : hunt;
}

function selectHasHuntJustEnded({ hunt, nowMs, dismissedIds }: WearState): boolean {
  if (hunt?.status !== 'finished' || dismissedIds.includes(hunt.id)) return false;
  return nowMs - hunt.statusChangedAtMs < ENDED_HUNT_DISPLAY_MS;
}

export function selectElapsedSeconds({ hunt, nowMs }: WearState): number {
  if (!hunt) return 0;
  // `nowMs` is up to a second old, which would set the timer back at a resume.
  return getHuntElapsedMs(hunt, Math.max(nowMs, hunt.elapsedAtMs)) / MS_PER_SECOND;
}

export function selectIsGlovesEnabled({ outbox }: WearState): boolean {
  return getCurrentSettings(outbox).isGlovesEnabled;
}

export function selectIsPhoneOutdated({ outbox }: WearState): boolean {
  return outbox.huntState !== null && !canSendMessages(outbox);
}

/** A day out of range queues hundreds of items. Past the limit, only finds stay, for their numbers. */
export function selectRecentItems({
  outbox,
  nowMs,
}: Pick<WearState, 'outbox' | 'nowMs'>): RecentItem[] {
  return getRecentItems(outbox)
    .filter(({ atMs }) => nowMs - atMs < RECENT_ITEM_DISPLAY_MS)
    .filter(({ type }, index) => type === 'find' || index < MAX_RECENT_ITEM_COUNT);
}

/** Of the unfinished hunt or, without one, of a find whose `huntId` is null. */
export function selectLastFindLabel(state: WearState): string | null {
  const hunt = selectUnfinishedHunt(state);
  const lastFind = selectRecentItems(state).find(
    ({ type, status }) => type === 'find' && status !== 'removing',
  );
  if (!lastFind) return null;
  const isCurrent = hunt ? lastFind.atMs >= hunt.startedAtMs : lastFind.huntId === null;
  return isCurrent ? lastFind.numberLabel : null;
}

type Face = 'dimmed' | 'dial' | 'notice' | 'reminder' | 'hunt' | 'ended' | 'locked' | 'start';

export function selectFace(state: WearState): Face {
  if (state.isDimmed) return 'dimmed';
  if (state.dial) return 'dial';
  if (state.notice) return 'notice';
  if (state.reminder) return 'reminder';
  if (selectUnfinishedHunt(state)) return 'hunt';
  if (selectHasHuntJustEnded(state)) return 'ended';
  return state.isRainLocked ? 'locked' : 'start';
}
