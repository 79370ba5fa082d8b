import { randomUUID } from 'node:crypto';

import { getPhotoKey, PREFERENCES_DEFAULTS, type SyncRecord } from '@furrow/core';

export {
  buildFindRecord,
  buildFlagRecord,
  buildHuntRecord,
} from '../../dev/server/buildSyncRecords';

function shiftTimestamp(timestamp: string, offsetMs: number) {
  return new Date(Date.parse(timestamp) + offsetMs).toISOString();
}

/** Returns a version of `record` whose `updatedAt` is `offsetMs` later. */
export function buildEdit(record: SyncRecord, changes: object, offsetMs = 1) {
  const updatedAt = shiftTimestamp(record.updatedAt, offsetMs);
  return { ...record, updatedAt, payload: { ...record.payload, ...changes } };
}

export function buildTombstone(record: SyncRecord, offsetMs = 1) {
  const updatedAt = shiftTimestamp(record.updatedAt, offsetMs);
  return { ...record, updatedAt, deletedAt: updatedAt, payload: null };
}

export function buildPreferencesRecord(userId: string, fields = {}) {
  const payload = { ...PREFERENCES_DEFAULTS, unitSystem: 'metric', ...fields };
  const updatedAt = '2027-01-02T10:00:00.000Z';
  return { entity: 'preferences', id: userId, updatedAt, deletedAt: null, payload };
}

export function generatePhotoKey() {
  return getPhotoKey(randomUUID());
}
