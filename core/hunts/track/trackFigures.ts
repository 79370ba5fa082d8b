import { MS_PER_SECOND } from '../../time';
import { isSegmentStart, isWalkedEdge, type TrackEdge } from './trackPoint';

export interface TrackFigures {
  distanceM: number;
  activeSeconds: number;
  idleSeconds: number;
  areaM2: number;
  segmentCount: number;
}

export const EMPTY_TRACK_FIGURES: TrackFigures = {
  distanceM: 0,
  activeSeconds: 0,
  idleSeconds: 0,
  areaM2: 0,
  segmentCount: 0,
};

/** `figures` plus the distance, time and segments of `edges`. Area is not a sum over edges. */
export function addEdgesToFigures(
  figures: TrackFigures,
  edges: readonly TrackEdge[],
): TrackFigures {
  const totals = { ...figures };
  for (const edge of edges) {
    if (isWalkedEdge(edge)) totals.distanceM += edge.lengthM;
    if (edge.activity === 'active') totals.activeSeconds += edge.durationMs / MS_PER_SECOND;
    if (edge.activity === 'idle') totals.idleSeconds += edge.durationMs / MS_PER_SECOND;
    if (isSegmentStart(edge.from)) totals.segmentCount += 1;
  }
  return totals;
}

export function roundFigures(figures: TrackFigures): TrackFigures {
  return {
    distanceM: Math.round(figures.distanceM * 10) / 10,
    activeSeconds: Math.round(figures.activeSeconds),
    idleSeconds: Math.round(figures.idleSeconds),
    areaM2: Math.round(figures.areaM2 * 10) / 10,
    segmentCount: figures.segmentCount,
  };
}
