import { getDistanceM } from '../../../geo/distance';
import { isFixEntry, type FixEntry, type TrackEntry } from '../trackFile';
import { createStage, type Stage, type StageResult } from './stage';

const WINDOW_DURATION_MS = 60_000;
/** The slowest walk, 0.15 m/s, covers 9 m in `WINDOW_DURATION_MS`. */
const MIN_MOVEMENT_M = 8;
/** The phone is absent when its fixes cover this much less of a window than the watch's. */
const MIN_ABSENCE_MS = 20_000;
const MIN_SEPARATION_M = 30;
const MAX_WATCH_LEAD = 5;

type Source = FixEntry['type'];

interface Selection {
  source: Source;
  isSeparated: boolean;
  /** Since the devices separated: the windows in which the watch moved, less the phone's. */
  watchLead: number;
}

interface State {
  /** That of the window before `windowFixes`. */
  selection: Selection;
  windowFixes: readonly FixEntry[];
}

/**
 * Keeps one device's fixes for each window: the phone's, unless they are absent or stationary.
 * While the devices are separated it keeps the one that has moved more often, so that the drift of
 * a phone in a car does not interrupt the watch's trail.
 */
export function createSourceStage(): Stage<TrackEntry, TrackEntry> {
  return createStage<State, TrackEntry, TrackEntry>({
    initialState: {
      selection: { source: 'fix', isSeparated: false, watchLead: 0 },
      windowFixes: [],
    },
    processInput: processEntry,
    flushState: (state) => closeWindow(state).outputs,
  });
}

function processEntry(state: State, entry: TrackEntry): StageResult<State, TrackEntry> {
  const [firstEntry = entry] = state.windowFixes;
  if (isFixEntry(entry) && entry.recordedAtMs - firstEntry.recordedAtMs < WINDOW_DURATION_MS) {
    const windowFixes = [...state.windowFixes, entry];
    return { state: { selection: state.selection, windowFixes }, outputs: [] };
  }

  const { selection, outputs } = closeWindow(state);
  return isFixEntry(entry)
    ? { state: { selection, windowFixes: [entry] }, outputs }
    : { state: { selection, windowFixes: [] }, outputs: [...outputs, entry] };
}

function closeWindow(state: State): { selection: Selection; outputs: FixEntry[] } {
  const phoneFixes = state.windowFixes.filter(({ type }) => type === 'fix');
  const watchFixes = state.windowFixes.filter(({ type }) => type === 'watchFix');
  const selection = updateSelection(state.selection, phoneFixes, watchFixes);
  return { selection, outputs: selection.source === 'fix' ? phoneFixes : watchFixes };
}

function updateSelection(
  previous: Selection,
  phoneFixes: readonly FixEntry[],
  watchFixes: readonly FixEntry[],
): Selection {
  const phoneFix = phoneFixes.at(-1);
  const watchFix = watchFixes.at(-1);
  const hasPhoneMoved = hasMoved(phoneFixes);
  const hasWatchMoved = hasMoved(watchFixes);
  const isSeparated =
    phoneFix && watchFix
      ? getDistanceM(phoneFix, watchFix) > MIN_SEPARATION_M
      : previous.isSeparated;
  const lead = previous.watchLead + Number(hasWatchMoved) - Number(hasPhoneMoved);
  const watchLead = isSeparated ? Math.max(-MAX_WATCH_LEAD, Math.min(lead, MAX_WATCH_LEAD)) : 0;

  function selectSource(): Source {
    if (!watchFix) return isSeparated && !hasPhoneMoved ? previous.source : 'fix';
    const isPhoneAbsent = getSpanMs(watchFixes) - getSpanMs(phoneFixes) > MIN_ABSENCE_MS;
    if (!phoneFix || isPhoneAbsent || watchLead > 0) return 'watchFix';
    if (hasPhoneMoved || watchLead < 0) return 'fix';
    // A change of source adds the devices' offset to the trail, so a stop keeps `previous.source`.
    return hasWatchMoved ? 'watchFix' : previous.source;
  }

  return { source: selectSource(), isSeparated, watchLead };
}

function hasMoved([firstFix, ...laterFixes]: readonly FixEntry[]): boolean {
  if (!firstFix) return false;
  const minDistanceM = Math.max(MIN_MOVEMENT_M, firstFix.accuracyM);
  return laterFixes.some((fix) => getDistanceM(firstFix, fix) > minDistanceM);
}

function getSpanMs(fixes: readonly FixEntry[]): number {
  return (fixes.at(-1)?.recordedAtMs ?? 0) - (fixes[0]?.recordedAtMs ?? 0);
}
