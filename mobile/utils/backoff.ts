export const MIN_RETRY_DELAY_MS = 5000;

/** Doubles with each failed attempt, from `minDelayMs` up to `maxDelayMs`. */
export function getRetryDelayMs(
  attemptCount: number,
  maxDelayMs: number,
  minDelayMs = MIN_RETRY_DELAY_MS,
): number {
  return Math.min(minDelayMs * 2 ** (attemptCount - 1), maxDelayMs);
}
