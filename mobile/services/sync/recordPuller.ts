import { formatTimestamp, pullResponseSchema, timestampSchema } from '@furrow/core';
import { z } from 'zod';

import type { AccountContext } from '../accountContext';
import type { FindNumberCounter } from '../finds/findNumberCounter';
import { getAccountPrefix } from '../storage/storageKeys';
import { createStoredValue } from '../storage/storedValue';
import { mergeRemoteRecord } from './mergeRules';
import { assertAccountOpen } from './syncFailure';
import type { SyncStore } from './syncState';

const checkpointSchema = z.object({ cursor: z.string(), lastPulledAt: timestampSchema.nullable() });

interface RecordPuller {
  /** Stores every change since the last pull. */
  pullRecords(): Promise<void>;
}

/** Maintains `lastPulledAt` and `user` in `store`. */
export async function openRecordPuller(
  context: AccountContext,
  store: SyncStore,
  findNumberCounter: FindNumberCounter,
): Promise<RecordPuller> {
  const { adapters, apiClient, storage, userId } = context;
  const key = `${getAccountPrefix(userId)}pullCheckpoint`;
  const storedCheckpoint = createStoredValue(adapters.keyValueStore, key, checkpointSchema);
  let checkpoint = (await storedCheckpoint.readValue()) ?? { cursor: '', lastPulledAt: null };
  store.setState({ lastPulledAt: checkpoint.lastPulledAt });

  async function pullRecords(): Promise<void> {
    const { records, cursor, hasMore, user, highestFindNumber } = await apiClient.sendRequest({
      method: 'GET',
      path: '/sync/pull',
      query: { since: checkpoint.cursor },
      responseSchema: pullResponseSchema,
    });
    assertAccountOpen(context);
    await findNumberCounter.raiseCounter(highestFindNumber);
    await storage.writeRecords(() => {
      assertAccountOpen(context);
      return records.flatMap(
        (remote) =>
          mergeRemoteRecord(storage.getStoredRecord(remote.entity, remote.id), remote) ?? [],
      );
    });

    // The cursor is saved after the records, so a crash repeats this page instead of skipping it.
    assertAccountOpen(context);
    const lastPulledAt = hasMore
      ? checkpoint.lastPulledAt
      : formatTimestamp(adapters.clock.getNowMs());
    checkpoint = { cursor, lastPulledAt };
    await storedCheckpoint.writeValue(checkpoint);
    store.setState({ lastPulledAt, user });
    if (hasMore) return pullRecords();
  }

  return { pullRecords };
}
