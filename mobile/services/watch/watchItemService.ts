import {
  formatTimestamp,
  type Flag,
  type OptionalPosition,
  type WatchItem,
  type WatchItemPosition,
  type WatchPlacementDecision,
} from '@furrow/core';

import type { AccountContext } from '../accountContext';
import type { FindNumberCounter } from '../finds/findNumberCounter';
import type { FindService } from '../finds/findService';
import type { FlagService } from '../flags/flagService';
import type { SiteService } from '../sites/siteService';
import { resolveFindNumberCollision } from './findNumberCollision';
import { openFlagOutcomes, type FlagOutcomes } from './flagOutcomes';

interface ItemKey {
  id: string;
  type: 'flag' | 'find';
}

type ItemFields = Pick<Flag, 'huntId' | 'siteId' | 'source' | 'createdAt'> & OptionalPosition;

const NO_POSITION = { lat: null, lon: null, accuracyM: null };

/** Writes the finds, trash and flags that come from the watch. */
export interface WatchItemService extends FlagOutcomes {
  /** The record takes the item's `id`. Resolves to its `findNumber`, if it has one. */
  insertItem(decision: WatchPlacementDecision): Promise<number | null>;
  /** Without `position`, the item keeps its own. A find still needs completion afterwards. */
  placeItem(item: ItemKey, huntId: string, position?: WatchItemPosition): Promise<void>;
  /** Writes a tombstone, also before the item has arrived, so that no delivery can add it. */
  discardItem(item: ItemKey): Promise<void>;
}

interface Dependencies extends AccountContext {
  findNumberCounter: FindNumberCounter;
  findService: FindService;
  flagService: FlagService;
  siteService: SiteService;
}

export async function openWatchItemService(dependencies: Dependencies): Promise<WatchItemService> {
  const { findNumberCounter, findService, flagService, repository, siteService, stores } =
    dependencies;

  function isFlagNumberTaken({ id, flagNumber }: Flag, huntId: string): boolean {
    const flags = stores.flag.getState().getByHuntId(huntId);
    return flags.some((other) => other.id !== id && other.flagNumber === flagNumber);
  }

  async function insertFlag({ id, flagNumber }: WatchItem, fields: ItemFields): Promise<void> {
    const details = { ...fields, id, flagNumber: flagNumber ?? undefined };
    await flagService.createFlag(fields.huntId, fields, details);
  }

  async function insertFind(item: WatchItem, fields: ItemFields): Promise<number> {
    const { nextFindNumber } = findNumberCounter.store.getState();
    const findNumber = item.findNumber ?? (await findNumberCounter.reserveFindNumber());
    await findNumberCounter.raiseCounter(findNumber);
    await findService.createFind({
      ...fields,
      id: item.id,
      findNumber,
      category: 'other',
      needsCompletion: true,
    });
    if (findNumber < nextFindNumber) await resolveFindNumberCollision(dependencies, findNumber);
    return findNumber;
  }

  return {
    ...(await openFlagOutcomes(dependencies, flagService)),

    async insertItem({ item, huntId, position }) {
      const hunt = huntId ? stores.hunt.getState().getById(huntId) : undefined;
      const fields: ItemFields = {
        ...(position ?? NO_POSITION),
        huntId,
        siteId: hunt?.siteId ?? (position && siteService.findSiteAt(position)?.id) ?? null,
        source: 'watch',
        createdAt: formatTimestamp(item.at),
      };
      if (item.type === 'find') return insertFind(item, fields);
      if (item.type === 'flag') await insertFlag(item, fields);
      else await findService.logTrash({ ...fields, id: item.id });
      return null;
    },

    async placeItem({ id, type }, huntId, position) {
      const changes = { ...position, huntId, siteId: repository.getRecord('hunt', huntId).siteId };
      if (type === 'flag' && isFlagNumberTaken(repository.getRecord(type, id), huntId)) {
        const flagNumber = flagService.getNextFlagNumber(huntId, position ?? null);
        await repository.updateRecord(type, id, { ...changes, flagNumber });
      } else await repository.updateRecord(type, id, changes);
    },

    discardItem: ({ id, type }) => repository.deleteRecord(type, id),
  };
}
