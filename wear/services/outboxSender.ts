import type { Outbox } from '@furrow/core';

import { runInBackground, type StopService, type WearContext } from './wearContext';

const MIN_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/**
 * Hands each new outbox entry to the transport, which queues it while the phone is out of range.
 * Sends every entry again on reconnection, and with backoff until it is acknowledged.
 */
export function startOutboxSender({
  adapters: { clock, phoneLink },
  store,
}: WearContext): StopService {
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let sentAtMs = 0;

  function sendEntries(entries: Outbox['entries'], nextRetryDelayMs: number): void {
    retryDelayMs = nextRetryDelayMs;
    sentAtMs = clock.getNowMs();
    for (const { message } of entries) {
      runInBackground('sendMessage', phoneLink.sendMessage(message.id, JSON.stringify(message)));
    }
  }

  return store.subscribe(({ outbox: { entries }, isPhoneReachable }, previous) => {
    if (entries.length === 0) return;

    const previousIds = new Set(previous.outbox.entries.map(({ message }) => message.id));
    const newEntries = entries.filter(({ message }) => !previousIds.has(message.id));
    if (isPhoneReachable && !previous.isPhoneReachable) {
      sendEntries(entries, MIN_RETRY_DELAY_MS);
    } else if (newEntries.length > 0) {
      sendEntries(newEntries, MIN_RETRY_DELAY_MS);
    } else if (isPhoneReachable && Math.abs(clock.getNowMs() - sentAtMs) >= retryDelayMs) {
      sendEntries(entries, Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS));
    }
  });
}
