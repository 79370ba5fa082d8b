import type { Permission } from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AccountContext } from '../accountContext';
import { openAccountState } from '../storage/storedState';
import { hasCompletedFirstPull, type SyncStore } from '../sync/syncState';

interface AnswerState {
  /** The granted and declined permissions that this phone has not announced yet. */
  unannouncedAnswers: readonly Permission[];
}

export interface AnswerTracker {
  /** Omits the answers that this phone's first pull delivered. */
  answerStore: StoreApi<AnswerState>;
  /** Removes the answer from `answerStore` synchronously, then stores that. Never rejects. */
  markAnswerAnnounced(permissionId: string): Promise<void>;
}

export async function openAnswerTracker(
  context: AccountContext,
  syncStore: SyncStore,
): Promise<AnswerTracker> {
  const { errorLog, stores } = context;
  const storedIds = await openAccountState(context, 'announcedAnswerIds');
  const answerStore = createStore<AnswerState>(() => ({ unannouncedAnswers: [] }));
  /** The answers displayed since launch, so that a failed write does not repeat a toast. */
  const displayedIds = new Set<string>();

  function listAnswers(): Permission[] {
    const permissions = stores.permission.getState().getAll();
    return permissions.filter(({ status, answer }) => status === answer);
  }

  function publishAnswers(): void {
    const announcedIds = storedIds.store.getState();
    const unannouncedAnswers = listAnswers().filter(
      ({ id }) => announcedIds && !announcedIds.includes(id) && !displayedIds.has(id),
    );
    if (shallow(unannouncedAnswers, answerStore.getState().unannouncedAnswers)) return;
    answerStore.setState({ unannouncedAnswers });
  }

  async function addAnnouncedIds(permissionIds: string[]): Promise<void> {
    await storedIds
      .updateState((ids) => [...new Set([...(ids ?? []), ...permissionIds])])
      .catch((error: unknown) => errorLog.logError('storeAnnouncedAnswers', error));
  }

  function skipFirstPullAnswers(): void {
    if (storedIds.store.getState() || !hasCompletedFirstPull(syncStore.getState())) return;
    void addAnnouncedIds(listAnswers().map(({ id }) => id));
  }

  skipFirstPullAnswers();
  publishAnswers();
  syncStore.subscribe(skipFirstPullAnswers);
  storedIds.store.subscribe(publishAnswers);
  stores.permission.subscribe(publishAnswers);

  return {
    answerStore,
    markAnswerAnnounced(permissionId) {
      displayedIds.add(permissionId);
      publishAnswers();
      return addAnnouncedIds([permissionId]);
    },
  };
}
