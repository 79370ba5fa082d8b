import { formatTimestamp, parseJson } from '@furrow/core';
import { z } from 'zod';

import { getRecordValueKey, type AccountValues } from './format1Storage';

const convertedRequestSchema = z.looseObject({
  record: z.looseObject({
    updatedAt: z.iso.datetime(),
    fieldTimes: z.looseObject({}),
    payload: z.looseObject({ status: z.literal('requested') }),
  }),
});

/** Turns the list `unsentLinkIds` into unpushed edits. It must run after `convertRecords`. */
export function convertUnsentLinks(values: AccountValues): void {
  for (const id of parseJson(values.get('unsentLinkIds') ?? null, z.array(z.string())) ?? []) {
    const key = getRecordValueKey('permission', id);
    const stored = parseJson(values.get(key) ?? null, convertedRequestSchema);
    if (!stored) continue;
    // Outranks the server's default, and no later edit.
    const editedAtMs = Date.parse(stored.record.updatedAt) + 1;
    const record = {
      ...stored.record,
      updatedAt: formatTimestamp(editedAtMs),
      payload: { ...stored.record.payload, isLinkUnsent: true },
      fieldTimes: { ...stored.record.fieldTimes, isLinkUnsent: editedAtMs },
    };
    values.set(key, JSON.stringify({ ...stored, record, isDirty: true }));
  }
  values.delete('unsentLinkIds');
}
