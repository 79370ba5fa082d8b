import { MS_PER_MINUTE } from '../time';

/** An item joins a hunt up to this long before its start or after its end. */
export const HUNT_SPAN_TOLERANCE_MS = 5 * MS_PER_MINUTE;

interface Span {
  startMs: number;
  endMs: number;
}

/** The nearest of `spans` within `HUNT_SPAN_TOLERANCE_MS` of `atMs`. A tie goes to the later start. */
export function findSpanAt<T extends Span>(spans: readonly T[], atMs: number): T | undefined {
  const getDistanceMs = ({ startMs, endMs }: Span): number =>
    Math.max(0, startMs - atMs, atMs - endMs);
  return spans
    .filter((span) => getDistanceMs(span) <= HUNT_SPAN_TOLERANCE_MS)
    .sort(
      (first, second) =>
        getDistanceMs(first) - getDistanceMs(second) || second.startMs - first.startMs,
    )[0];
}
