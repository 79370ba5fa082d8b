import { buildContribution, type Contribution, type Hunt } from '@furrow/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { onHuntFinish } from '../hunts/onHuntFinish';
import { isCountedHunt } from '../progress/countedHunt';
import { openAccountState, type AccountStates } from '../storage/storedState';
import { reportFailure } from '../sync/syncFailure';
import type { SyncStore } from '../sync/syncState';
import { openContributionIdRegistry, type ContributionIdContext } from './contributionIdRegistry';

interface ContributionContext extends ContributionIdContext {
  syncStore: SyncStore;
}

export interface ContributionService {
  store: StoreApi<AccountStates['contributions']>;
  /** Applies to the hunts that are finished from now on. */
  grantConsent(): Promise<void>;
  /** Also deletes the contributions of the user's other phones. */
  withdrawConsent(): Promise<void>;
  /** Queues the deletion of every phone's contributions, whatever the preference. Never rejects. */
  deleteContributions(): Promise<void>;
}

export async function openContributionService(
  context: ContributionContext,
): Promise<ContributionService> {
  const { adapters, closeSignal, storage, stores, syncStore, withdrawalQueue } = context;
  const { getPreferences, updatePreferences } = context.preferencesService;
  const { store, updateState, writeState } = await openAccountState(context, 'contributions');
  const idRegistry = await openContributionIdRegistry(context);
  // Serializes the tasks, so that `deleteContributions` waits for a running upload.
  const mutex = new Mutex();

  async function runTask(operation: string, task: () => Promise<void>): Promise<void> {
    await mutex.runExclusive(task).catch((error) => reportFailure(context, operation, error));
  }

  function hasConsent(): boolean {
    const { contributeAnonData, withdrawalCount } = getPreferences();
    return contributeAnonData && withdrawalCount <= store.getState().withdrawalCount;
  }

  /** The stored ids are included, because those of format 1 are not derived from a secret. */
  async function deleteContributions(derivedIds: readonly string[] = []): Promise<void> {
    const { queuedContributions, sentIds, sources } = store.getState();
    // A queued contribution is on the server if only the response to its upload was lost.
    const storedIds = [...sentIds, ...queuedContributions.map(({ id }) => id)];
    await idRegistry.enqueueWithdrawnIds([...storedIds, ...derivedIds]);
    if (storedIds.length + sources.length === 0) return;
    await writeState({ withdrawalCount: 0, queuedContributions: [], sentIds: [], sources: [] });
  }

  function applyConsent(): Promise<void> {
    // Another phone's secret can arrive after a withdrawal and a new consent.
    return hasConsent() ? idRegistry.enqueueWithdrawnIds([]) : deleteContributions();
  }

  async function withdrawHunt(huntId: string): Promise<void> {
    const source = store.getState().sources.find((candidate) => candidate.huntId === huntId);
    if (!source) return;
    const { contributionId } = source;
    if (contributionId) await withdrawalQueue.enqueueIds([contributionId]);
    await updateState(({ withdrawalCount, queuedContributions, sentIds, sources }) => ({
      withdrawalCount,
      queuedContributions: queuedContributions.filter(({ id }) => id !== contributionId),
      sentIds: sentIds.filter((id) => id !== contributionId),
      sources: sources.filter((candidate) => candidate !== source),
    }));
  }

  /** Replaces the earlier contribution of `hunt`, if there is one. */
  async function enqueueHunt(hunt: Hunt): Promise<void> {
    await applyConsent();
    await withdrawHunt(hunt.id);
    const { contributeAnonData, withdrawalCount } = getPreferences();
    if (!contributeAnonData) return;

    const huntFinds = stores.find.getState().getByHuntId(hunt.id);
    const contribution = isCountedHunt(stores, hunt)
      ? buildContribution(await idRegistry.reserveId(), hunt, huntFinds)
      : null;
    const source = {
      huntId: hunt.id,
      trackKey: hunt.trackKey,
      findRecordCount: huntFinds.length,
      contributionId: contribution?.id ?? null,
    };
    await updateState(({ queuedContributions, sentIds, sources }) => ({
      withdrawalCount,
      sentIds,
      queuedContributions: queuedContributions.concat(contribution ?? []),
      sources: [...sources, source],
    }));
  }

  /** A trim, a resume or late fixes from the watch give a hunt a new `trackKey`, on any phone. */
  async function replaceOutdatedContributions(): Promise<void> {
    await applyConsent();
    for (const { huntId, trackKey, findRecordCount } of store.getState().sources) {
      const hunt = stores.hunt.getState().getById(huntId);
      const isDeleted = !hunt && storage.getStoredRecord('hunt', huntId) !== undefined;
      // The watch's finds can arrive after the hunt's end.
      const hasOtherFinds = stores.find.getState().getByHuntId(huntId).length !== findRecordCount;
      if (isDeleted) await withdrawHunt(huntId);
      else if (hunt && (hunt.trackKey !== trackKey || hasOtherFinds)) await enqueueHunt(hunt);
    }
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
    await updateState(({ queuedContributions, sentIds, ...state }) => ({
      ...state,
      queuedContributions: queuedContributions.filter(({ id }) => id !== contribution.id),
      sentIds: [...sentIds, contribution.id],
    }));
  }

  async function uploadQueue(): Promise<void> {
    await replaceOutdatedContributions();
    // Until the server has the secret, no other phone could withdraw these rows.
    if (storage.getStoredRecord('preferences', context.userId)?.isDirty) return;
    for (const contribution of store.getState().queuedContributions) {
      if (hasConsent()) await uploadContribution(contribution);
    }
  }

  void runTask('applyConsent', applyConsent);
  stores.preferences.subscribe(() => void runTask('applyConsent', applyConsent));
  onHuntFinish(storage, (hunt) => void runTask('enqueueContribution', () => enqueueHunt(hunt)));
  stores.hunt.subscribe(() => void runTask('replaceContributions', replaceOutdatedContributions));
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
    deleteContributions: () =>
      runTask('deleteContributions', () => deleteContributions(idRegistry.listCurrentIds())),
  };
}
