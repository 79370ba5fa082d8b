import {
  addMissingFields,
  getMediaKeys,
  huntPayloadSchema,
  isEntity,
  parseJson,
  PAYLOAD_SCHEMAS,
  rawRecordSchema,
  syncRecordSchema,
  type Entity,
  type Payload,
  type RawRecord,
} from '@furrow/core';
import { z } from 'zod';

import { getFinalMediaKeys } from './recordMedia';

const mediaTaskSchema = z.object({
  mediaKey: z.string(),
  action: z.enum(['upload', 'download', 'delete']),
  failure: z.object({ code: z.string(), attemptCount: z.int(), failedAtMs: z.number() }).optional(),
});
export type MediaTask = z.infer<typeof mediaTaskSchema>;

/** What `correctEditTimes` needs to stamp an edit again. */
const editClockSchema = z.object({
  phoneTimeMs: z.number(),
  offsetMs: z.number(),
  /** The earliest time, on the server's clock, at which the edit can have been made. */
  minTimeMs: z.number(),
  /** The times of the unconfirmed edits that this one replaced, which the server may still have. */
  predecessorTimesMs: z.array(z.number()).optional(),
});

const concurrentTrackSchema = huntPayloadSchema.pick({
  trackKey: true,
  supersededTrackKeys: true,
  startedAt: true,
  endedAt: true,
});
export type ConcurrentTrack = z.infer<typeof concurrentTrackSchema>;

/**
 * A record shares one value with its sync state, so that they are written atomically.
 * Codes are plain strings, so that retiring one cannot make a record unreadable.
 */
export const storedRecordSchema = z.object({
  record: syncRecordSchema,
  /** The fields and enum values of a later release, which `record` omits or has a fallback for. */
  unknownFields: z.record(z.string(), z.unknown()).optional(),
  /** True until the server holds this version. */
  isDirty: z.boolean(),
  /** By merge unit, for the edits that the server has not received. */
  editClocks: z.record(z.string(), editClockSchema).optional(),
  /** Why the server refused this version. */
  rejection: z.object({ code: z.string(), field: z.string().nullable() }).optional(),
  mediaTasks: z.array(mediaTaskSchema).optional(),
  /** The server's track of a hunt, while it is concurrent with this one. The hunt stays dirty. */
  concurrentTrack: concurrentTrackSchema.optional(),
  /** True from the arrival of a find's `findNumberSuffix` until the user has been told. */
  hasUnannouncedSuffix: z.boolean().optional(),
});
export type StoredRecord = z.infer<typeof storedRecordSchema>;

const rawStoredRecordSchema = storedRecordSchema.extend({ record: rawRecordSchema });

/** A version of a record, split into what this release can read and what it cannot. */
export type RecordVersion = Pick<StoredRecord, 'record' | 'unknownFields'>;

/** What the app displays in place of an enum value that it does not know. */
const FALLBACK_VALUES: { [E in Entity]: Partial<Payload<E>> } = {
  find: {
    category: 'other',
    material: null,
    complianceStatus: 'none',
    reportStatus: null,
    source: 'phone',
  },
  flag: { outcome: null, source: 'phone' },
  hunt: { status: 'finished' },
  overlay: {},
  permission: { status: 'revoked', agreementType: null, answer: null },
  preferences: { unitSystem: 'metric' },
  site: {},
};

/** Returns null for an unknown entity, and for an invalid value that has no fallback. */
export function parseRecordVersion(rawRecord: RawRecord): RecordVersion | null {
  const { entity, payload, ...version } = addMissingFields(rawRecord);
  if (!isEntity(entity)) return null;
  const { shape } = PAYLOAD_SCHEMAS[entity];
  const fallbacks = Object.fromEntries(
    Object.entries(FALLBACK_VALUES[entity]).filter(
      ([field]) =>
        typeof payload?.[field] === 'string' && !shape[field].safeParse(payload[field]).success,
    ),
  );
  const readablePayload = payload && { ...payload, ...fallbacks };
  const { data: record } = syncRecordSchema.safeParse({
    ...version,
    entity,
    payload: readablePayload,
  });
  if (!record) return null;

  const unknownEntries = Object.entries(payload ?? {}).filter(
    ([field]) => field in fallbacks || !(field in shape),
  );
  const unknownFields = unknownEntries.length > 0 ? Object.fromEntries(unknownEntries) : undefined;
  return { record, unknownFields };
}

/** The inverse of `parseRecordVersion`. Merges and pushes use this form. */
export function buildRawRecord({
  record,
  unknownFields,
}: Omit<RecordVersion, 'record'> & { record: RawRecord }): RawRecord {
  if (!unknownFields || !record.payload) return record;
  return { ...record, payload: { ...record.payload, ...unknownFields } };
}

/** Returns null for a corrupt value. */
export function parseStoredRecord(json: string | null): StoredRecord | null {
  const stored = parseJson(json, storedRecordSchema);
  if (stored && !stored.unknownFields) return stored;

  // An earlier release wrote it: it lacks a field, or its `unknownFields` may be readable.
  const rawStored = stored ?? parseJson(json, rawStoredRecordSchema);
  const version = rawStored && parseRecordVersion(buildRawRecord(rawStored));
  return version ? { ...rawStored, ...version } : stored;
}

/** Replaces `previous` with `version`, and adds a task for each file that it gains or loses. */
export function buildStoredRecord(
  previous: StoredRecord | undefined,
  { record, unknownFields }: RecordVersion,
  origin: 'local' | 'server',
): StoredRecord {
  const previousKeys = getFinalMediaKeys(previous?.record);
  const tasksByKey = new Map(previous?.mediaTasks?.map((task) => [task.mediaKey, task]));

  for (const mediaKey of getFinalMediaKeys(record).filter((key) => !previousKeys.includes(key))) {
    tasksByKey.set(mediaKey, { mediaKey, action: origin === 'local' ? 'upload' : 'download' });
  }
  for (const mediaKey of previousKeys.filter((key) => !getMediaKeys(record).includes(key))) {
    tasksByKey.set(mediaKey, { mediaKey, action: 'delete' });
  }
  return {
    record,
    unknownFields,
    isDirty: origin === 'local',
    mediaTasks: tasksByKey.size > 0 ? [...tasksByKey.values()] : undefined,
    concurrentTrack: previous?.concurrentTrack,
    hasUnannouncedSuffix: previous?.hasUnannouncedSuffix,
  };
}
