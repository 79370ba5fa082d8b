import { expect, test } from 'vitest';

import { joinNotes } from '../joinNotes';

test.each([
  ['Stubble', 'Wet by the gate', 'Stubble\n\nWet by the gate'],
  ['Stubble', 'Stubble', 'Stubble'],
  ['', 'Stubble', 'Stubble'],
])('joins %j and %j as %j', (firstNotes, secondNotes, expectedNotes) => {
  expect(joinNotes(firstNotes, secondNotes)).toBe(expectedNotes);
});
