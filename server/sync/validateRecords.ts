import {
  PAYLOAD_SCHEMAS,
  rawRecordSchema,
  type Entity,
  type RawRecord,
  type RejectedRecord,
  type User,
} from '@furrow/core';
import { z } from 'zod';

import { ENTITIES, ENTITY_TABLES } from './entityTables';
import { describeSchemaError, type Violation } from './violations';
import { visitRecords } from './visitRecords';

const MIN_YEAR = 1970;
const MAX_YEAR = 2199;
/** PostgreSQL cannot store these. With the `u` flag, a surrogate pair does not match. */
const NUL_OR_LONE_SURROGATE = /[\0\p{Surrogate}]/u;

/** Each field of its payload is valid, but any may be omitted. */
export interface PushedRecord extends RawRecord {
  entity: Entity;
}

function createPushedRecordSchema(entity: Entity): z.ZodType<PushedRecord> {
  return rawRecordSchema.extend({
    entity: z.literal(entity),
    payload: PAYLOAD_SCHEMAS[entity].partial().nullable(),
  });
}

const SCHEMAS_BY_ENTITY = new Map<string | null, z.ZodType<PushedRecord>>(
  ENTITIES.map((entity) => [entity, createPushedRecordSchema(entity)]),
);
const unknownEntitySchema = rawRecordSchema.extend({ entity: z.enum(ENTITIES) });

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

function checkRecord(record: PushedRecord, user: User): Violation | null {
  const table = ENTITY_TABLES[record.entity];
  const entityViolation = table.findViolation?.(record, user);
  if (entityViolation) return entityViolation;

  const columnTypes: Record<string, string> = table.columnTypes;
  for (const field in record.payload) {
    const violation = checkValue(field, record.payload[field], columnTypes[field]);
    if (violation) return { ...violation, field: `payload.${field}` };
  }
  return (
    checkValue('id', record.id, 'uuid') ??
    checkValue('updatedAt', record.updatedAt, 'timestamptz') ??
    checkValue('deletedAt', record.deletedAt, 'timestamptz')
  );
}

export async function validateRecords(
  inputs: readonly unknown[],
  user: User,
): Promise<{ validRecords: PushedRecord[]; rejectedRecords: RejectedRecord[] }> {
  const validRecords: PushedRecord[] = [];
  const rejectedRecords: RejectedRecord[] = [];
  await visitRecords(inputs, (input) => {
    const labels = recordLabelsSchema.parse(input);
    const schema = SCHEMAS_BY_ENTITY.get(labels.entity) ?? unknownEntitySchema;
    const { data: record, error } = schema.safeParse(input);
    const violation = error ? describeSchemaError(error) : checkRecord(record, user);
    if (violation) rejectedRecords.push({ ...labels, ...violation });
    else if (record) validRecords.push(record);
  });
  return { validRecords, rejectedRecords };
}
