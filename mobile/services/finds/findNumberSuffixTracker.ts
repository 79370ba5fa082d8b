import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '../accountContext';
import type { StoredRecord } from '../storage/storedRecord';

interface SuffixState {
  /** The finds that gained a `findNumberSuffix` while on this phone, until they are announced. */
  unannouncedFindIds: readonly string[];
}

export interface SuffixTracker {
  suffixStore: StoreApi<SuffixState>;
  /** Removes the find from `suffixStore` synchronously, then stores that. Never rejects. */
  markSuffixAnnounced(findId: string): Promise<void>;
}

function listUnannouncedIds(storedRecords: readonly StoredRecord[]): string[] {
  return storedRecords
    .filter((stored) => stored.hasUnannouncedSuffix)
    .map(({ record }) => record.id);
}

export function createSuffixTracker({ errorLog, storage }: AccountContext): SuffixTracker {
  const suffixStore = createStore<SuffixState>(() => ({
    unannouncedFindIds: listUnannouncedIds(storage.getUnsettledRecords()),
  }));

  storage.onWrite((writes) => {
    const findIds = listUnannouncedIds(
      writes.filter(({ previous }) => !previous?.hasUnannouncedSuffix).map(({ next }) => next),
    );
    if (findIds.length === 0) return;
    suffixStore.setState((state) => ({
      unannouncedFindIds: [...state.unannouncedFindIds, ...findIds],
    }));
  });

  return {
    suffixStore,

    async markSuffixAnnounced(findId) {
      suffixStore.setState((state) => ({
        unannouncedFindIds: state.unannouncedFindIds.filter((id) => id !== findId),
      }));
      await storage
        .writeRecords(() => {
          const stored = storage.getStoredRecord('find', findId);
          return stored ? [{ ...stored, hasUnannouncedSuffix: undefined }] : [];
        })
        .catch((error: unknown) => errorLog.logError('markSuffixAnnounced', error));
    },
  };
}
