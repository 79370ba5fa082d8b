import type { LocationFix } from '@furrow/core';
import { Mutex } from 'async-mutex';

import { getCurrentFix, WALKING_SPEED_MPS } from './gpsReceiver';
import type { PreviewHost } from './previewHost';
import { getDueReplayFixes, getReplayStatus } from './replay';

const TICK_INTERVAL_MS = 100;
const FIX_INTERVAL_MS = 1000;
/** Below the app's GPS timeouts, so the interval between two batches is not a lost signal. */
const MAX_BATCH_DURATION_MS = 10_000;
/** A sleeping computer or a throttled tab must not queue hours of simulation. */
const MAX_TICK_DURATION_MS = 2000;

export interface Simulation {
  /** Advances the clock by `durationMs` at once, and resolves when the app has handled every fix. */
  advanceTime(durationMs: number): Promise<void>;
  /** Advances the clock at `clockSpeed` for as long as the page is open. */
  runClock(): Promise<never>;
}

export function createSimulation({
  store,
  clock,
  appProcess,
}: Pick<PreviewHost, 'store' | 'clock' | 'appProcess'>): Simulation {
  const mutex = new Mutex();

  /** A replay starts when a hunt is recording, and is cleared when that hunt stops after its end. */
  function updateReplay(): void {
    const state = store.getState();
    const { app } = appProcess.store.getState();
    if (!state.replay || !app) return;
    const status = getReplayStatus(state);
    const isRecording = app.locationProvider.isBackgroundTaskRegistered;
    if (status === 'waiting' && isRecording) {
      const startMs = state.replayFixes.reduce(
        (minMs, fix) => Math.min(minMs, fix.recordedAtMs),
        Infinity,
      );
      store.setState({ replay: { ...state.replay, timeOffsetMs: state.nowMs - startMs } });
    } else if (status === 'finished' && !isRecording) {
      store.setState({ replay: null, replayFixes: [] });
    }
  }

  /** Advances `store` to `endMs`, and returns the fixes of that interval. */
  function simulateUntil(endMs: number): LocationFix[] {
    const state = store.getState();
    if (state.replay && getReplayStatus(state) !== 'waiting') {
      const fixes = getDueReplayFixes(state, endMs);
      const nextFixIndex = state.replay.nextFixIndex + fixes.length;
      store.setState({ nowMs: endMs, replay: { ...state.replay, nextFixIndex } });
      return state.gpsSignal === 'off' ? [] : fixes;
    }

    const fixes: LocationFix[] = [];
    const firstFixMs = (Math.floor(state.nowMs / FIX_INTERVAL_MS) + 1) * FIX_INTERVAL_MS;
    let { walkedDistanceM } = state;
    for (let nowMs = firstFixMs; nowMs <= endMs; nowMs += FIX_INTERVAL_MS) {
      if (state.activity === 'walking') walkedDistanceM += WALKING_SPEED_MPS;
      const fix = getCurrentFix({ ...state, nowMs, walkedDistanceM });
      if (fix) fixes.push(fix);
    }
    store.setState({ nowMs: endMs, walkedDistanceM });
    return fixes;
  }

  function advanceTime(durationMs: number): Promise<void> {
    return mutex.runExclusive(async () => {
      if (durationMs < 0) throw new RangeError(`durationMs is ${durationMs}, expected at least 0`);
      const endMs = clock.getNowMs() + Math.round(durationMs);
      do {
        updateReplay();
        const batchEndMs = Math.min(clock.getNowMs() + MAX_BATCH_DURATION_MS, endMs);
        const fixes = simulateUntil(batchEndMs);
        clock.advanceBy(batchEndMs - clock.getNowMs());
        if (fixes.length > 0) {
          await appProcess.runInApp((app) => app.locationProvider.deliverFixes(fixes));
        }
      } while (clock.getNowMs() < endMs && getReplayStatus(store.getState()) !== 'finished');
    });
  }

  return {
    advanceTime,

    async runClock() {
      let previousTickMs = Date.now();
      for (;;) {
        await new Promise((resolve) => setTimeout(resolve, TICK_INTERVAL_MS));
        const elapsedMs = Math.min(Math.max(Date.now() - previousTickMs, 0), MAX_TICK_DURATION_MS);
        previousTickMs = Date.now();
        // The clock waits at the end of a replay, so that the hunt lasts as long as the file.
        const state = store.getState();
        const clockSpeed = getReplayStatus(state) === 'finished' ? 0 : state.clockSpeed;
        await advanceTime(elapsedMs * clockSpeed).catch(reportError);
      }
    },
  };
}
