import { enqueueMessage, type OutboxMessage, type WatchItemType } from '@furrow/core';
import { Mutex } from 'async-mutex';

import type { VibrationPattern } from '../adapters/adapters';
import type { Notice, WearState } from '../store/wearStore';
import type { NoticeService } from './noticeService';
import type { StateStorage } from './stateStorage';
import { playVibration, type WearContext } from './wearContext';

/** One action of the user: its messages, and its feedback once they are stored. */
export interface Change {
  messages: OutboxMessage[];
  vibration: VibrationPattern;
  notice: Notice | null;
}

/** `state` includes every earlier change. Returns null when the action does not apply to it. */
type BuildChange = (state: WearState) => Change | null;
type Subject = WatchItemType | 'change';

/** No method rejects. A failed write vibrates and shows the `saveFailed` notice for `subject`. */
export interface ChangeSaver {
  saveChange(subject: Subject, buildChange: BuildChange): Promise<void>;
  retryFailedSave(): Promise<void>;
}

export function createChangeSaver(
  context: WearContext,
  storage: StateStorage,
  noticeService: NoticeService,
): ChangeSaver {
  const mutex = new Mutex();
  let retrySave: (() => Promise<void>) | null = null;

  async function writeChange(subject: Subject, buildChange: BuildChange): Promise<void> {
    try {
      await storage.loadState();
      const change = buildChange(context.store.getState());
      if (!change) return;
      await storage.updateState(({ outbox }) => ({
        outbox: change.messages.reduce(enqueueMessage, outbox),
      }));
      playVibration(context, change.vibration);
      noticeService.setNotice(change.notice);
    } catch (error) {
      console.warn(`Saving a ${subject} failed:`, error);
      retrySave = () => writeChange(subject, buildChange);
      playVibration(context, 'failure');
      noticeService.setNotice({ type: 'saveFailed', subject });
    }
  }

  return {
    saveChange: (subject, buildChange) =>
      mutex.runExclusive(() => writeChange(subject, buildChange)),

    retryFailedSave: () =>
      mutex.runExclusive(async () => {
        if (context.store.getState().notice?.type !== 'saveFailed') return;
        noticeService.setNotice(null);
        await retrySave?.();
      }),
  };
}
