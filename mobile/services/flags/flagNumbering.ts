import {
  findOpenFlagsNear,
  getNextFlagNumber,
  hasPosition,
  isOpenFlag,
  renumberDuplicateFlags,
  type Flag,
} from '@furrow/core';

import type { RecordEdit } from '../storage/recordEdits';
import type { RecordStores } from '../storage/recordStorage';

/** Open flags this close share a map, whether or not they have a site. */
const NEIGHBOR_RADIUS_M = 500;

/** Where a flag is, which determines the flags whose numbers it must not repeat. */
export type FlagScope = Pick<Flag, 'huntId' | 'siteId' | 'lat' | 'lon'>;

/** Follows `mergedIntoId`. Concurrent merges can form a cycle, which resolves to its lowest id. */
function resolveSiteId(stores: RecordStores, siteId: string): string {
  const visitedIds = [siteId];
  for (let id = siteId; ;) {
    const nextId = stores.site.getState().getById(id)?.mergedIntoId;
    if (!nextId) return id;
    if (visitedIds.includes(nextId))
      return visitedIds.slice(visitedIds.indexOf(nextId)).sort()[0] ?? id;
    visitedIds.push(nextId);
    id = nextId;
  }
}

function groupFlagsBySite(stores: RecordStores): Map<string, Flag[]> {
  const flagsBySiteId = new Map<string, Flag[]>();
  for (const flag of stores.flag.getState().getAll()) {
    if (!flag.siteId) continue;
    const siteId = resolveSiteId(stores, flag.siteId);
    const siteFlags = flagsBySiteId.get(siteId) ?? [];
    siteFlags.push(flag);
    flagsBySiteId.set(siteId, siteFlags);
  }
  return flagsBySiteId;
}

/** The flags of the hunt, and the open flags of the site and near the position. */
function listFlagsInScope(stores: RecordStores, scope: FlagScope): Flag[] {
  const flags = stores.flag.getState();
  const siteFlags =
    scope.siteId && groupFlagsBySite(stores).get(resolveSiteId(stores, scope.siteId));
  return [
    ...(scope.huntId
      ? flags.getByHuntId(scope.huntId)
      : flags.getAll().filter((flag) => !flag.huntId && !flag.siteId && isOpenFlag(flag))),
    ...(siteFlags ? siteFlags.filter(isOpenFlag) : []),
    ...(hasPosition(scope) ? findOpenFlagsNear(flags.getAll(), scope, NEIGHBOR_RADIUS_M) : []),
  ];
}

/** Returns `flag.flagNumber` unless it is omitted or another flag in its scope has it. */
export function selectFlagNumber(
  stores: RecordStores,
  flag: FlagScope & Partial<Pick<Flag, 'id' | 'flagNumber'>>,
): number {
  const otherFlags = listFlagsInScope(stores, flag).filter(({ id }) => id !== flag.id);
  const isTaken = otherFlags.some(({ flagNumber }) => flagNumber === flag.flagNumber);
  return flag.flagNumber === undefined || isTaken ? getNextFlagNumber(otherFlags) : flag.flagNumber;
}

/** Two offline phones, an import or a merge of sites can repeat an open flag's number on a site. */
export function buildRenumberingEdits(stores: RecordStores): RecordEdit[] {
  return [...groupFlagsBySite(stores).values()]
    .flatMap(renumberDuplicateFlags)
    .map(({ id, flagNumber }) => ({ type: 'update', entity: 'flag', id, changes: { flagNumber } }));
}
