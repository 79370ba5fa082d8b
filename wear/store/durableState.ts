import {
  applyPhoneMessage,
  EMPTY_OUTBOX,
  enqueueMessage,
  outboxSchema,
  watchItemSchema,
  type PhoneMessage,
  type WatchMessage,
} from '@furrow/core';
import { z } from 'zod';

const MAX_RECENT_FIND_COUNT = 20;

const recentFindSchema = z.object({
  id: z.string(),
  atMs: z.number(),
  /** Null until the phone assigns it. */
  findNumber: z.number().nullable(),
});
export type RecentFind = z.infer<typeof recentFindSchema>;

/** Everything that survives a restart. It is stored under one key, so each write is atomic. */
export const durableStateSchema = z.object({
  outbox: outboxSchema,
  /** The target of Undo. It outlives its acknowledgement. */
  lastItem: watchItemSchema.nullable(),
  /** Newest first. */
  recentFinds: z.array(recentFindSchema),
});
export type DurableState = z.infer<typeof durableStateSchema>;

export const EMPTY_DURABLE_STATE: DurableState = {
  outbox: EMPTY_OUTBOX,
  lastItem: null,
  recentFinds: [],
};

export function addWatchMessage(state: DurableState, message: WatchMessage): DurableState {
  const outbox = enqueueMessage(state.outbox, message);
  if (message.type === 'undo') {
    const recentFinds = state.recentFinds.filter(({ id }) => id !== message.itemId);
    return { outbox, lastItem: null, recentFinds };
  }

  const newFinds =
    message.type === 'find' ? [{ id: message.id, atMs: message.at, findNumber: null }] : [];
  const recentFinds = [...newFinds, ...state.recentFinds].slice(0, MAX_RECENT_FIND_COUNT);
  return { outbox, lastItem: message, recentFinds };
}

/** After an account change the queued messages stay, but the new user sees none of them. */
export function addPhoneMessage(
  state: DurableState,
  message: PhoneMessage,
  nowMs: number,
): DurableState {
  const outbox = applyPhoneMessage(state.outbox, message, nowMs);
  const previousUserId = state.outbox.huntState?.userId;
  if (previousUserId && previousUserId !== outbox.huntState?.userId) {
    return { ...EMPTY_DURABLE_STATE, outbox };
  }

  const recentFinds = state.recentFinds.map((find) => {
    const acknowledgement = message.acknowledgements.find(({ id }) => id === find.id);
    return { ...find, findNumber: acknowledgement?.findNumber ?? find.findNumber };
  });
  return { outbox, lastItem: state.lastItem, recentFinds };
}
