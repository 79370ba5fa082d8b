import {
  getDialDeadlineMs,
  getDialSelection,
  INITIAL_DIAL_STATE,
  reduceDial,
  type DialEvent,
} from '@furrow/core';

import type { ItemService, ItemSnapshot } from './itemService';
import { combineStops, playVibration, type StopService, type WearContext } from './wearContext';

/** Logs by crown or bezel while the page is `face`, under Rain lock too. */
export function startDialService(context: WearContext, itemService: ItemService): StopService {
  const { store } = context;
  const { clock, device } = context.adapters;
  let dialState = INITIAL_DIAL_STATE;
  /** Taken when the dial opens. */
  let snapshot: ItemSnapshot | undefined;
  let cancelTimeout: (() => void) | null = null;

  function scheduleTimeout(eventAtMs: number): void {
    cancelTimeout?.();
    const atMs = getDialDeadlineMs(dialState);
    if (atMs === null) return;
    cancelTimeout = clock.startTimeout(
      () => dispatchEvent({ type: 'timeout', atMs }),
      atMs - eventAtMs,
    );
  }

  function dispatchEvent(event: DialEvent): void {
    const { state, loggedType } = reduceDial(dialState, event);
    const previousSelection = loggedType ? null : getDialSelection(dialState);
    const selection = getDialSelection(state);
    dialState = state;
    scheduleTimeout(event.atMs);

    if (loggedType) void itemService.logItem(loggedType, snapshot);
    if (selection && !previousSelection) snapshot = itemService.captureSnapshot();
    if (selection !== previousSelection) playVibration(context, selection ? 'tick' : 'undo');
    if (selection || store.getState().dial) {
      store.setState({ dial: selection && { selection, turnedAtMs: event.atMs } });
    }
  }

  return combineStops([
    device.onCrownTurn((detentCount) => {
      if (store.getState().page !== 'face') return;
      dispatchEvent({ type: 'turn', atMs: clock.getMonotonicMs(), detentCount });
    }),
    store.subscribe(({ isDimmed }, previous) => {
      if (isDimmed === previous.isDimmed) return;
      dispatchEvent({ type: isDimmed ? 'dim' : 'wake', atMs: clock.getMonotonicMs() });
    }),
    () => cancelTimeout?.(),
  ]);
}
