import type { Clock } from '../../adapters/clock/clock';

interface TrackClock {
  getNowMs(): number;
  /** What to add to a time on the phone's clock to get its time in the track file. */
  getOffsetMs(): number;
}

/**
 * A track is ordered by time, so its time never decreases. When the phone's clock is set back, the
 * track continues from the latest time seen, which is `lastEntryMs` at first.
 */
export function createTrackClock(clock: Clock, lastEntryMs: number): TrackClock {
  let trackMs = lastEntryMs;
  let offsetMs = 0;

  function readClock(): { trackMs: number; offsetMs: number } {
    const phoneMs = Math.floor(clock.getNowMs());
    offsetMs = Math.max(offsetMs, trackMs - phoneMs);
    trackMs = phoneMs + offsetMs;
    return { trackMs, offsetMs };
  }

  return { getNowMs: () => readClock().trackMs, getOffsetMs: () => readClock().offsetMs };
}
