import { isTrash } from '../finds';
import type { AccurateFix } from '../hunts/track/locationFix';
import type { Entity, Payload, SyncRecord } from '../records/entities';
import { parseJson } from '../storage/parseJson';
import { findTrackPosition, getWatchItemPosition, type WatchItemPosition } from './itemPosition';
import { selectItemHuntId, type HuntLookup } from './selectItemHunt';
import {
  getWatchItemEntity,
  parseWatchMessageId,
  watchMessageSchema,
  type WatchItem,
  type WatchMessage,
  type WatchUndo,
} from './watchMessage';

/** An item that arrives this soon after its `at` was logged in range. */
const MAX_IN_RANGE_DELAY_MS = 10_000;

export type WatchMessageRoute =
  | { action: 'merge'; message: WatchMessage }
  /** Keep the message until `userId` signs in, then merge it. */
  | { action: 'storeForUser'; userId: string; message: WatchMessage }
  /** The message is malformed. Keep its text. */
  | { action: 'quarantine'; id: string | null };

/** Validates one message from the watch. `openUserId` is the user of the open account. */
export function routeWatchMessage(json: string, openUserId: string): WatchMessageRoute {
  const message = parseJson(json, watchMessageSchema);
  if (!message) return { action: 'quarantine', id: parseWatchMessageId(json) };

  const { userId } = message;
  if (userId && userId !== openUserId) return { action: 'storeForUser', userId, message };
  return { action: 'merge', message };
}

export interface WatchMergeContext extends HuntLookup {
  nowMs: number;
  /** The stored record or its tombstone. */
  getRecord(entity: Entity, id: string): SyncRecord | undefined;
}

/** A null `huntId` or `position` makes the record unplaced, until the user supplies it. */
export interface WatchPlacementDecision {
  action: 'insert';
  item: WatchItem;
  huntId: string | null;
  position: WatchItemPosition | null;
}

type WatchItemDecision =
  | WatchPlacementDecision
  /** The item has no usable fix. Read the hunt's track and call `decideTrackPlacement`. */
  | { action: 'readTrack'; item: WatchItem; huntId: string }
  /** The item is a duplicate, or was deleted. */
  | { action: 'skip'; findNumber: number | null };

export function decideWatchItem(item: WatchItem, context: WatchMergeContext): WatchItemDecision {
  const record = context.getRecord(getWatchItemEntity(item.type), item.id);
  if (record) {
    const find = record.entity === 'find' ? record.payload : null;
    return { action: 'skip', findNumber: find?.findNumber ?? null };
  }

  const isHuntDeleted =
    item.huntId && context.getRecord('hunt', item.huntId) && !context.resolveHunt(item.huntId);
  const huntId = isHuntDeleted ? null : selectItemHuntId(item, context);
  const position = getWatchItemPosition(item);
  // A watch of protocol version 1 omits `isPhoneInRange`.
  const isPhoneInRange = item.isPhoneInRange ?? context.nowMs - item.at <= MAX_IN_RANGE_DELAY_MS;
  if (huntId && !position && isPhoneInRange) return { action: 'readTrack', item, huntId };
  return { action: 'insert', item, huntId, position };
}

/** Completes a `readTrack` decision. It is separate so that a track is read only when needed. */
export function decideTrackPlacement(
  { item, huntId }: { item: WatchItem; huntId: string },
  trackPoints: readonly AccurateFix[],
): WatchPlacementDecision {
  return { action: 'insert', item, huntId, position: findTrackPosition(trackPoints, item.at) };
}

/** Trash never has `needsCompletion`, so only its fields show an edit. */
function hasDetails(find: Payload<'find'>): boolean {
  if (!isTrash(find)) return !find.needsCompletion;
  const { title, notes, material, estAge, depthCm, weightKg, detectorReading } = find;
  const values = [title, notes, material, estAge, depthCm, weightKg, detectorReading];
  return values.some(Boolean) || find.quantity > 1 || find.photoKeys.length > 0;
}

/** `delete` also writes a tombstone for an item that has yet to arrive. */
export function decideWatchUndo(
  { itemId, itemType }: WatchUndo,
  context: WatchMergeContext,
): 'delete' | 'keep' {
  const record = context.getRecord(getWatchItemEntity(itemType), itemId);
  if (record?.entity === 'find' && record.payload && hasDetails(record.payload)) return 'keep';
  return record?.entity === 'flag' && record.payload?.note ? 'keep' : 'delete';
}
