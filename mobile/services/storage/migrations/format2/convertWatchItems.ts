import { formatTimestamp, parseJson } from '@furrow/core';
import { z } from 'zod';

import type { Clock } from '../../../../adapters/clock/clock';
import {
  addDirtyRecord,
  getRecordValueKey,
  readStoredRecord,
  type AccountValues,
} from './format1Storage';

const watchItemSchema = z.object({
  id: z.uuid(),
  type: z.enum(['find', 'flag']),
  atMs: z
    .int()
    .min(0)
    .max(Date.UTC(9999, 11, 31)),
  findNumber: z.int().nullable(),
  huntId: z.uuid().nullable(),
  position: z
    .object({ lat: z.number(), lon: z.number(), accuracyM: z.number().nullable() })
    .nullable(),
});

const NO_POSITION = { lat: null, lon: null, accuracyM: null };
const QUICK_FIND_FIELDS = {
  category: 'other',
  title: '',
  notes: '',
  estAge: null,
  depthCm: null,
  weightKg: null,
  photoKeys: [],
  complianceStatus: 'none',
  needsCompletion: true,
};

/**
 * Format 1 kept a watch item without a hunt or a position outside its records. This turns each
 * into a find or a flag with the fields of format 1, for `convertRecords`, and returns their ids.
 */
export function convertWatchItems(values: AccountValues, clock: Clock): Set<string> {
  const convertedIds = new Set<string>();
  for (const [key, json] of values) {
    const item = key.startsWith('unassignedWatchItems/') && parseJson(json, watchItemSchema);
    if (!item) continue;
    const { id, type, atMs, findNumber, huntId, position } = item;
    values.delete(key);
    // Format 1 wrote an item's record or tombstone before it removed the item's key.
    if (values.has(getRecordValueKey(type, id))) continue;

    const hunt = huntId
      ? readStoredRecord(values, getRecordValueKey('hunt', huntId))?.record
      : null;
    const createdAt = formatTimestamp(atMs);
    const payload = {
      ...(type === 'find' ? { ...QUICK_FIND_FIELDS, findNumber } : { note: null }),
      ...(position ?? NO_POSITION),
      huntId: hunt?.id ?? null,
      source: 'watch',
      createdAt,
      utcOffsetMinutes: hunt?.payload.utcOffsetMinutes ?? clock.getUtcOffsetMinutes(atMs),
    };
    addDirtyRecord(values, { entity: type, id, updatedAt: createdAt, payload });
    convertedIds.add(id);
  }
  return convertedIds;
}
