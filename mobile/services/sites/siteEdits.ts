import {
  getBoundaryPolygons,
  getNameKey,
  getSiteIndex,
  isInsideBoundary,
  joinNotes,
  mergeBoundaries,
  type Hunt,
  type Permission,
  type Position,
  type RecordChanges,
  type Site,
  type SiteIndex,
} from '@furrow/core';

import type { ReadonlyRecordStores } from '../../store/recordStore';
import type { RecordEdit } from '../storage/recordEdits';

export function readSiteIndex(stores: ReadonlyRecordStores): SiteIndex {
  return getSiteIndex(stores.site.getState().getAll());
}

function isNamedAfter({ siteName }: Hunt, site: Site): boolean {
  return siteName === null || getNameKey(siteName) === getNameKey(site.name);
}

/** A hunt to which the user gave its own `siteName` keeps it. */
export function buildHuntRenames(
  stores: ReadonlyRecordStores,
  site: Site,
  siteName: string,
): RecordEdit[] {
  const { resolveSite } = readSiteIndex(stores);
  return stores.hunt
    .getState()
    .getAll()
    .filter((hunt) => resolveSite(hunt.siteId)?.id === site.id && isNamedAfter(hunt, site))
    .map(({ id }) => ({ type: 'update', entity: 'hunt', id, changes: { siteName } }));
}

function buildSiteUpdate({ id }: Site, changes: RecordChanges<'site'>): RecordEdit {
  return { type: 'update', entity: 'site', id, changes };
}

export function buildPermissionEdits(
  site: Site,
  permission: Permission | null,
  position: Position | null,
): RecordEdit[] {
  const polygons = permission?.boundary ? getBoundaryPolygons(permission.boundary) : [];
  const polygon = polygons.find((candidate) =>
    position ? isInsideBoundary(position, candidate) : polygons.length === 1,
  );
  const hasSameName = getNameKey(permission?.siteName ?? '') === getNameKey(site.name);
  const boundary = site.boundary ?? (hasSameName ? permission?.boundary : polygon);
  return [buildSiteUpdate(site, { permissionId: permission?.id ?? null, boundary })];
}

/** Records keep their `siteId`, so those that another phone has yet to send are merged too. */
export function buildMergeEdits(
  stores: ReadonlyRecordStores,
  source: Site,
  target: Site,
): { edits: RecordEdit[]; undoEdits: RecordEdit[] } {
  if (source.id === target.id) return { edits: [], undoEdits: [] };
  const { boundary, permissionId, notes } = target;
  return {
    edits: [
      buildSiteUpdate(target, {
        boundary: mergeBoundaries(boundary, source.boundary),
        permissionId: permissionId ?? source.permissionId,
        notes: joinNotes(notes, source.notes),
      }),
      buildSiteUpdate(source, { mergedIntoId: target.id }),
      ...buildHuntRenames(stores, source, target.name),
    ],
    undoEdits: [
      buildSiteUpdate(target, { boundary, permissionId, notes }),
      buildSiteUpdate(source, { mergedIntoId: null }),
      ...buildHuntRenames(stores, source, source.name),
    ],
  };
}

/** A find or flag that the user assigned to another site than the hunt's stays there. */
export function buildItemSiteEdits(
  stores: ReadonlyRecordStores,
  hunt: Hunt,
  siteId: string | null,
): RecordEdit[] {
  const { resolveSite } = readSiteIndex(stores);
  return (['find', 'flag'] as const).flatMap((entity) =>
    stores[entity]
      .getState()
      .getByHuntId(hunt.id)
      .filter((item) => [resolveSite(hunt.siteId), null].includes(resolveSite(item.siteId)))
      .map(({ id }): RecordEdit => ({ type: 'update', entity, id, changes: { siteId } })),
  );
}

export function buildHuntMoveEdits(
  stores: ReadonlyRecordStores,
  hunt: Hunt,
  site: Site | null,
): RecordEdit[] {
  const { resolveSite } = readSiteIndex(stores);
  const previousSite = resolveSite(hunt.siteId);
  if (previousSite?.id === site?.id) return [];

  const siteId = site?.id ?? null;
  const itemEdits = buildItemSiteEdits(stores, hunt, siteId);
  const hasOwnName = previousSite !== null && !isNamedAfter(hunt, previousSite);
  const hasOwnPermission = ![null, previousSite?.permissionId].includes(hunt.permissionId);
  const changes = {
    siteId,
    siteName: hasOwnName ? hunt.siteName : (site?.name ?? null),
    permissionId: hasOwnPermission ? hunt.permissionId : (site?.permissionId ?? null),
  };
  return [{ type: 'update', entity: 'hunt', id: hunt.id, changes }, ...itemEdits];
}
