import type { TrackEntry } from '../trackFile';
import type { TrackEdge } from '../trackPoint';
import { createEdgeStage } from './edgeStage';
import { createIdleStage } from './idleStage';
import { createOrderingStage } from './orderingStage';
import { createSegmentationStage } from './segmentationStage';
import { createSmoothingStage } from './smoothingStage';
import { chainStages, type Stage } from './stage';

/** Turns the lines of a track file into the classified edges that every figure is a sum over. */
export function createTrackPipeline(): Stage<TrackEntry, TrackEdge> {
  const toPoints = chainStages(createOrderingStage(), createSegmentationStage());
  const toSmoothedPoints = chainStages(toPoints, createSmoothingStage());
  const toEdges = chainStages(toSmoothedPoints, createEdgeStage());
  return chainStages(toEdges, createIdleStage());
}
