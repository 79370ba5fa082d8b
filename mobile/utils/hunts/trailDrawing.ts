import {
  computeBoundingBox,
  createLocalProjection,
  decodeSimplifiedTrack,
  type Position,
} from '@furrow/core';

/** The side of the square view box. */
export const TRAIL_DRAWING_SIZE = 100;
const CONTENT_SIZE = 78;
/** Caps `scale`, so a trail of a few meters does not fill the view box. */
const MIN_EXTENT_M = 30;
/** In view box units. `dropClosePoints` removes shorter steps, which are invisible. */
const MIN_STEP_LENGTH = 3;
const MIN_STROKE_WIDTH = 0.45;
const MAX_STROKE_WIDTH = 1.5;
/** The share of the trail's box that the line may cover, so that close lanes stay apart. */
const MAX_STROKE_COVERAGE = 0.3;

interface Point {
  x: number;
  y: number;
}

interface TrailDrawing {
  path: string;
  strokeWidth: number;
  projectPosition: (position: Position) => Point;
}

function getStepLength(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function dropClosePoints(points: readonly Point[]): Point[] {
  const keptPoints: Point[] = [];
  points.forEach((point, index) => {
    const previousPoint = keptPoints.at(-1);
    const isClose = previousPoint && getStepLength(previousPoint, point) < MIN_STEP_LENGTH;
    if (!isClose || index === points.length - 1) keptPoints.push(point);
  });
  return keptPoints;
}

function getLineLength(line: readonly Point[]): number {
  return line.reduce(
    (length, point, index) => length + getStepLength(line[index - 1] ?? point, point),
    0,
  );
}

function formatLine(line: readonly Point[]): string {
  return `M${line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Centers a hunt's `simplifiedTrack` in the view box, north up. Null for an empty track. */
export function buildTrailDrawing(simplifiedTrack: readonly string[]): TrailDrawing | null {
  const segments = decodeSimplifiedTrack(simplifiedTrack);
  const bbox = computeBoundingBox(segments.flat());
  if (!bbox) return null;

  const [west, south, east, north] = bbox;
  const { toLocalPoint } = createLocalProjection({ lat: south, lon: west });
  const extent = toLocalPoint({ lat: north, lon: east });
  const scale = CONTENT_SIZE / Math.max(extent.eastM, extent.northM, MIN_EXTENT_M);

  function projectPosition(position: Position): Point {
    const { eastM, northM } = toLocalPoint(position);
    return {
      x: TRAIL_DRAWING_SIZE / 2 + (eastM - extent.eastM / 2) * scale,
      y: TRAIL_DRAWING_SIZE / 2 - (northM - extent.northM / 2) * scale,
    };
  }

  const lines = segments.map((segment) => dropClosePoints(segment.map(projectPosition)));
  const totalLength = lines.reduce((length, line) => length + getLineLength(line), 0);
  const boxArea =
    Math.max(extent.eastM, MIN_EXTENT_M) * Math.max(extent.northM, MIN_EXTENT_M) * scale ** 2;
  const fittedStrokeWidth = (boxArea * MAX_STROKE_COVERAGE) / totalLength;
  return {
    path: lines.map(formatLine).join(''),
    strokeWidth: Math.max(MIN_STROKE_WIDTH, Math.min(fittedStrokeWidth, MAX_STROKE_WIDTH)),
    projectPosition,
  };
}
