import type { Clock } from '@furrow/mobile/adapters/clock/clock';

/** The world's clock in the browser's time zone. No timeout runs after `exitSignal` aborts. */
export function createPreviewClock(worldClock: Clock, exitSignal: AbortSignal): Clock {
  return {
    getNowMs: () => worldClock.getNowMs(),
    getUtcOffsetMinutes: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
    startTimeout: (callback, delayMs) =>
      worldClock.startTimeout(() => {
        if (!exitSignal.aborted) callback();
      }, delayMs),
  };
}
