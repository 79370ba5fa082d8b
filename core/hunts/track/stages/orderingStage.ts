import type { TrackEntry } from '../trackFile';
import { createStage, type Stage, type StageResult } from './stage';

/** About two minutes of samples. */
const BUFFER_ENTRY_COUNT = 40;

type Buffer = readonly TrackEntry[];

/** Sorts entries by time. It drops duplicates, and fixes that are older than its whole buffer. */
export function createOrderingStage(): Stage<TrackEntry, TrackEntry> {
  return createStage<Buffer, TrackEntry, TrackEntry>({
    initialState: [],
    processInput: insertEntry,
    flushState: (buffer) => buffer,
  });
}

function insertEntry(buffer: Buffer, entry: TrackEntry): StageResult<Buffer, TrackEntry> {
  const index = buffer.findLastIndex(({ recordedAtMs }) => recordedAtMs <= entry.recordedAtMs) + 1;
  const isFull = buffer.length === BUFFER_ENTRY_COUNT;
  const isTooLate = isFull && index === 0;
  if (entry.type === 'fix' && (isTooLate || hasFixAt(buffer, entry.recordedAtMs))) {
    return { state: buffer, outputs: [] };
  }

  const entries = buffer.toSpliced(index, 0, entry);
  const outputCount = isFull ? 1 : 0;
  return { state: entries.slice(outputCount), outputs: entries.slice(0, outputCount) };
}

function hasFixAt(buffer: Buffer, atMs: number): boolean {
  return buffer.some(({ type, recordedAtMs }) => type === 'fix' && recordedAtMs === atMs);
}
