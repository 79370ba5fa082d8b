import {
  getGestureDeadlineMs,
  INITIAL_GESTURE_STATE,
  reduceGesture,
  type GestureEvent,
} from '@furrow/core';

import { selectCanLog } from '../store/selectors';
import type { ItemService, ItemSnapshot } from './itemService';
import { playVibration } from './playVibration';
import { combineStops, type StopService, type WearContext } from './wearContext';

export interface GestureService {
  /** `event.atMs` is on the monotonic clock. */
  dispatchEvent(event: GestureEvent): void;
  /** Call when the face replaces a button, so that pressing the button twice logs no flag. */
  restartWakeGuard(): void;
  lockInput(): void;
  unlockInput(): void;
  startService(): StopService;
}

export function createGestureService(
  context: WearContext,
  itemService: ItemService,
): GestureService {
  const { store } = context;
  const { clock } = context.adapters;
  let gestureState = INITIAL_GESTURE_STATE;
  /** Taken at the open sequence's first touch. Null if logging was not allowed then. */
  let snapshot: ItemSnapshot | null = null;
  let cancelTimeout: (() => void) | null = null;

  function captureSnapshotIfAllowed(): ItemSnapshot | null {
    const state = store.getState();
    return selectCanLog(state) && !state.isInputLocked ? itemService.captureSnapshot() : null;
  }

  /** The delay counts from `eventAtMs`: when an event is delivered late, so is the next tap. */
  function scheduleTimeout(eventAtMs: number): void {
    cancelTimeout?.();
    const deadlineMs = getGestureDeadlineMs(gestureState);
    if (deadlineMs === null) return;
    cancelTimeout = clock.startTimeout(
      () => dispatchEvent({ type: 'timeout', atMs: deadlineMs }),
      deadlineMs - eventAtMs,
    );
  }

  function dispatchEvent(event: GestureEvent): void {
    const { state, gesture } = reduceGesture(gestureState, event);
    const isNewSequence = state.sequence?.startedAtMs !== gestureState.sequence?.startedAtMs;
    gestureState = state;

    if (gesture && snapshot) void itemService.logItem(gesture.type, snapshot);
    if (state.sequence && isNewSequence) snapshot = captureSnapshotIfAllowed();
    scheduleTimeout(event.atMs);
  }

  function dispatchDisplayState(): void {
    const type = store.getState().isDimmed ? 'dim' : 'wake';
    dispatchEvent({ type, atMs: clock.getMonotonicMs() });
  }

  return {
    dispatchEvent,
    restartWakeGuard: dispatchDisplayState,
    lockInput: () => store.setState({ isInputLocked: true }),

    unlockInput() {
      store.setState({ isInputLocked: false });
      playVibration(context, 'unlock');
    },

    startService: () =>
      combineStops([
        store.subscribe(({ isDimmed }, previous) => {
          if (isDimmed !== previous.isDimmed) dispatchDisplayState();
        }),
        () => cancelTimeout?.(),
      ]),
  };
}
