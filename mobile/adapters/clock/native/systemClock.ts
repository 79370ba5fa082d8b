import type { Clock } from '../clock';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getUtcOffsetMinutes: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
  startTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
