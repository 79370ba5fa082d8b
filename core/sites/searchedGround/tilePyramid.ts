import type { Coordinates } from '../../geo';
import type { BoundingBox } from '../../records';
import { mapChunks, type YieldToUi } from '../../time';
import { addRowBits, getTileKey, TILE_SIZE, type TileMap } from './cellTiles';
import { projectToGrid, unprojectFromGrid, WORLD_CELL_COUNT } from './mercatorGrid';
import { traceTile } from './traceTile';

/** Each level doubles the size of a cell. */
const MAX_LEVEL = 16;
/** A query uses the finest level at which its longer side has at most this many cells. */
const MAX_QUERY_CELL_COUNT = 1024;
const CHUNK_TILE_COUNT = 12;

/** The coordinates of a GeoJSON Polygon. */
export type FillPolygon = Coordinates[][];

interface PyramidNode {
  level: number;
  column: number;
  row: number;
  parent: PyramidNode | null;
  children: PyramidNode[];
  /** Null until it is read and, above level 0, again after a change. */
  rowBits: Int32Array | null;
  /** Null until it is read, and again after a change. */
  polygons: FillPolygon[] | null;
}

/** The union of hunts' cells at every zoom. A change recomputes only the tiles that it touches. */
export interface TilePyramid {
  addTiles(tiles: TileMap): void;
  /** The polygons do not overlap, and one keeps its identity until its tile changes. */
  queryPolygons(bbox: BoundingBox, yieldToUi: YieldToUi): Promise<FillPolygon[]>;
}

/** Halves a pair of rows to 16 bits. A result bit is set when at least two of its four are. */
function downsampleRows(upper: number, lower: number): number {
  const anyBits = upper | lower;
  const bothBits = upper & lower;
  let bits = (bothBits | (bothBits >>> 1) | (anyBits & (anyBits >>> 1))) & 0x55555555;
  // Packs the even bits, as in decoding a Morton code.
  bits = (bits | (bits >>> 1)) & 0x33333333;
  bits = (bits | (bits >>> 2)) & 0x0f0f0f0f;
  bits = (bits | (bits >>> 4)) & 0x00ff00ff;
  return (bits | (bits >>> 8)) & 0xffff;
}

function getRowBits(node: PyramidNode): Int32Array {
  if (node.rowBits) return node.rowBits;
  const halfSize = TILE_SIZE / 2;
  const rowBits = new Int32Array(TILE_SIZE);
  for (const child of node.children) {
    const childBits = getRowBits(child);
    for (let y = 0; y < halfSize; y += 1) {
      const bits = downsampleRows(childBits[2 * y] ?? 0, childBits[2 * y + 1] ?? 0);
      const rowIndex = (child.row & 1) * halfSize + y;
      rowBits[rowIndex] = (rowBits[rowIndex] ?? 0) | (bits << ((child.column & 1) * halfSize));
    }
  }
  node.rowBits = rowBits;
  return rowBits;
}

function getPolygons(node: PyramidNode): FillPolygon[] {
  const scale = 2 ** node.level;
  node.polygons ??= traceTile(getRowBits(node)).map((rings) =>
    rings.map((ring) =>
      [...ring, ...ring.slice(0, 1)].map(({ x, y }) =>
        unprojectFromGrid(
          (node.column * TILE_SIZE + x) * scale,
          (node.row * TILE_SIZE + y) * scale,
        ),
      ),
    ),
  );
  return node.polygons;
}

function invalidateNode(node: PyramidNode | null): void {
  if (!node?.rowBits) return;
  node.rowBits = null;
  node.polygons = null;
  invalidateNode(node.parent);
}

function wrapColumn(column: number, level: number): number {
  const columnCount = WORLD_CELL_COUNT / TILE_SIZE / 2 ** level;
  return column - columnCount * Math.floor(column / columnCount + 0.5);
}

export function createTilePyramid(): TilePyramid {
  const nodesByLevel = Array.from({ length: MAX_LEVEL + 1 }, () => new Map<number, PyramidNode>());

  function findNode(level: number, column: number, row: number): PyramidNode | undefined {
    return nodesByLevel[level]?.get(getTileKey(wrapColumn(column, level), row));
  }

  function createNode(level: number, column: number, row: number): PyramidNode {
    const parent = level < MAX_LEVEL ? getOrCreateNode(level + 1, column >> 1, row >> 1) : null;
    const node = { level, column, row, parent, children: [], rowBits: null, polygons: null };
    parent?.children.push(node);
    nodesByLevel[level]?.set(getTileKey(column, row), node);
    return node;
  }

  function getOrCreateNode(level: number, column: number, row: number): PyramidNode {
    return findNode(level, column, row) ?? createNode(level, wrapColumn(column, level), row);
  }

  function listNodes([west, south, east, north]: BoundingBox): PyramidNode[] {
    const min = projectToGrid({ lat: north, lon: west });
    const max = projectToGrid({ lat: south, lon: east < west ? east + 360 : east });
    const cellCount = Math.max(max.x - min.x, max.y - min.y, MAX_QUERY_CELL_COUNT);
    const level = Math.ceil(Math.log2(cellCount / MAX_QUERY_CELL_COUNT));
    const tileSize = TILE_SIZE * 2 ** level;
    const nodes: PyramidNode[] = [];
    for (let row = Math.floor(min.y / tileSize); row * tileSize < max.y; row += 1) {
      for (let column = Math.floor(min.x / tileSize); column * tileSize < max.x; column += 1) {
        const node = findNode(level, column, row);
        if (node) nodes.push(node);
      }
    }
    return nodes;
  }

  return {
    addTiles(tiles) {
      for (const { column, row, rowBits } of tiles.values()) {
        const node = getOrCreateNode(0, column, row);
        if (!addRowBits(getRowBits(node), rowBits)) continue;
        node.polygons = null;
        invalidateNode(node.parent);
      }
    },

    async queryPolygons(bbox, yieldToUi) {
      const nodes = listNodes(bbox);
      const changedNodes = nodes.filter(({ polygons }) => !polygons);
      await mapChunks(changedNodes, CHUNK_TILE_COUNT, yieldToUi, (chunk) => chunk.map(getPolygons));
      return nodes.flatMap(getPolygons);
    },
  };
}
