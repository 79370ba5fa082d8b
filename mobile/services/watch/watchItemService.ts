import {
  FIND_DEFAULTS,
  FLAG_DEFAULTS,
  formatTimestamp,
  getNextFlagNumber,
  type WatchItemPosition,
  type WatchPlacementDecision,
} from '@furrow/core';

import type { AccountContext } from '../accountContext';
import type { FindNumberCounter } from '../finds/findNumberCounter';
import type { FindService } from '../finds/findService';

interface ItemKey {
  id: string;
  type: 'flag' | 'find';
}

/** Writes the finds and flags that come from the watch. */
export interface WatchItemService {
  /** Resolves to the find's number, or to null for a flag. The record takes the item's `id`. */
  insertItem(decision: WatchPlacementDecision): Promise<number | null>;
  /** Without `position`, the item keeps its own. A find still needs completion afterwards. */
  placeItem(item: ItemKey, huntId: string, position?: WatchItemPosition): Promise<void>;
  /** Writes a tombstone, also before the item has arrived, so that no delivery can add it. */
  discardItem(item: ItemKey): Promise<void>;
}

export function createWatchItemService(
  { adapters, repository, stores }: AccountContext,
  findService: FindService,
  findNumberCounter: FindNumberCounter,
): WatchItemService {
  function getFlagNumber(huntId: string | null): number {
    const flags = stores.flag.getState();
    return getNextFlagNumber(
      huntId ? flags.getByHuntId(huntId) : flags.getAll().filter((flag) => flag.huntId === null),
    );
  }

  return {
    async insertItem({ item, huntId, position }) {
      const hunt = huntId ? stores.hunt.getState().getById(huntId) : undefined;
      const fields = {
        ...position,
        huntId,
        siteId: hunt?.siteId ?? null,
        source: 'watch',
        createdAt: formatTimestamp(item.at),
      } as const;
      if (item.type === 'flag') {
        await repository.insertRecord('flag', item.id, {
          ...FLAG_DEFAULTS,
          ...fields,
          flagNumber: getFlagNumber(huntId),
          utcOffsetMinutes: hunt?.utcOffsetMinutes ?? adapters.clock.getUtcOffsetMinutes(item.at),
        });
        return null;
      }

      const { findNumber } = await findService.createFind({
        ...FIND_DEFAULTS,
        ...fields,
        id: item.id,
        findNumber: await findNumberCounter.reserveFindNumber(),
        category: 'other',
        needsCompletion: true,
      });
      return findNumber;
    },

    async placeItem({ id, type }, huntId, position) {
      const { siteId, utcOffsetMinutes } = repository.getRecord('hunt', huntId);
      const changes = { ...position, huntId, siteId, utcOffsetMinutes };
      if (type === 'flag' && repository.getRecord(type, id).huntId !== huntId) {
        await repository.updateRecord(type, id, { ...changes, flagNumber: getFlagNumber(huntId) });
      } else await repository.updateRecord(type, id, changes);
    },

    discardItem: ({ id, type }) => repository.deleteRecord(type, id),
  };
}
