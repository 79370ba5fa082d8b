import type { Position } from '../../records/fields';
import { IntervalSet, type Interval } from './intervalSet';
import { createEdgeProjector, type Edge, type Region } from './regions';
import { SWEEP_RADIUS_M, UNITS_PER_METER, visitSweptIntervals } from './sweptCells';

/** A third of the sweep's width, so a lane that runs due east covers three rows at any offset. */
const ROW_HEIGHT = (2 * SWEEP_RADIUS_M * UNITS_PER_METER) / 3;
/** Exceeds a region's row count, so each `rowKey` is unique. */
const REGION_KEY_STRIDE = 1_000_000;

interface CoverageGrid {
  commitEdges(edges: readonly Edge[]): void;
  /** The area of the committed edges and `tailEdges` together. It does not commit `tailEdges`. */
  getAreaM2(tailEdges: readonly Edge[]): number;
}

interface GridState {
  regions: Region[];
  rowsByKey: Map<number, IntervalSet>;
  sweptLength: number;
}

/** Measures the union of the coil's sweep by its length along each row. */
export function createCoverageGrid(): CoverageGrid {
  const committed: GridState = { regions: [], rowsByKey: new Map(), sweptLength: 0 };

  /** If `state` lacks a row, it gets a copy of that row in `committed`. */
  function addEdges(state: GridState, edges: readonly Edge[]): void {
    visitMergedIntervals(edges, state.regions, (interval, rowKey) => {
      let row = state.rowsByKey.get(rowKey);
      if (!row) {
        row = new IntervalSet(committed.rowsByKey.get(rowKey));
        state.rowsByKey.set(rowKey, row);
      }
      state.sweptLength += row.addInterval(interval);
    });
  }

  return {
    commitEdges: (edges) => addEdges(committed, edges),

    getAreaM2(tailEdges) {
      const tail: GridState = {
        regions: [...committed.regions],
        rowsByKey: new Map(),
        sweptLength: committed.sweptLength,
      };
      addEdges(tail, tailEdges);
      return (tail.sweptLength * ROW_HEIGHT) / UNITS_PER_METER ** 2;
    },
  };
}

/** The sweeps of consecutive edges overlap, so most intervals only extend their row's latest one. */
function visitMergedIntervals(
  edges: readonly Edge[],
  regions: Region[],
  visitInterval: (interval: Interval, rowKey: number) => void,
): void {
  const projectEdge = createEdgeProjector(regions);
  const latestByRowKey = new Map<number, Interval>();
  let regionKey = 0;

  function mergeInterval(row: number, westX: number, eastX: number): void {
    const rowKey = regionKey + row;
    const latest = latestByRowKey.get(rowKey);
    if (!latest) {
      latestByRowKey.set(rowKey, { westX, eastX });
    } else if (westX <= latest.eastX && eastX >= latest.westX) {
      if (westX < latest.westX) latest.westX = westX;
      if (eastX > latest.eastX) latest.eastX = eastX;
    } else {
      visitInterval(latest, rowKey);
      latest.westX = westX;
      latest.eastX = eastX;
    }
  }

  edges.forEach((edge) => {
    const projectedEdge = projectEdge(edge);
    regionKey = projectedEdge.region.index * REGION_KEY_STRIDE;
    visitSweptIntervals(projectedEdge, ROW_HEIGHT, mergeInterval);
  });
  latestByRowKey.forEach(visitInterval);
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
