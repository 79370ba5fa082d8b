import { areValuesEqual, mergeIncomingRecord, type RawRecord, type SyncRecord } from '@furrow/core';

import {
  buildRawRecord,
  buildStoredRecord,
  parseRecordVersion,
  type ConcurrentTrack,
  type RecordVersion,
  type StoredRecord,
} from '../storage/storedRecord';
import { findConcurrentTrack, setConcurrentTrack } from './concurrentTracks';
import { confirmSentEdits, correctEditTimes } from './editClocks';
import type { ClockReading } from './serverClock';

/** The server's answer for one record of a push. It accepted a record that has neither value. */
interface PushOutcome {
  sent: RawRecord;
  merged: RecordVersion | undefined;
  rejection: StoredRecord['rejection'];
}

function getFindNumberSuffix({ entity, payload }: SyncRecord): string | null {
  return entity === 'find' ? (payload?.findNumberSuffix ?? null) : null;
}

function adoptVersion(
  stored: StoredRecord,
  version: RecordVersion,
  concurrentTrack?: ConcurrentTrack,
): StoredRecord {
  const adopted = setConcurrentTrack(buildStoredRecord(stored, version, 'server'), concurrentTrack);
  const suffix = getFindNumberSuffix(version.record);
  const hasNewSuffix = suffix !== null && suffix !== getFindNumberSuffix(stored.record);
  return hasNewSuffix ? { ...adopted, hasUnannouncedSuffix: true } : adopted;
}

/** Returns the value to store for a `remote` version from the server, or null to keep `stored`. */
export function mergeRemoteRecord(
  stored: StoredRecord | undefined,
  remote: RecordVersion,
  clock: ClockReading,
): StoredRecord | null {
  if (!stored) return buildStoredRecord(undefined, remote, 'server');
  const rawRemote = buildRawRecord(remote);
  if (!stored.isDirty && areValuesEqual(buildRawRecord(stored), rawRemote)) return null;

  const local = correctEditTimes(confirmSentEdits(stored, rawRemote), clock);
  const rawMerged = mergeIncomingRecord(buildRawRecord(local), rawRemote);
  if (areValuesEqual(rawMerged, rawRemote)) return adoptVersion(local, remote);

  // Only merged photos that exceed their limit fail to parse. The server then rejects the push.
  const merged = parseRecordVersion(rawMerged) ?? local;
  const concurrentTrack = findConcurrentTrack(local.record, remote.record);
  return { ...local, ...adoptVersion(local, merged, concurrentTrack), isDirty: true };
}

/** Returns the value to store for one record of a push, or null to keep `stored`. */
export function mergePushOutcome(
  stored: StoredRecord,
  { sent, merged, rejection }: PushOutcome,
  clock: ClockReading,
): StoredRecord | null {
  const isEditedSinceSent = !areValuesEqual(buildRawRecord(stored), sent);
  if (isEditedSinceSent) return merged ? mergeRemoteRecord(stored, merged, clock) : null;
  if (rejection) return { ...stored, rejection };
  if (!merged) return adoptVersion(stored, stored);

  // A restored server turns a request into a draft and an answer into a copy. A merge would undo that.
  if (stored.record.entity === 'permission') return adoptVersion(stored, merged);
  const next = mergeRemoteRecord(stored, merged, clock) ?? stored;
  return next.concurrentTrack ? next : adoptVersion(stored, next);
}
