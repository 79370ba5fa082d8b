import {
  computeBoundingBox,
  encodePolyline,
  getBoundaryPolygons,
  getBoundaryVertices,
  type Boundary,
  type PortalSite,
} from '@furrow/core';

import type { Queryable } from '../../database/pool';

const MAX_SITES_PER_KIND = 100;

/** Hunts without a site name each count as a site. */
async function listHuntSites(database: Queryable, userId: string): Promise<PortalSite[]> {
  const { rows } = await database.query<PortalSite>(
    `SELECT id, 'hunt' AS kind, site_name AS name, bbox, simplified_track AS polylines
     FROM (
       SELECT DISTINCT ON (coalesce(site_name, id::text)) * FROM hunts
       WHERE user_id = $1 AND bbox IS NOT NULL
       ORDER BY coalesce(site_name, id::text), started_at DESC
     ) AS latest_hunts
     ORDER BY started_at DESC LIMIT $2`,
    [userId, MAX_SITES_PER_KIND],
  );
  return rows;
}

async function listPermissionSites(database: Queryable, userId: string): Promise<PortalSite[]> {
  const { rows } = await database.query<{ id: string; name: string | null; boundary: Boundary }>(
    `SELECT id, nullif(site_name, '') AS name, boundary FROM permissions
     WHERE user_id = $1 AND boundary IS NOT NULL ORDER BY created_at DESC LIMIT $2`,
    [userId, MAX_SITES_PER_KIND],
  );
  return rows.flatMap(({ id, name, boundary }) => {
    const rings = getBoundaryPolygons(boundary).map(getBoundaryVertices);
    const bbox = computeBoundingBox(rings.flat());
    return bbox
      ? [{ id, kind: 'permission', name, bbox, polylines: rings.map(encodePolyline) }]
      : [];
  });
}

export async function listPortalSites(database: Queryable, userId: string): Promise<PortalSite[]> {
  return [
    ...(await listHuntSites(database, userId)),
    ...(await listPermissionSites(database, userId)),
  ];
}
