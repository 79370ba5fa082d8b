import { addFixToHistory, EMPTY_FIX_HISTORY, type FixHistory } from '../fixTrust';
import type { AccurateFix } from '../locationFix';
import { isFixEntry, type TrackEntry } from '../trackFile';
import type { TrackPoint } from '../trackPoint';
import { createStage, type Stage, type StageResult } from './stage';

/** Keeps the confirmed fixes. Candidates that are confirmed together start a new segment. */
export function createSegmentationStage(): Stage<TrackEntry, TrackPoint> {
  return createStage({ initialState: EMPTY_FIX_HISTORY, processInput: processEntry });
}

function processEntry(history: FixHistory, entry: TrackEntry): StageResult<FixHistory, TrackPoint> {
  if (!isFixEntry(entry)) return { state: EMPTY_FIX_HISTORY, outputs: [] };

  const state = addFixToHistory(history, entry);
  if (state.candidates.length > 0) return { state, outputs: [] };
  const isNewSegment = state.confirmedFixes[0] === history.candidates[0];
  if (!isNewSegment) return { state, outputs: [buildPoint(entry, null)] };

  const breakBefore = history.confirmedFixes.length > 0 ? 'gap' : 'pause';
  const outputs = state.confirmedFixes.map((fix, index) =>
    buildPoint(fix, index === 0 ? breakBefore : null),
  );
  return { state, outputs };
}

function buildPoint(fix: AccurateFix, breakBefore: TrackPoint['breakBefore']): TrackPoint {
  const { lat, lon, accuracyM, recordedAtMs } = fix;
  return { lat, lon, accuracyM, recordedAtMs, breakBefore };
}
