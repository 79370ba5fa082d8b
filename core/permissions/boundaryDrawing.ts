import { createLocalProjection } from '../geo/localProjection';
import type { Boundary } from '../records/boundary';
import type { Position } from '../records/fields';
import { roundToDigits } from '../units/measures';
import { getBoundaryVertices } from './boundary';

/** Keeps the scale finite when all vertices coincide. */
const MIN_METERS_PER_UNIT = 0.001;

interface DrawingFrame {
  width: number;
  height: number;
  padding: number;
}

export interface BoundaryDrawing {
  /** One point per vertex, with north up. */
  points: { x: number; y: number }[];
  /** The closed outline as SVG path data. */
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
  const points = localPoints.map(({ eastM, northM }) => ({
    x: roundToDigits(width / 2 + (eastM - east.middleM) / metersPerUnit, 1),
    y: roundToDigits(height / 2 - (northM - north.middleM) / metersPerUnit, 1),
  }));
  return {
    points,
    path: `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`,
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
