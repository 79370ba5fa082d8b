import {
  getRecordKey,
  syncRecordSchema,
  type Entity,
  type EntityRecord,
  type Hunt,
  type Payload,
  type RecordChanges,
} from '@furrow/core';

import type { ServerClock } from '../sync/serverClock';
import { RecordConflictError } from './recordConflictError';
import { applyRecordEdit, type RecordEdit } from './recordEdits';
import type { RecordStorage } from './recordStorage';
import { buildStoredRecord, type StoredRecord } from './storedRecord';

/** The fields that an analysis of the track computes. */
export type HuntFigures = Pick<
  Hunt,
  | 'activeSeconds'
  | 'idleSeconds'
  | 'pausedSeconds'
  | 'distanceM'
  | 'areaM2'
  | 'bbox'
  | 'simplifiedTrack'
  | 'figuresVersion'
>;

/** `trackKey` is that of the track that was analyzed. */
type RecomputedFigures = Pick<Hunt, 'trackKey' | 'figuresVersion'> & Partial<HuntFigures>;

/** Local edits. Each one is validated, marked dirty and durable before its promise resolves. */
export interface RecordRepository {
  /** Throws a `RecordConflictError` when the record does not exist or is deleted. */
  getRecord<E extends Entity>(entity: E, id: string): EntityRecord<E>;
  /** Rejects when `id` is in use, including by a tombstone. */
  insertRecord<E extends Entity>(
    entity: E,
    id: string,
    payload: Payload<E>,
  ): Promise<EntityRecord<E>>;
  /**
   * Stamps only the `changes` that differ from the stored values. Rejects with a
   * `RecordConflictError` when the record is deleted or the fields are frozen.
   */
  updateRecord<E extends Entity>(
    entity: E,
    id: string,
    changes: RecordChanges<E>,
  ): Promise<EntityRecord<E>>;
  /** Writes a tombstone, also for an `id` that has no record yet. */
  deleteRecord(entity: Entity, id: string): Promise<void>;
  /** Applies `edits` in order. Up to `MAX_BATCH_KEY_COUNT` records are written atomically. */
  writeEdits(edits: readonly RecordEdit[]): Promise<void>;
  /**
   * Stores figures without a new time, so that they outrank no edit on another phone. Does nothing
   * unless the hunt still has `trackKey` and a lower `figuresVersion`.
   */
  writeRecomputedFigures(huntId: string, figures: RecomputedFigures): Promise<void>;
}

export function createRecordRepository(
  storage: RecordStorage,
  serverClock: ServerClock,
): RecordRepository {
  function getRecord<E extends Entity>(entity: E, id: string): EntityRecord<E> {
    const record = storage.stores[entity].getState().getById(id);
    if (record) return record;
    throw new RecordConflictError(
      'deleted',
      entity,
      `Cannot read ${entity} ${id}: it is missing or deleted`,
    );
  }

  function writeEdits<E extends Entity>(edits: readonly RecordEdit<E>[]): Promise<void> {
    return storage.writeRecords(() => {
      const clock = serverClock.readClock();
      const writesByKey = new Map<string, StoredRecord>();
      for (const edit of edits) {
        const key = getRecordKey(edit);
        const previous = writesByKey.get(key) ?? storage.getStoredRecord(edit.entity, edit.id);
        const next = applyRecordEdit(previous, edit, clock);
        if (next) writesByKey.set(key, next);
      }
      return [...writesByKey.values()];
    });
  }

  return {
    getRecord,
    writeEdits,

    async insertRecord<E extends Entity>(entity: E, id: string, payload: Payload<E>) {
      await writeEdits<E>([{ type: 'insert', entity, id, payload }]);
      return getRecord(entity, id);
    },

    async updateRecord<E extends Entity>(entity: E, id: string, changes: RecordChanges<E>) {
      await writeEdits<E>([{ type: 'update', entity, id, changes }]);
      return getRecord(entity, id);
    },

    deleteRecord: (entity, id) => writeEdits([{ type: 'delete', entity, id }]),

    writeRecomputedFigures: (huntId, figures) =>
      storage.writeRecords(() => {
        const stored = storage.getStoredRecord('hunt', huntId);
        const hunt = storage.stores.hunt.getState().getById(huntId);
        const isOutdated =
          hunt?.trackKey === figures.trackKey && hunt.figuresVersion < figures.figuresVersion;
        if (!stored || !isOutdated) return [];
        const record = syncRecordSchema.parse({
          ...stored.record,
          payload: { ...hunt, ...figures },
        });
        return [{ ...stored, ...buildStoredRecord(stored, { ...stored, record }, 'local') }];
      }),
  };
}
