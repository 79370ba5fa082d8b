import { createCoverageGrid } from '../coverage/coverageGrid';
import { createHeatmapGrid, type HeatmapChunk } from '../coverage/heatmapGrid';
import {
  findDepartures,
  INITIAL_TRAVEL_STATE,
  updateTravelState,
  type Departure,
} from './departures';
import { createEdgeStage } from './stages/edgeStage';
import { createOrderingStage, MAX_ENTRY_DELAY_MS } from './stages/orderingStage';
import { createPauseStage } from './stages/pauseStage';
import { createSegmentationStage } from './stages/segmentationStage';
import { createSmoothingStage } from './stages/smoothingStage';
import { createSourceStage } from './stages/sourceStage';
import { chainStages, type Stage } from './stages/stage';
import { createStepStage } from './stages/stepStage';
import { createStopStage } from './stages/stopStage';
import { createTrailStage } from './stages/trailStage';
import { extendTimeline, type TimelineInterval } from './timeline';
import {
  addEdgesToFigures,
  EMPTY_TRACK_FIGURES,
  roundFigures,
  type TrackFigures,
} from './trackFigures';
import type { TrackEntry } from './trackFile';
import { isWalkedEdge, type TrackEdge } from './trackPoint';
import { createTrailChunker, type TrailChunk } from './trailChunks';

/** Each getter describes the track as if it ended with the entries added so far. */
export interface TrackAnalyzer {
  addEntries(entries: readonly TrackEntry[]): void;
  /** True when `entry` is too old for `addEntries` to put it in order. */
  isTooLate(entry: TrackEntry): boolean;
  getFigures(): TrackFigures;
  getTimeline(): TimelineInterval[];
  getDepartures(): Departure[];
  getTrailChunks(): readonly TrailChunk[];
  /** Returns the same reference until entries are added. */
  getHeatmapChunks(): readonly HeatmapChunk[];
  /** The only getter whose cost grows with the number of entries. */
  getEdges(): TrackEdge[];
}

/** The part of the track that later entries can still change. */
interface Tail {
  entries: TrackEntry[];
  edges: TrackEdge[];
}

/** Selects the lines of a track file that count, in time order. */
function createEntryPipeline(): Stage<TrackEntry, TrackEntry> {
  return chainStages(chainStages(createOrderingStage(), createPauseStage()), createSourceStage());
}

/** Turns the selected entries into the classified edges that every figure is a sum over. */
function createEdgePipeline(): Stage<TrackEntry, TrackEdge> {
  const toSmoothedPoints = chainStages(createSegmentationStage(), createSmoothingStage());
  const toSteps = chainStages(createEdgeStage(), createStepStage());
  return chainStages(chainStages(toSmoothedPoints, toSteps), createStopStage());
}

/**
 * Edges that can no longer change are committed once. Only the tail, the last few minutes, is
 * recomputed when entries are added.
 */
export function createTrackAnalyzer(): TrackAnalyzer {
  const entryPipeline = createEntryPipeline();
  const edgePipeline = createEdgePipeline();
  const trailStage = createTrailStage();
  const trailChunker = createTrailChunker();
  const coverageGrid = createCoverageGrid();
  const heatmapGrid = createHeatmapGrid();
  const committedEdges: TrackEdge[] = [];
  let committedFigures = EMPTY_TRACK_FIGURES;
  let committedTimeline: TimelineInterval[] = [];
  let committedTravel = INITIAL_TRAVEL_STATE;
  let newestEntryMs = -Infinity;
  let cachedTail: Tail | null = null;
  let cachedHeatmapChunks: HeatmapChunk[] | null = null;

  function commitEdges(edges: readonly TrackEdge[]): void {
    for (const edge of edges) committedEdges.push(edge);
    committedFigures = addEdgesToFigures(committedFigures, edges);
    committedTimeline = extendTimeline(committedTimeline, edges);
    trailChunker.commitPoints(trailStage.commit(edges));
    const walkedEdges = edges.filter(isWalkedEdge);
    coverageGrid.commitEdges(walkedEdges);
    heatmapGrid.commitEdges(walkedEdges);
  }

  function getTail(): Tail {
    if (cachedTail) return cachedTail;
    const entries = entryPipeline.preview([]);
    cachedTail = { entries, edges: edgePipeline.preview(entries) };
    return cachedTail;
  }

  function getTimeline(): TimelineInterval[] {
    return extendTimeline(committedTimeline, getTail().edges);
  }

  return {
    addEntries(entries) {
      for (const entry of entries) newestEntryMs = Math.max(newestEntryMs, entry.recordedAtMs);
      const finalEntries = entryPipeline.commit(entries);
      committedTravel = finalEntries.reduce(updateTravelState, committedTravel);
      commitEdges(edgePipeline.commit(finalEntries));
      cachedTail = null;
      cachedHeatmapChunks = null;
    },

    isTooLate: ({ recordedAtMs }) => newestEntryMs - recordedAtMs >= MAX_ENTRY_DELAY_MS,

    getFigures: () =>
      roundFigures({
        ...addEdgesToFigures(committedFigures, getTail().edges),
        areaM2: coverageGrid.getAreaM2(getTail().edges.filter(isWalkedEdge)),
      }),

    getTimeline,

    getDepartures: () =>
      findDepartures(getTail().entries.reduce(updateTravelState, committedTravel), getTimeline()),

    getTrailChunks: () => trailChunker.getChunks(trailStage.preview(getTail().edges)),

    getHeatmapChunks: () =>
      (cachedHeatmapChunks ??= heatmapGrid.getChunks(getTail().edges.filter(isWalkedEdge))),

    getEdges: () => [...committedEdges, ...getTail().edges],
  };
}
