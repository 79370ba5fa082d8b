import {
  decideTrackPlacement,
  decideWatchMerge,
  getWatchItemEntity,
  type TrackPoint,
  type WatchAcknowledgement,
  type WatchMergeContext,
  type WatchPlacementDecision,
  type WatchUndo,
} from '@furrow/core';

import type { Account } from '../openAccount';
import type { WatchArrival } from './arrivals';
import { deferMessage, quarantineMessage } from './retainedMessages';

export interface MergeResult {
  /** Absent when the message has no readable id. */
  acknowledgement?: WatchAcknowledgement;
  /** Absent when nothing changed for the user. */
  arrival?: WatchArrival;
}

function buildMergeContext(account: Account): WatchMergeContext {
  return {
    userId: account.userId,
    hunts: account.stores.hunt.getState().getAll(),
    activeHuntId: account.recordingService.store.getState().huntId,
    getRecord: (entity, id) => account.storage.getStoredRecord(entity, id)?.record,
  };
}

async function storeItem(account: Account, decision: WatchPlacementDecision): Promise<MergeResult> {
  const { id, type } = decision.item;
  const findNumber = await account.watchItemService.insertItem(decision);
  const outcome = decision.huntId && decision.position ? 'saved' : 'unplaced';
  return { acknowledgement: { id, findNumber }, arrival: { id, type, findNumber, outcome } };
}

async function undoItem(
  { stores, watchItemService }: Account,
  { id: undoId, itemId: id, itemType }: WatchUndo,
): Promise<MergeResult> {
  const type = getWatchItemEntity(itemType);
  const visibleItem = stores[type].getState().getById(id);
  await watchItemService.discardItem({ id, type });
  const acknowledgement = { id: undoId, findNumber: null };
  if (!visibleItem) return { acknowledgement };

  const findNumber = 'findNumber' in visibleItem ? visibleItem.findNumber : null;
  return { acknowledgement, arrival: { id, type, findNumber, outcome: 'undone' } };
}

/**
 * Returns a function that merges one unvalidated message and resolves after its durable write.
 * It reads each hunt's track once, so create one per batch of messages.
 */
export function createMessageMerger(account: Account): (json: string) => Promise<MergeResult> {
  const { keyValueStore } = account.adapters;
  const trackPointsByHuntId = new Map<string, readonly TrackPoint[]>();

  async function loadTrackPoints(huntId: string): Promise<readonly TrackPoint[]> {
    const points =
      trackPointsByHuntId.get(huntId) ??
      (await account.huntService.loadTrack(huntId))?.points ??
      [];
    trackPointsByHuntId.set(huntId, points);
    return points;
  }

  return async (json) => {
    const decision = decideWatchMerge(json, buildMergeContext(account));
    switch (decision.action) {
      case 'insert':
        return storeItem(account, decision);
      case 'readTrack': {
        const trackPoints = await loadTrackPoints(decision.huntId);
        return storeItem(account, decideTrackPlacement(decision, trackPoints));
      }
      case 'delete':
        return undoItem(account, decision.undo);
      case 'skip':
        return { acknowledgement: { id: decision.id, findNumber: decision.findNumber } };
      case 'storeForUser':
        await deferMessage(keyValueStore, decision.userId, decision.message);
        return { acknowledgement: { id: decision.message.id, findNumber: null } };
      case 'leaveOnWatch':
        return {};
      case 'quarantine':
        await quarantineMessage(keyValueStore, json);
        return decision.id ? { acknowledgement: { id: decision.id, findNumber: null } } : {};
    }
  };
}
