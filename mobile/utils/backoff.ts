export const MIN_RETRY_DELAY_MS = 5000;

/** Doubles with each failed attempt, up to `maxDelayMs`. */
export function getRetryDelayMs(attemptCount: number, maxDelayMs: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (attemptCount - 1), maxDelayMs);
}
