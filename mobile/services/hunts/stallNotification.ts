import { Mutex } from 'async-mutex';

import type { Notifier } from '../../adapters/notifier/notifier';
import { i18n } from '../../i18n/i18n';
import type { AccountContext } from '../accountContext';

export const STALL_TIMEOUT_MS = 60_000;
/** Each postponement is a write and an alarm in the system, so they are this far apart. */
export const POSTPONE_INTERVAL_MS = 180_000;
const NOTIFICATION_ID = 'recording-stalled';

/** No method rejects: recording continues without the notification. */
interface StallNotification {
  scheduleNotification(): Promise<void>;
  /** Resolves to false when the notification was not due within `STALL_TIMEOUT_MS`. */
  postponeNotification(): Promise<boolean>;
  showNotification(): Promise<void>;
  /** While muted, the due time is kept but nothing is scheduled. */
  setIsMuted(isMuted: boolean): void;
  cancelNotification(): Promise<void>;
  requestPermission(): Promise<void>;
}

export function scheduleStallNotification(notifier: Notifier, atMs: number): Promise<void> {
  return notifier.scheduleNotification({
    id: NOTIFICATION_ID,
    channel: 'recording',
    title: i18n.t('hunts.recording.reminders.notRecording.title'),
    body: i18n.t('hunts.recording.reminders.notRecording.body'),
    atMs,
    route: '/',
  });
}

/**
 * The notification is always scheduled ahead and postponed while fixes arrive, so the system shows
 * it even when the fixes stopped because the app was killed.
 */
export function createStallNotification({ adapters, errorLog }: AccountContext): StallNotification {
  const { clock, notifier } = adapters;
  const mutex = new Mutex();
  let dueAtMs: number | null = null;
  let isMuted = false;

  function setDueTime(newDueAtMs: number | null): Promise<void> {
    // An earlier process can have left the notification showing.
    const mayBeShowing = dueAtMs === null || dueAtMs <= clock.getNowMs();
    dueAtMs = newDueAtMs;
    const atMs = isMuted ? null : newDueAtMs;
    return mutex
      .runExclusive(async () => {
        if (mayBeShowing || atMs === null) await notifier.cancelNotification(NOTIFICATION_ID);
        if (atMs !== null) await scheduleStallNotification(notifier, atMs);
      })
      .catch((error: unknown) => errorLog.logError('scheduleStallNotification', error));
  }

  return {
    scheduleNotification: () => setDueTime(clock.getNowMs() + STALL_TIMEOUT_MS),

    async postponeNotification() {
      const earliestDueAtMs = clock.getNowMs() + STALL_TIMEOUT_MS;
      if (dueAtMs !== null && dueAtMs > earliestDueAtMs) return false;
      await setDueTime(earliestDueAtMs + POSTPONE_INTERVAL_MS);
      return true;
    },

    async showNotification() {
      if (dueAtMs !== null && dueAtMs > clock.getNowMs()) await setDueTime(clock.getNowMs());
    },

    setIsMuted(newIsMuted) {
      if (newIsMuted === isMuted) return;
      isMuted = newIsMuted;
      void setDueTime(dueAtMs);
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
