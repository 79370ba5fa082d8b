import { getDistanceM } from '../../../geo/distance';
import type { AccurateFix } from '../locationFix';
import type { TrackEntry } from '../trackFile';
import type { TrackPoint } from '../trackPoint';
import { createStage, type Stage, type StageResult } from './stage';
import { isWalkingSpeed, MAX_FIX_INTERVAL_MS } from './walkingLimits';

const MIN_SEGMENT_DURATION_MS = 10_000;
/** The speed between two fixes that are closer in time than this is dominated by GPS noise. */
const SPEED_WINDOW_MS = 3000;

interface State {
  /** The end of the current segment. Empty before the first segment and after a pause. */
  acceptedFixes: readonly AccurateFix[];
  /** Consecutive fixes that are reachable from each other, but not from `acceptedFixes`. */
  candidates: readonly AccurateFix[];
}

const INITIAL_STATE: State = { acceptedFixes: [], candidates: [] };

/**
 * Drops GPS jumps and splits the track into segments. Fixes that cannot be reached on foot are a
 * jump if the track returns within 10 s, and a new segment if it does not.
 */
export function createSegmentationStage(): Stage<TrackEntry, TrackPoint> {
  return createStage({ initialState: INITIAL_STATE, processInput: processEntry });
}

function processEntry(state: State, entry: TrackEntry): StageResult<State, TrackPoint> {
  if (entry.type !== 'fix') return { state: INITIAL_STATE, outputs: [] };

  const { acceptedFixes } = state;
  if (canExtendRun(acceptedFixes, entry)) {
    return {
      state: { acceptedFixes: selectRecentFixes([...acceptedFixes, entry]), candidates: [] },
      outputs: [buildPoint(entry, null)],
    };
  }

  const candidates = canExtendRun(state.candidates, entry) ? [...state.candidates, entry] : [entry];
  const [firstCandidate = entry] = candidates;
  if (entry.recordedAtMs - firstCandidate.recordedAtMs < MIN_SEGMENT_DURATION_MS) {
    return { state: { acceptedFixes, candidates }, outputs: [] };
  }

  const breakBefore = acceptedFixes.length > 0 ? 'gap' : 'pause';
  return {
    state: { acceptedFixes: candidates, candidates: [] },
    outputs: candidates.map((fix, index) => buildPoint(fix, index === 0 ? breakBefore : null)),
  };
}

function selectRecentFixes(run: readonly AccurateFix[]): AccurateFix[] {
  const endMs = run.at(-1)?.recordedAtMs ?? 0;
  return run.filter(({ recordedAtMs }) => endMs - recordedAtMs < SPEED_WINDOW_MS);
}

function canExtendRun(run: readonly AccurateFix[], fix: AccurateFix): boolean {
  return selectRecentFixes(run).some((recentFix) => isReachable(recentFix, fix));
}

function isReachable(from: AccurateFix, to: AccurateFix): boolean {
  const durationMs = to.recordedAtMs - from.recordedAtMs;
  return durationMs <= MAX_FIX_INTERVAL_MS && isWalkingSpeed(getDistanceM(from, to), durationMs);
}

function buildPoint(fix: AccurateFix, breakBefore: TrackPoint['breakBefore']): TrackPoint {
  const { lat, lon, accuracyM, recordedAtMs } = fix;
  return { lat, lon, accuracyM, recordedAtMs, breakBefore };
}
