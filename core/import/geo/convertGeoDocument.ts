import { simplify } from '@turf/simplify';

import { buildBoundary, getBoundaryProblem, getBoundaryVertices } from '../../permissions';
import { BOUNDARY_LIMITS, type Boundary, type BoundaryPolygon } from '../../records';
import { isPlausibleTime } from '../dateText';
import { inferCategory } from '../findTerms';
import { createKeyDeriver, type DeriveImportKey } from '../importKey';
import type { SkipReason } from '../importProblem';
import { scaleProgress, visitInChunks, type ReportProgress } from '../progress';
import type { SourceFind, SourceItems } from '../sourceItems';
import { convertTracks } from '../tracks/convertTracks';
import type { GeoArea, GeoDocument, GeoWaypoint } from './geoDocument';

/** About 0.1 m. */
const INITIAL_TOLERANCE_DEG = 1e-6;
const MAX_TOLERANCE_DEG = 0.01;

function simplifyPolygon(polygon: BoundaryPolygon): BoundaryPolygon {
  let simplified = polygon;
  for (let tolerance = INITIAL_TOLERANCE_DEG; tolerance < MAX_TOLERANCE_DEG; tolerance *= 1.5) {
    if (getBoundaryVertices(simplified).length <= BOUNDARY_LIMITS.maxVertexCount) break;
    // As a line, because `simplify` throws for a polygon that collapses.
    const line = { type: 'LineString', coordinates: polygon.coordinates[0] } as const;
    simplified = { type: 'Polygon', coordinates: [simplify(line, { tolerance }).coordinates] };
  }
  return simplified;
}

function convertArea({ outerRings }: GeoArea): Boundary | SkipReason {
  if (outerRings.length > BOUNDARY_LIMITS.maxPolygonCount) return 'tooManyVertices';
  const polygons = outerRings.flatMap((ring) => buildBoundary(ring) ?? []).map(simplifyPolygon);
  const problem = polygons.map(getBoundaryProblem).find(Boolean);
  if (problem) return problem;
  if (polygons.length <= 1) return polygons[0] ?? 'tooFewPoints';
  return { type: 'MultiPolygon', coordinates: polygons.map(({ coordinates }) => coordinates) };
}

function convertWaypoint(
  { name, notes, type, lat, lon, time }: GeoWaypoint,
  deriveKey: DeriveImportKey,
  nowMs: number,
): SourceFind {
  const category = inferCategory(type) ?? inferCategory(name) ?? 'other';
  return {
    importKey: deriveKey('waypoint', name, lat.toFixed(6), lon.toFixed(6)),
    label: { name },
    fields: { title: name, notes, category, lat, lon },
    time: time && isPlausibleTime(time.localMs, nowMs) ? time : null,
    siteName: '',
    isFlag: type === 'flag',
  };
}

export async function convertGeoDocument(
  document: GeoDocument,
  nowMs: number,
  reportProgress: ReportProgress,
): Promise<SourceItems> {
  const deriveKey = createKeyDeriver();
  const converted = await convertTracks(document, nowMs, scaleProgress(reportProgress, 0, 0.5));
  const skippedItems = document.skippedItems.concat(converted.skippedItems);
  const items: SourceItems = { ...converted, skippedItems, finds: [], sites: [] };

  await visitInChunks(document.waypoints, 50, scaleProgress(reportProgress, 0.5, 0.9), (waypoint) =>
    items.finds.push(convertWaypoint(waypoint, deriveKey, nowMs)),
  );
  await visitInChunks(document.areas, 1, scaleProgress(reportProgress, 0.9, 1), (area) => {
    const { name, notes } = area;
    const boundary = convertArea(area);
    if (typeof boundary === 'string') skippedItems.push({ name, reason: boundary });
    else {
      const importKey = deriveKey('polygon', String(boundary.coordinates));
      items.sites.push({ importKey, name, notes, boundary });
    }
  });
  return items;
}
