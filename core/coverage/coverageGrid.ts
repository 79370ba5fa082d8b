import type { Position } from '../records/fields';
import { CellSet } from './cellSet';
import { projectEdge, type Edge, type Region } from './regions';
import { visitSweptCells } from './sweptCells';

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
    commitEdges(edges) {
      for (const edge of edges) {
        const projectedEdge = projectEdge(edge, committedRegions);
        const regionIndex = projectedEdge.region.index;
        visitSweptCells(projectedEdge, CELL_SIZE_M, (column, row) =>
          committedCells.add(regionIndex, column, row),
        );
      }
    },

    getAreaM2(tailEdges) {
      const regions = [...committedRegions];
      const tailCells = new CellSet();
      for (const edge of tailEdges) {
        const projectedEdge = projectEdge(edge, regions);
        const regionIndex = projectedEdge.region.index;
        visitSweptCells(projectedEdge, CELL_SIZE_M, (column, row) => {
          if (!committedCells.has(regionIndex, column, row))
            tailCells.add(regionIndex, column, row);
        });
      }
      return (committedCells.size + tailCells.size) * CELL_SIZE_M ** 2;
    },
  };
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
