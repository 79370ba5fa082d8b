import { Mutex } from 'async-mutex';

import type { CancelTimeout } from '../../adapters/clock/clock';
import type { RecordingStore } from '../../store/recordingStore';
import type { AccountContext } from '../accountContext';
import { getMediaPath } from '../media/mediaPaths';

const RETRY_DELAY_MS = 5000;

interface TrackWriter {
  /** Never rejects: text that cannot be written stays queued, and is retried until it is. */
  appendText(text: string): Promise<void>;
  /** Rejects when queued text still cannot be written. */
  flushQueue(): Promise<void>;
  /** Waits for the write in progress, then discards the queue. */
  closeWriter(): Promise<void>;
}

/** Appends to one hunt's track file, one write at a time, and maintains `hasUnsavedTrack`. */
export function createTrackWriter(
  { adapters, errorLog, userId }: AccountContext,
  store: RecordingStore,
  trackKey: string,
): TrackWriter {
  const mutex = new Mutex();
  let queuedText = '';
  let cancelRetry: CancelTimeout | null = null;

  async function writeQueuedText(): Promise<void> {
    const text = queuedText;
    if (text === '') return;
    await adapters.fileStore.appendText(getMediaPath(userId, trackKey), text);
    queuedText = queuedText.slice(text.length);
    if (store.getState().hasUnsavedTrack) store.setState({ hasUnsavedTrack: false });
  }

  function writeWithRetry(): Promise<void> {
    return mutex.runExclusive(async () => {
      cancelRetry?.();
      try {
        await writeQueuedText();
      } catch (error) {
        if (!store.getState().hasUnsavedTrack) errorLog.logError('appendTrack', error);
        store.setState({ hasUnsavedTrack: true });
        cancelRetry = adapters.clock.startTimeout(() => void writeWithRetry(), RETRY_DELAY_MS);
      }
    });
  }

  return {
    appendText(text) {
      queuedText += text;
      return writeWithRetry();
    },
    flushQueue: () => mutex.runExclusive(writeQueuedText),
    closeWriter: () =>
      mutex.runExclusive(() => {
        cancelRetry?.();
        queuedText = '';
      }),
  };
}
