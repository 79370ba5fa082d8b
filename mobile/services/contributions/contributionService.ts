import { buildContribution, contributionSchema, type Contribution, type Hunt } from '@furrow/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { PreferencesService } from '../account/preferencesService';
import type { AccountContext } from '../accountContext';
import { onHuntFinish } from '../hunts/onHuntFinish';
import { getAccountPrefix } from '../storage/storageKeys';
import { createStoredState } from '../storage/storedState';
import { createStoredValue } from '../storage/storedValue';
import { reportFailure } from '../sync/syncFailure';
import type { SyncStore } from '../sync/syncState';
import type { WithdrawalQueue } from './withdrawalQueue';

const contributionStateSchema = z.object({
  /** The preference's value when these contributions were made. A later withdrawal exceeds it. */
  withdrawalCount: z.int(),
  queuedContributions: z.array(contributionSchema),
  sentIds: z.array(z.uuid()),
});
type ContributionState = z.infer<typeof contributionStateSchema>;

const EMPTY_STATE: ContributionState = { withdrawalCount: 0, queuedContributions: [], sentIds: [] };

interface ContributionContext extends AccountContext {
  preferencesService: PreferencesService;
  syncStore: SyncStore;
  withdrawalQueue: WithdrawalQueue;
}

export interface ContributionService {
  store: StoreApi<ContributionState>;
  /** Applies to the hunts that are finished from now on. */
  grantConsent(): Promise<void>;
  /** Each of the user's phones deletes its own contributions once it has this preference. */
  withdrawConsent(): Promise<void>;
  /** Queues the deletion of this phone's contributions, whatever the preference. Never rejects. */
  deleteContributions(): Promise<void>;
}

export async function openContributionService(
  context: ContributionContext,
): Promise<ContributionService> {
  const { adapters, closeSignal, storage, stores, syncStore, userId, withdrawalQueue } = context;
  const { getPreferences, updatePreferences } = context.preferencesService;
  const key = `${getAccountPrefix(userId)}contributions`;
  const storedValue = createStoredValue(adapters.keyValueStore, key, contributionStateSchema);
  const { store, loadState, updateState } = createStoredState(storedValue, EMPTY_STATE);
  // A deletion must not overtake the upload of its contribution.
  const mutex = new Mutex();

  async function runTask(operation: string, task: () => Promise<void>): Promise<void> {
    await mutex.runExclusive(task).catch((error) => reportFailure(context, operation, error));
  }

  function hasConsent(): boolean {
    const { contributeAnonData, withdrawalCount } = getPreferences();
    return contributeAnonData && withdrawalCount <= store.getState().withdrawalCount;
  }

  async function deleteContributions(): Promise<void> {
    const { queuedContributions, sentIds } = store.getState();
    // A queued contribution is on the server if only the response to its upload was lost.
    const ids = [...sentIds, ...queuedContributions.map(({ id }) => id)];
    if (ids.length === 0) return;
    await withdrawalQueue.enqueueIds(ids);
    await updateState(() => EMPTY_STATE);
  }

  async function applyConsent(): Promise<void> {
    if (!hasConsent()) await deleteContributions();
  }

  async function enqueueHunt(hunt: Hunt): Promise<void> {
    await applyConsent();
    const { contributeAnonData, withdrawalCount } = getPreferences();
    const huntFinds = stores.find.getState().getByHuntId(hunt.id);
    const contribution = buildContribution(adapters.device.createUuid(), hunt, huntFinds);
    if (!contributeAnonData || !contribution) return;
    await updateState(({ queuedContributions }) => ({
      withdrawalCount,
      queuedContributions: [...queuedContributions, contribution],
    }));
  }

  async function uploadContribution(contribution: Contribution): Promise<void> {
    // Unlike `context.apiClient`, this client adds no session token.
    await adapters.apiClient.sendRequest({
      method: 'POST',
      path: '/contrib',
      body: contribution,
      signal: closeSignal,
      responseSchema: z.unknown(),
    });
    await updateState(({ queuedContributions, sentIds }) => ({
      queuedContributions: queuedContributions.filter(({ id }) => id !== contribution.id),
      sentIds: [...sentIds, contribution.id],
    }));
  }

  async function uploadQueue(): Promise<void> {
    await applyConsent();
    for (const contribution of store.getState().queuedContributions) {
      if (hasConsent()) await uploadContribution(contribution);
    }
  }

  await loadState();
  void runTask('applyConsent', applyConsent);
  stores.preferences.subscribe(() => void runTask('applyConsent', applyConsent));
  onHuntFinish(storage, (hunt) => void runTask('enqueueContribution', () => enqueueHunt(hunt)));
  // Uploads follow a complete pull, which delivers a withdrawal that was made on another phone.
  syncStore.subscribe(({ activeRunCount, failureCode }, previousState) => {
    const hasRunSucceeded = activeRunCount < previousState.activeRunCount && failureCode === null;
    if (hasRunSucceeded) void runTask('uploadContributions', uploadQueue);
  });

  return {
    store,
    grantConsent: () => updatePreferences({ contributeAnonData: true }),
    withdrawConsent: () =>
      updatePreferences({
        contributeAnonData: false,
        withdrawalCount: getPreferences().withdrawalCount + 1,
      }),
    deleteContributions: () => runTask('deleteContributions', deleteContributions),
  };
}
