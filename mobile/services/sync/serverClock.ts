import { MAX_CLOCK_SKEW_MS } from '@furrow/core';

import type { ServiceAdapters } from '../../adapters/adapters';
import { openAccountState } from '../storage/storedState';

export interface ClockReading {
  /** The phone's time plus `offsetMs`. */
  nowMs: number;
  /** How far the server's clock is ahead of the phone's. */
  offsetMs: number;
  /** The server's time at the latest pull. */
  verifiedAtMs: number;
}

/** An estimate of the server's clock, which stamps edits. */
export interface ServerClock {
  readClock(): ClockReading;
  /** Call it on receiving `serverTimeMs`, in answer to a request sent at the phone's `sentAtMs`. */
  calibrateClock(serverTimeMs: number, sentAtMs: number): Promise<void>;
}

export async function openServerClock(
  adapters: ServiceAdapters,
  userId: string,
): Promise<ServerClock> {
  const { clock } = adapters;
  const { store, updateState } = await openAccountState({ adapters, userId }, 'clockOffset');

  return {
    readClock() {
      const { offsetMs, verifiedAtMs } = store.getState();
      return { nowMs: Math.round(clock.getNowMs() + offsetMs), offsetMs, verifiedAtMs };
    },

    async calibrateClock(serverTimeMs, sentAtMs) {
      // The server read its clock between the request and the response, which bounds the offset.
      const maxOffsetMs = serverTimeMs - sentAtMs;
      const minOffsetMs = serverTimeMs - clock.getNowMs();
      await updateState(({ offsetMs }) => {
        const isAccurate =
          offsetMs >= minOffsetMs - MAX_CLOCK_SKEW_MS &&
          offsetMs <= maxOffsetMs + MAX_CLOCK_SKEW_MS;
        return { offsetMs: isAccurate ? offsetMs : maxOffsetMs, verifiedAtMs: serverTimeMs };
      });
    },
  };
}
