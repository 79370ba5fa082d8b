import {
  findOpenFlagsNear,
  getNextFlagNumber,
  getSiteIndex,
  hasPosition,
  isOpenFlag,
  renumberDuplicateFlags,
  type Flag,
} from '@furrow/core';

import type { RecordStores } from '../../store/recordStore';
import type { RecordEdit } from '../storage/recordEdits';

/** Open flags this close share a map, whether or not they have a site. */
const NEIGHBOR_RADIUS_M = 500;

/** Where a flag is, which determines the flags whose numbers it must not repeat. */
export type FlagScope = Pick<Flag, 'huntId' | 'siteId' | 'lat' | 'lon'>;

/** Null for a flag without a site, and when its site is deleted. */
function resolveSiteId(stores: RecordStores, { siteId }: Pick<Flag, 'siteId'>): string | null {
  return getSiteIndex(stores.site.getState().getAll()).resolveSite(siteId)?.id ?? null;
}

function groupFlagsBySite(stores: RecordStores): Flag[][] {
  const flagsBySiteId = new Map<string, Flag[]>();
  for (const flag of stores.flag.getState().getAll()) {
    const siteId = resolveSiteId(stores, flag);
    if (!siteId) continue;
    const siteFlags = flagsBySiteId.get(siteId) ?? [];
    siteFlags.push(flag);
    flagsBySiteId.set(siteId, siteFlags);
  }
  return [...flagsBySiteId.values()];
}

/** The flags of the hunt, and the open flags of the site and near the position. */
function listFlagsInScope(stores: RecordStores, scope: FlagScope): Flag[] {
  const flags = stores.flag.getState().getAll();
  const siteId = resolveSiteId(stores, scope);

  function sharesHuntOrSite(flag: Flag): boolean {
    if (flag.huntId !== null && flag.huntId === scope.huntId) return true;
    if (!isOpenFlag(flag) || resolveSiteId(stores, flag) !== siteId) return false;
    // Flags with neither a site nor a hunt are numbered together.
    return siteId !== null || flag.huntId === scope.huntId;
  }

  const nearbyFlags = hasPosition(scope) ? findOpenFlagsNear(flags, scope, NEIGHBOR_RADIUS_M) : [];
  return [...flags.filter(sharesHuntOrSite), ...nearbyFlags];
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
  return groupFlagsBySite(stores)
    .flatMap(renumberDuplicateFlags)
    .map(({ id, flagNumber }) => ({ type: 'update', entity: 'flag', id, changes: { flagNumber } }));
}
