import { getDistanceM } from '../../geo/distance';
import type { AccurateFix } from '../locationFix';
import type { TrackEntry } from '../trackFile';
import type { TrackPoint } from '../trackPoint';
import { createStage, type Stage, type StageResult } from './stage';
import { isWalkingSpeed, MAX_FIX_INTERVAL_MS } from './walkingLimits';

const MIN_SEGMENT_DURATION_MS = 10_000;

interface State {
  /** Null before the first segment and after a pause. */
  lastKeptFix: AccurateFix | null;
  /** Consecutive fixes that agree with each other, but not with `lastKeptFix`. */
  candidates: readonly AccurateFix[];
}

const INITIAL_STATE: State = { lastKeptFix: null, candidates: [] };

/**
 * Drops GPS jumps and splits the track into segments. Fixes that cannot be reached on foot are a
 * jump if the track returns within 10 s, and a new segment if it does not.
 */
export function createSegmentationStage(): Stage<TrackEntry, TrackPoint> {
  return createStage({ initialState: INITIAL_STATE, processInput: processEntry });
}

function processEntry(state: State, entry: TrackEntry): StageResult<State, TrackPoint> {
  if (entry.type !== 'fix') return { state: INITIAL_STATE, outputs: [] };

  const { lastKeptFix } = state;
  if (lastKeptFix && isReachable(lastKeptFix, entry)) {
    return { state: { lastKeptFix: entry, candidates: [] }, outputs: [buildPoint(entry, null)] };
  }

  const lastCandidate = state.candidates.at(-1);
  const candidates =
    lastCandidate && isReachable(lastCandidate, entry) ? [...state.candidates, entry] : [entry];
  const [firstCandidate = entry] = candidates;
  if (entry.recordedAtMs - firstCandidate.recordedAtMs < MIN_SEGMENT_DURATION_MS) {
    return { state: { lastKeptFix, candidates }, outputs: [] };
  }

  const breakBefore = lastKeptFix ? 'gap' : 'pause';
  return {
    state: { lastKeptFix: entry, candidates: [] },
    outputs: candidates.map((fix, index) => buildPoint(fix, index === 0 ? breakBefore : null)),
  };
}

function isReachable(from: AccurateFix, to: AccurateFix): boolean {
  const durationMs = to.recordedAtMs - from.recordedAtMs;
  return durationMs <= MAX_FIX_INTERVAL_MS && isWalkingSpeed(getDistanceM(from, to), durationMs);
}

function buildPoint(fix: AccurateFix, breakBefore: TrackPoint['breakBefore']): TrackPoint {
  const { lat, lon, accuracyM, recordedAtMs } = fix;
  return { lat, lon, accuracyM, recordedAtMs, breakBefore };
}
