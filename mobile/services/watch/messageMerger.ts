import {
  decideTrackPlacement,
  decideWatchItem,
  decideWatchUndo,
  getWatchItemEntity,
  type TrackPoint,
  type WatchAcknowledgement,
  type WatchItem,
  type WatchMergeContext,
  type WatchMessage,
  type WatchPlacementDecision,
  type WatchUndo,
} from '@furrow/core';

import type { Account } from '../openAccount';
import type { ItemArrival } from './arrivals';
import type { WatchSettingsService } from './watchSettingsService';

export interface MergeResult extends Partial<Omit<WatchAcknowledgement, 'id'>> {
  /** Absent when nothing changed for the user. */
  arrival?: ItemArrival;
}

function buildMergeContext(account: Account): WatchMergeContext {
  const { adapters, huntMergeLog, recordingService, storage } = account;
  return {
    nowMs: adapters.clock.getNowMs(),
    activeHuntId: recordingService.store.getState().huntId,
    resolveHunt: huntMergeLog.resolveHunt,
    findHuntAt: recordingService.findHuntAt,
    getRecord: (entity, id) => storage.getStoredRecord(entity, id)?.record,
  };
}

async function storeItem(account: Account, decision: WatchPlacementDecision): Promise<MergeResult> {
  const { id, type } = decision.item;
  const findNumber = await account.watchItemService.insertItem(decision);
  const isPlaced = type === 'trash' || (decision.huntId && decision.position);
  return {
    findNumber,
    arrival: { id, type, findNumber, outcome: isPlaced ? 'saved' : 'unplaced' },
  };
}

async function mergeUndo(account: Account, undo: WatchUndo): Promise<MergeResult> {
  if (decideWatchUndo(undo, buildMergeContext(account)) === 'keep') return { isItemKept: true };

  const { itemId: id, itemType: type } = undo;
  const entity = getWatchItemEntity(type);
  const record = account.stores[entity].getState().getById(id);
  await account.watchItemService.discardItem({ id, type: entity });
  if (!record) return {};

  const findNumber = 'findNumber' in record ? record.findNumber : null;
  return { arrival: { id, type, findNumber, outcome: 'undone' } };
}

/**
 * Returns a function that merges one message and resolves after its durable write. It reads each
 * hunt's track once, so create one per batch of messages.
 */
export function createMessageMerger(
  account: Account,
  settingsService: WatchSettingsService,
): (message: WatchMessage) => Promise<MergeResult> {
  const trackPointsByHuntId = new Map<string, readonly TrackPoint[]>();

  async function loadTrackPoints(huntId: string): Promise<readonly TrackPoint[]> {
    const points =
      trackPointsByHuntId.get(huntId) ??
      (await account.huntService.loadTrack(huntId))?.points ??
      [];
    trackPointsByHuntId.set(huntId, points);
    return points;
  }

  async function mergeItem(item: WatchItem): Promise<MergeResult> {
    const decision = decideWatchItem(item, buildMergeContext(account));
    switch (decision.action) {
      case 'insert':
        return storeItem(account, decision);
      case 'readTrack': {
        const trackPoints = await loadTrackPoints(decision.huntId);
        return storeItem(account, decideTrackPlacement(decision, trackPoints));
      }
      case 'skip':
        // The number of an undone find can already be written on a bag.
        if (item.findNumber) await account.findNumberCounter.raiseCounter(item.findNumber);
        return { findNumber: decision.findNumber };
    }
  }

  return async (message) => {
    switch (message.type) {
      case 'flag': {
        const result = await mergeItem(message);
        await account.watchItemService.applyEarlyOutcome(message.id);
        return result;
      }
      case 'find':
      case 'trash':
        return mergeItem(message);
      case 'undo':
        return mergeUndo(account, message);
      case 'flagOutcome':
        await account.watchItemService.applyFlagOutcome(message);
        return {};
      case 'settings':
        await settingsService.applyGlovesChange(message);
        return {};
      default:
        // `mergeHuntReport` has applied the hunt events and the fixes.
        return {};
    }
  };
}
