import type { LocationFix } from '../hunts/track/locationFix';
import type { Entity, SyncRecord } from '../records/entities';
import { parseJson } from '../storage/parseJson';
import { findTrackPosition, getWatchItemPosition, type WatchItemPosition } from './itemPosition';
import { selectItemHuntId, type HuntCandidates } from './selectItemHunt';
import {
  getWatchItemEntity,
  parseWatchMessageId,
  watchMessageSchema,
  type WatchItem,
  type WatchMessage,
  type WatchUndo,
} from './watchMessage';

export interface WatchMergeContext extends HuntCandidates {
  userId: string;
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

/** The phone acknowledges every message that has an id, after the action's durable write. */
export type WatchMergeDecision =
  | WatchPlacementDecision
  /** The item has no usable fix. Read the hunt's track and call `decideTrackPlacement`. */
  | { action: 'readTrack'; item: WatchItem; huntId: string }
  /** Write a tombstone for `undo.itemId`. */
  | { action: 'delete'; undo: WatchUndo }
  /** Nothing changes: a duplicate, a deleted item, or the undo of an edited record. */
  | { action: 'skip'; id: string; findNumber: number | null }
  /** Keep the message until `userId` signs in, then merge it. */
  | { action: 'storeForUser'; userId: string; message: WatchMessage }
  /** The phone cannot store this type. Without an acknowledgement, it stays in the outbox. */
  | { action: 'leaveOnWatch' }
  /** The message is malformed. Keep its text. */
  | { action: 'quarantine'; id: string | null };

function isEdited(record: SyncRecord): boolean {
  if (record.entity === 'find') return record.payload?.needsCompletion === false;
  return record.entity === 'flag' && Boolean(record.payload?.note);
}

function decideUndo(undo: WatchUndo, context: WatchMergeContext): WatchMergeDecision {
  const record = context.getRecord(getWatchItemEntity(undo.itemType), undo.itemId);
  if (record && (record.deletedAt !== null || isEdited(record))) {
    return { action: 'skip', id: undo.id, findNumber: null };
  }
  return { action: 'delete', undo };
}

function decideItem(item: WatchItem, context: WatchMergeContext): WatchMergeDecision {
  const record = context.getRecord(getWatchItemEntity(item.type), item.id);
  if (record) {
    const find = record?.entity === 'find' ? record.payload : null;
    return { action: 'skip', id: item.id, findNumber: find?.findNumber ?? null };
  }

  const isHuntDeleted = Boolean(item.huntId && context.getRecord('hunt', item.huntId)?.deletedAt);
  const huntId = isHuntDeleted ? null : selectItemHuntId(item, context);
  const position = getWatchItemPosition(item);
  if (huntId && !position) return { action: 'readTrack', item, huntId };
  return { action: 'insert', item, huntId, position };
}

/** Decides what the phone does with one unvalidated message from the watch. */
export function decideWatchMerge(json: string, context: WatchMergeContext): WatchMergeDecision {
  const message = parseJson(json, watchMessageSchema);
  if (!message) return { action: 'quarantine', id: parseWatchMessageId(json) };

  const { userId } = message;
  if (userId && userId !== context.userId) return { action: 'storeForUser', userId, message };
  if (message.type === 'undo') return decideUndo(message, context);
  if (message.type === 'flag' || message.type === 'find') return decideItem(message, context);
  return { action: 'leaveOnWatch' };
}

/** Completes a `readTrack` decision. It is separate so that a track is read only when needed. */
export function decideTrackPlacement(
  { item, huntId }: { item: WatchItem; huntId: string },
  trackPoints: readonly LocationFix[],
): WatchPlacementDecision {
  return { action: 'insert', item, huntId, position: findTrackPosition(trackPoints, item.at) };
}
