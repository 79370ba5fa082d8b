import {
  getDistanceM,
  isAccurateFix,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type LocationFix,
} from '@furrow/core';

import type { TrackRecorder } from './trackRecorder';

/** After a longer interruption, only the user or the watch continues a hunt. */
export const MAX_RECOVERY_DELAY_MS = MS_PER_HOUR;
/** In the foreground the user can choose, and may have opened the app to end the hunt. */
const MAX_FOREGROUND_RECOVERY_DELAY_MS = 5 * MS_PER_MINUTE;
const MAX_RECOVERY_DISTANCE_M = 500;

/** Whether `fixes` show that an interrupted hunt is still going on. */
export function canRecoverHunt(
  recorder: TrackRecorder,
  fixes: readonly LocationFix[],
  isInForeground: boolean,
): boolean {
  const { lastFix } = recorder.track;
  const maxDelayMs =
    isInForeground || !lastFix ? MAX_FOREGROUND_RECOVERY_DELAY_MS : MAX_RECOVERY_DELAY_MS;
  const isNearTrail = fixes
    .filter(isAccurateFix)
    .some((fix) => !lastFix || getDistanceM(lastFix, fix) <= MAX_RECOVERY_DISTANCE_M);
  return isNearTrail && recorder.getUnrecordedMs() <= maxDelayMs;
}
