// A key with a default is absent from protocol version 1. A later version only adds keys, because
// an older watch ignores an unknown key but rejects an unknown enum value.

import { z } from 'zod';

import { positionSchema } from '../records/fields';
import { huntPayloadSchema } from '../records/hunt';
import { UNIT_SYSTEMS } from '../records/preferences';
import { epochMsSchema, itemNumberSchema, WATCH_ITEM_TYPES } from './watchMessage';

export const WATCH_PROTOCOL_VERSION = 2;

/** With these limits, a phone message stays under 32 KB. */
export const PHONE_MESSAGE_LIMITS = {
  recentItemCountPerType: 20,
  openFlagCount: 50,
  acknowledgementCount: 150,
} as const;

/** How many earlier acknowledgements each phone message repeats. */
export const REPEATED_ACKNOWLEDGEMENT_COUNT = 50;

export const watchSettingsSchema = z.object({
  isHapticsEnabled: z.boolean(),
  /** Whether the finger pinch of watchOS 11 logs a find. */
  isPinchEnabled: z.boolean(),
  /** Allows a longer contact and a longer gap between two taps. */
  isGlovesEnabled: z.boolean().default(false),
});
export type WatchSettings = z.infer<typeof watchSettingsSchema>;

export const DEFAULT_WATCH_SETTINGS: WatchSettings = {
  isHapticsEnabled: true,
  isPinchEnabled: false,
  isGlovesEnabled: false,
};

const watchHuntSchema = z.object({
  id: z.uuid(),
  siteName: huntPayloadSchema.shape.siteName,
  /** The watch records its trail while this is `recording`, whatever the phone's GPS is doing. */
  status: z.enum(['recording', 'paused', 'finished']),
  startedAtMs: epochMsSchema,
  /** When the latest start, pause, resume or end took effect. */
  statusChangedAtMs: epochMsSchema.default(0),
  /** The hunt's timer at `publishedAtMs`. It advances only while `status` is `recording`. */
  elapsedMs: z.int().nonnegative(),
  flagCount: z.int().nonnegative(),
  /** Excludes trash. */
  findCount: z.int().nonnegative(),
  trashCount: z.int().nonnegative().default(0),
  nextFlagNumber: itemNumberSchema.default(1),
});
export type WatchHunt = z.infer<typeof watchHuntSchema>;

const watchRecentItemSchema = z.object({
  id: z.uuid(),
  type: z.enum(WATCH_ITEM_TYPES),
  atMs: epochMsSchema,
  huntId: z.uuid().nullable(),
  /** A find's "12" or "12b", or a flag's "3". */
  numberLabel: z.string().nullable(),
  hasPosition: z.boolean(),
});
export type WatchRecentItem = z.infer<typeof watchRecentItemSchema>;

const watchOpenFlagSchema = positionSchema.extend({ id: z.uuid(), flagNumber: itemNumberSchema });
export type WatchOpenFlag = z.infer<typeof watchOpenFlagSchema>;

export const phoneReminderSchema = z.object({
  /** The watch vibrates once per `id`, and never shows a dismissed `id` again. */
  id: z.string(),
  type: z.enum([
    'trailNotRecording',
    'stillPaused',
    'leftField',
    'longStop',
    'permissionExpired',
    'permissionRevoked',
    'permissionDeclined',
    'permissionNotStarted',
    'permissionUnanswered',
  ]),
  /** The end time that `leftField` and `longStop` offer. */
  suggestedEndAtMs: epochMsSchema.nullable(),
});
export type PhoneReminder = z.infer<typeof phoneReminderSchema>;

export const watchHuntStateSchema = z.object({
  protocolVersion: z.int().positive().default(1),
  /** Orders the states. The phone sets it with `getNextPublishedAtMs`. */
  publishedAtMs: epochMsSchema,
  /** Null when nobody is signed in. */
  userId: z.uuid().nullable(),
  /** The unfinished hunt, or the one that has just finished. */
  hunt: watchHuntSchema.nullable(),
  settings: watchSettingsSchema,
  unitSystem: z.enum(UNIT_SYSTEMS).default('metric'),
  /** Above the `findNumber` of every acknowledged item, undone or not. Null without an account. */
  nextFindNumber: itemNumberSchema.nullable().default(null),
  /** The newest stored items of both devices. One that is absent leaves the watch's Recent list. */
  recentItems: z.array(watchRecentItemSchema).default([]),
  /** Those nearest to the hunt, or the newest when the hunt has no position or there is no hunt. */
  openFlags: z.array(watchOpenFlagSchema).default([]),
  /** Those that apply at `publishedAtMs`, most important first. */
  reminders: z.array(phoneReminderSchema).default([]),
});
export type WatchHuntState = z.infer<typeof watchHuntStateSchema>;

const watchAcknowledgementSchema = z.object({
  /** The `id` of a watch message. It is not a UUID when that message was malformed. */
  id: z.string(),
  /** Only a watch of protocol version 1 reads it. Null unless the message is a stored find. */
  findNumber: z.int().positive().nullable(),
  /** True for an undo that the phone refused, because the user edited the item. */
  isItemKept: z.boolean().optional(),
});
export type WatchAcknowledgement = z.infer<typeof watchAcknowledgementSchema>;

/**
 * Everything that the phone sends to the watch, on every channel of the transport.
 *
 * The watch displays `huntState` with its own unacknowledged messages applied, so both must change
 * in one step. Hence an acknowledgement travels with the hunt state read after the durable write,
 * and a hunt state repeats the latest acknowledgements in case it overtakes them.
 */
export const phoneMessageSchema = z.object({
  huntState: watchHuntStateSchema,
  acknowledgements: z.array(watchAcknowledgementSchema),
});
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;
