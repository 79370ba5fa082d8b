import { z } from 'zod';

import { watchHuntStateSchema, type PhoneMessage, type WatchHuntState } from './phoneMessage';
import { watchMessageSchema, type WatchItemType, type WatchMessage } from './watchMessage';

const MAX_CLOCK_SKEW_MS = 60_000;

/** The watch's durable state. It is written as one value, so its parts always agree. */
export const outboxSchema = z.object({
  /** Unacknowledged messages, oldest first. */
  entries: z.array(z.object({ message: watchMessageSchema, isUndone: z.boolean() })),
  huntState: watchHuntStateSchema.nullable(),
});
export type Outbox = z.infer<typeof outboxSchema>;

export const EMPTY_OUTBOX: Outbox = { entries: [], huntState: null };

/** An undone item stays queued: the phone may have it already, and only it can confirm that. */
export function enqueueMessage(outbox: Outbox, message: WatchMessage): Outbox {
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

export interface OutboxCounts {
  flagCount: number;
  findCount: number;
  /** The queued changes of any hunt. An item and its own undo cancel out. */
  waitingCount: number;
}

/** The known hunt's counts as they will be once the phone has merged the outbox. */
export function getOutboxCounts({ entries, huntState }: Outbox): OutboxCounts {
  const hunt = huntState?.hunt;
  const queuedIds = new Set(entries.map(({ message }) => message.id));
  const changes = entries
    .filter(({ isUndone }) => !isUndone)
    .map(({ message }) => message)
    .filter((message) => message.type !== 'undo' || !queuedIds.has(message.itemId));

  const counts: Record<WatchItemType, number> = {
    flag: hunt?.flagCount ?? 0,
    find: hunt?.findCount ?? 0,
  };
  for (const change of changes) {
    if ((change.huntId ?? null) !== (hunt?.id ?? null)) continue;
    if (change.type === 'undo') counts[change.itemType] -= 1;
    else counts[change.type] += 1;
  }

  return {
    flagCount: Math.max(0, counts.flag),
    findCount: Math.max(0, counts.find),
    waitingCount: changes.length,
  };
}
