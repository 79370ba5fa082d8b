import {
  API_LIMITS,
  getRecordKey,
  pushResponseSchema,
  SYNC_FORMAT_VERSION,
  takeSyncBatch,
  type PushRequest,
  type PushResponse,
} from '@furrow/core';

import { buildRawRecord, parseRecordVersion, type StoredRecord } from '../storage/storedRecord';
import { createBatchSize } from './batchSize';
import { correctEditTimes, hasOutdatedEditTimes } from './editClocks';
import type { ExchangeContext } from './exchangeContext';
import { mergePushOutcome } from './mergeRules';
import { assertAccountOpen } from './syncFailure';

interface RecordPusher {
  /** Unless `isClockVerified`, rejects with `clock_skew` when the server's clock differs. */
  pushDirtyRecords(options: { isClockVerified: boolean }): Promise<void>;
}

function isPastQuota(stored: StoredRecord | undefined): boolean {
  return stored?.rejection?.code === 'quota_exceeded';
}

export function createRecordPusher(context: ExchangeContext): RecordPusher {
  const { adapters, apiClient, checkpoint, serverClock, storage, storeRemoteRecords } = context;
  const batchSize = createBatchSize(adapters.clock);

  function correctPendingEdits(): Promise<void> {
    return storage.writeRecords(() => {
      assertAccountOpen(context);
      const clock = serverClock.readClock();
      return storage
        .getPendingRecords()
        .filter((stored) => hasOutdatedEditTimes(stored, clock))
        .map((stored) => correctEditTimes(stored, clock));
    });
  }

  async function storeResponse(
    batch: readonly StoredRecord[],
    response: PushResponse,
  ): Promise<void> {
    const { cursor, rejectedRecords, supersededRecords } = response;
    const mergedByKey = new Map(
      supersededRecords.map((record) => [getRecordKey(record), parseRecordVersion(record)]),
    );
    const rejectionsByKey = new Map(
      rejectedRecords.map(({ code, field, ...labels }) => [getRecordKey(labels), { code, field }]),
    );

    // A record may become clean only under a cursor that a restore of the server would invalidate.
    assertAccountOpen(context);
    await checkpoint.updateState((state) => ({ ...state, cursor }));
    await storeRemoteRecords(
      supersededRecords.filter((record) => !mergedByKey.get(getRecordKey(record))),
    );
    await storage.writeRecords(() => {
      assertAccountOpen(context);
      return batch.flatMap((sent) => {
        const key = getRecordKey(sent.record);
        const stored = storage.getStoredRecord(sent.record.entity, sent.record.id) ?? sent;
        const outcome = {
          sent: buildRawRecord(sent),
          merged: mergedByKey.get(key) ?? undefined,
          rejection: rejectionsByKey.get(key),
        };
        return mergePushOutcome(stored, outcome, serverClock.readClock()) ?? [];
      });
    });
  }

  async function pushInBatches(
    storedRecords: readonly StoredRecord[],
    isClockVerified: boolean,
  ): Promise<void> {
    const unsentRecords = [...storedRecords];
    while (unsentRecords.length > 0) {
      const records = takeSyncBatch(unsentRecords.map(buildRawRecord), {
        maxCount: API_LIMITS.pushRecordCount,
        maxBytes: batchSize.getMaxBytes(),
      });
      const batch = unsentRecords.splice(0, records.length);
      const body: PushRequest = {
        formatVersion: SYNC_FORMAT_VERSION,
        cursor: checkpoint.store.getState().cursor,
        sentAtMs: isClockVerified ? undefined : serverClock.readClock().nowMs,
        records,
      };
      const response = await batchSize.measureRequest(
        () =>
          apiClient.sendRequest({
            method: 'POST',
            path: '/sync/push',
            body,
            responseSchema: pushResponseSchema,
          }),
        () => unsentRecords.length > 0,
      );
      await storeResponse(batch, response);
    }
  }

  /** Sends one record of each entity first, and the others only if it fits, to save mobile data. */
  async function retryPastQuota(
    refusedRecords: readonly StoredRecord[],
    isClockVerified: boolean,
  ): Promise<void> {
    for (const entity of new Set(refusedRecords.map(({ record }) => record.entity))) {
      const [probe, ...others] = refusedRecords.filter(({ record }) => record.entity === entity);
      if (!probe) continue;
      await pushInBatches([probe], isClockVerified);
      const isStillRefused = isPastQuota(storage.getStoredRecord(entity, probe.record.id));
      if (!isStillRefused) await pushInBatches(others, isClockVerified);
    }
  }

  return {
    async pushDirtyRecords({ isClockVerified }) {
      await correctPendingEdits();
      const dirtyRecords = storage.getPendingRecords().filter(({ isDirty }) => isDirty);
      await pushInBatches(
        dirtyRecords.filter((stored) => !isPastQuota(stored)),
        isClockVerified,
      );
      await retryPastQuota(dirtyRecords.filter(isPastQuota), isClockVerified);
    },
  };
}
