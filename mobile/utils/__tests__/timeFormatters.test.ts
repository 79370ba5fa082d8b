import { expect, test } from 'vitest';

import { formatDuration, formatLocalTime } from '../timeFormatters';

test('shows a time from New York with its original date', () => {
  expect(formatLocalTime('2027-01-03T04:30:00.000Z', -300, 'dateTime')).toBe(
    'Sat 2 Jan 2027 · 23:30',
  );
});

test.each([
  [50, '50 s'],
  [2220, '37 min'],
  [7500, '2h 05m'],
])('formats a duration of %d s as %s', (totalSeconds, expectedText) => {
  expect(formatDuration(totalSeconds)).toBe(expectedText);
});
