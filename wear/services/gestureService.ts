import {
  getGestureDeadlineMs,
  INITIAL_GESTURE_STATE,
  reduceGesture,
  type Gesture,
  type GestureEvent,
} from '@furrow/core';

import { selectIsGlovesEnabled } from '../store/selectors';
import type { WearState } from '../store/wearStore';
import type { ItemService, ItemSnapshot } from './itemService';
import type { NoticeService } from './noticeService';
import { combineStops, playVibration, type StopService, type WearContext } from './wearContext';

export interface GestureService {
  /**
   * `event.atMs` is on the monotonic clock. `onPress` is the action of the button under a
   * `touchStart`, which runs if that touch turns out to be a single tap.
   */
  dispatchEvent(event: GestureEvent, onPress?: () => void): void;
  startService(): StopService;
}

interface FirstTouch {
  snapshot: ItemSnapshot;
  onPress?: () => void;
}

export function createGestureService(
  context: WearContext,
  itemService: ItemService,
  noticeService: NoticeService,
): GestureService {
  const { store } = context;
  const { clock } = context.adapters;
  let gestureState = INITIAL_GESTURE_STATE;
  /** Of the open sequence. */
  let firstTouch: FirstTouch | null = null;
  let cancelTimeout: (() => void) | null = null;

  function handleGesture({ type }: Gesture, { snapshot, onPress }: FirstTouch): void {
    const { isRainLocked, dial } = store.getState();
    // The finger that turns a bezel often touches the display too.
    if (isRainLocked || dial) return;

    if (type === 'press') {
      onPress?.();
    } else if (type === 'flag' && snapshot.huntId === null) {
      playVibration(context, 'failure');
      noticeService.setNotice({ type: 'noHunt' });
    } else {
      void itemService.logItem(type, snapshot);
    }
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

  function dispatchEvent(event: GestureEvent, onPress?: () => void): void {
    const { state, gesture } = reduceGesture(
      { ...gestureState, isGlovesEnabled: selectIsGlovesEnabled(store.getState()) },
      event.type === 'touchStart' ? { ...event, isOnButton: onPress !== undefined } : event,
    );
    const isNewSequence = state.sequence?.startedAtMs !== gestureState.sequence?.startedAtMs;
    gestureState = state;

    if (gesture && firstTouch) handleGesture(gesture, firstTouch);
    if (state.sequence && isNewSequence) {
      firstTouch = { snapshot: itemService.captureSnapshot(), onPress };
    }
    scheduleTimeout(event.atMs);
  }

  function handleStateChange({ isDimmed, page }: WearState, previous: WearState): void {
    if (isDimmed !== previous.isDimmed) {
      dispatchEvent({ type: isDimmed ? 'dim' : 'wake', atMs: clock.getMonotonicMs() });
    } else if (page === 'face' && previous.page !== 'face' && !isDimmed) {
      dispatchEvent({ type: 'appear', atMs: clock.getMonotonicMs() });
    }
  }

  return {
    dispatchEvent,
    startService: () => combineStops([store.subscribe(handleStateChange), () => cancelTimeout?.()]),
  };
}
