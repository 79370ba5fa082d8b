import type { AchievementCode, AchievementDefinition } from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AccountContext } from '../accountContext';
import type { RecordWrite } from '../storage/recordStorage';
import { openAccountState, type AccountStates } from '../storage/storedState';
import { hasCompletedFirstPull, type SyncStore } from '../sync/syncState';
import { createMetricTotals, type MetricTotals } from './metricTotals';

type Announcements = AccountStates['achievementAnnouncements'];
type AnnouncementFilter = (definition: AchievementDefinition) => boolean;

/** Tracks announcements only. Screens derive the achievements with `computeAchievements`. */
export interface AchievementService {
  store: StoreApi<Pick<Announcements, 'unannouncedCodes'>>;
  markAnnounced(): void;
}

/** Also drops an unannounced code that is missing from `reachedDefinitions`, as after an Undo. */
function applyReachedDefinitions(
  state: Announcements,
  reachedDefinitions: readonly AchievementDefinition[],
  shouldAnnounce: AnnouncementFilter,
): Announcements {
  const announcedCodes = [...state.announcedCodes];
  const unannouncedCodes: AchievementCode[] = [];
  for (const definition of reachedDefinitions) {
    const { code } = definition;
    if (announcedCodes.includes(code)) continue;
    if (state.unannouncedCodes.includes(code) || shouldAnnounce(definition)) {
      unannouncedCodes.push(code);
    } else announcedCodes.push(code);
  }
  const isUnchanged =
    shallow(announcedCodes, state.announcedCodes) &&
    shallow(unannouncedCodes, state.unannouncedCodes);
  return isUnchanged ? state : { announcedCodes, unannouncedCodes };
}

export async function openAchievementService(
  context: AccountContext,
  syncStore: SyncStore,
): Promise<AchievementService> {
  const { adapters, errorLog, storage } = context;
  const storedAnnouncements = await openAccountState(context, 'achievementAnnouncements');
  const store: AchievementService['store'] = createStore(() => ({
    unannouncedCodes: storedAnnouncements.store.getState().unannouncedCodes,
  }));
  /** The codes displayed since launch, so that a failed write does not repeat a toast. */
  const displayedCodes = new Set<AchievementCode>();

  function publishCodes(): void {
    const { unannouncedCodes: codes } = storedAnnouncements.store.getState();
    store.setState({ unannouncedCodes: codes.filter((code) => !displayedCodes.has(code)) });
  }

  async function updateAnnouncements(
    update: (state: Announcements) => Announcements,
  ): Promise<void> {
    await storedAnnouncements
      .updateState(update)
      .catch((error: unknown) => errorLog.logError('storeAnnouncements', error));
  }

  function updateCodes(totals: MetricTotals, shouldAnnounce: AnnouncementFilter): void {
    const definitions = totals.listReachedDefinitions();
    void updateAnnouncements((state) =>
      applyReachedDefinitions(state, definitions, shouldAnnounce),
    );
  }

  /** A pulled record was announced by the phone that wrote it, except for a landowner's answer. */
  function handleWrites(totals: MetricTotals, writes: readonly RecordWrite[]): void {
    const isPulled = hasCompletedFirstPull(syncStore.getState());
    const isLocalEdit = writes.some(({ next }) => next.isDirty);
    const hasApproval = writes.some(
      ({ next: { record } }) =>
        record.entity === 'permission' && record.payload?.answer === 'granted',
    );
    totals.applyWrites(writes.filter(({ previous, next }) => previous?.record !== next.record));
    updateCodes(
      totals,
      ({ metric }) =>
        isPulled && (isLocalEdit || (hasApproval && metric === 'grantedPermissionCount')),
    );
  }

  /** Sums the totals synchronously, so that they exclude the write that is being published. */
  async function startTracking(): Promise<void> {
    try {
      const totals = createMetricTotals(storage);
      updateCodes(totals, () => false);
      storage.onWrite((writes) => handleWrites(totals, writes));
    } catch (error) {
      await storage.quarantineInvalidRecords(adapters.device.yieldToUi);
      throw error;
    }
  }

  storedAnnouncements.store.subscribe(publishCodes);
  // Only a write can unlock an achievement, so the totals are not summed before the first one.
  const removeListener = storage.onBeforePublish(() => {
    removeListener();
    startTracking().catch((error: unknown) => errorLog.logError('trackAchievements', error));
  });

  return {
    store,
    markAnnounced() {
      for (const code of store.getState().unannouncedCodes) displayedCodes.add(code);
      publishCodes();
      void updateAnnouncements(({ announcedCodes, unannouncedCodes }) => ({
        announcedCodes: [...new Set([...announcedCodes, ...displayedCodes])],
        unannouncedCodes: unannouncedCodes.filter((code) => !displayedCodes.has(code)),
      }));
    },
  };
}
