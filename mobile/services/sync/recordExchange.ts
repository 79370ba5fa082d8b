import { hasApiErrorCode, type User } from '@furrow/core';

import type { AccountContext } from '../accountContext';
import type { FindNumberCounter } from '../finds/findNumberCounter';
import { openAccountState } from '../storage/storedState';
import { hasOutdatedEditTimes } from './editClocks';
import type { MediaSync } from './mediaSync';
import { createRecordPuller } from './recordPuller';
import { createRecordPusher } from './recordPusher';
import { openRemoteRecordWriter } from './remoteRecords';
import { assertAccountOpen } from './syncFailure';
import type { SyncStore } from './syncState';

interface RecordExchange {
  /** Pushes and pulls, and resolves to the server's copy of the user. Calls must not overlap. */
  exchangeRecords(): Promise<User>;
}

/** Maintains `lastPulledAt` and `isRestoring` in `syncStore`. */
export async function openRecordExchange(
  context: AccountContext,
  syncStore: SyncStore,
  findNumberCounter: FindNumberCounter,
  mediaSync: MediaSync,
): Promise<RecordExchange> {
  const { serverClock, storage } = context;
  const checkpoint = await openAccountState(context, 'pullCheckpoint');
  const remoteRecordWriter = await openRemoteRecordWriter(context, syncStore);
  const exchangeContext = { ...context, ...remoteRecordWriter, checkpoint, findNumberCounter };
  const { pushDirtyRecords } = createRecordPusher(exchangeContext);
  const { pullRecords, downloadUnreadableRecords } = createRecordPuller(exchangeContext);

  function publishCheckpoint(): void {
    const { lastPulledAt, isRestoring } = checkpoint.store.getState();
    syncStore.setState({ lastPulledAt, isRestoring });
  }
  publishCheckpoint();
  checkpoint.store.subscribe(publishCheckpoint);

  /** The next pull then starts at the first record, and cleans each one that the server holds. */
  async function beginRestore(): Promise<void> {
    await storage.writeRecords(() => {
      assertAccountOpen(context);
      return storage
        .getStoredRecords()
        .filter(({ isDirty }) => !isDirty)
        .map((stored) => ({ ...stored, isDirty: true }));
    });
    assertAccountOpen(context);
    await checkpoint.updateState((state) => ({ ...state, cursor: '', isRestoring: true }));
  }

  /** The pull measures the clock's offset, and shows which unconfirmed edits the server has. */
  async function pullAndPush(): Promise<void> {
    await pullRecords();
    await pushDirtyRecords({ isClockVerified: true });
  }

  async function pushWithCorrectTimes(): Promise<void> {
    const clock = serverClock.readClock();
    if (storage.getPendingRecords().some((stored) => hasOutdatedEditTimes(stored, clock))) {
      return pullAndPush();
    }
    try {
      await pushDirtyRecords({ isClockVerified: false });
    } catch (error) {
      if (!hasApiErrorCode(error, 'clock_skew')) throw error;
      await pullAndPush();
    }
  }

  async function finishRestore(): Promise<void> {
    await pullAndPush();
    await mediaSync.queueMissingUploads();
    assertAccountOpen(context);
    await checkpoint.updateState((state) => ({ ...state, isRestoring: false }));
  }

  async function pushAndPull(): Promise<User> {
    if (checkpoint.store.getState().isRestoring) await finishRestore();
    await pushWithCorrectTimes();
    await downloadUnreadableRecords();
    return pullRecords();
  }

  return {
    async exchangeRecords() {
      try {
        return await pushAndPull();
      } catch (error) {
        if (!hasApiErrorCode(error, 'cursor_unknown')) throw error;
        await beginRestore();
        return pushAndPull();
      }
    },
  };
}
