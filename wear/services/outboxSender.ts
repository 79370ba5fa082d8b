import { canSendMessages, MS_PER_MINUTE, type WatchMessage } from '@furrow/core';

import type { WearState } from '../store/wearStore';
import { runInBackground, type StopService, type WearContext } from './wearContext';

const MIN_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 5 * MS_PER_MINUTE;

/**
 * Hands each new message to the transport, which queues it while the phone is out of range. Sends
 * every message again on reconnection, and with backoff until it is acknowledged.
 */
export function startOutboxSender({
  adapters: { clock, phoneLink },
  store,
}: WearContext): StopService {
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retriedAtMs = 0;
  let sentIds = new Set<string>();
  let wasPhoneReachable = false;

  function sendMessages(messages: WatchMessage[]): void {
    for (const message of messages) {
      runInBackground('sendMessage', phoneLink.sendMessage(message.id, JSON.stringify(message)));
    }
  }

  /** Of the chunks, only the oldest: a stopped phone app would be sent the whole trail each time. */
  function retryIfDue({ outbox, chunks }: WearState): void {
    if (Math.abs(clock.getNowMs() - retriedAtMs) < retryDelayMs) return;
    retriedAtMs = clock.getNowMs();
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    sendMessages([...outbox.entries.map(({ message }) => message), ...chunks.slice(0, 1)]);
  }

  return store.subscribe((state) => {
    const { outbox, chunks, isPhoneReachable } = state;
    if (!canSendMessages(outbox)) return;
    if (isPhoneReachable && !wasPhoneReachable) sentIds.clear();
    wasPhoneReachable = isPhoneReachable;

    const messages = [...outbox.entries.map(({ message }) => message), ...chunks];
    const unsentMessages = messages.filter(({ id }) => !sentIds.has(id));
    const inFlightCount = messages.length - unsentMessages.length;
    const hasAcknowledgement = inFlightCount < sentIds.size;
    if (inFlightCount === 0 || hasAcknowledgement) {
      retriedAtMs = clock.getNowMs();
      retryDelayMs = MIN_RETRY_DELAY_MS;
    }
    sentIds = new Set(messages.map(({ id }) => id));

    sendMessages(unsentMessages);
    if (isPhoneReachable) retryIfDue(state);
  });
}
