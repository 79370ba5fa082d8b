import type { StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '../accountContext';
import { onHuntFinish } from '../hunts/onHuntFinish';
import { isCountedHunt } from '../progress/countedHunt';
import { openAccountState, type AccountStates } from '../storage/storedState';
import { hasCompletedFirstPull, type SyncStore } from '../sync/syncState';

const PROMPT_HUNT_COUNT = 3;

export interface StoreRatingService {
  /** `due` from when this phone finishes the account's third hunt until `requestDueReview`. */
  store: StoreApi<AccountStates['ratingPrompt']>;
  /** Does nothing unless the status is `due`. Never rejects. */
  requestDueReview(): Promise<void>;
}

export async function openStoreRatingService(
  context: AccountContext,
  syncStore: SyncStore,
): Promise<StoreRatingService> {
  const { adapters, errorLog, storage, stores } = context;
  const { store, writeState } = await openAccountState(context, 'ratingPrompt');

  function logFailure(error: unknown): void {
    errorLog.logError('requestRating', error);
  }

  async function requestDueReview(): Promise<void> {
    if (store.getState().status !== 'due') return;
    // Stored first, so that a crash cannot repeat the prompt.
    await writeState({ status: 'requested' });
    await adapters.storeRating.requestRating();
  }

  onHuntFinish(storage, (finishedHunt) => {
    if (!isCountedHunt(stores, finishedHunt)) return;
    // Before its first pull, a phone does not know how many hunts the account has.
    if (store.getState().status !== 'waiting' || !hasCompletedFirstPull(syncStore.getState())) {
      return;
    }
    const huntCount = stores.hunt
      .getState()
      .getAll()
      .filter((hunt) => !hunt.importId && isCountedHunt(stores, hunt)).length;
    if (huntCount === PROMPT_HUNT_COUNT) writeState({ status: 'due' }).catch(logFailure);
  });

  return { store, requestDueReview: () => requestDueReview().catch(logFailure) };
}
