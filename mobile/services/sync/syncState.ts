import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordStorage } from '../storage/recordStorage';
import type { StoredRecord } from '../storage/storedRecord';
import { getMediaTaskStatus } from './mediaTasks';
import type { SyncFailureCode } from './syncFailure';

type SyncStatus = 'synced' | 'syncing' | 'waiting' | 'offline' | 'failed';

interface PendingCounts {
  dirtyRecordCount: number;
  uploadCount: number;
  /** Records that were refused, or that have a file that cannot be uploaded. */
  problemCount: number;
}

export interface SyncState extends PendingCounts {
  /** Recent files that are not on this phone yet. */
  downloadCount: number;
  /** Whether one of the files of `downloadCount` cannot be downloaded. */
  hasFailedDownload: boolean;
  /** Older files that stay on the server until they are requested or the phone is on Wi-Fi. */
  deferredFileCount: number;
  /** Downloads are paused, because free space is below `RESERVED_SPACE_BYTES`. */
  isLowOnSpace: boolean;
  /** The server was restored from a backup, and this phone is exchanging all records with it. */
  isRestoring: boolean;
  /** Records that a newer app wrote, which this one keeps but cannot read. */
  newerRecordCount: number;
  /** The calls that are syncing records or transferring files, or are queued to. */
  activeRunCount: number;
  /** Why the latest run failed. Null after a success. */
  failureCode: SyncFailureCode | null;
  /** When a pull last reached the end of the server's changes. */
  lastPulledAt: string | null;
}

export type SyncStore = StoreApi<SyncState>;

export function hasSyncProblem({
  rejection,
  mediaTasks = [],
}: Pick<StoredRecord, 'rejection' | 'mediaTasks'>): boolean {
  return (
    rejection !== undefined || mediaTasks.some((task) => getMediaTaskStatus(task) === 'failed')
  );
}

function addToCounts(counts: PendingCounts, stored: StoredRecord, sign: 1 | -1): void {
  const uploadTasks = stored.mediaTasks?.filter(({ action }) => action === 'upload') ?? [];
  if (stored.isDirty) counts.dirtyRecordCount += sign;
  if (hasSyncProblem({ rejection: stored.rejection, mediaTasks: uploadTasks })) {
    counts.problemCount += sign;
  }
  counts.uploadCount += sign * uploadTasks.length;
}

/** The counts follow `storage` by differences, so a write costs the same whatever the backlog. */
export function createSyncStore(storage: RecordStorage): SyncStore {
  const initialState: SyncState = {
    dirtyRecordCount: 0,
    uploadCount: 0,
    downloadCount: 0,
    problemCount: 0,
    hasFailedDownload: false,
    deferredFileCount: 0,
    isLowOnSpace: false,
    isRestoring: false,
    newerRecordCount: 0,
    activeRunCount: 0,
    failureCode: null,
    lastPulledAt: null,
  };
  for (const stored of storage.getPendingRecords()) addToCounts(initialState, stored, 1);
  const store = createStore(() => initialState);

  storage.onWrite((writes) => {
    const state = { ...store.getState() };
    for (const { previous, next } of writes) {
      if (previous) addToCounts(state, previous, -1);
      addToCounts(state, next, 1);
    }
    store.setState(state);
  });
  return store;
}

/** The records and files that exist only on this phone. */
export function getUnsyncedCount({ dirtyRecordCount, uploadCount }: SyncState): number {
  return dirtyRecordCount + uploadCount;
}

/** The files that records name and that this phone has not downloaded. */
export function getRemoteFileCount({ downloadCount, deferredFileCount }: SyncState): number {
  return downloadCount + deferredFileCount;
}

/** False until this phone has held all of the account's records once. */
export function hasCompletedFirstPull({ lastPulledAt }: SyncState): boolean {
  return lastPulledAt !== null;
}

export function getSyncStatus(state: SyncState): SyncStatus {
  if (state.activeRunCount > 0) return 'syncing';
  if (state.failureCode === 'offline') return 'offline';
  if (state.failureCode !== null || state.problemCount > 0 || state.hasFailedDownload)
    return 'failed';
  const hasDueDownloads = state.downloadCount > 0 && !state.isLowOnSpace;
  const hasPendingWork = getUnsyncedCount(state) > 0 || hasDueDownloads || state.isRestoring;
  return hasPendingWork || !hasCompletedFirstPull(state) ? 'waiting' : 'synced';
}
