import { sortFormat1Records, type Format1Account, type Format1Flag } from './format1Records';
import { deriveSiteId, generateSites, type GeneratedSite } from './generateSites';

/** The new sites, and the new fields of each record whose values depend on other records. */
export interface Format2Fields {
  sites: GeneratedSite[];
  hunts: { id: string; siteId: string | null }[];
  finds: { id: string; siteId: string | null; region: string | null }[];
  flags: { id: string; siteId: string | null; flagNumber: number; utcOffsetMinutes: number }[];
}

/** Numbers each hunt's flags from 1. Unplaced flags come last, because the server lacks them. */
function numberFlags(flags: Format1Flag[]): (Format1Flag & { flagNumber: number })[] {
  const sortedFlags = sortFormat1Records(flags, ({ createdAt }) => createdAt);
  const countsByHuntId = new Map<string | null, number>();
  return [
    ...sortedFlags.filter(({ isUnplaced }) => !isUnplaced),
    ...sortedFlags.filter(({ isUnplaced }) => isUnplaced),
  ].map((flag) => {
    const flagNumber = (countsByHuntId.get(flag.huntId) ?? 0) + 1;
    countsByHuntId.set(flag.huntId, flagNumber);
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
    flags: numberFlags(account.flags).map(({ id, huntId, flagNumber }) => ({
      id,
      siteId: huntsById.get(huntId)?.siteId ?? null,
      flagNumber,
      utcOffsetMinutes: huntsById.get(huntId)?.utcOffsetMinutes ?? 0,
    })),
  };
}
