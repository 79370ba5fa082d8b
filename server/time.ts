import type { Timer } from '@furrow/core';

/** The source of every stored time. SQL takes times as parameters and never calls `now()`. */
export interface Clock {
  getNowMs(): number;
}

export const systemClock: Clock = { getNowMs: () => Date.now() };

export const systemTimer: Timer = {
  startTimeout(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};
