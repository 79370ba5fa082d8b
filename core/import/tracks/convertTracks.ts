import { computeBoundingBox, getDistanceM } from '../../geo';
import { isWalkingSpeed } from '../../hunts/track/stages/walkingLimits';
import type { BoundingBox, Position } from '../../records';
import type { GeoDocument, GeoTrack } from '../geo/geoDocument';
import { IMPORT_LIMITS } from '../importError';
import { createKeyDeriver } from '../importKey';
import type { ReportProgress } from '../progress';
import type { SourceItems, TimedPoint } from '../sourceItems';
import { completeTimes, MAX_HUNT_GAP_MS, POINT_CHUNK_LENGTH } from './completeTimes';

type ConvertedTracks = Omit<SourceItems, 'finds' | 'sites'>;

interface TrackExtent {
  lengthM: number;
  walkedLengthM: number;
  startMs: number;
  endMs: number;
  bbox: BoundingBox | null;
}

function joinContinuations(tracks: readonly GeoTrack[]): GeoTrack[] {
  const joinedTracks: GeoTrack[] = [];
  for (const track of tracks) {
    const previous = track.continuesPrevious && joinedTracks.at(-1);
    if (previous) for (const point of track.points) previous.points.push(point);
    else joinedTracks.push({ ...track, points: [...track.points] });
  }
  return joinedTracks;
}

/** A handheld's log holds every outing since it was last cleared. */
function splitAtGaps(points: readonly TimedPoint[]): TimedPoint[][] {
  const outings: TimedPoint[][] = [];
  let previousMs = Infinity;
  for (const point of points) {
    if (Math.abs(point.timeMs - previousMs) > MAX_HUNT_GAP_MS) outings.push([]);
    outings.at(-1)?.push(point);
    previousMs = point.timeMs;
  }
  return outings;
}

async function measureTrack(
  points: readonly TimedPoint[],
  reportProgress: ReportProgress,
): Promise<TrackExtent> {
  const extent = { lengthM: 0, walkedLengthM: 0, startMs: Infinity, endMs: -Infinity };
  const corners: Position[] = [];
  let previous: TimedPoint | undefined;
  for (let index = 0; index < points.length; index += POINT_CHUNK_LENGTH) {
    await reportProgress(index / points.length);
    const chunk = points.slice(index, index + POINT_CHUNK_LENGTH);
    const bbox = computeBoundingBox(chunk);
    if (bbox) corners.push({ lon: bbox[0], lat: bbox[1] }, { lon: bbox[2], lat: bbox[3] });
    for (const point of chunk) {
      extent.startMs = Math.min(extent.startMs, point.timeMs);
      extent.endMs = Math.max(extent.endMs, point.timeMs);
      if (previous && !point.isSegmentStart) {
        const lengthM = getDistanceM(previous, point);
        extent.lengthM += lengthM;
        if (isWalkingSpeed(lengthM, point.timeMs - previous.timeMs))
          extent.walkedLengthM += lengthM;
      }
      previous = point;
    }
  }
  return { ...extent, bbox: computeBoundingBox(corners) };
}

export async function convertTracks(
  document: GeoDocument,
  nowMs: number,
  reportProgress: ReportProgress,
): Promise<ConvertedTracks> {
  const { hunts, skippedItems, warnings }: ConvertedTracks = {
    hunts: [],
    skippedItems: [],
    warnings: [],
  };
  const deriveKey = createKeyDeriver();
  const tracks = joinContinuations(document.tracks);

  for (const [index, track] of tracks.entries()) {
    const { name, notes } = track;
    const reportTrack: ReportProgress = () => reportProgress(index / tracks.length);
    const { points: allPoints, isDated } = await completeTimes(track.points, nowMs, reportTrack);
    for (const points of isDated ? splitAtGaps(allPoints) : [allPoints]) {
      const { lengthM, walkedLengthM, bbox, ...span } = await measureTrack(points, reportTrack);
      if (!bbox || points.length < 2) skippedItems.push({ name, reason: 'tooFewPoints' });
      else if (walkedLengthM > IMPORT_LIMITS.huntLengthM) {
        skippedItems.push({ name, reason: 'trackTooLong' });
      } else {
        if (walkedLengthM < lengthM / 2) warnings.push({ name, reason: 'fasterThanWalking' });
        const importKey = deriveKey('track', span.startMs, ...bbox.map((edge) => edge.toFixed(5)));
        hunts.push({ ...span, importKey, name, notes, points, isDated, bbox });
      }
    }
  }
  return { hunts, skippedItems, warnings };
}
