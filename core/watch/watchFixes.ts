import {
  addFixToHistory,
  EMPTY_FIX_HISTORY,
  getNewestFix,
  getTrustedFix,
  type FixHistory,
} from '../hunts/track/fixTrust';
import {
  buildItemPosition,
  isAccurateFix,
  type AccurateFix,
  type LocationFix,
} from '../hunts/track/locationFix';
import { isSampleDue } from '../hunts/track/sampling';
import { MS_PER_MINUTE } from '../time/durations';
import { roundToDigits } from '../units/measures';
import { MAX_CHUNK_FIX_COUNT, type PackedFix } from './watchMessage';

const MAX_FIX_AGE_MS = 10_000;
const MIN_CHUNK_DURATION_MS = MS_PER_MINUTE;

/** Skips an inaccurate or repeated `fix`. An older one means that the clock was set back. */
export function addWatchFix(history: FixHistory, fix: LocationFix): FixHistory {
  const newestAtMs = getNewestFix(history)?.recordedAtMs ?? -Infinity;
  if (!isAccurateFix(fix) || fix.recordedAtMs === newestAtMs) return history;
  return addFixToHistory(fix.recordedAtMs > newestAtMs ? history : EMPTY_FIX_HISTORY, fix);
}

/** The trusted fix, with its age in `accuracyM`. Null when it is over 10 s old or over ±25 m. */
export function getWatchItemFix(history: FixHistory, nowMs: number): AccurateFix | null {
  const fix = getTrustedFix(history);
  if (!fix || Math.abs(nowMs - fix.recordedAtMs) > MAX_FIX_AGE_MS) return null;
  const itemFix = { ...fix, ...buildItemPosition(fix, nowMs) };
  return isAccurateFix(itemFix) ? itemFix : null;
}

export interface SamplerState {
  lastSample: AccurateFix | null;
  /** The latest fix that was not due. It becomes the last sample if recording stops. */
  skippedFix: AccurateFix | null;
}

export const INITIAL_SAMPLER_STATE: SamplerState = { lastSample: null, skippedFix: null };

/** Send `fix` while the hunt is recording, and `stop` when it pauses or ends. */
export type SamplerEvent = { type: 'fix'; fix: LocationFix } | { type: 'stop' };

/** Selects the same fixes as the phone's recorder, so that both give the same figures. */
export function reduceSampler(
  state: SamplerState,
  event: SamplerEvent,
): { state: SamplerState; sample: AccurateFix | null } {
  if (event.type === 'stop') return { state: INITIAL_SAMPLER_STATE, sample: state.skippedFix };

  const { fix } = event;
  if (!isAccurateFix(fix)) return { state, sample: null };
  return isSampleDue(state.lastSample, fix)
    ? { state: { lastSample: fix, skippedFix: null }, sample: fix }
    : { state: { ...state, skippedFix: fix }, sample: null };
}

/** Keeps the precision of the phone's track file. */
export function packFix({ recordedAtMs, lat, lon, accuracyM }: AccurateFix): PackedFix {
  return [
    Math.round(recordedAtMs),
    roundToDigits(lat, 7),
    roundToDigits(lon, 7),
    Math.max(0.1, roundToDigits(accuracyM, 1)),
  ];
}

/** The stored fixes that belong to no chunk yet. */
interface FixBufferSummary {
  fixCount: number;
  /** From the first fix to the last. */
  durationMs: number;
  unacknowledgedChunkCount: number;
}

/**
 * A phone that acknowledges gets a chunk each minute. Otherwise chunks fill to their limit. A pause,
 * the end and a launch flush the buffer whatever it holds.
 */
export function isChunkDue(buffer: FixBufferSummary): boolean {
  if (buffer.fixCount >= MAX_CHUNK_FIX_COUNT) return true;
  return buffer.unacknowledgedChunkCount === 0 && buffer.durationMs >= MIN_CHUNK_DURATION_MS;
}
