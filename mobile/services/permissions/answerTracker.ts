import type { Permission } from '@furrow/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AccountContext } from '../accountContext';
import { getAccountPrefix } from '../storage/storageKeys';
import { createStoredValue } from '../storage/storedValue';
import { hasCompletedFirstPull, type SyncStore } from '../sync/syncState';

interface AnswerState {
  /** The granted and declined permissions that this phone has not announced yet. */
  unannouncedAnswers: readonly Permission[];
}

export interface AnswerTracker {
  /** Omits the answers of this phone's first pull, which are history and not news. */
  answerStore: StoreApi<AnswerState>;
  /** Removes the answer from `answerStore` synchronously, then stores that. Never rejects. */
  markAnswerAnnounced(permissionId: string): Promise<void>;
}

export async function openAnswerTracker(
  { adapters, errorLog, stores, userId }: AccountContext,
  syncStore: SyncStore,
): Promise<AnswerTracker> {
  const key = `${getAccountPrefix(userId)}announcedAnswerIds`;
  const storedIds = createStoredValue(adapters.keyValueStore, key, z.array(z.string()));
  const answerStore = createStore<AnswerState>(() => ({ unannouncedAnswers: [] }));
  /** Null until the first pull has completed. */
  let announcedIds = await storedIds.readValue();

  function listAnswers(): Permission[] {
    const permissions = stores.permission.getState().getAll();
    return permissions.filter(({ status }) => status === 'granted' || status === 'declined');
  }

  function publishAnswers(): void {
    const unannouncedAnswers = listAnswers().filter(
      ({ id }) => announcedIds && !announcedIds.includes(id),
    );
    if (shallow(unannouncedAnswers, answerStore.getState().unannouncedAnswers)) return;
    answerStore.setState({ unannouncedAnswers });
  }

  async function addAnnouncedIds(permissionIds: string[]): Promise<void> {
    announcedIds = [...(announcedIds ?? []), ...permissionIds];
    publishAnswers();
    await storedIds
      .writeValue(announcedIds)
      .catch((error: unknown) => errorLog.logError('storeAnnouncedAnswers', error));
  }

  function skipRestoredAnswers(): void {
    if (announcedIds || !hasCompletedFirstPull(syncStore.getState())) return;
    void addAnnouncedIds(listAnswers().map(({ id }) => id));
  }

  skipRestoredAnswers();
  publishAnswers();
  syncStore.subscribe(skipRestoredAnswers);
  stores.permission.subscribe(publishAnswers);

  return { answerStore, markAnswerAnnounced: (permissionId) => addAnnouncedIds([permissionId]) };
}
