import type { Clock } from '@furrow/mobile/adapters/clock/clock';

/** The host's clock in the browser's time zone. No timeout runs after `exitSignal` aborts. */
export function createPreviewClock(hostClock: Clock, exitSignal: AbortSignal): Clock {
  return {
    getNowMs: () => hostClock.getNowMs(),
    getUtcOffsetMinutes: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
    startTimeout: (callback, delayMs) =>
      hostClock.startTimeout(() => {
        if (!exitSignal.aborted) callback();
      }, delayMs),
  };
}
