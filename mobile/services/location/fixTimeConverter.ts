import type { LocationFix } from '@furrow/core';

import type { Clock } from '../../adapters/clock/clock';

/** A smaller change of `offsetMs` can be delivery latency, and is not applied. */
const MIN_OFFSET_CHANGE_MS = 10_000;
const MIN_STABLE_DURATION_MS = 5000;
const MAX_OFFSET_JITTER_MS = 1500;

/**
 * Returns a function that converts each fix's `recordedAtMs` from GPS time to `clock` time. An
 * offset is applied once it has been constant for `MIN_STABLE_DURATION_MS`. The offset of a cached
 * fix or a late batch varies, so such a fix keeps its age.
 */
export function createFixTimeConverter(
  clock: Clock,
): (fixes: readonly LocationFix[]) => LocationFix[] {
  let appliedOffsetMs = 0;
  let candidate: { offsetMs: number; sinceMs: number } | null = null;

  function updateOffset(newestFixMs: number): void {
    const nowMs = clock.getNowMs();
    const offsetMs = Math.round(nowMs - newestFixMs);
    if (!candidate || Math.abs(offsetMs - candidate.offsetMs) > MAX_OFFSET_JITTER_MS) {
      candidate = { offsetMs, sinceMs: nowMs };
    }
    const isStable = nowMs - candidate.sinceMs >= MIN_STABLE_DURATION_MS;
    if (isStable && Math.abs(offsetMs - appliedOffsetMs) >= MIN_OFFSET_CHANGE_MS) {
      appliedOffsetMs = offsetMs;
    }
  }

  return (fixes) => {
    if (fixes.length === 0) return [];
    updateOffset(fixes.reduce((maxMs, fix) => Math.max(maxMs, fix.recordedAtMs), 0));
    // Drops future-dated fixes, because a later fix with the same time would count as a duplicate.
    const maxFixTimeMs = clock.getNowMs() + MIN_OFFSET_CHANGE_MS;
    return fixes
      .map((fix) => ({ ...fix, recordedAtMs: fix.recordedAtMs + appliedOffsetMs }))
      .filter(({ recordedAtMs }) => recordedAtMs <= maxFixTimeMs);
  };
}
