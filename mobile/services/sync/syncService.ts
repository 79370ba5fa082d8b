import { ApiError, areValuesEqual, type User } from '@furrow/core';

import type { CancelTimeout } from '../../adapters/clock/clock';
import { getRetryDelayMs, MIN_RETRY_DELAY_MS } from '../../utils/backoff';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { createEmitter, type AddListener } from '../../utils/createEmitter';
import type { AccountContext } from '../accountContext';
import type { FindNumberCounter } from '../finds/findNumberCounter';
import type { RecordingService } from '../hunts/recordingService';
import type { RecordWrite } from '../storage/recordStorage';
import { getFinishedTrackKey } from './concurrentTracks';
import { createMediaSync, type MediaSync } from './mediaSync';
import { openRecordExchange } from './recordExchange';
import { reportFailure, type SyncFailureCode } from './syncFailure';
import { createSyncStore, type SyncStore } from './syncState';
import { openUploadLog } from './uploadLog';

const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Records sync one run at a time. Files follow in their own queues, and never delay a record. */
export interface SyncService extends Pick<
  MediaSync,
  'fetchMedia' | 'onMediaDownload' | 'listPendingRecords'
> {
  /** Read it with the selectors of `syncState.ts`. */
  store: SyncStore;
  /**
   * Pushes and pulls without waiting for the backoff, and resolves to null or to the code of the failure.
   * Files continue in the background. Never rejects.
   */
  syncRecords(): Promise<SyncFailureCode | null>;
  /** Like `syncRecords`, but also waits for one attempt at each file. */
  syncRecordsAndMedia(): Promise<void>;
  /** Reports each successful exchange of records, with the server's copy of the user. */
  onSyncSuccess: AddListener<User>;
}

function needsPush({ previous, next }: RecordWrite): boolean {
  return (
    next.isDirty &&
    !(previous?.isDirty && areValuesEqual(previous.record.payload, next.record.payload))
  );
}

export async function openSyncService(
  context: AccountContext,
  findNumberCounter: FindNumberCounter,
  recordingService: Pick<RecordingService, 'mergeConcurrentTrack'>,
): Promise<SyncService> {
  const { closeSignal, storage } = context;
  const { clock, connectivity, device } = context.adapters;
  const store = createSyncStore(storage);
  const uploadLog = await openUploadLog(context);
  const mediaSync = createMediaSync(context, store, uploadLog.addKey);
  const { exchangeRecords } = await openRecordExchange(
    context,
    store,
    findNumberCounter,
    mediaSync,
  );
  const successEmitter = createEmitter<User>();
  let failedRunCount = 0;
  let backoffMs = 0;
  let hasDeferredWrite = false;
  let cancelRetry: CancelTimeout | null = null;

  function recordFailure(error: unknown): SyncFailureCode {
    const failureCode = reportFailure(context, 'sync', error);
    const { retryAfterSeconds = 0 } = error instanceof ApiError ? error.details : {};
    failedRunCount += 1;
    backoffMs = getRetryDelayMs(failedRunCount, MAX_RETRY_DELAY_MS) + retryAfterSeconds * 1000;
    store.setState({ failureCode });
    return failureCode;
  }

  async function confirmUploads(mediaKeys: readonly string[]): Promise<void> {
    if (mediaKeys.length === 0) return;
    await mediaSync.queueMissingUploads(mediaKeys);
    await uploadLog.removeKeys(mediaKeys);
  }

  const requestExchange = coalesceCalls(async (): Promise<SyncFailureCode | null> => {
    hasDeferredWrite = false;
    try {
      const uploadedKeys = uploadLog.getKeys();
      successEmitter.emitEvent(await exchangeRecords());
      await confirmUploads(uploadedKeys);
    } catch (error) {
      return recordFailure(error);
    }
    failedRunCount = 0;
    store.setState({ failureCode: null });
    if (hasDeferredWrite) void runSync();
    return null;
  });

  /** `Infinity` when there is nothing to retry, or when only a new sign-in can help. */
  function getNextRunDelayMs(): number {
    const { failureCode } = store.getState();
    if (closeSignal.aborted || failureCode === 'unauthorized') return Infinity;
    if (failureCode) return backoffMs;
    return mediaSync.getNextDelayMs();
  }

  function scheduleRetry(): void {
    cancelRetry?.();
    const delayMs = Math.max(getNextRunDelayMs(), MIN_RETRY_DELAY_MS);
    if (delayMs < Infinity) cancelRetry = clock.startTimeout(() => void runSync(), delayMs);
  }

  /** Each merge is a write, which starts the run that pushes it. */
  async function mergeConcurrentTracks(): Promise<void> {
    for (const { record, concurrentTrack } of storage.getPendingRecords()) {
      const trackKey = getFinishedTrackKey(concurrentTrack);
      if (!trackKey || (await mediaSync.fetchMedia(trackKey)) !== 'available') continue;
      await recordingService.mergeConcurrentTrack(record.id);
    }
  }

  /** Counts as an active run until `recordExchange` and the file transfers after it have ended. */
  async function completeRun(recordExchange: Promise<SyncFailureCode | null>): Promise<void> {
    store.setState(({ activeRunCount }) => ({ activeRunCount: activeRunCount + 1 }));
    const failureCode = await recordExchange;
    if (!failureCode) {
      await mediaSync.runTransfers().then(mergeConcurrentTracks).catch(recordFailure);
    }
    scheduleRetry();
    store.setState(({ activeRunCount }) => ({ activeRunCount: activeRunCount - 1 }));
  }

  function runSync(): Promise<void> {
    return completeRun(requestExchange());
  }

  function runSyncWithoutBackoff(): Promise<void> {
    mediaSync.skipBackoff();
    return runSync();
  }

  const removeListeners = [
    storage.onWrite((writes) => {
      if (!writes.some(needsPush)) return;
      // After a failure, a write waits until a retry has succeeded.
      if (store.getState().failureCode) hasDeferredWrite = true;
      else void runSync();
    }),
    connectivity.onConnectivityChange((isOnline) => {
      if (isOnline) void runSyncWithoutBackoff();
      else store.setState({ failureCode: 'offline' });
    }),
    device.onForegroundChange((isInForeground) => {
      if (isInForeground) void runSync();
    }),
  ];
  closeSignal.addEventListener('abort', () => {
    cancelRetry?.();
    for (const removeListener of removeListeners) removeListener();
  });

  return {
    store,
    syncRecords() {
      mediaSync.skipBackoff();
      const recordExchange = requestExchange();
      void completeRun(recordExchange);
      return recordExchange;
    },
    syncRecordsAndMedia: runSyncWithoutBackoff,
    onSyncSuccess: successEmitter.addListener,
    fetchMedia: mediaSync.fetchMedia,
    onMediaDownload: mediaSync.onMediaDownload,
    listPendingRecords: mediaSync.listPendingRecords,
  };
}
