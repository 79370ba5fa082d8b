import type { RawRecord } from '../records';
import { mergeRecords } from './mergeRecords';
import { getMergeUnit } from './mergeUnits';

function getSupersededKeys({ payload }: RawRecord): unknown[] {
  return Array.isArray(payload?.supersededTrackKeys) ? payload.supersededTrackKeys : [];
}

function supersedesTrack(record: RawRecord, other: RawRecord): boolean {
  return getSupersededKeys(record).includes(other.payload?.trackKey);
}

function omitTrackUnit(record: RawRecord): RawRecord {
  const fields = Object.entries(record.payload ?? {});
  const otherFields = fields.filter(([field]) => getMergeUnit('hunt', field) !== 'track');
  return { ...record, payload: Object.fromEntries(otherFields) };
}

/** Whether both versions of a hunt have a revised track, and neither was made from the other. */
export function hasConcurrentTracks(first: RawRecord, second: RawRecord): boolean {
  return (
    getSupersededKeys(first).length > 0 &&
    getSupersededKeys(second).length > 0 &&
    first.payload?.trackKey !== second.payload?.trackKey &&
    !supersedesTrack(first, second) &&
    !supersedesTrack(second, first)
  );
}

/**
 * As `mergeRecords`, but the track of `stored` is replaced only by one that was made from it,
 * whatever their times. Concurrent tracks need a merge of their files, which a phone performs.
 */
export function mergeIncomingRecord(stored: RawRecord, incoming: RawRecord): RawRecord {
  if (supersedesTrack(incoming, stored)) return mergeRecords(omitTrackUnit(stored), incoming);
  const isStoredTrackKept =
    supersedesTrack(stored, incoming) || hasConcurrentTracks(stored, incoming);
  return mergeRecords(stored, isStoredTrackKept ? omitTrackUnit(incoming) : incoming);
}
