import { createLocalProjection } from '../geo/localProjection';
import type { Boundary } from '../records/boundary';
import type { Position } from '../records/fields';
import { roundToDigits } from '../units/measures';
import { getBoundaryPolygons, getBoundaryVertices } from './boundary';

/** Keeps the scale finite when all vertices coincide. */
const MIN_METERS_PER_UNIT = 0.001;

interface DrawingFrame {
  width: number;
  height: number;
  padding: number;
}

interface BoundaryDrawing {
  /** Converts to the frame's coordinates, with north up. */
  toPoint: (position: Position) => { x: number; y: number };
  /** SVG path data, with one closed outline per polygon. */
  path: string;
  metersPerUnit: number;
  /** The position at the middle of the frame. */
  center: Position;
}

/** Scales `boundary` to fit the frame without distortion, and centers it. */
export function drawBoundary(
  boundary: Boundary,
  { width, height, padding }: DrawingFrame,
): BoundaryDrawing {
  const vertices = getBoundaryVertices(boundary);
  const [origin] = vertices;
  if (!origin) throw new Error('Cannot draw boundary: it has no vertices');

  const projection = createLocalProjection(origin);
  const localPoints = vertices.map((vertex) => projection.toLocalPoint(vertex));
  const east = getRange(localPoints.map(({ eastM }) => eastM));
  const north = getRange(localPoints.map(({ northM }) => northM));
  const metersPerUnit = Math.max(
    east.spanM / (width - 2 * padding),
    north.spanM / (height - 2 * padding),
    MIN_METERS_PER_UNIT,
  );
  const toPoint: BoundaryDrawing['toPoint'] = (position) => {
    const { eastM, northM } = projection.toLocalPoint(position);
    return {
      x: roundToDigits(width / 2 + (eastM - east.middleM) / metersPerUnit, 1),
      y: roundToDigits(height / 2 - (northM - north.middleM) / metersPerUnit, 1),
    };
  };
  const outlines = getBoundaryPolygons(boundary).map((polygon) => {
    const points = getBoundaryVertices(polygon).map(toPoint);
    return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
  });
  return {
    toPoint,
    path: outlines.join(''),
    metersPerUnit,
    center: projection.toPosition({ eastM: east.middleM, northM: north.middleM }),
  };
}

function getRange(valuesM: readonly number[]): { middleM: number; spanM: number } {
  const [minM, maxM] = [Math.min(...valuesM), Math.max(...valuesM)];
  return { middleM: (minM + maxM) / 2, spanM: maxM - minM };
}

/** The `center` of every drawing of `boundary`, which does not depend on the frame. */
export function getBoundaryCenter(boundary: Boundary): Position {
  return drawBoundary(boundary, { width: 1, height: 1, padding: 0 }).center;
}
