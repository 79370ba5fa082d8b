import {
  deriveFormat2Fields,
  format1FindSchema,
  format1FlagSchema,
  format1HuntSchema,
  format1PermissionSchema,
  formatTimestamp,
  type Format1Account,
} from '@furrow/core';
import { z } from 'zod';

import {
  addDirtyRecord,
  getRecordValueKey,
  readStoredRecord,
  type AccountValues,
  type Format1StoredRecord,
} from './format1Storage';

const OLDEST_TIME_MS = 0;
const IMPORT_FIELDS = { importId: null, importKey: null };

/** The merge units that format 2 adds. They get `OLDEST_TIME_MS`, so that any edit outranks them. */
const ADDED_UNITS: Partial<Record<string, string[]>> = {
  hunt: ['siteId', 'detectorDescription', 'trashKg'],
  find: [
    'siteId',
    'groupId',
    'material',
    'quantity',
    'detectorReading',
    'region',
    'reportStatus',
    'reportReference',
  ],
  flag: ['siteId', 'flagNumber', 'closure', 'utcOffsetMinutes'],
  permission: ['photos'],
};

/** The server's version still lists a photo whose removal has not been pushed. */
function getRemovedPhotoKeys({ isDirty, mediaTasks = [] }: Format1StoredRecord): string[] {
  const deletions = isDirty ? mediaTasks.filter(({ action }) => action === 'delete') : [];
  return deletions.map(({ mediaKey }) => mediaKey).sort();
}

/** The added fields whose values depend on no other record. */
function getAddedFields(stored: Format1StoredRecord): object {
  const { entity, id, payload } = stored.record;
  switch (entity) {
    case 'hunt':
      return {
        detectorDescription: null,
        pausedSeconds: 0,
        trackKey: `track-${id}.csv`,
        figuresVersion: 1,
        trashKg: null,
      };
    case 'find':
      return {
        groupId: null,
        findNumberSuffix: null,
        material: null,
        quantity: 1,
        detectorReading: null,
        removedPhotoKeys: getRemovedPhotoKeys(stored),
        reportStatus: null,
        reportReference: null,
      };
    case 'flag':
      return { closedAt: null, outcome: null };
    case 'permission':
      return {
        agreementType: payload.answer === 'granted' ? 'signed' : null,
        isLinkUnsent: false,
        photoKeys: [],
        removedPhotoKeys: [],
      };
    default:
      return {};
  }
}

function buildFormat1Account(
  userId: string,
  storedRecords: readonly Format1StoredRecord[],
  unplacedIds: ReadonlySet<string>,
): Format1Account {
  function parseRecords<T>(entity: string, schema: z.ZodType<T>): T[] {
    return storedRecords
      .filter(({ record }) => record.entity === entity)
      .flatMap(({ record }) => schema.safeParse({ ...record.payload, id: record.id }).data ?? []);
  }

  const [preferences] = parseRecords('preferences', z.object({ region: z.string() }));
  const flags = parseRecords('flag', format1FlagSchema);
  return {
    userId,
    region: preferences?.region ?? null,
    hunts: parseRecords('hunt', format1HuntSchema),
    finds: parseRecords('find', format1FindSchema),
    flags: flags.map((flag) => ({ ...flag, isUnplaced: unplacedIds.has(flag.id) })),
    permissions: parseRecords('permission', format1PermissionSchema),
  };
}

/** Adds the fields of format 2 to each readable record in `values`, and adds the sites. */
export function convertRecords(
  userId: string,
  values: AccountValues,
  unplacedIds: ReadonlySet<string>,
): void {
  const storedRecords = [...values.keys()]
    .filter((key) => key.startsWith('records/'))
    .flatMap((key) => readStoredRecord(values, key) ?? []);
  const account = buildFormat1Account(userId, storedRecords, unplacedIds);
  const { sites, hunts, finds, flags } = deriveFormat2Fields(account);
  const derivedFieldsByKey = new Map<string, object>();
  for (const [entity, records] of Object.entries({ hunt: hunts, find: finds, flag: flags })) {
    for (const { id, ...fields } of records) {
      derivedFieldsByKey.set(getRecordValueKey(entity, id), fields);
    }
  }

  for (const stored of storedRecords) {
    const { record } = stored;
    const addedUnits = ADDED_UNITS[record.entity];
    if (!addedUnits) continue;
    const key = getRecordValueKey(record.entity, record.id);
    const payload = {
      // A leading spread would give each payload its own hidden class.
      importId: null,
      importKey: null,
      ...getAddedFields(stored),
      ...derivedFieldsByKey.get(key),
      ...record.payload,
    };
    const fieldTimes: Record<string, number> = { base: Date.parse(record.updatedAt) };
    for (const unit of [...addedUnits, ...Object.keys(IMPORT_FIELDS)]) {
      fieldTimes[unit] = OLDEST_TIME_MS;
    }
    values.set(key, JSON.stringify({ ...stored, record: { ...record, payload, fieldTimes } }));
  }

  const updatedAt = formatTimestamp(OLDEST_TIME_MS);
  for (const { id, ...fields } of sites) {
    const emptyFields = {
      ...IMPORT_FIELDS,
      notes: '',
      mergedIntoId: null,
      coverageStartDate: null,
    };
    addDirtyRecord(values, {
      entity: 'site',
      id,
      updatedAt,
      payload: { ...emptyFields, ...fields },
    });
  }
}
