import type { Position } from '../../records/fields';
import { CellSet } from './cellSet';
import { createEdgeProjector, type Edge, type Region } from './regions';
import { visitSweptSpans } from './sweptCells';

const CELL_SIZE_M = 0.25;

interface CoverageGrid {
  commitEdges(edges: readonly Edge[]): void;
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

function addSweptCells(cells: CellSet, edges: readonly Edge[], regions: Region[]): void {
  const projectEdge = createEdgeProjector(regions);
  const spanWriters: ReturnType<CellSet['createSpanWriter']>[] = [];
  for (const edge of edges) {
    const projectedEdge = projectEdge(edge);
    const { index } = projectedEdge.region;
    spanWriters[index] ??= cells.createSpanWriter(index);
    visitSweptSpans(projectedEdge, CELL_SIZE_M, spanWriters[index]);
  }
}

/**
 * The area within 1 m of `segments`, counting overlaps once. Segments can be any distance apart.
 * Throws a `RangeError` when two consecutive positions of one segment are over 50 km apart.
 */
export function computeCoverageAreaM2(segments: readonly (readonly Position[])[]): number {
  const grid = createCoverageGrid();
  for (const segment of segments) grid.commitEdges(buildEdges(segment));
  return grid.getAreaM2([]);
}

/** The first edge has zero length, so that a segment of one position covers a circle. */
function buildEdges(segment: readonly Position[]): Edge[] {
  return segment.map((to, index) => ({ from: segment[index - 1] ?? to, to }));
}
