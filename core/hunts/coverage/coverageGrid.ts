import type { Position } from '../../records/fields';
import { CellSet } from './cellSet';
import { projectEdge, type Edge, type Region } from './regions';
import { visitSweptSpans } from './sweptCells';

const CELL_SIZE_M = 0.25;

interface CoverageGrid {
  commitEdges(edges: Iterable<Edge>): void;
  /** The area of the committed edges and `tailEdges` together. It does not commit `tailEdges`. */
  getAreaM2(tailEdges: readonly Edge[]): number;
}

/** Measures the union of the coil's sweep by counting the cells that it covers. */
export function createCoverageGrid(): CoverageGrid {
  const committedRegions: Region[] = [];
  const committedCells = new CellSet();

  return {
    commitEdges: (edges) => addSweptCells(committedCells, edges, committedRegions),

    getAreaM2(tailEdges) {
      const tailCells = new CellSet();
      addSweptCells(tailCells, tailEdges, [...committedRegions]);
      return committedCells.countUnionWith(tailCells) * CELL_SIZE_M ** 2;
    },
  };
}

function addSweptCells(cells: CellSet, edges: Iterable<Edge>, regions: Region[]): void {
  for (const edge of edges) {
    const projectedEdge = projectEdge(edge, regions);
    visitSweptSpans(projectedEdge, CELL_SIZE_M, (row, firstColumn, lastColumn) =>
      cells.addSpan(projectedEdge.region.index, row, firstColumn, lastColumn),
    );
  }
}

/**
 * The area within 1 m of `segments`, counting overlaps once. Segments can be any distance apart.
 * Throws a `RangeError` when two consecutive positions of one segment are over 50 km apart.
 */
export function computeCoverageAreaM2(segments: readonly (readonly Position[])[]): number {
  const grid = createCoverageGrid();
  for (const segment of segments) grid.commitEdges(iterateEdges(segment));
  return grid.getAreaM2([]);
}

/** The first edge has zero length, so that a segment of one position covers a circle. */
function* iterateEdges(segment: readonly Position[]): Generator<Edge> {
  for (const [index, to] of segment.entries()) yield { from: segment[index - 1] ?? to, to };
}
