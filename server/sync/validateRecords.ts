import { syncRecordSchema, type Entity, type RejectedRecord, type SyncRecord } from '@furrow/core';
import { z } from 'zod';

import { ENTITY_TABLES } from './entityTables';

const MIN_YEAR = 1970;
const MAX_YEAR = 2199;
/** PostgreSQL cannot store these. With the `u` flag, a surrogate pair does not match. */
const NUL_OR_LONE_SURROGATE = /[\0\p{Surrogate}]/u;

type Violation = Pick<RejectedRecord, 'code' | 'field' | 'message'>;

const labelSchema = z.string().max(64).nullable().catch(null);
const recordLabelsSchema = z
  .object({ entity: labelSchema, id: labelSchema })
  .catch({ entity: null, id: null });

/** Finds what the record schemas accept but a column of `columnType` would refuse or alter. */
function checkValue(field: string, value: unknown, columnType?: string): Violation | null {
  if (Array.isArray(value)) {
    return value.map((element) => checkValue(field, element)).find(Boolean) ?? null;
  }
  if (typeof value !== 'string') return null;

  if (columnType === 'timestamptz' || columnType === 'date') {
    const year = Number(value.slice(0, 4));
    if (year >= MIN_YEAR && year <= MAX_YEAR) return null;
    const message = `Expected a year from ${MIN_YEAR} to ${MAX_YEAR}, got ${year}`;
    return { code: 'invalid_date', field, message };
  }
  if (columnType === 'uuid') {
    // A pull returns lowercase, which a phone would take for the id of another record.
    if (value === value.toLowerCase()) return null;
    return { code: 'invalid_record', field, message: 'Expected a lowercase UUID' };
  }
  if (!NUL_OR_LONE_SURROGATE.test(value)) return null;
  return { code: 'invalid_text', field, message: 'Expected no NUL character or lone surrogate' };
}

function checkRecord<E extends Entity>(record: SyncRecord<E>, userId: string): Violation | null {
  const table = ENTITY_TABLES[record.entity];
  const refusalReason = table.getRefusalReason?.(record, userId);
  if (refusalReason) return { code: 'not_allowed', field: null, message: refusalReason };

  const columnTypes: Record<string, string> = table.columnTypes;
  for (const [field, value] of Object.entries(record.payload ?? {})) {
    const violation = checkValue(`payload.${field}`, value, columnTypes[field]);
    if (violation) return violation;
  }
  return (
    checkValue('id', record.id, 'uuid') ??
    checkValue('updatedAt', record.updatedAt, 'timestamptz') ??
    checkValue('deletedAt', record.deletedAt, 'timestamptz')
  );
}

function describeSchemaError({ issues: [issue] }: z.ZodError): Violation {
  return {
    code: issue?.code === 'too_big' ? 'limit_exceeded' : 'invalid_record',
    field: issue?.path.join('.') || null,
    message: issue?.message ?? 'Invalid record',
  };
}

export function validateRecords(
  inputs: readonly unknown[],
  userId: string,
): { validRecords: SyncRecord[]; rejectedRecords: RejectedRecord[] } {
  const validRecords: SyncRecord[] = [];
  const rejectedRecords: RejectedRecord[] = [];
  for (const input of inputs) {
    const { data: record, error } = syncRecordSchema.safeParse(input);
    const violation = error ? describeSchemaError(error) : checkRecord(record, userId);
    if (violation) rejectedRecords.push({ ...recordLabelsSchema.parse(input), ...violation });
    else if (record) validRecords.push(record);
  }
  return { validRecords, rejectedRecords };
}
