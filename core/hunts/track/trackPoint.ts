import type { AccurateFix } from './locationFix';

export interface TrackPoint extends AccurateFix {
  /** What separates this point from the previous one. Null inside a segment. */
  breakBefore: 'gap' | 'pause' | null;
}

/** `unrecorded` is a pause, a drive or a loss of signal. */
export type TrackActivity = 'active' | 'idle' | 'unrecorded';

/** The interval between two consecutive points, which can belong to different segments. */
export interface TrackEdge {
  from: TrackPoint;
  to: TrackPoint;
  lengthM: number;
  durationMs: number;
  activity: TrackActivity;
  /** False inside a stop of any duration, where `lengthM` is GPS drift. */
  isMoving: boolean;
}

export function isSegmentStart(point: TrackPoint): boolean {
  return point.breakBefore !== null;
}

/** Only these edges count toward distance and coverage. */
export function isWalkedEdge({ to, isMoving }: TrackEdge): boolean {
  return isMoving && !isSegmentStart(to);
}

export function splitIntoSegments(points: readonly TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    if (segment && !isSegmentStart(point)) segment.push(point);
    else segments.push([point]);
  }
  return segments;
}
