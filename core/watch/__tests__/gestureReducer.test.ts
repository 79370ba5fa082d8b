import { expect, test } from 'vitest';

import { INITIAL_GESTURE_STATE, reduceGesture } from '../gestureReducer';
import { canPressControl } from '../inputTimings';
import controlGuardCases from './cases/controlGuard.json';
import gestureCases from './cases/gestures.json';

function collectGestures(events, isGlovesEnabled = false) {
  let state = { ...INITIAL_GESTURE_STATE, isGlovesEnabled };
  return events.flatMap((event) => {
    const result = reduceGesture(state, event);
    state = result.state;
    return result.gesture ?? [];
  });
}

test.each(gestureCases)('$name', ({ events, isGlovesEnabled, expectedGestures }) => {
  expect(collectGestures(events, isGlovesEnabled)).toEqual(expectedGestures);
});

test.each(controlGuardCases)('$name', ({ touch, expected }) => {
  expect(canPressControl(touch)).toBe(expected);
});
