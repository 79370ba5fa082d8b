import {
  areValuesEqual,
  backdateFields,
  BASE_TIME_NAME,
  buildTombstone,
  editRecord,
  formatTimestamp,
  FROZEN_PERMISSION_FIELDS,
  getMergeUnit,
  syncRecordSchema,
  type Entity,
  type Payload,
  type RawRecord,
  type RecordChanges,
  type SyncRecord,
} from '@furrow/core';

import { addEditClocks } from '../sync/editClocks';
import type { ClockReading } from '../sync/serverClock';
import { RecordConflictError } from './recordConflictError';
import { buildStoredRecord, type StoredRecord } from './storedRecord';

interface Insertion<E extends Entity> {
  type: 'insert';
  entity: E;
  id: string;
  payload: Payload<E>;
  /** For an `id` that another phone can also insert: the fields that the user did not choose. */
  defaultedFields?: readonly string[];
}

interface Update<E extends Entity> {
  type: 'update';
  entity: E;
  id: string;
  changes: RecordChanges<E>;
}

export type RecordEdit<E extends Entity = Entity> = {
  [K in E]: Insertion<K> | Update<K> | { type: 'delete'; entity: K; id: string };
}[E];

function listChangedFields(previous: RawRecord, next: RawRecord): string[] {
  return Object.keys(next.payload ?? {}).filter(
    (field) => !areValuesEqual(previous.payload?.[field], next.payload?.[field]),
  );
}

/** A merge would discard such an edit, so it must fail while the user still has the text. */
function assertNotFrozen(previous: SyncRecord, next: RawRecord): void {
  if (previous.entity !== 'permission' || !previous.payload) return;
  const { status, answer } = previous.payload;
  const isUnsignedAgreement = status === 'granted' && answer === null;
  if (status === 'draft' || isUnsignedAgreement) return;

  const changesFrozenField = listChangedFields(previous, next).some((field) =>
    field === 'status'
      ? next.payload?.status !== 'revoked'
      : FROZEN_PERMISSION_FIELDS.includes(field),
  );
  if (!changesFrozenField) return;
  const message = `Cannot edit permission ${previous.id}: status is ${status}, expected draft or an unsigned agreement`;
  throw new RecordConflictError('frozen', 'permission', message);
}

function applyInsertion<E extends Entity>(
  previous: StoredRecord | undefined,
  { entity, id, payload, defaultedFields }: Insertion<E>,
  clock: ClockReading,
): StoredRecord {
  if (previous) throw new Error(`Cannot insert ${entity} ${id}: the id is in use`);
  const updatedAt = formatTimestamp(clock.nowMs);
  const parsed = syncRecordSchema.parse({ entity, id, updatedAt, deletedAt: null, payload });
  const record = defaultedFields ? backdateFields(parsed, defaultedFields) : parsed;
  const editClocks = addEditClocks(undefined, [BASE_TIME_NAME], clock);
  return { ...buildStoredRecord(undefined, { record }, 'local'), editClocks };
}

function applyUpdate<E extends Entity>(
  previous: StoredRecord | undefined,
  { entity, id, changes }: Update<E>,
  clock: ClockReading,
): StoredRecord | null {
  if (!previous?.record.payload) {
    throw new RecordConflictError(
      'deleted',
      entity,
      `Cannot edit ${entity} ${id}: it is missing or deleted`,
    );
  }
  const record = syncRecordSchema.parse(editRecord(previous.record, changes, clock.nowMs));
  const changedFields = listChangedFields(previous.record, record);
  if (changedFields.length === 0) return null;
  assertNotFrozen(previous.record, record);

  const unknownFields =
    previous.unknownFields &&
    Object.fromEntries(
      Object.entries(previous.unknownFields).filter(([field]) => !changedFields.includes(field)),
    );
  const units = changedFields.map((field) => getMergeUnit(entity, field));
  const editClocks = addEditClocks(previous, units, clock);
  return { ...buildStoredRecord(previous, { record, unknownFields }, 'local'), editClocks };
}

/** Returns the value to store after `edit`, or null when `edit` changes nothing. */
export function applyRecordEdit<E extends Entity>(
  previous: StoredRecord | undefined,
  edit: RecordEdit<E>,
  clock: ClockReading,
): StoredRecord | null {
  switch (edit.type) {
    case 'insert':
      return applyInsertion(previous, edit, clock);
    case 'update':
      return applyUpdate(previous, edit, clock);
    case 'delete':
      if (previous?.record.deletedAt) return null;
      return buildStoredRecord(previous, { record: buildTombstone(edit, clock.nowMs) }, 'local');
  }
}
