import type { Position } from '../../records/fields';
import { createEdgeProjector, type Edge, type ProjectedEdge, type Region } from './regions';
import { getNearestFraction, visitSweptSpans } from './sweptCells';

export const CELL_SIZE_M = 2;
const CHUNK_SIDE_CELL_COUNT = 32;
/** The track length between two visits to a cell above which `passCount` increments. */
const MIN_PASS_SEPARATION_M = 5;

export interface HeatmapCell {
  /** Parts of a hunt that are over 50 km apart have separate grids. */
  regionIndex: number;
  /** Increases eastward. */
  column: number;
  /** Increases northward. */
  row: number;
  passCount: number;
  /** Counterclockwise from the south-west corner, which is not repeated. */
  corners: Position[];
}

/** The cells of one 64 m square. A chunk keeps its reference until the track passes through it. */
export interface HeatmapChunk {
  id: string;
  cells: HeatmapCell[];
}

interface HeatmapGrid {
  commitEdges(edges: readonly Edge[]): void;
  /** The heatmap of the committed edges and `tailEdges`. It does not commit `tailEdges`. */
  getChunks(tailEdges: readonly Edge[]): HeatmapChunk[];
}

interface CellVisit {
  cell: HeatmapCell;
  /** The track length from the hunt's start to this visit. */
  trackDistanceM: number;
}

/** The latest visit to each cell of one chunk, by cell id. */
type ChunkVisits = Map<string, CellVisit>;

interface GridState {
  regions: Region[];
  trackLengthM: number;
  visitsByChunkId: Map<string, ChunkVisits>;
}

export function createHeatmapGrid(): HeatmapGrid {
  const committed: GridState = { regions: [], trackLengthM: 0, visitsByChunkId: new Map() };
  const chunkCache = new WeakMap<ChunkVisits, HeatmapChunk>();

  /** If `state` lacks `chunkId`, it gets a copy of that chunk's visits in `committed`. */
  function getWritableVisits(state: GridState, chunkId: string): ChunkVisits {
    const visits =
      state.visitsByChunkId.get(chunkId) ?? new Map(committed.visitsByChunkId.get(chunkId));
    state.visitsByChunkId.set(chunkId, visits);
    chunkCache.delete(visits);
    return visits;
  }

  function addVisit(state: GridState, edge: ProjectedEdge, column: number, row: number): void {
    const visits = getWritableVisits(state, getChunkId(edge.region, column, row));
    const cellId = `${column}_${row}`;
    const lastVisit = visits.get(cellId);
    const fraction = getNearestFraction(edge, column * CELL_SIZE_M, row * CELL_SIZE_M);
    const trackDistanceM = state.trackLengthM + fraction * getLengthM(edge);
    const cell = lastVisit
      ? revisitCell(lastVisit, trackDistanceM)
      : buildCell(edge.region, column, row);
    visits.set(cellId, { cell, trackDistanceM });
  }

  function addEdge(state: GridState, edge: ProjectedEdge): void {
    visitSweptSpans(edge, CELL_SIZE_M, (row, firstColumn, lastColumn) => {
      for (let column = firstColumn; column <= lastColumn; column += 1) {
        addVisit(state, edge, column, row);
      }
    });
    state.trackLengthM += getLengthM(edge);
  }

  function getChunk(id: string, visits: ChunkVisits): HeatmapChunk {
    const chunk = chunkCache.get(visits) ?? {
      id,
      cells: Array.from(visits.values(), ({ cell }) => cell),
    };
    chunkCache.set(visits, chunk);
    return chunk;
  }

  return {
    commitEdges(edges) {
      for (const edge of edges.map(createEdgeProjector(committed.regions)))
        addEdge(committed, edge);
    },

    getChunks(tailEdges) {
      const tail: GridState = {
        regions: [...committed.regions],
        trackLengthM: committed.trackLengthM,
        visitsByChunkId: new Map(),
      };
      for (const edge of tailEdges.map(createEdgeProjector(tail.regions))) addEdge(tail, edge);
      const visitsByChunkId = new Map([...committed.visitsByChunkId, ...tail.visitsByChunkId]);
      return Array.from(visitsByChunkId, ([id, visits]) => getChunk(id, visits));
    },
  };
}

function getLengthM({ from, to }: ProjectedEdge): number {
  return Math.hypot(to.eastM - from.eastM, to.northM - from.northM);
}

function getChunkId(region: Region, column: number, row: number): string {
  const chunkColumn = Math.floor(column / CHUNK_SIDE_CELL_COUNT);
  const chunkRow = Math.floor(row / CHUNK_SIDE_CELL_COUNT);
  return `${region.index}_${chunkColumn}_${chunkRow}`;
}

function buildCell(region: Region, column: number, row: number): HeatmapCell {
  const westM = (column - 0.5) * CELL_SIZE_M;
  const southM = (row - 0.5) * CELL_SIZE_M;
  const corners = [
    { eastM: westM, northM: southM },
    { eastM: westM + CELL_SIZE_M, northM: southM },
    { eastM: westM + CELL_SIZE_M, northM: southM + CELL_SIZE_M },
    { eastM: westM, northM: southM + CELL_SIZE_M },
  ].map(region.projection.toPosition);
  return { regionIndex: region.index, column, row, passCount: 1, corners };
}

function revisitCell(lastVisit: CellVisit, trackDistanceM: number): HeatmapCell {
  const { cell } = lastVisit;
  const isNewPass = trackDistanceM - lastVisit.trackDistanceM > MIN_PASS_SEPARATION_M;
  return isNewPass ? { ...cell, passCount: cell.passCount + 1 } : cell;
}
