import { z } from 'zod';

import {
  DEFAULT_WATCH_SETTINGS,
  WATCH_PROTOCOL_VERSION,
  watchHuntStateSchema,
  type PhoneMessage,
  type WatchHuntState,
  type WatchSettings,
} from './phoneMessage';
import { outboxMessageSchema, type OutboxMessage } from './watchMessage';

const MAX_CLOCK_SKEW_MS = 60_000;

/** It is stored as one value, so `entries` and `huntState` always agree. */
export const outboxSchema = z.object({
  /** Unacknowledged messages, oldest first. */
  entries: z.array(z.object({ message: outboxMessageSchema, isUndone: z.boolean() })),
  huntState: watchHuntStateSchema.nullable(),
});
export type Outbox = z.infer<typeof outboxSchema>;

export const EMPTY_OUTBOX: Outbox = { entries: [], huntState: null };

/** An undone item stays queued until it is acknowledged, because the phone may have stored it. */
export function enqueueMessage(outbox: Outbox, message: OutboxMessage): Outbox {
  if (outbox.entries.some((entry) => entry.message.id === message.id)) return outbox;

  const undoneItemId = message.type === 'undo' ? message.itemId : null;
  const entries = outbox.entries.map((entry) =>
    entry.message.id === undoneItemId ? { ...entry, isUndone: true } : entry,
  );
  return { ...outbox, entries: [...entries, { message, isUndone: false }] };
}

/** A stored state dated after `nowMs` predates a clock correction and must not block newer ones. */
function selectLatestState(
  stored: WatchHuntState | null,
  received: WatchHuntState,
  nowMs: number,
): WatchHuntState {
  if (!stored || stored.publishedAtMs > nowMs + MAX_CLOCK_SKEW_MS) return received;
  return received.publishedAtMs >= stored.publishedAtMs ? received : stored;
}

/** The phone's side of `selectLatestState`: a value that the watch accepts after `previousMs`. */
export function getNextPublishedAtMs(previousMs: number, nowMs: number): number {
  const isClockCorrected = previousMs > nowMs + MAX_CLOCK_SKEW_MS;
  return isClockCorrected ? nowMs : Math.max(nowMs, previousMs + 1);
}

export function applyPhoneMessage(outbox: Outbox, message: PhoneMessage, nowMs: number): Outbox {
  const acknowledgedIds = new Set(message.acknowledgements.map(({ id }) => id));
  return {
    entries: outbox.entries.filter((entry) => !acknowledgedIds.has(entry.message.id)),
    huntState: selectLatestState(outbox.huntState, message.huntState, nowMs),
  };
}

/** An older phone app would acknowledge the types that it does not know without storing them. */
export function canSendMessages({ huntState }: Outbox): boolean {
  return huntState !== null && huntState.protocolVersion >= WATCH_PROTOCOL_VERSION;
}

/** The entries of the signed-in user, and those without a `userId`. Others are sent but not shown. */
export function getAccountEntries({ entries, huntState }: Outbox): Outbox['entries'] {
  if (!huntState) return entries;
  return entries.filter(({ message: { userId } }) => !userId || userId === huntState.userId);
}

/** The account's messages that the phone has yet to apply, oldest first, without undone items. */
export function getPendingMessages(outbox: Outbox): OutboxMessage[] {
  return getAccountEntries(outbox)
    .filter(({ isUndone }) => !isUndone)
    .map(({ message }) => message);
}

export function getCurrentSettings({ entries, huntState }: Outbox): WatchSettings {
  return entries.reduce(
    (settings, { message }) =>
      message.type === 'settings'
        ? { ...settings, isGlovesEnabled: message.isGlovesEnabled }
        : settings,
    huntState?.settings ?? DEFAULT_WATCH_SETTINGS,
  );
}
