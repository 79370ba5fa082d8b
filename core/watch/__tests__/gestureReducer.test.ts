import { expect, test } from 'vitest';

import { INITIAL_GESTURE_STATE, reduceGesture } from '../gestureReducer';
import { gestureCases } from './watchCases.json';

function collectGestures(events) {
  let state = INITIAL_GESTURE_STATE;
  return events.flatMap((event) => {
    const result = reduceGesture(state, event);
    state = result.state;
    return result.gesture ?? [];
  });
}

// The Apple Watch app's Swift tests run the same cases.
for (const { name, events, expectedGestures } of gestureCases) {
  test(name, () => {
    expect(collectGestures(events)).toEqual(expectedGestures);
  });
}
