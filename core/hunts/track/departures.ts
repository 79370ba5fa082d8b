import { getDistanceM } from '../../geo/distance';
import { MS_PER_MINUTE } from '../../time';
import type { AccurateFix } from './locationFix';
import { isWalkingSpeed } from './stages/walkingLimits';
import type { TimelineInterval } from './timeline';
import { isFixEntry, type TrackEntry } from './trackFile';

/** A GPS jump is as fast as a drive, but does not last this long. */
const MIN_DRIVE_DURATION_MS = 30_000;
const MIN_DRIVE_DISTANCE_M = 500;
/** Consecutive fixes that are this far apart are travel at any speed. */
const MIN_RELOCATION_M = 1000;
/** Drives with a shorter break between them are one journey. */
const MAX_JOURNEY_BREAK_MS = 15 * MS_PER_MINUTE;

const MIN_STATIONARY_DURATION_MS = 30 * MS_PER_MINUTE;
/** A shorter idle interval can be a dig, so it does not begin a stationary period. */
const MIN_FIRST_IDLE_MS = 10 * MS_PER_MINUTE;
/** The active time that drift can add to a stationary period. */
const MAX_DRIFT_DURATION_MS = 3 * MS_PER_MINUTE;

/** A time at which the user seems to have finished detecting without ending the hunt. */
export interface Departure {
  reason: 'leftField' | 'stationary';
  atMs: number;
}

export interface TravelState {
  lastFix: AccurateFix | null;
  /** The fix since which every step has been travel. */
  travelStart: AccurateFix | null;
  lastJourney: { startMs: number; endMs: number } | null;
}

export const INITIAL_TRAVEL_STATE: TravelState = {
  lastFix: null,
  travelStart: null,
  lastJourney: null,
};

/** Takes entries in time order. A `resume` shows that the hunt goes on, so it clears the state. */
export function updateTravelState(state: TravelState, entry: TrackEntry): TravelState {
  if (!isFixEntry(entry)) return entry.type === 'resume' ? INITIAL_TRAVEL_STATE : state;

  const { lastFix, lastJourney } = state;
  const travelStart = lastFix && isTravel(lastFix, entry) ? (state.travelStart ?? lastFix) : null;
  if (!travelStart || !isDrive(travelStart, entry)) {
    return { lastFix: entry, travelStart, lastJourney };
  }
  const isSameJourney =
    lastJourney && travelStart.recordedAtMs - lastJourney.endMs <= MAX_JOURNEY_BREAK_MS;
  const startMs = isSameJourney ? lastJourney.startMs : travelStart.recordedAtMs;
  return { lastFix: entry, travelStart, lastJourney: { startMs, endMs: entry.recordedAtMs } };
}

/** The latest journey, then the stationary period with which `timeline` ends. */
export function findDepartures(
  { lastJourney }: TravelState,
  timeline: readonly TimelineInterval[],
): Departure[] {
  const departures: Departure[] = [];
  if (lastJourney) departures.push({ reason: 'leftField', atMs: lastJourney.startMs });
  const stationaryStartMs = findStationaryStartMs(timeline);
  if (stationaryStartMs !== null)
    departures.push({ reason: 'stationary', atMs: stationaryStartMs });
  return departures;
}

function isTravel(from: AccurateFix, to: AccurateFix): boolean {
  const distanceM = getDistanceM(from, to);
  const durationMs = to.recordedAtMs - from.recordedAtMs;
  return distanceM >= MIN_RELOCATION_M || !isWalkingSpeed(distanceM, durationMs);
}

function isDrive(from: AccurateFix, to: AccurateFix): boolean {
  const durationMs = to.recordedAtMs - from.recordedAtMs;
  return durationMs >= MIN_DRIVE_DURATION_MS && getDistanceM(from, to) >= MIN_DRIVE_DISTANCE_M;
}

function findStationaryStartMs(timeline: readonly TimelineInterval[]): number | null {
  const trackEndMs = timeline.at(-1)?.endMs ?? 0;
  let stationaryStartMs = trackEndMs;
  let activeMs = 0;
  for (const { activity, isPause, startMs, endMs } of [...timeline].reverse()) {
    if (activity === 'active') activeMs += endMs - startMs;
    if (isPause || activeMs > MAX_DRIFT_DURATION_MS) break;
    if (activity === 'idle' && endMs - startMs >= MIN_FIRST_IDLE_MS) {
      stationaryStartMs = startMs;
      activeMs = 0;
    }
  }
  return trackEndMs - stationaryStartMs >= MIN_STATIONARY_DURATION_MS ? stationaryStartMs : null;
}
