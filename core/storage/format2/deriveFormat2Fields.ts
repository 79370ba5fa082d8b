import { sortFormat1Records, type Format1Account, type Format1Flag } from './format1Records';
import { deriveSiteId, generateSites, type GeneratedSite } from './generateSites';

/** The new sites, and the new fields of each record whose values depend on other records. */
export interface Format2Fields {
  sites: GeneratedSite[];
  hunts: { id: string; siteId: string | null }[];
  finds: { id: string; siteId: string | null; region: string | null }[];
  flags: { id: string; siteId: string | null; flagNumber: number; utcOffsetMinutes: number }[];
}

/**
 * Numbers the flags of each site, and of each hunt without a site, from 1. Unplaced flags come last,
 * because the server lacks them.
 */
function numberFlags(
  flags: Format1Flag[],
  huntsById: ReadonlyMap<string | null, { siteId: string | null }>,
): (Format1Flag & { flagNumber: number })[] {
  const sortedFlags = sortFormat1Records(flags, ({ createdAt }) => createdAt);
  const countsByGroupId = new Map<string | null, number>();
  return [
    ...sortedFlags.filter(({ isUnplaced }) => !isUnplaced),
    ...sortedFlags.filter(({ isUnplaced }) => isUnplaced),
  ].map((flag) => {
    const groupId = huntsById.get(flag.huntId)?.siteId ?? flag.huntId;
    const flagNumber = (countsByGroupId.get(groupId) ?? 0) + 1;
    countsByGroupId.set(groupId, flagNumber);
    return { ...flag, flagNumber };
  });
}

/** Shared by the migrations of the phone and the server, which must reach the same values. */
export function deriveFormat2Fields(account: Format1Account): Format2Fields {
  const hunts = account.hunts.map((hunt) => ({
    ...hunt,
    siteId: deriveSiteId(account.userId, hunt.siteName),
  }));
  const huntsById = new Map<string | null, (typeof hunts)[number]>(
    hunts.map((hunt) => [hunt.id, hunt]),
  );

  return {
    sites: generateSites(account),
    hunts: hunts.map(({ id, siteId }) => ({ id, siteId })),
    finds: account.finds.map(({ id, huntId, complianceStatus }) => ({
      id,
      siteId: huntsById.get(huntId)?.siteId ?? null,
      region: complianceStatus === 'none' ? null : account.region,
    })),
    flags: numberFlags(account.flags, huntsById).map(({ id, huntId, flagNumber }) => ({
      id,
      siteId: huntsById.get(huntId)?.siteId ?? null,
      flagNumber,
      utcOffsetMinutes: huntsById.get(huntId)?.utcOffsetMinutes ?? 0,
    })),
  };
}
