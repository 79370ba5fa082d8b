import {
  getGestureDeadlineMs,
  INITIAL_GESTURE_STATE,
  reduceGesture,
  type GestureEvent,
  type GestureState,
} from '@furrow/core';
import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';

import { playHaptic } from '../../utils/haptics';
import { useServices } from '../useServices';

type PracticeOutcome = 'ready' | 'ignored' | 'flag' | 'find';

interface PracticeState {
  gestureState: GestureState;
  eventAtMs: number;
  /** A new object for each closed sequence, so that a repeated outcome vibrates again. */
  result: { outcome: PracticeOutcome };
}

const INITIAL_STATE: PracticeState = {
  gestureState: INITIAL_GESTURE_STATE,
  eventAtMs: 0,
  result: { outcome: 'ready' },
};

function reducePractice(
  previous: PracticeState,
  event: GestureEvent,
  isGlovesEnabled: boolean,
): PracticeState {
  const { state: gestureState, gesture } = reduceGesture(
    { ...previous.gestureState, isGlovesEnabled },
    event,
  );
  const state = { ...previous, gestureState, eventAtMs: event.atMs };
  if (gesture && gesture.type !== 'press') return { ...state, result: { outcome: gesture.type } };

  const isRejected = previous.gestureState.sequence !== null && gestureState.sequence === null;
  return isRejected ? { ...state, result: { outcome: 'ignored' } } : state;
}

interface PracticePad {
  outcome: PracticeOutcome;
  isSequenceOpen: boolean;
  dispatchEvent: (event: GestureEvent) => void;
}

/** Runs the watch's own gesture reducer, and saves nothing. */
export function usePracticePad(): PracticePad {
  const { isGlovesEnabled } = useStore(useServices().watchService.settingsService.store);
  const [state, dispatchEvent] = useReducer(
    (previous: PracticeState, event: GestureEvent) =>
      reducePractice(previous, event, isGlovesEnabled),
    INITIAL_STATE,
  );
  const { gestureState, eventAtMs, result } = state;
  const deadlineMs = getGestureDeadlineMs(gestureState);

  useEffect(() => {
    if (deadlineMs === null) return;
    const timeoutId = setTimeout(
      () => dispatchEvent({ type: 'timeout', atMs: deadlineMs }),
      deadlineMs - eventAtMs,
    );
    return () => clearTimeout(timeoutId);
  }, [deadlineMs, eventAtMs]);

  useEffect(() => {
    if (result.outcome === 'flag') playHaptic('impact');
    if (result.outcome === 'find') playHaptic('success');
  }, [result]);

  return { outcome: result.outcome, isSequenceOpen: gestureState.sequence !== null, dispatchEvent };
}
