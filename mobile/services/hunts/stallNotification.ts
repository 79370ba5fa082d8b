import { Mutex } from 'async-mutex';

import { i18n } from '../../i18n/i18n';
import type { AccountContext } from '../accountContext';

export const STALL_TIMEOUT_MS = 60_000;
/** Added to `dueAtMs` on each postponement, so `notifier` is not called for every fix. */
const POSTPONE_MARGIN_MS = 30_000;
const NOTIFICATION_ID = 'recording-stalled';

/** No method rejects: recording continues without the notification. */
interface StallNotification {
  scheduleNotification(): Promise<void>;
  postponeNotification(): Promise<void>;
  cancelNotification(): Promise<void>;
  requestPermission(): Promise<void>;
}

/**
 * The notification is always scheduled ahead and postponed while fixes arrive, so the system shows
 * it even when the fixes stopped because the app was killed.
 */
export function createStallNotification({ adapters, errorLog }: AccountContext): StallNotification {
  const { clock, notifier } = adapters;
  const mutex = new Mutex();
  let dueAtMs: number | null = null;

  function setDueTime(newDueAtMs: number | null): Promise<void> {
    dueAtMs = newDueAtMs;
    return mutex
      .runExclusive(replaceNotification)
      .catch((error: unknown) => errorLog.logError('scheduleStallNotification', error));
  }

  async function replaceNotification(): Promise<void> {
    // Canceling also dismisses a notification that is already showing.
    await notifier.cancelNotification(NOTIFICATION_ID);
    if (dueAtMs === null) return;
    await notifier.scheduleNotification({
      id: NOTIFICATION_ID,
      title: i18n.t('hunts.recording.stalledNotification.title'),
      body: i18n.t('hunts.recording.stalledNotification.body'),
      delayMs: Math.max(dueAtMs - clock.getNowMs(), STALL_TIMEOUT_MS),
    });
  }

  return {
    scheduleNotification: () => setDueTime(clock.getNowMs() + STALL_TIMEOUT_MS),

    async postponeNotification() {
      const earliestDueAtMs = clock.getNowMs() + STALL_TIMEOUT_MS;
      if (dueAtMs === null || dueAtMs >= earliestDueAtMs) return;
      await setDueTime(earliestDueAtMs + POSTPONE_MARGIN_MS);
    },

    cancelNotification: () => setDueTime(null),

    async requestPermission() {
      try {
        await notifier.requestPermission();
        // A notification that was scheduled before the user's answer may have been refused.
        await setDueTime(dueAtMs);
      } catch (error) {
        errorLog.logError('requestNotificationPermission', error);
      }
    },
  };
}
