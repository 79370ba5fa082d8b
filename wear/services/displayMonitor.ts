import { combineStops, type StopService, type WearContext } from './wearContext';

const TICK_INTERVAL_MS = 1000;

/** Maintains `isDimmed` and `nowMs`. Long intervals compare `nowMs`, since timers stop when dimmed. */
export function startDisplayMonitor({ adapters, store }: WearContext): StopService {
  const { clock, display } = adapters;
  let cancelTick: (() => void) | null = null;

  function refreshState(): void {
    cancelTick?.();
    const isDimmed = display.isDimmed();
    const nowMs = clock.getNowMs();
    // Aligning each tick to the second keeps timer latency from skipping a displayed second.
    const delayMs = TICK_INTERVAL_MS - (nowMs % TICK_INTERVAL_MS);
    cancelTick = isDimmed ? null : clock.startTimeout(refreshState, delayMs);
    store.setState({ isDimmed, nowMs });
  }

  refreshState();
  return combineStops([display.onUpdate(refreshState), () => cancelTick?.()]);
}
