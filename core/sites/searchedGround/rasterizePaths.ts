import type { YieldToUi } from '../../time';
import {
  createSpanWriter,
  hasAllCells,
  type GridPoint,
  type SpanWriter,
  type TileMap,
} from './cellTiles';

// A path's sweep is a rectangle for each edge and a circle for each point.
// The cells whose centers lie between `start` and `end` are `round(start)` to `round(end) - 1`.

const CHUNK_POINT_COUNT = 600;
/** The least magnitude of `deltaX` and `deltaY`, which are divisors. */
const MIN_DELTA = 1e-4;

const { abs, max, min, round, sqrt } = Math;

function addCircle({ x, y }: GridPoint, radius: number, addSpan: SpanWriter): void {
  const squaredRadius = radius * radius;
  const centerRow = y - 0.5;
  const endRow = round(y + radius);
  for (let row = round(y - radius); row < endRow; row += 1) {
    const offsetY = row - centerRow;
    const halfWidth = sqrt(abs(squaredRadius - offsetY * offsetY));
    addSpan(row, round(x - halfWidth), round(x + halfWidth) - 1);
  }
}

/** Adds the cells that are both between the two sides and between the two ends. */
function addRectangle(
  { x: topX, y: topY }: GridPoint,
  bottom: GridPoint,
  radius: number,
  addSpan: SpanWriter,
): void {
  const deltaX = abs(bottom.x - topX) < MIN_DELTA ? MIN_DELTA : bottom.x - topX;
  const deltaY = max(bottom.y - topY, MIN_DELTA);
  const length = sqrt(deltaX * deltaX + deltaY * deltaY);
  const slope = deltaX / deltaY;
  // Along a row: from the edge to a side, and from the top end to each end.
  const halfWidth = (radius * length) / deltaY;
  const westEndOffset = min((length * length) / deltaX, 0);
  const eastEndOffset = max((length * length) / deltaX, 0);
  const cornerOffsetY = (radius * abs(deltaX)) / length;
  // The ends cross none of the inner rows.
  const firstInnerRow = round(topY + cornerOffsetY);
  const endInnerRow = round(bottom.y - cornerOffsetY);
  const firstRow = round(topY - cornerOffsetY);
  const endRow = round(bottom.y + cornerOffsetY);

  const topRow = topY - 0.5;
  let westX = topX + (firstRow - topRow) * slope - halfWidth;
  let eastX = westX + 2 * halfWidth;
  for (let row = firstRow; row < endRow; row += 1, westX += slope, eastX += slope) {
    if (row >= firstInnerRow && row < endInnerRow) {
      addSpan(row, round(westX), round(eastX) - 1);
    } else {
      const topEndX = topX - (row - topRow) / slope;
      addSpan(
        row,
        round(max(westX, topEndX + westEndOffset)),
        round(min(eastX, topEndX + eastEndOffset)) - 1,
      );
    }
  }
}

/** Adds the cells whose center is within `radius` cells of `paths` to `tiles`. */
export async function rasterizePaths(
  tiles: TileMap,
  paths: readonly GridPoint[][],
  radius: number,
  yieldToUi: YieldToUi,
): Promise<void> {
  const addSpan = createSpanWriter(tiles);

  /** The circle at `from` belongs to the previous edge. */
  function addEdge(from: GridPoint, to: GridPoint): void {
    // On a site with many visits, most edges are on ground that `tiles` already has.
    if (hasAllCells(tiles, from, to, radius)) return;
    if (from.y > to.y) addRectangle(to, from, radius, addSpan);
    else if (from !== to) addRectangle(from, to, radius, addSpan);
    addCircle(to, radius, addSpan);
  }

  let pointCount = 0;
  for (const path of paths) {
    let previous: GridPoint | undefined;
    for (const point of path) {
      addEdge(previous ?? point, point);
      previous = point;
      pointCount += 1;
      if (pointCount % CHUNK_POINT_COUNT === 0) await yieldToUi();
    }
  }
}
