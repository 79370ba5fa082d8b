import { computeBoundingBox } from '../../geo/boundingBox';
import type { BoundingBox } from '../../records/fields';
import { mapChunks, MS_PER_SECOND, type YieldToUi } from '../../time';
import type { HeatmapCell } from '../coverage/heatmapGrid';
import type { Departure } from './departures';
import { POOR_ACCURACY_M } from './locationFix';
import { createTrailStage } from './stages/trailStage';
import type { TimelineInterval } from './timeline';
import { createTrackAnalyzer, type TrackAnalyzer } from './trackAnalyzer';
import type { TrackFigures } from './trackFigures';
import { sortEntries, type TrackEntry } from './trackFile';
import { splitIntoSegments, type TrackPoint } from './trackPoint';

/** Raise it when the analysis changes, so that stored hunts get their figures computed again. */
export const FIGURES_VERSION = 3;

const CHUNK_ENTRY_COUNT = 400;

export interface TrackAnalysis {
  figures: TrackFigures;
  /** Every smoothed point in time order, including those of stops. */
  points: TrackPoint[];
  /** The trail to draw and replay, without the drift of stops. Each segment has at least two points. */
  segments: TrackPoint[][];
  bbox: BoundingBox | null;
  heatmapCells: HeatmapCell[];
  timeline: TimelineInterval[];
  departures: Departure[];
  /** The active and idle time with an accuracy worse than `POOR_ACCURACY_M`. */
  poorSignalSeconds: number;
}

/** Analyzes a whole track file. `entries` can be in any order and can repeat. */
export function analyzeTrack(entries: readonly TrackEntry[]): TrackAnalysis {
  const analyzer = createTrackAnalyzer();
  analyzer.addEntries(entries);
  return buildAnalysis(analyzer);
}

/** As `analyzeTrack`, without blocking the user interface. */
export async function analyzeTrackInChunks(
  entries: readonly TrackEntry[],
  yieldToUi: YieldToUi,
): Promise<TrackAnalysis> {
  const analyzer = createTrackAnalyzer();
  await addEntriesInChunks(analyzer, entries, yieldToUi);
  return buildAnalysis(analyzer);
}

/** Skips the remaining entries once `signal` is aborted. */
export async function addEntriesInChunks(
  analyzer: TrackAnalyzer,
  entries: readonly TrackEntry[],
  yieldToUi: YieldToUi,
  signal?: { aborted: boolean },
): Promise<void> {
  await mapChunks(sortEntries(entries), CHUNK_ENTRY_COUNT, yieldToUi, (chunk) => {
    if (!signal?.aborted) analyzer.addEntries(chunk);
  });
}

function buildAnalysis(analyzer: TrackAnalyzer): TrackAnalysis {
  const edges = analyzer.getEdges();
  const trailPoints = createTrailStage().commit(edges);
  const poorSignalMs = edges
    .filter(({ to, activity }) => to.accuracyM > POOR_ACCURACY_M && activity !== 'unrecorded')
    .reduce((totalMs, { durationMs }) => totalMs + durationMs, 0);

  return {
    figures: analyzer.getFigures(),
    points: [...edges.slice(0, 1).map(({ from }) => from), ...edges.map(({ to }) => to)],
    segments: splitIntoSegments(trailPoints),
    bbox: computeBoundingBox(trailPoints),
    heatmapCells: analyzer.getHeatmapChunks().flatMap(({ cells }) => cells),
    timeline: analyzer.getTimeline(),
    departures: analyzer.getDepartures(),
    poorSignalSeconds: Math.round(poorSignalMs / MS_PER_SECOND),
  };
}
