import {
  getNextUpdatedAt,
  syncRecordSchema,
  type Entity,
  type EntityRecord,
  type Payload,
} from '@furrow/core';

import type { Clock } from '../../adapters/clock/clock';
import type { RecordStorage } from './recordStorage';
import { buildStoredRecord, type StoredRecord } from './storedRecord';

/** Local edits. Each one is validated, marked dirty and durable before its promise resolves. */
export interface RecordRepository {
  /** Throws when the record does not exist or is deleted. */
  getRecord<E extends Entity>(entity: E, id: string): EntityRecord<E>;
  /** Rejects when `id` is in use, including by a tombstone. */
  insertRecord<E extends Entity>(
    entity: E,
    id: string,
    payload: Payload<E>,
  ): Promise<EntityRecord<E>>;
  updateRecord<E extends Entity>(
    entity: E,
    id: string,
    changes: Partial<Payload<E>>,
  ): Promise<EntityRecord<E>>;
  /** Writes a tombstone, also for an `id` that has no record yet. */
  deleteRecord(entity: Entity, id: string): Promise<void>;
}

export function createRecordRepository(storage: RecordStorage, clock: Clock): RecordRepository {
  function getRecord<E extends Entity>(entity: E, id: string): EntityRecord<E> {
    const record = storage.stores[entity].getState().getById(id);
    if (!record) throw new Error(`Cannot read ${entity} ${id}: it is missing or deleted`);
    return record;
  }

  function buildNextVersion(entity: Entity, id: string, payload: object | null): StoredRecord {
    const previous = storage.getStoredRecord(entity, id);
    const updatedAt = getNextUpdatedAt(previous?.record, clock.getNowMs());
    const deletedAt = payload ? null : updatedAt;
    const record = syncRecordSchema.parse({ entity, id, updatedAt, deletedAt, payload });
    return buildStoredRecord(previous, record, 'local');
  }

  return {
    getRecord,

    async insertRecord(entity, id, payload) {
      await storage.writeRecords(() => {
        if (storage.getStoredRecord(entity, id)) {
          throw new Error(`Cannot insert ${entity} ${id}: the id is in use`);
        }
        return [buildNextVersion(entity, id, payload)];
      });
      return getRecord(entity, id);
    },

    async updateRecord(entity, id, changes) {
      await storage.writeRecords(() => [
        buildNextVersion(entity, id, { ...getRecord(entity, id), ...changes }),
      ]);
      return getRecord(entity, id);
    },

    deleteRecord: (entity, id) =>
      storage.writeRecords(() => {
        const isDeleted = Boolean(storage.getStoredRecord(entity, id)?.record.deletedAt);
        return isDeleted ? [] : [buildNextVersion(entity, id, null)];
      }),
  };
}
