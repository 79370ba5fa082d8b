import { formatTimestamp, pullResponseSchema } from '@furrow/core';

import type { AccountContext } from '../accountContext';
import type { FindNumberCounter } from '../finds/findNumberCounter';
import { openAccountState } from '../storage/storedState';
import { mergeRemoteRecord } from './mergeRules';
import { assertAccountOpen } from './syncFailure';
import type { SyncStore } from './syncState';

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
  const { adapters, apiClient, storage } = context;
  const storedCheckpoint = await openAccountState(context, 'pullCheckpoint');
  let checkpoint = storedCheckpoint.store.getState();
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
    await storedCheckpoint.writeState(checkpoint);
    store.setState({ lastPulledAt, user });
    if (hasMore) return pullRecords();
  }

  return { pullRecords };
}
