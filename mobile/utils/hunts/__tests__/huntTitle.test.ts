import { expect, test } from 'vitest';

import { buildFinishedHunt } from '../../../test-utils/buildFinishedHunt';
import { formatHuntTimes, getHuntTitle } from '../huntTitle';

test.each([
  [0, 'Morning hunt'],
  [180, 'Afternoon hunt'],
  [540, 'Evening hunt'],
])('names an unnamed hunt at 09:00 UTC and offset %i "%s"', (utcOffsetMinutes, expectedTitle) => {
  expect(getHuntTitle(buildFinishedHunt({ siteName: null, utcOffsetMinutes }))).toBe(expectedTitle);
});

test('formats the times as they were in the field', () => {
  const hunt = buildFinishedHunt({ utcOffsetMinutes: 330 });

  expect(formatHuntTimes(hunt)).toBe('Sat 2 Jan 2027 · 14:30 – 15:30');
});

test('names the last day of a hunt that ended on another day', () => {
  const hunt = buildFinishedHunt({ endedAt: '2027-01-03T10:00:00.000Z' });

  expect(formatHuntTimes(hunt)).toBe('Sat 2 Jan 2027 · 09:00 – Sun 3 Jan 2027 · 10:00');
});
