import { expect, test } from 'vitest';

import { getDialSelection, INITIAL_DIAL_STATE, reduceDial } from '../dialReducer';
import dialCases from './cases/dial.json';

test.each(dialCases)('$name', ({ events, expectedSelection, expectedLoggedTypes }) => {
  let state = INITIAL_DIAL_STATE;

  const loggedTypes = events.flatMap((event) => {
    const result = reduceDial(state, event);
    state = result.state;
    return result.loggedType ?? [];
  });

  expect(getDialSelection(state)).toBe(expectedSelection);
  expect(loggedTypes).toEqual(expectedLoggedTypes);
});
