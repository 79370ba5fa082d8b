import {
  computeBoundingBox,
  expandBoundingBox,
  decodeSimplifiedTrack,
  getBoundaryVertices,
  hasPosition,
  toCoordinates,
  type BoundingBox,
  type FindCategory,
  type Position,
} from '@furrow/core';
import type { ImportPlan, PlannedHunt } from '@furrow/core/import';
import { COLORS } from '@furrow/theme';

import type { MapSource } from '../../adapters/map/mapSource';
import { buildTrailSource } from '../map/trailSources';
import { buildBoundarySource } from '../permissions/boundaryMap';

const MARGIN_M = 30;
const FILL_OPACITY = 0.2;
/** More than these add nothing to a small map, and would block the screen. */
const MAX_COUNTS = { dot: 2000, shape: 60, trailPoint: 8000 };

function sampleEvenly<T>(items: readonly T[], maxCount: number): T[] {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % stride === 0);
}

function listSegments({ track, payload }: PlannedHunt, maxPointCount: number): Position[][] {
  if (!track) return decodeSimplifiedTrack(payload.simplifiedTrack);
  const stride = Math.ceil(track.points.length / maxPointCount);
  const segments: Position[][] = [];
  track.points.forEach((point, index) => {
    if (point.isSegmentStart || index === 0) segments.push([point]);
    else if (index % stride === 0) segments.at(-1)?.push(point);
  });
  return segments.filter((segment) => segment.length > 1);
}

/** A dot without a `category` is a flag. */
function buildDotSource(dots: readonly (Position & { category?: FindCategory })[]): MapSource {
  const id = 'import-dots';
  const features = dots.map((dot) => ({
    type: 'Feature' as const,
    properties: { color: COLORS[dot.category ?? 'flag'] },
    geometry: { type: 'Point' as const, coordinates: toCoordinates(dot) },
  }));
  const outline = { 'circle-stroke-color': COLORS.background, 'circle-stroke-width': 1.5 };
  return {
    type: 'geojson',
    id,
    data: { type: 'FeatureCollection', features },
    layers: [
      {
        id,
        slot: 'marker',
        type: 'circle',
        paint: { ...outline, 'circle-color': ['get', 'color'], 'circle-radius': 4.5 },
      },
    ],
  };
}

/** Null when nothing in `plan` has a position. */
export function buildPreviewMap({
  records,
}: ImportPlan): { bounds: BoundingBox; sources: MapSource[] } | null {
  const hunts = sampleEvenly(records.hunt, MAX_COUNTS.shape);
  const segments = hunts.flatMap((hunt) =>
    listSegments(hunt, MAX_COUNTS.trailPoint / hunts.length),
  );
  const allBoundaries = [...records.site, ...records.permission].flatMap(
    ({ payload }) => payload.boundary ?? [],
  );
  const boundaries = sampleEvenly(allBoundaries, MAX_COUNTS.shape);
  const events = [...records.find, ...records.flag].map(({ payload }) => payload);
  const dots = sampleEvenly(events.filter(hasPosition), MAX_COUNTS.dot);

  const bbox = computeBoundingBox([
    ...segments.flat(),
    ...boundaries.flatMap(getBoundaryVertices),
    ...dots,
  ]);
  if (!bbox) return null;
  return {
    bounds: expandBoundingBox(bbox, MARGIN_M),
    sources: [
      buildBoundarySource(
        boundaries.map((boundary) => ({ boundary, color: 'primary' })),
        FILL_OPACITY,
      ),
      buildTrailSource('import-trails', segments),
      buildDotSource(dots),
    ],
  };
}
