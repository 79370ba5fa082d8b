import {
  ACHIEVEMENT_DEFINITIONS,
  type AchievementCode,
  type AchievementDefinition,
} from '@furrow/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AccountContext } from '../accountContext';
import type { RecordWrite } from '../storage/recordStorage';
import { getAccountPrefix } from '../storage/storageKeys';
import { createStoredValue } from '../storage/storedValue';
import { hasCompletedFirstPull, type SyncStore } from '../sync/syncState';
import { createMetricTotals } from './metricTotals';

const codesSchema = z.array(z.enum(ACHIEVEMENT_DEFINITIONS.map(({ code }) => code)));
const announcementStateSchema = z.object({
  /** Includes the achievements that were unlocked on another phone. */
  announcedCodes: codesSchema,
  unannouncedCodes: codesSchema,
});
type AnnouncementState = z.infer<typeof announcementStateSchema>;

/** Tracks announcements only. Screens derive the achievements with `computeAchievements`. */
export interface AchievementService {
  store: StoreApi<AnnouncementState>;
  markAnnounced(): void;
}

export async function openAchievementService(
  { adapters, errorLog, storage, stores, userId }: AccountContext,
  syncStore: SyncStore,
): Promise<AchievementService> {
  const key = `${getAccountPrefix(userId)}achievementAnnouncements`;
  const storedState = createStoredValue(adapters.keyValueStore, key, announcementStateSchema);
  const initialState = (await storedState.readValue()) ?? {
    announcedCodes: [],
    unannouncedCodes: [],
  };
  const store = createStore<AnnouncementState>(() => initialState);
  const totals = createMetricTotals(stores);

  /** Also drops an unannounced code whose records were deleted, as by Undo. */
  function updateCodes(shouldAnnounce: (definition: AchievementDefinition) => boolean): void {
    const state = store.getState();
    const announcedCodes = [...state.announcedCodes];
    const unannouncedCodes: AchievementCode[] = [];
    for (const definition of totals.listReachedDefinitions()) {
      const { code } = definition;
      if (announcedCodes.includes(code)) continue;
      if (state.unannouncedCodes.includes(code) || shouldAnnounce(definition)) {
        unannouncedCodes.push(code);
      } else announcedCodes.push(code);
    }
    const isUnchanged =
      shallow(announcedCodes, state.announcedCodes) &&
      shallow(unannouncedCodes, state.unannouncedCodes);
    if (!isUnchanged) store.setState({ announcedCodes, unannouncedCodes });
  }

  /** A pulled record was announced by the phone that wrote it, except for a landowner's answer. */
  function handleWrites(writes: readonly RecordWrite[]): void {
    const isPulled = hasCompletedFirstPull(syncStore.getState());
    const isLocalEdit = writes.some(({ next }) => next.isDirty);
    totals.applyWrites(writes.filter(({ previous, next }) => previous?.record !== next.record));
    updateCodes(({ metric }) => isPulled && (isLocalEdit || metric === 'grantedPermissionCount'));
  }

  updateCodes(() => false);
  storage.onWrite(handleWrites);
  store.subscribe((state) => {
    storedState
      .writeValue(state)
      .catch((error: unknown) => errorLog.logError('storeAnnouncements', error));
  });

  return {
    store,
    markAnnounced: () =>
      store.setState(({ announcedCodes, unannouncedCodes }) => ({
        announcedCodes: [...announcedCodes, ...unannouncedCodes],
        unannouncedCodes: [],
      })),
  };
}
