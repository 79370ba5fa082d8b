import type { LocationFix } from '@furrow/core';

import type { Clock } from '../../adapters/clock/clock';

/** A smaller change of the offset can be delivery latency. */
const MIN_OFFSET_CHANGE_MS = 10_000;
const MIN_STABLE_DURATION_MS = 5000;
const MAX_OFFSET_JITTER_MS = 1500;

/**
 * Returns a function that converts each delivery's times to the phone's clock, because a receiver
 * can report GPS time. A wrong clock shows as a constant offset between the two over several
 * deliveries. A cached fix or a late batch does not, and keeps its age.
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
    // Until the offset is known, a fix with a future time would displace the real one of that time.
    const maxFixTimeMs = clock.getNowMs() + MIN_OFFSET_CHANGE_MS;
    return fixes
      .map((fix) => ({ ...fix, recordedAtMs: fix.recordedAtMs + appliedOffsetMs }))
      .filter(({ recordedAtMs }) => recordedAtMs <= maxFixTimeMs);
  };
}
