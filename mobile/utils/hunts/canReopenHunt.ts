import { MS_PER_HOUR, type Hunt } from '@furrow/core';

/** After a longer break, going back to the field is another hunt. */
const MAX_REOPEN_DELAY_MS = 12 * MS_PER_HOUR;

/** True for a hunt that ended recently, unless reopening it would overlap a later one of `hunts`. */
export function canReopenHunt(hunt: Hunt, hunts: readonly Hunt[], nowMs: number): boolean {
  if (!hunt.endedAt || nowMs - Date.parse(hunt.endedAt) > MAX_REOPEN_DELAY_MS) return false;
  return hunts.every(({ startedAt }) => Date.parse(startedAt) <= Date.parse(hunt.startedAt));
}
