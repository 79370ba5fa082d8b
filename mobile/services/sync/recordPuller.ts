import {
  API_LIMITS,
  formatTimestamp,
  lookupResponseSchema,
  pullResponseSchema,
  SYNC_FORMAT_VERSION,
  type PullResponse,
  type User,
} from '@furrow/core';
import { z } from 'zod';

import { createBatchSize } from './batchSize';
import type { ExchangeContext } from './exchangeContext';
import { assertAccountOpen } from './syncFailure';

interface RecordPuller {
  /** Stores every change since the last pull, and resolves to the server's copy of the user. */
  pullRecords(): Promise<User>;
  /** Asks the server, once per launch, for the records whose stored values are corrupt. */
  downloadUnreadableRecords(): Promise<void>;
}

export function createRecordPuller(context: ExchangeContext): RecordPuller {
  const { apiClient, checkpoint, findNumberCounter, serverClock, storage, storeRemoteRecords } =
    context;
  const { clock } = context.adapters;
  const batchSize = createBatchSize(clock);
  const unreadableIds = storage.getUnreadableIds().filter((id) => z.uuid().safeParse(id).success);

  function requestPage(): Promise<PullResponse> {
    return apiClient.sendRequest({
      method: 'GET',
      path: '/sync/pull',
      query: {
        formatVersion: String(SYNC_FORMAT_VERSION),
        since: checkpoint.store.getState().cursor,
        maxBytes: String(batchSize.getMaxBytes()),
      },
      responseSchema: pullResponseSchema,
    });
  }

  /** `highestFindNumber` includes deleted finds, so each value applies once and a lower one can be set. */
  function getHighestNewFindNumber({ highestFindNumber, records }: PullResponse): number {
    if (highestFindNumber > checkpoint.store.getState().highestFindNumber) return highestFindNumber;
    return Math.max(0, ...records.map(({ payload }) => Number(payload?.findNumber) || 0));
  }

  async function pullRecords(): Promise<User> {
    const sentAtMs = clock.getNowMs();
    const page = await batchSize.measureRequest(requestPage, ({ hasMore }) => hasMore);
    assertAccountOpen(context);
    await serverClock.calibrateClock(page.serverTimeMs, sentAtMs);
    assertAccountOpen(context);
    await findNumberCounter.raiseCounter(getHighestNewFindNumber(page));
    await storeRemoteRecords(page.records);
    if (!page.hasMore) await findNumberCounter.applyRemoteReset(page.highestFindNumber);

    // The cursor is saved after the records, so a crash repeats this page instead of skipping it.
    assertAccountOpen(context);
    await checkpoint.updateState((state) => ({
      ...state,
      cursor: page.cursor,
      highestFindNumber: page.highestFindNumber,
      lastPulledAt: page.hasMore ? state.lastPulledAt : formatTimestamp(clock.getNowMs()),
    }));
    return page.hasMore ? pullRecords() : page.user;
  }

  return {
    pullRecords,

    async downloadUnreadableRecords() {
      while (unreadableIds.length > 0) {
        const { records } = await apiClient.sendRequest({
          method: 'POST',
          path: '/sync/lookup',
          body: { ids: unreadableIds.slice(0, API_LIMITS.lookupRecordCount) },
          responseSchema: lookupResponseSchema,
        });
        await storeRemoteRecords(records);
        unreadableIds.splice(0, API_LIMITS.lookupRecordCount);
      }
    },
  };
}
