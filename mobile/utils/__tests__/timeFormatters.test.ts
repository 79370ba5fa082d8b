import { afterEach, expect, test } from 'vitest';

import { setClockFormat, formatDuration, formatLocalTime } from '../timeFormatters';

afterEach(() => setClockFormat('hour24'));

test('shows AM and PM on a 12-hour clock', () => {
  setClockFormat('hour12');

  expect(formatLocalTime('2027-01-02T14:05:00.000Z', 0, 'dateTime')).toBe(
    'Sat 2 Jan 2027 · 2:05\u00a0PM',
  );
});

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
