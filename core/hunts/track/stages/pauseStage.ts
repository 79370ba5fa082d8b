import { isFixEntry, type TrackEntry } from '../trackFile';
import { createStage, type Stage } from './stage';

/** Drops the fixes of a pause, which one device stores until it learns of the other's pause. */
export function createPauseStage(): Stage<TrackEntry, TrackEntry> {
  return createStage<boolean, TrackEntry, TrackEntry>({
    initialState: false,
    processInput: (isPaused, entry) =>
      isFixEntry(entry)
        ? { state: isPaused, outputs: isPaused ? [] : [entry] }
        : { state: entry.type === 'pause', outputs: [entry] },
  });
}
