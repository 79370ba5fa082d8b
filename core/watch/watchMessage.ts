import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../records/fields';
import { parseJson } from '../storage/parseJson';

/** Later instants have no four-digit year, which a record's timestamp requires. */
const MAX_EPOCH_MS = Date.UTC(9999, 11, 31);

export const epochMsSchema = z.int().min(0).max(MAX_EPOCH_MS);

const watchItemTypeSchema = z.enum(['flag', 'find']);
export type WatchItemType = z.infer<typeof watchItemTypeSchema>;

/**
 * Both watch apps always write `userId`, `huntId` and `accuracyM`, as null when unknown. An item
 * that omits all three keys is the only kind that the phone may attach to its active hunt.
 */
export const watchItemSchema = z.object({
  id: z.uuid().lowercase(),
  type: watchItemTypeSchema,
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  /** The time of the gesture's first touch. */
  at: epochMsSchema,
  userId: z.uuid().nullish(),
  huntId: z.uuid().nullish(),
  accuracyM: z.number().nullish(),
});
export type WatchItem = z.infer<typeof watchItemSchema>;

/** Repeats the item's type and owner, so that the phone can apply it before the item arrives. */
const watchUndoSchema = z.object({
  id: z.uuid().lowercase(),
  type: z.literal('undo'),
  itemId: z.uuid().lowercase(),
  itemType: watchItemTypeSchema,
  userId: z.uuid().nullish(),
  huntId: z.uuid().nullish(),
});
export type WatchUndo = z.infer<typeof watchUndoSchema>;

/** Everything that the watch sends to the phone. */
export const watchMessageSchema = z.discriminatedUnion('type', [watchItemSchema, watchUndoSchema]);
export type WatchMessage = z.infer<typeof watchMessageSchema>;

/** The limit keeps a malformed id from filling the phone's messages, which repeat it. */
const messageIdSchema = z.object({ id: z.string().min(1).max(64) });

/** Reads only `id`, so that a message with an invalid or unknown body can be acknowledged. */
export function parseWatchMessageId(json: string): string | null {
  return parseJson(json, messageIdSchema)?.id ?? null;
}
