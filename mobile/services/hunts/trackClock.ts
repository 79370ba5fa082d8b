import type { Clock } from '../../adapters/clock/clock';

interface TrackClock {
  getNowMs(): number;
  /** What to add to a time on the phone's clock to get its time in the track file. */
  getOffsetMs(): number;
}

/**
 * A monotonic clock for track entries, which never reads less than `lastEntryMs`. When `clock` is
 * set back, `offsetMs` grows by the difference.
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
