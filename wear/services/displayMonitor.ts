import { MS_PER_MINUTE, MS_PER_SECOND } from '@furrow/core';

import { combineStops, type StopService, type WearContext } from './wearContext';

/** Maintains `isDimmed` and `nowMs`. Long intervals compare `nowMs`, since timers stop when dimmed. */
export function startDisplayMonitor({ adapters, store }: WearContext): StopService {
  const { clock, display, locationProvider } = adapters;
  let cancelTick: (() => void) | null = null;

  function refreshState(): void {
    cancelTick?.();
    const isDimmed = display.isDimmed();
    const nowMs = clock.getNowMs();
    // Aligning each tick to the second keeps timer latency from skipping a displayed second.
    const delayMs = MS_PER_SECOND - (nowMs % MS_PER_SECOND);
    cancelTick = isDimmed ? null : clock.startTimeout(refreshState, delayMs);
    store.setState({ isDimmed, nowMs });
  }

  /** Without the always-on display there are no ambient updates, and only fixes wake the app. */
  function refreshStaleState(): void {
    if (clock.getNowMs() - store.getState().nowMs >= MS_PER_MINUTE) refreshState();
  }

  refreshState();
  return combineStops([
    display.onUpdate(refreshState),
    locationProvider.onFix(refreshStaleState),
    () => cancelTick?.(),
  ]);
}
