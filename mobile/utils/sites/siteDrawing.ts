import {
  createLocalProjection,
  decodeSimplifiedTrack,
  getBoundaryPolygons,
  getBoundaryVertices,
  SWEEP_RADIUS_M,
  type Boundary,
  type BoundingBox,
  type Hunt,
  type Position,
} from '@furrow/core';

import { getBoundsCenter } from '../map/mercator';

/** Large, so that integer coordinates are precise enough. */
export const SITE_DRAWING_SIZE = 1000;
const PADDING = 90;
const MIN_SPAN_M = 20;
const MIN_STROKE_WIDTH = 12;
/** Bounds the decoding that one card of the list costs. */
const MAX_TRACK_CHARACTER_COUNT = 12_000;

interface SiteDrawing {
  /** `boundaryPath` and `trackPath` are SVG path data. */
  boundaryPath: string;
  trackPath: string;
  trackWidth: number;
  projectPosition(position: Position): { x: number; y: number };
}

/** `hunts` are newest first, since the last ones are left out beyond `MAX_TRACK_CHARACTER_COUNT`. */
export function buildSiteDrawing(
  bounds: BoundingBox,
  boundary: Boundary | null,
  hunts: readonly Hunt[],
): SiteDrawing {
  const [, , east, north] = bounds;
  const { toLocalPoint } = createLocalProjection(getBoundsCenter(bounds));
  const corner = toLocalPoint({ lat: north, lon: east });
  const scale =
    (SITE_DRAWING_SIZE - 2 * PADDING) / Math.max(2 * corner.eastM, 2 * corner.northM, MIN_SPAN_M);
  const toUnits = (offsetM: number): number => Math.round(SITE_DRAWING_SIZE / 2 + offsetM * scale);

  const projectPosition: SiteDrawing['projectPosition'] = (position) => {
    const { eastM, northM } = toLocalPoint(position);
    return { x: toUnits(eastM), y: toUnits(-northM) };
  };

  function buildPath(positions: readonly Position[]): string {
    const points = positions.map(projectPosition);
    return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  }

  let characterCount = 0;
  const polylines = hunts
    .flatMap(({ simplifiedTrack }) => simplifiedTrack)
    .filter(({ length }) => (characterCount += length) <= MAX_TRACK_CHARACTER_COUNT);
  const polygons = boundary ? getBoundaryPolygons(boundary) : [];
  return {
    boundaryPath: polygons.map((polygon) => `${buildPath(getBoundaryVertices(polygon))}Z`).join(''),
    trackPath: decodeSimplifiedTrack(polylines).map(buildPath).join(''),
    trackWidth: Math.max(2 * SWEEP_RADIUS_M * scale, MIN_STROKE_WIDTH),
    projectPosition,
  };
}
