import type { User } from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordStorage } from '../storage/recordStorage';
import type { StoredRecord } from '../storage/storedRecord';
import { getMediaTaskStatus } from './mediaTasks';
import type { SyncFailureCode } from './syncFailure';

type SyncStatus = 'synced' | 'syncing' | 'waiting' | 'offline' | 'failed';

interface PendingCounts {
  dirtyRecordCount: number;
  uploadCount: number;
  downloadCount: number;
  /** Records that were refused, or that have a file that cannot be transferred. */
  problemCount: number;
}

export interface SyncState extends PendingCounts {
  /** The calls that are syncing records or transferring files, or are queued to. */
  activeRunCount: number;
  /** Why the latest run failed. Null after a success. */
  failureCode: SyncFailureCode | null;
  /** When a pull last reached the end of the server's changes. */
  lastPulledAt: string | null;
  /** The user as of the latest pull since launch. */
  user: User | null;
}

export type SyncStore = StoreApi<SyncState>;

export function hasSyncProblem({ rejection, mediaTasks = [] }: StoredRecord): boolean {
  return (
    rejection !== undefined || mediaTasks.some((task) => getMediaTaskStatus(task) === 'failed')
  );
}

function addToCounts(counts: PendingCounts, stored: StoredRecord, sign: 1 | -1): void {
  if (stored.isDirty) counts.dirtyRecordCount += sign;
  if (hasSyncProblem(stored)) counts.problemCount += sign;
  for (const task of stored.mediaTasks ?? []) {
    if (getMediaTaskStatus(task) === 'overdue') continue;
    if (task.action === 'upload') counts.uploadCount += sign;
    if (task.action === 'download') counts.downloadCount += sign;
  }
}

/** The counts follow `storage` by differences, so a write costs the same whatever the backlog. */
export function createSyncStore(storage: RecordStorage): SyncStore {
  const initialState: SyncState = {
    dirtyRecordCount: 0,
    uploadCount: 0,
    downloadCount: 0,
    problemCount: 0,
    activeRunCount: 0,
    failureCode: null,
    lastPulledAt: null,
    user: null,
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

/** False until this phone has held all of the account's records once. */
export function hasCompletedFirstPull({ lastPulledAt }: SyncState): boolean {
  return lastPulledAt !== null;
}

export function getSyncStatus(state: SyncState): SyncStatus {
  if (state.activeRunCount > 0) return 'syncing';
  if (state.failureCode === 'offline') return 'offline';
  if (state.failureCode !== null || state.problemCount > 0) return 'failed';
  const hasPendingWork = getUnsyncedCount(state) + state.downloadCount > 0;
  return hasPendingWork || !hasCompletedFirstPull(state) ? 'waiting' : 'synced';
}
