import type { WearClock } from '@furrow/wear/adapters/adapters';

import type { FakeClock } from '../fakes/FakeClock';

/** Lets a test drive the phone and the watch from one clock. */
export function createFakeWearClock(clock: FakeClock): WearClock {
  return {
    getNowMs: () => clock.getNowMs(),
    getMonotonicMs: () => clock.getNowMs(),
    startTimeout: (callback, delayMs) => clock.startTimeout(callback, delayMs),
  };
}
