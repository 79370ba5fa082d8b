import {
  addFixToHistory,
  EMPTY_FIX_HISTORY,
  getNewestFix,
  getTrustedFix,
  isAccurateFix,
  POOR_ACCURACY_M,
  type AccurateFix,
  type LocationFix,
} from '@furrow/core';

import type { Clock } from '../../adapters/clock/clock';
import type { LocationStore } from '../../store/locationStore';

/** Keeps `isSignalPoor` from flickering while `accuracyM` is near `POOR_ACCURACY_M`. */
const RECOVERED_ACCURACY_M = 8;

interface FixTracker {
  /** `fixes` can repeat, because the foreground watch and the background task both deliver them. */
  addFixes(fixes: readonly LocationFix[]): void;
  /** Of any age. */
  getTrustedFix(): AccurateFix | null;
}

/** Maintains every field of `store` that is derived from fixes. */
export function createFixTracker(clock: Clock, store: LocationStore): FixTracker {
  let history = EMPTY_FIX_HISTORY;

  /** The absolute value lets a new fix count after `clock` is set back. */
  function getAgeMs(fix: LocationFix): number {
    return Math.abs(clock.getNowMs() - fix.recordedAtMs);
  }

  function addAccurateFix(fix: AccurateFix): void {
    const newestFix = getNewestFix(history);
    if (!newestFix || fix.recordedAtMs > newestFix.recordedAtMs) {
      history = addFixToHistory(history, fix);
      return;
    }
    // Neither case has a speed to check, so `history` starts again.
    const isClockSetBack = fix.recordedAtMs < newestFix.recordedAtMs;
    const isRevisedFix = !history.isJumping && !isSameFix(fix, newestFix);
    if (isClockSetBack || isRevisedFix) history = addFixToHistory(EMPTY_FIX_HISTORY, fix);
  }

  return {
    addFixes(fixes) {
      const state = store.getState();
      let { reportedAccuracyM } = state;
      for (const fix of fixes) {
        const newestFix = getNewestFix(history);
        if (newestFix && getAgeMs(fix) > getAgeMs(newestFix)) continue;
        if (fix.accuracyM !== null && fix.accuracyM > 0) reportedAccuracyM = fix.accuracyM;
        if (isAccurateFix(fix)) addAccurateFix(fix);
      }
      const latestFix = getTrustedFix(history) ?? state.latestFix;
      const maxAccuracyM = state.isSignalPoor ? RECOVERED_ACCURACY_M : POOR_ACCURACY_M;
      store.setState({
        latestFix,
        reportedAccuracyM,
        isSignalPoor: latestFix !== null && latestFix.accuracyM > maxAccuracyM,
        lastJumpAtMs: history.isJumping ? (getNewestFix(history)?.recordedAtMs ?? null) : null,
      });
    },

    getTrustedFix: () => getTrustedFix(history),
  };
}

function isSameFix(first: AccurateFix, second: AccurateFix): boolean {
  const fields = ['recordedAtMs', 'lat', 'lon', 'accuracyM'] as const;
  return fields.every((field) => first[field] === second[field]);
}
