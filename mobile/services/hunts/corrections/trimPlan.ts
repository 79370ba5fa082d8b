import {
  getDistanceM,
  isFixEntry,
  isWalkingSpeed,
  mapChunks,
  sortEntries,
  type Departure,
  type AccurateFix,
  type Track,
  type TrackAnalysis,
  type TrackEntry,
  type TrackPoint,
  type YieldToUi,
} from '@furrow/core';

const BAR_COUNT = 44;
const MAX_WALKING_LEVEL = 0.6;
/** The map receives these points again at each step of a drag. */
const MAX_DRAWN_POINT_COUNT = 1500;
const CHUNK_POINT_COUNT = 1000;

/** What the trim screen shows of a finished hunt. */
export interface TrimPlan {
  track: Track;
  departures: Departure[];
  /** For equal parts of the track: 0 is stationary, 1 is travel, and walking lies between. */
  activityLevels: number[];
  /** The trail, thinned. */
  segments: TrackPoint[][];
  /** The user's route in time order, thinned. Unlike `segments`, it includes stops and drives. */
  fixes: AccurateFix[];
}

/** Keeps every `stride`th item and the last one. */
function thinItems<T>(items: readonly T[], stride: number): T[] {
  return items.filter((_, index) => index % stride === 0 || index === items.length - 1);
}

function getBarIndex({ startedAtMs, endedAtMs }: Track, atMs: number): number {
  const fraction = (atMs - startedAtMs) / Math.max(endedAtMs - startedAtMs, 1);
  return Math.max(0, Math.min(Math.floor(fraction * BAR_COUNT), BAR_COUNT - 1));
}

async function sumWalkedDistances(
  track: Track,
  segments: readonly TrackPoint[][],
  yieldToUi: YieldToUi,
): Promise<number[]> {
  const distancesM = new Array<number>(BAR_COUNT).fill(0);
  for (const segment of segments) {
    let previousPoint: TrackPoint | undefined;
    await mapChunks(segment, CHUNK_POINT_COUNT, yieldToUi, (points) => {
      for (const point of points) {
        const index = getBarIndex(track, point.recordedAtMs);
        distancesM[index] = (distancesM[index] ?? 0) + getDistanceM(previousPoint ?? point, point);
        previousPoint = point;
      }
    });
  }
  return distancesM;
}

/**
 * The analyzed points, which omit GPS jumps and a phone that was left behind, and the raw fixes of
 * the times that have no such points.
 */
function buildRoute(
  sortedEntries: readonly TrackEntry[],
  { points, timeline }: TrackAnalysis,
  stride: number,
): AccurateFix[] {
  const gaps = [
    { startMs: -Infinity, endMs: timeline[0]?.startMs ?? Infinity },
    ...timeline.filter(({ activity }) => activity === 'unrecorded'),
    { startMs: timeline.at(-1)?.endMs ?? Infinity, endMs: Infinity },
  ];
  const gapFixes = thinItems(sortedEntries.filter(isFixEntry), stride).filter(({ recordedAtMs }) =>
    gaps.some(({ startMs, endMs }) => recordedAtMs > startMs && recordedAtMs < endMs),
  );
  return [...thinItems(points, stride), ...gapFixes].sort(
    (first, second) => first.recordedAtMs - second.recordedAtMs,
  );
}

function findTravelBars(track: Track, fixes: readonly AccurateFix[]): Set<number> {
  const travelFixes = fixes.filter((fix, index) => {
    const previous = fixes[index - 1] ?? fix;
    return !isWalkingSpeed(getDistanceM(previous, fix), fix.recordedAtMs - previous.recordedAtMs);
  });
  return new Set(travelFixes.map(({ recordedAtMs }) => getBarIndex(track, recordedAtMs)));
}

export async function buildTrimPlan(
  track: Track,
  analysis: TrackAnalysis,
  yieldToUi: YieldToUi,
): Promise<TrimPlan> {
  const { departures, segments } = analysis;
  const distancesM = await sumWalkedDistances(track, segments, yieldToUi);
  await yieldToUi();
  const entries = sortEntries(track.entries);
  const stride = Math.ceil(entries.length / MAX_DRAWN_POINT_COUNT);
  const fixes = buildRoute(entries, analysis, stride);
  const travelBars = findTravelBars(track, fixes);
  const maxDistanceM = Math.max(...distancesM, 1);

  return {
    track: { ...track, entries },
    departures,
    activityLevels: distancesM.map((distanceM, index) => {
      // A bar with a walk and a fast step holds a GPS jump, or only the start of a drive.
      const isTravel = distanceM === 0 && travelBars.has(index);
      return isTravel ? 1 : (MAX_WALKING_LEVEL * distanceM) / maxDistanceM;
    }),
    segments: segments.map((segment) => thinItems(segment, stride)),
    fixes,
  };
}
