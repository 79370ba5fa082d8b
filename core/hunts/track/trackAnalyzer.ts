import { createCoverageGrid } from '../coverage/coverageGrid';
import { createHeatmapGrid, type HeatmapChunk } from '../coverage/heatmapGrid';
import { createEdgeStage } from './stages/edgeStage';
import { createIdleStage } from './stages/idleStage';
import { createOrderingStage } from './stages/orderingStage';
import { createSegmentationStage } from './stages/segmentationStage';
import { createSmoothingStage } from './stages/smoothingStage';
import { chainStages, type Stage } from './stages/stage';
import { createTrailStage } from './stages/trailStage';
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
  getFigures(): TrackFigures;
  getTrailChunks(): readonly TrailChunk[];
  /** Returns the same reference until entries are added. */
  getHeatmapChunks(): readonly HeatmapChunk[];
  /** The only getter whose cost grows with the track. */
  getEdges(): TrackEdge[];
}

/** Turns the lines of a track file into the classified edges that every figure is a sum over. */
function createTrackPipeline(): Stage<TrackEntry, TrackEdge> {
  const toPoints = chainStages(createOrderingStage(), createSegmentationStage());
  const toSmoothedPoints = chainStages(toPoints, createSmoothingStage());
  const toEdges = chainStages(toSmoothedPoints, createEdgeStage());
  return chainStages(toEdges, createIdleStage());
}

/**
 * Edges that can no longer change are committed once. Only the tail, the last few minutes, is
 * recomputed when entries are added.
 */
export function createTrackAnalyzer(): TrackAnalyzer {
  const pipeline = createTrackPipeline();
  const trailStage = createTrailStage();
  const trailChunker = createTrailChunker();
  const coverageGrid = createCoverageGrid();
  const heatmapGrid = createHeatmapGrid();
  const committedEdges: TrackEdge[] = [];
  let committedFigures = EMPTY_TRACK_FIGURES;
  let tailEdges: TrackEdge[] = [];
  let cachedHeatmapChunks: HeatmapChunk[] | null = null;

  function commitEdges(edges: readonly TrackEdge[]): void {
    for (const edge of edges) committedEdges.push(edge);
    committedFigures = addEdgesToFigures(committedFigures, edges);
    trailChunker.commitPoints(trailStage.commit(edges));
    const walkedEdges = edges.filter(isWalkedEdge);
    coverageGrid.commitEdges(walkedEdges);
    heatmapGrid.commitEdges(walkedEdges);
  }

  return {
    addEntries(entries) {
      const sortedEntries = [...entries].sort(
        (first, second) => first.recordedAtMs - second.recordedAtMs,
      );
      commitEdges(pipeline.commit(sortedEntries));
      tailEdges = pipeline.preview([]);
      cachedHeatmapChunks = null;
    },

    getFigures: () =>
      roundFigures({
        ...addEdgesToFigures(committedFigures, tailEdges),
        areaM2: coverageGrid.getAreaM2(tailEdges.filter(isWalkedEdge)),
      }),

    getTrailChunks: () => trailChunker.getChunks(trailStage.preview(tailEdges)),

    getHeatmapChunks: () =>
      (cachedHeatmapChunks ??= heatmapGrid.getChunks(tailEdges.filter(isWalkedEdge))),

    getEdges: () => [...committedEdges, ...tailEdges],
  };
}
