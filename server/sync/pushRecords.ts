import { isDeepStrictEqual } from 'node:util';

import {
  API_LIMITS,
  getRecordKey,
  type Entity,
  type PushResponse,
  type SyncRecord,
} from '@furrow/core';
import pg, { type DatabaseError } from 'pg';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { ENTITIES, ENTITY_TABLES } from './entityTables';
import {
  deleteOrphanedRecords,
  readRecords,
  runRecordTransaction,
  writeRecords,
  type RecordTransaction,
} from './recordTransaction';
import { resolveConflict } from './resolveConflict';
import { validateRecords } from './validateRecords';

/** SQLSTATE classes 22 (data exception) and 23 (integrity constraint violation). */
const INVALID_DATA_CODE = /^2[23]/;

/** Stores the winner of each record's versions, and resolves to the winners. */
async function mergeRecords(
  transaction: RecordTransaction,
  entity: Entity,
  pushedRecords: readonly SyncRecord[],
): Promise<SyncRecord[]> {
  const ids = pushedRecords.map(({ id }) => id);
  const storedRecords = await readRecords(transaction, entity, ids);
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));

  const winnerById = new Map(storedById);
  for (const pushed of pushedRecords) {
    const winner = resolveConflict(pushed, winnerById.get(pushed.id), ENTITY_TABLES[entity]);
    winnerById.set(pushed.id, winner);
  }

  const winners = [...winnerById.values()];
  const changes = winners
    .map((next) => ({ previous: storedById.get(next.id), next }))
    .filter(({ previous, next }) => !isDeepStrictEqual(previous, next));
  await writeRecords(transaction, changes);
  return winners;
}

async function applyRecords(
  transaction: RecordTransaction,
  pushedRecords: readonly SyncRecord[],
): Promise<PushResponse> {
  const storedByKey = new Map<string, SyncRecord>();
  for (const entity of ENTITIES) {
    const records = pushedRecords.filter((record) => record.entity === entity);
    for (const winner of await mergeRecords(transaction, entity, records)) {
      storedByKey.set(getRecordKey(winner), winner);
    }
  }
  for (const tombstone of await deleteOrphanedRecords(transaction)) {
    const key = getRecordKey(tombstone);
    if (storedByKey.has(key)) storedByKey.set(key, tombstone);
  }

  // Comparing content also accepts a push that is repeated because its response was lost.
  const acceptedIds: string[] = [];
  const supersededByKey = new Map(storedByKey);
  for (const pushed of pushedRecords) {
    const key = getRecordKey(pushed);
    if (!isDeepStrictEqual(pushed, supersededByKey.get(key))) continue;
    supersededByKey.delete(key);
    acceptedIds.push(pushed.id);
  }
  return { acceptedIds, supersededRecords: [...supersededByKey.values()], rejectedRecords: [] };
}

function isInvalidDataError(error: unknown): error is DatabaseError {
  return error instanceof pg.DatabaseError && INVALID_DATA_CODE.test(error.code ?? '');
}

/** A constraint violation does not say which row caused it, so a refused batch is bisected. */
async function storeRecords(
  dependencies: Dependencies,
  userId: string,
  records: readonly SyncRecord[],
): Promise<PushResponse> {
  try {
    return await runRecordTransaction(dependencies, userId, (transaction) =>
      applyRecords(transaction, records),
    );
  } catch (error) {
    if (!isInvalidDataError(error)) throw error;
    if (records.length <= 1) {
      dependencies.logger.warn({ err: error }, 'The database refused a validated record');
      const message = `The record violates ${error.constraint ?? 'the type of a column'}`;
      const violation = { code: 'invalid_record', field: null, message } as const;
      const rejectedRecords = records.map(({ entity, id }) => ({ entity, id, ...violation }));
      return { acceptedIds: [], supersededRecords: [], rejectedRecords };
    }
    const middleIndex = Math.floor(records.length / 2);
    const first = await storeRecords(dependencies, userId, records.slice(0, middleIndex));
    const second = await storeRecords(dependencies, userId, records.slice(middleIndex));
    return {
      acceptedIds: [...first.acceptedIds, ...second.acceptedIds],
      supersededRecords: [...first.supersededRecords, ...second.supersededRecords],
      rejectedRecords: [...first.rejectedRecords, ...second.rejectedRecords],
    };
  }
}

export async function pushRecords(
  dependencies: Dependencies,
  userId: string,
  inputs: readonly unknown[],
): Promise<PushResponse> {
  if (inputs.length > API_LIMITS.pushRecordCount) {
    const message = `The limit is ${API_LIMITS.pushRecordCount} records, got ${inputs.length}`;
    throw new ApiError('too_many_records', message);
  }
  const { validRecords, rejectedRecords } = validateRecords(inputs, userId);
  const response = await storeRecords(dependencies, userId, validRecords);
  return { ...response, rejectedRecords: [...rejectedRecords, ...response.rejectedRecords] };
}
