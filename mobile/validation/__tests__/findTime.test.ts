import { expect, test } from 'vitest';

import { parseTimeOfDay } from '../findTime';

test.each([
  [' 14:05 ', '14:05'],
  ['1405', '14:05'],
  ['905', '09:05'],
  ['14,05', '14:05'],
  ['9', '09:00'],
  ['2.05 PM', '14:05'],
  ['12:30am', '00:30'],
])('reads "%s" as %s', (text, expectedTime) => {
  expect(parseTimeOfDay(text)).toBe(Date.parse(`1970-01-01T${expectedTime}Z`));
});

test.each(['', 'noon', '24:00', '9:5', '9:60', '13 pm'])('refuses "%s"', (text) => {
  expect(parseTimeOfDay(text)).toBeNull();
});
