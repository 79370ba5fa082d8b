import { buildContribution, type Contribution, type Hunt } from '@furrow/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { PreferencesService } from '../account/preferencesService';
import type { AccountContext } from '../accountContext';
import { onHuntFinish } from '../hunts/onHuntFinish';
import { openAccountState, type AccountStates } from '../storage/storedState';
import { reportFailure } from '../sync/syncFailure';
import type { SyncStore } from '../sync/syncState';
import type { WithdrawalQueue } from './withdrawalQueue';

interface ContributionContext extends AccountContext {
  preferencesService: PreferencesService;
  syncStore: SyncStore;
  withdrawalQueue: WithdrawalQueue;
}

export interface ContributionService {
  store: StoreApi<AccountStates['contributions']>;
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
  const { adapters, closeSignal, storage, stores, syncStore, withdrawalQueue } = context;
  const { getPreferences, updatePreferences } = context.preferencesService;
  const { store, updateState, writeState } = await openAccountState(context, 'contributions');
  // Serializes the tasks, so that `deleteContributions` waits for a running upload.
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
    await writeState({ withdrawalCount: 0, queuedContributions: [], sentIds: [] });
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
    await updateState(({ queuedContributions, sentIds }) => ({
      withdrawalCount,
      sentIds,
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
    await updateState(({ withdrawalCount, queuedContributions, sentIds }) => ({
      withdrawalCount,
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
