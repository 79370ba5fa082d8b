import type { WearClock } from './adapters';

export const systemClock: WearClock = {
  getNowMs: () => Date.now(),
  // On Android, both `performance.now` and `MotionEvent.eventTime` read CLOCK_MONOTONIC.
  getMonotonicMs: () => performance.now(),
  startTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
