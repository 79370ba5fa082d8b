import { TILE_SIZE, type GridPoint } from './cellTiles';

/** The outer ring, then the holes. A ring does not repeat its first point. */
type GridPolygon = GridPoint[][];

/** A ring with fewer cell edges encloses at most two cells, which are too small to see. */
const MIN_HOLE_EDGE_COUNT = 8;
const MAX_BIT_INDEX = TILE_SIZE - 1;
const ROW_EDGE_COUNT = TILE_SIZE + 1;
const FULL_TILE_RING = [
  { x: 0, y: TILE_SIZE },
  { x: TILE_SIZE, y: TILE_SIZE },
  { x: TILE_SIZE, y: 0 },
  { x: 0, y: 0 },
];

function hasCell(rowBits: Int32Array, x: number, y: number): boolean {
  return x >= 0 && x <= MAX_BIT_INDEX && (((rowBits[y] ?? 0) >>> x) & 1) === 1;
}

function getLowestBitIndex(bits: number): number {
  return MAX_BIT_INDEX - Math.clz32(bits & -bits);
}

/** Identifies the west edge of the cell at `x`, `y`. */
function getEdgeIndex(x: number, y: number): number {
  return y * ROW_EDGE_COUNT + x;
}

/**
 * Follows the cell edges from `start`, with the set cells on its left. `startDeltaY` is the first
 * direction. `edgeIndexes` lists the north-south edges.
 */
function traceRing(
  rowBits: Int32Array,
  start: GridPoint,
  startDeltaY: number,
): { corners: GridPoint[]; edgeIndexes: number[]; edgeCount: number } {
  const corners: GridPoint[] = [];
  const edgeIndexes: number[] = [];
  let { x, y } = start;
  let deltaX = 0;
  let deltaY = startDeltaY;
  let edgeCount = 0;
  do {
    if (deltaY !== 0) edgeIndexes.push(getEdgeIndex(x, Math.min(y, y + deltaY)));
    edgeCount += 1;
    x += deltaX;
    y += deltaY;
    const hasLeftCell = hasCell(
      rowBits,
      x + ((deltaX + deltaY - 1) >> 1),
      y + ((deltaY - deltaX - 1) >> 1),
    );
    const hasRightCell = hasCell(
      rowBits,
      x + ((deltaX - deltaY - 1) >> 1),
      y + ((deltaY + deltaX - 1) >> 1),
    );
    if (hasLeftCell && !hasRightCell) continue;
    corners.push({ x, y });
    // Unlike a negation, a subtraction never gives -0, which is not stored as an integer.
    const nextDeltaX = hasLeftCell ? 0 - deltaY : deltaY;
    deltaY = hasLeftCell ? deltaX : 0 - deltaX;
    deltaX = nextDeltaX;
  } while (x !== start.x || y !== start.y || deltaY !== startDeltaY);
  return { corners, edgeIndexes, edgeCount };
}

function getRingPoint(ring: readonly GridPoint[], index: number): GridPoint {
  const point = ring[(index + ring.length) % ring.length];
  if (!point) throw new RangeError(`Cannot read point ${index} of an empty ring`);
  return point;
}

/** -1 or 1 by the side to which `ring` turns at `index`, and 0 where it is straight. */
function getTurnSign(ring: readonly GridPoint[], index: number): number {
  const previous = getRingPoint(ring, index - 1);
  const { x, y } = getRingPoint(ring, index);
  const next = getRingPoint(ring, index + 1);
  return Math.sign((x - previous.x) * (next.y - y) - (y - previous.y) * (next.x - x));
}

/**
 * Removes aliasing: an edge of one cell between opposite turns is replaced by its midpoint. Corners
 * on the tile's border stay, so that neighboring tiles meet without a gap or an overlap.
 */
function smoothRing(corners: readonly GridPoint[]): GridPoint[] {
  const turnSigns = corners.map((_corner, index) => getTurnSign(corners, index));
  const midpoints = corners.map(({ x, y }, index) => {
    const next = getRingPoint(corners, index + 1);
    const isUnitEdge = Math.abs(next.x - x + next.y - y) === 1;
    const isAliased = isUnitEdge && turnSigns[index] !== turnSigns[(index + 1) % corners.length];
    return isAliased ? { x: (x + next.x) / 2, y: (y + next.y) / 2 } : null;
  });

  const points: GridPoint[] = [];
  corners.forEach((corner, index) => {
    const midpoint = midpoints[index];
    const isOnBorder = corner.x % TILE_SIZE === 0 || corner.y % TILE_SIZE === 0;
    if (isOnBorder || (!midpoint && !midpoints.at(index - 1))) points.push(corner);
    if (midpoint) points.push(midpoint);
  });
  return points.filter((_point, index) => getTurnSign(points, index) !== 0);
}

/** The outlines of a tile's cells, in cells east and south of its north-west corner. */
export function traceTile(rowBits: Int32Array): GridPolygon[] {
  if (rowBits.every((bits) => bits === -1)) return [[FULL_TILE_RING]];
  const polygons: GridPolygon[] = [];
  const polygonsByEdge = new Array<GridPolygon | undefined>(TILE_SIZE * ROW_EDGE_COUNT);

  function addRing(polygon: GridPolygon, start: GridPoint, deltaY: number): GridPolygon {
    const { corners, edgeIndexes, edgeCount } = traceRing(rowBits, start, deltaY);
    edgeIndexes.forEach((edgeIndex) => (polygonsByEdge[edgeIndex] = polygon));
    const isOuterRing = polygon.length === 0;
    if (isOuterRing) polygons.push(polygon);
    if (isOuterRing || edgeCount >= MIN_HOLE_EDGE_COUNT) polygon.push(smoothRing(corners));
    return polygon;
  }

  // In this scan order, an outer ring is first met at the start of a span and a hole at its end.
  rowBits.forEach((bits, y) => {
    let startBits = bits & ~(bits << 1);
    let endBits = bits & ~(bits >>> 1);
    // Each step clears the lowest bit of both, which are the first and last cell of one span.
    for (; startBits !== 0; startBits &= startBits - 1, endBits &= endBits - 1) {
      const x = getLowestBitIndex(startBits);
      const endX = getLowestBitIndex(endBits) + 1;
      const polygon = polygonsByEdge[getEdgeIndex(x, y)] ?? addRing([], { x, y }, 1);
      if (!polygonsByEdge[getEdgeIndex(endX, y)]) addRing(polygon, { x: endX, y: y + 1 }, -1);
    }
  });
  return polygons;
}
