import {
  formatTimestamp,
  type Entity,
  type Payload,
  type RawRecord,
  type SyncRecord,
} from '../records';
import { areValuesEqual } from './compareValues';
import { getPhotoKeys, getUnitTimeMs, setUnitTimes } from './fieldTimes';
import { getMergeUnit } from './mergeUnits';

/** `removedPhotoKeys` is derived from `photoKeys`. */
export type RecordChanges<E extends Entity> = Partial<Omit<Payload<E>, 'removedPhotoKeys'>>;

/** A removed key stays removed, because its file may already be erased. */
function derivePhotoSet(previous: RawRecord, nextKeys: string[]): Record<string, string[]> {
  const removedPhotoKeys = [
    ...getPhotoKeys(previous, 'removedPhotoKeys'),
    ...getPhotoKeys(previous).filter((photoKey) => !nextKeys.includes(photoKey)),
  ].sort();
  const photoKeys = nextKeys.filter((photoKey) => !removedPhotoKeys.includes(photoKey));
  return { photoKeys: [...new Set(photoKeys)], removedPhotoKeys };
}

/**
 * Applies the `changes` that differ from the payload's values. Each changed merge unit gets the
 * later of `nowMs` and 1 ms after its previous time, so an edit always outranks its predecessor.
 */
export function editRecord<R extends SyncRecord>(
  record: R,
  changes: RecordChanges<R['entity']>,
  nowMs: number,
): R {
  const payload: Record<string, unknown> = { ...record.payload };
  const nextValues: Record<string, unknown> = { ...changes, removedPhotoKeys: undefined };
  if (Array.isArray(nextValues.photoKeys)) {
    Object.assign(nextValues, derivePhotoSet(record, nextValues.photoKeys));
  }

  const timesByUnit = new Map<string, number>();
  for (const field of Object.keys(payload)) {
    const value = nextValues[field];
    if (value === undefined || areValuesEqual(value, payload[field])) continue;
    const unit = getMergeUnit(record.entity, field);
    payload[field] = value;
    timesByUnit.set(unit, Math.max(nowMs, getUnitTimeMs(record, unit) + 1));
  }
  return timesByUnit.size === 0 ? record : setUnitTimes<R>({ ...record, payload }, timesByUnit);
}

export function buildTombstone(
  { entity, id }: Pick<SyncRecord, 'entity' | 'id'>,
  nowMs: number,
): SyncRecord {
  const deletedAt = formatTimestamp(nowMs);
  return { entity, id, updatedAt: deletedAt, deletedAt, payload: null };
}
