import { isFinishedHunt } from '@furrow/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '../accountContext';
import { onHuntFinish } from '../hunts/onHuntFinish';
import { getAccountPrefix } from '../storage/storageKeys';
import { createStoredState } from '../storage/storedState';
import { createStoredValue } from '../storage/storedValue';
import { hasCompletedFirstPull, type SyncStore } from '../sync/syncState';

const PROMPT_HUNT_COUNT = 3;

const reviewStateSchema = z.object({ status: z.enum(['waiting', 'due', 'requested']) });
type ReviewState = z.infer<typeof reviewStateSchema>;

export interface StoreRatingService {
  /** `due` from when this phone finishes the account's third hunt until `requestDueReview`. */
  store: StoreApi<ReviewState>;
  /** Does nothing unless the status is `due`. Never rejects. */
  requestDueReview(): Promise<void>;
}

export async function openStoreRatingService(
  { adapters, errorLog, storage, stores, userId }: AccountContext,
  syncStore: SyncStore,
): Promise<StoreRatingService> {
  const key = `${getAccountPrefix(userId)}reviewPrompt`;
  const storedValue = createStoredValue(adapters.keyValueStore, key, reviewStateSchema);
  const { store, loadState, updateState } = createStoredState(storedValue, { status: 'waiting' });
  await loadState();

  function logFailure(error: unknown): void {
    errorLog.logError('requestReview', error);
  }

  async function requestDueReview(): Promise<void> {
    if (store.getState().status !== 'due') return;
    // Stored first, so that a crash cannot repeat the prompt.
    await updateState(() => ({ status: 'requested' }));
    await adapters.storeRating.requestRating();
  }

  onHuntFinish(storage, () => {
    // Before its first pull, a phone does not know how many hunts the account has.
    if (store.getState().status !== 'waiting' || !hasCompletedFirstPull(syncStore.getState())) {
      return;
    }
    const huntCount = stores.hunt.getState().getAll().filter(isFinishedHunt).length;
    if (huntCount === PROMPT_HUNT_COUNT) updateState(() => ({ status: 'due' })).catch(logFailure);
  });

  return { store, requestDueReview: () => requestDueReview().catch(logFailure) };
}
