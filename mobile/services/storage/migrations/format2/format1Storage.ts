import { parseJson } from '@furrow/core';
import { z } from 'zod';

/** One account's JSON values, by their key after `users/<id>/`. Conversions change it in place. */
export type AccountValues = Map<string, string>;

/** Loose, so that the sync state and every other member pass through unchanged. */
const storedRecordSchema = z.looseObject({
  record: z.looseObject({
    entity: z.string(),
    id: z.string(),
    updatedAt: z.iso.datetime(),
    payload: z.looseObject({}),
  }),
  isDirty: z.boolean(),
  mediaTasks: z.array(z.looseObject({ mediaKey: z.string(), action: z.string() })).optional(),
});
export type Format1StoredRecord = z.infer<typeof storedRecordSchema>;

export function getRecordValueKey(entity: string, id: string): string {
  return `records/${entity}/${id}`;
}

/** Null for a missing value, a tombstone or an unreadable value. */
export function readStoredRecord(values: AccountValues, key: string): Format1StoredRecord | null {
  return parseJson(values.get(key) ?? null, storedRecordSchema);
}

/** Adds a record that the server has yet to receive. */
export function addDirtyRecord(
  values: AccountValues,
  record: { entity: string; id: string; updatedAt: string; payload: object },
): void {
  const json = JSON.stringify({ record: { ...record, deletedAt: null }, isDirty: true });
  values.set(getRecordValueKey(record.entity, record.id), json);
}
