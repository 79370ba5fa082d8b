import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../records/fields';
import { FLAG_OUTCOMES } from '../records/flag';
import { parseJson } from '../storage/parseJson';

/** Later instants have no four-digit year, which a record's timestamp requires. */
const MAX_EPOCH_MS = Date.UTC(9999, 11, 31);

/** Keeps a `fixes` message under 32 KB, even if every number is written with 17 digits. */
export const MAX_CHUNK_FIX_COUNT = 400;

export const epochMsSchema = z.int().min(0).max(MAX_EPOCH_MS);
export const itemNumberSchema = z.int32().positive();
const idSchema = z.uuid().lowercase();

/** In the order of the crown's dial. */
export const WATCH_ITEM_TYPES = ['flag', 'find', 'trash'] as const;
export type WatchItemType = (typeof WATCH_ITEM_TYPES)[number];

const HUNT_EVENT_TYPES = ['start', 'pause', 'resume', 'end'] as const;

/**
 * Both watch apps always write `userId`, `huntId` and `accuracyM`, as null when unknown. An item
 * that omits all three keys is the only kind that the phone may attach to its active hunt. An item
 * of protocol version 1 omits the keys after `accuracyM`.
 */
export const watchItemSchema = z.object({
  id: idSchema,
  type: z.enum(WATCH_ITEM_TYPES),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  /** The time of the first touch, or of the turn that opened the dial. */
  at: epochMsSchema,
  userId: z.uuid().nullish(),
  huntId: z.uuid().nullish(),
  /** Includes the fix's age at walking speed. */
  accuracyM: z.number().nullish(),
  /** Lets the phone create the hunt when this message overtakes its `start`. */
  huntStartedAtMs: epochMsSchema.nullish(),
  /** The number that the watch displayed. Without one, the phone issues it. */
  findNumber: itemNumberSchema.nullish(),
  flagNumber: itemNumberSchema.nullish(),
  /** At `at`. Only `true` lets an item without a position take one from the phone's trail. */
  isPhoneInRange: z.boolean().nullish(),
});
export type WatchItem = z.infer<typeof watchItemSchema>;

/** Repeats the item's type and owner, so that the phone can apply it before the item arrives. */
const watchUndoSchema = z.object({
  id: idSchema,
  type: z.literal('undo'),
  itemId: idSchema,
  itemType: z.enum(WATCH_ITEM_TYPES),
  userId: z.uuid().nullish(),
  huntId: z.uuid().nullish(),
});
export type WatchUndo = z.infer<typeof watchUndoSchema>;

/** Takes effect at `at`, however late it arrives. */
const watchHuntEventSchema = z.object({
  id: idSchema,
  type: z.enum(HUNT_EVENT_TYPES),
  at: epochMsSchema,
  userId: z.uuid().nullish(),
  huntId: z.uuid(),
  huntStartedAtMs: epochMsSchema,
  /** The watch's position at a `start`, which selects the site and the permission. */
  lat: latitudeSchema.nullish(),
  lon: longitudeSchema.nullish(),
});
export type WatchHuntEvent = z.infer<typeof watchHuntEventSchema>;

/** `recordedAtMs`, `lat`, `lon` and `accuracyM`. */
export const packedFixSchema = z.tuple([
  epochMsSchema,
  latitudeSchema,
  longitudeSchema,
  z.number().positive(),
]);
export type PackedFix = z.infer<typeof packedFixSchema>;

export const watchFixChunkSchema = z.object({
  id: idSchema,
  type: z.literal('fixes'),
  userId: z.uuid().nullish(),
  huntId: z.uuid(),
  huntStartedAtMs: epochMsSchema,
  fixes: z.array(packedFixSchema).min(1).max(MAX_CHUNK_FIX_COUNT),
});
export type WatchFixChunk = z.infer<typeof watchFixChunkSchema>;

/** Closes a flag, or reopens it when `outcome` is null. For each `flagId`, the latest `at` wins. */
const watchFlagOutcomeSchema = z.object({
  id: idSchema,
  type: z.literal('flagOutcome'),
  at: epochMsSchema,
  userId: z.uuid().nullish(),
  flagId: z.uuid(),
  outcome: z.enum(FLAG_OUTCOMES).nullable(),
});
export type WatchFlagOutcome = z.infer<typeof watchFlagOutcomeSchema>;

/** The one setting that can also be changed on the watch. The latest `at` wins. */
const watchSettingsChangeSchema = z.object({
  id: idSchema,
  type: z.literal('settings'),
  at: epochMsSchema,
  /** Settings belong to the pairing, not to an account. */
  userId: z.null().optional(),
  isGlovesEnabled: z.boolean(),
});

/** Every message except fix chunks, which the watch stores apart from its outbox. */
export const outboxMessageSchema = z.discriminatedUnion('type', [
  watchItemSchema,
  watchUndoSchema,
  watchHuntEventSchema,
  watchFlagOutcomeSchema,
  watchSettingsChangeSchema,
]);
export type OutboxMessage = z.infer<typeof outboxMessageSchema>;

/** Everything that the watch sends to the phone. */
export const watchMessageSchema = z.discriminatedUnion('type', [
  ...outboxMessageSchema.options,
  watchFixChunkSchema,
]);
export type WatchMessage = z.infer<typeof watchMessageSchema>;

export function isWatchItem(message: WatchMessage): message is WatchItem {
  return WATCH_ITEM_TYPES.some((type) => type === message.type);
}

/** Trash is stored as a find. */
export function getWatchItemEntity(type: WatchItemType): 'flag' | 'find' {
  return type === 'flag' ? 'flag' : 'find';
}

export function isWatchHuntEvent(message: WatchMessage): message is WatchHuntEvent {
  return HUNT_EVENT_TYPES.some((type) => type === message.type);
}

/** The limit keeps a malformed id from filling the phone's messages, which repeat it. */
const messageIdSchema = z.object({ id: z.string().min(1).max(64) });

/** Reads only `id`, so that a message with an invalid or unknown body can be acknowledged. */
export function parseWatchMessageId(json: string): string | null {
  return parseJson(json, messageIdSchema)?.id ?? null;
}
