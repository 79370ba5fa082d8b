import { v5 as createUuidV5 } from 'uuid';

import { sortFormat1Records, type Format1Account, type Format1Permission } from './format1Records';

export interface GeneratedSite {
  id: string;
  name: string;
  boundary: unknown;
  permissionId: string | null;
}

/** Ignores case, white space and Unicode normalization form. */
export function getNameKey(name: string): string {
  // Both case mappings are needed to equate `ẞ` with `ß` and `ss`, and `σ` with `ς`.
  return name.replace(/\s/g, '').toLowerCase().toUpperCase().normalize('NFC');
}

/** Equal for names with one `getNameKey`. Null for a blank `siteName`. */
export function deriveSiteId(userId: string, siteName: string | null): string | null {
  const nameKey = getNameKey(siteName ?? '');
  // `createUuidV5` throws for an unpaired surrogate, which PostgreSQL receives as U+FFFD.
  return nameKey ? createUuidV5(nameKey.replace(/[\ud800-\udfff]/gu, '\ufffd'), userId) : null;
}

/**
 * Generates a site for each distinct `siteName` of a hunt, spelled as in its latest hunt, and for
 * each granted permission that no such hunt links. A site takes the permission of its latest hunt
 * that has one, or else the latest granted permission with its name.
 */
export function generateSites({ userId, hunts, permissions }: Format1Account): GeneratedSite[] {
  const permissionsById = new Map(permissions.map((permission) => [permission.id, permission]));
  const grantedPermissions = sortFormat1Records(
    permissions.filter(({ answer }) => answer === 'granted'),
    ({ createdAt }) => createdAt,
  );
  const namesBySiteId = new Map<string, string>();
  const permissionsBySiteId = new Map<string, Format1Permission>();

  for (const permission of grantedPermissions) {
    const siteId = deriveSiteId(userId, permission.siteName);
    if (!siteId) continue;
    permissionsBySiteId.set(siteId, permission);
    const isLinked = hunts.some((hunt) => hunt.siteName && hunt.permissionId === permission.id);
    if (!isLinked) namesBySiteId.set(siteId, permission.siteName);
  }
  for (const { siteName, permissionId } of sortFormat1Records(hunts, (hunt) => hunt.startedAt)) {
    const siteId = deriveSiteId(userId, siteName);
    if (!siteId || !siteName) continue;
    namesBySiteId.set(siteId, siteName);
    const permission = permissionId && permissionsById.get(permissionId);
    if (permission) permissionsBySiteId.set(siteId, permission);
  }

  return [...namesBySiteId].map(([id, name]) => ({
    id,
    name: name.trim(),
    boundary: permissionsBySiteId.get(id)?.boundary ?? null,
    permissionId: permissionsBySiteId.get(id)?.id ?? null,
  }));
}
