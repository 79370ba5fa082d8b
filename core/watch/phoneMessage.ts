import { z } from 'zod';

import { huntPayloadSchema } from '../records/hunt';
import { epochMsSchema } from './watchMessage';

export const watchSettingsSchema = z.object({
  isHapticsEnabled: z.boolean(),
  /** Whether the finger pinch of watchOS 11 logs a find. */
  isPinchEnabled: z.boolean(),
});
export type WatchSettings = z.infer<typeof watchSettingsSchema>;

export const DEFAULT_WATCH_SETTINGS: WatchSettings = {
  isHapticsEnabled: true,
  isPinchEnabled: false,
};

const watchHuntSchema = z.object({
  id: z.uuid(),
  siteName: huntPayloadSchema.shape.siteName,
  status: huntPayloadSchema.shape.status,
  startedAtMs: epochMsSchema,
  /** The hunt's timer at `publishedAtMs`. It advances only while `status` is recording. */
  elapsedMs: z.int().nonnegative(),
  flagCount: z.int().nonnegative(),
  findCount: z.int().nonnegative(),
});
export type WatchHunt = z.infer<typeof watchHuntSchema>;

export const watchHuntStateSchema = z.object({
  /** Orders the states. The phone sets it with `getNextPublishedAtMs`. */
  publishedAtMs: epochMsSchema,
  /** Null when nobody is signed in. */
  userId: z.uuid().nullable(),
  /** The unfinished hunt, or the one that has just finished. */
  hunt: watchHuntSchema.nullable(),
  settings: watchSettingsSchema,
});
export type WatchHuntState = z.infer<typeof watchHuntStateSchema>;

const watchAcknowledgementSchema = z.object({
  /** The `id` of an item or an undo. It is not a UUID when that message was malformed. */
  id: z.string(),
  /** Null unless the message is stored as a numbered find. */
  findNumber: z.int().positive().nullable(),
});
export type WatchAcknowledgement = z.infer<typeof watchAcknowledgementSchema>;

/** How many earlier acknowledgements each phone message repeats. */
export const REPEATED_ACKNOWLEDGEMENT_COUNT = 50;

/**
 * Everything that the phone sends to the watch, on every channel of the transport.
 *
 * The watch displays the phone's counts plus its own unacknowledged items, so both must change in
 * one step. Hence an acknowledgement travels with the hunt state read after the durable write, and
 * a hunt state repeats the latest acknowledgements in case it overtakes them.
 */
export const phoneMessageSchema = z.object({
  huntState: watchHuntStateSchema,
  acknowledgements: z.array(watchAcknowledgementSchema),
});
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;
