import { computeBoundingBox } from '../../geo/boundingBox';
import type { BoundingBox } from '../../records/fields';
import type { HeatmapCell } from '../coverage/heatmapGrid';
import { createTrailStage } from './stages/trailStage';
import { buildTimeline, type TimelineInterval } from './timeline';
import { createTrackAnalyzer } from './trackAnalyzer';
import type { TrackFigures } from './trackFigures';
import type { TrackEntry } from './trackFile';
import { splitIntoSegments, type TrackPoint } from './trackPoint';

export interface TrackAnalysis {
  figures: TrackFigures;
  /** Every smoothed point in time order, including those of idle periods. */
  points: TrackPoint[];
  /** The trail to draw and replay, without idle drift. Each segment has at least two points. */
  segments: TrackPoint[][];
  bbox: BoundingBox | null;
  heatmapCells: HeatmapCell[];
  timeline: TimelineInterval[];
}

/** Analyzes a whole track file. `entries` can be in any order and can repeat. */
export function analyzeTrack(entries: readonly TrackEntry[]): TrackAnalysis {
  const analyzer = createTrackAnalyzer();
  analyzer.addEntries(entries);
  const edges = analyzer.getEdges();
  const trailPoints = createTrailStage().commit(edges);

  return {
    figures: analyzer.getFigures(),
    points: edges.flatMap(({ from, to }, index) => (index === 0 ? [from, to] : [to])),
    segments: splitIntoSegments(trailPoints),
    bbox: computeBoundingBox(trailPoints),
    heatmapCells: analyzer.getHeatmapChunks().flatMap(({ cells }) => cells),
    timeline: buildTimeline(edges),
  };
}
