import { coalesceRanges } from '../hunts/erasedRanges';
import { FROZEN_PERMISSION_FIELDS, type RawRecord } from '../records';
import { compareValues, selectGreater } from './compareValues';
import { applyFieldTimes, expandFieldTimes, getPhotoKeys, getUnitTimeMs } from './fieldTimes';
import { groupFieldsByUnit } from './mergeUnits';

type Fields = Record<string, unknown>;

function pickFields({ payload }: RawRecord, fields: readonly string[]): Fields {
  const presentFields = fields.filter((field) => payload?.[field] !== undefined);
  return Object.fromEntries(presentFields.map((field) => [field, payload?.[field]]));
}

/** A version that omits the unit loses. Otherwise the later time wins, then the greater values. */
function getUnitSortKey(record: RawRecord, unit: string, fields: readonly string[]): unknown[] {
  const payload = record.payload ?? {};
  const values = fields.map((field) => payload[field]);
  return [
    values.some((value) => value !== undefined),
    // A phone that missed a withdrawal cannot undo it with a later edit.
    unit === 'consent' ? payload.withdrawalCount : null,
    getUnitTimeMs(record, unit),
    // Recomputed figures keep the time of their track, so they outrank no edit of it.
    unit === 'track' ? payload.figuresVersion : null,
    ...values,
  ];
}

function mergePhotoSets(records: RawRecord[], times: ReadonlyMap<string, number>): Fields {
  const removedKeys = new Set(
    records.flatMap((record) => getPhotoKeys(record, 'removedPhotoKeys')),
  );
  const photoKeys = [...new Set(records.flatMap((record) => getPhotoKeys(record)))]
    .filter((photoKey) => !removedKeys.has(photoKey))
    .sort(
      (first, second) =>
        compareValues(times.get(second), times.get(first)) || compareValues(first, second),
    );
  return { photoKeys, removedPhotoKeys: [...removedKeys].sort() };
}

/** Keeps every secret of both versions, because rows on the server can depend on each. */
function mergeContributionSecrets(records: RawRecord[]): Fields {
  const secrets = records.flatMap(({ payload }) => payload?.contributionSecrets ?? []);
  return secrets.length > 0 ? { contributionSecrets: [...new Set(secrets)].sort() } : {};
}

function mergeErasedRanges(records: RawRecord[]): Fields {
  const ranges = records.flatMap(({ payload }) =>
    Array.isArray(payload?.erasedRanges) ? payload.erasedRanges : [],
  );
  return ranges.length > 0 ? { erasedRanges: coalesceRanges(ranges) } : {};
}

/**
 * An answer with its `shareToken` outranks a copy of one, which outranks a request, which outranks
 * any edit. Revoking changes only `status`.
 */
function mergePermissionRequests(first: RawRecord, second: RawRecord): Fields {
  const winner = selectGreater(first, second, ({ payload }) => [
    Boolean(payload?.respondedAt && payload.shareToken),
    ...['respondedAt', 'shareToken', ...FROZEN_PERMISSION_FIELDS, 'status'].map(
      (field) => payload?.[field],
    ),
  ]);
  const isRequested = Boolean(winner.payload?.respondedAt ?? winner.payload?.shareToken);
  const isRevoked = [first, second].some(({ payload }) => payload?.status === 'revoked');
  return {
    ...(isRequested && pickFields(winner, [...FROZEN_PERMISSION_FIELDS, 'status'])),
    ...(isRevoked && { status: 'revoked' }),
  };
}

/**
 * Merges two versions of one record. The function is commutative, associative and idempotent, so
 * versions may arrive in any order and any number of times. A version may omit fields.
 */
export function mergeRecords<R extends RawRecord>(first: R, second: R): R {
  if (!first.payload || !second.payload) {
    return selectGreater(first, second, ({ deletedAt, updatedAt }) => [deletedAt, updatedAt]);
  }

  const times = expandFieldTimes(first);
  for (const [name, timeMs] of expandFieldTimes(second)) {
    times.set(name, Math.max(timeMs, times.get(name) ?? timeMs));
  }

  const payload = { ...first.payload, ...second.payload };
  for (const [unit, fields] of groupFieldsByUnit(first.entity, Object.keys(payload))) {
    const winner = selectGreater(first, second, (record) => getUnitSortKey(record, unit, fields));
    times.set(unit, getUnitTimeMs(winner, unit));
    Object.assign(
      payload,
      unit === 'photos' ? mergePhotoSets([first, second], times) : pickFields(winner, fields),
    );
  }
  if (first.entity === 'hunt') Object.assign(payload, mergeErasedRanges([first, second]));
  if (first.entity === 'permission') Object.assign(payload, mergePermissionRequests(first, second));
  if (first.entity === 'preferences') {
    Object.assign(payload, mergeContributionSecrets([first, second]));
  }
  return applyFieldTimes({ ...first, payload }, times);
}
