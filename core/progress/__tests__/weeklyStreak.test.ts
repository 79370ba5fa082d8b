import { expect, test } from 'vitest';

import { getCurrentStreakWeeks, listHuntWeeks } from '../weeklyStreak';

function buildHunt(startedAt, utcOffsetMinutes = 0) {
  return { status: 'finished', startedAt, utcOffsetMinutes };
}

function listStreaks(hunts) {
  return listHuntWeeks(hunts).map(({ streakWeeks }) => streakWeeks);
}

test('continues across the start of daylight saving time', () => {
  // 00:30 on two consecutive Mondays in London, 167 hours apart.
  const hunts = [buildHunt('2027-03-22T00:30:00Z', 0), buildHunt('2027-03-28T23:30:00Z', 60)];

  expect(listStreaks(hunts)).toEqual([1, 2]);
});

test('continues across the end of daylight saving time', () => {
  // Monday 00:10 and the next week's Sunday 23:50 in New York, more than 14 days apart.
  const hunts = [buildHunt('2026-10-19T04:10:00Z', -240), buildHunt('2026-11-02T04:50:00Z', -300)];

  expect(listStreaks(hunts)).toEqual([1, 2]);
});

test('continues from week 53 into a new year', () => {
  const dates = ['2026-12-20', '2026-12-27', '2027-01-03', '2027-01-04'];

  expect(listStreaks(dates.map((date) => buildHunt(`${date}T10:00:00Z`)))).toEqual([1, 2, 3, 4]);
});

test('counts a Saturday and the following Sunday as one week', () => {
  const hunts = [buildHunt('2027-01-03T10:00:00Z'), buildHunt('2027-01-02T10:00:00Z')];

  expect(listStreaks(hunts)).toEqual([1]);
});

test('restarts after a week without a hunt', () => {
  const hunts = [buildHunt('2027-01-03T10:00:00Z'), buildHunt('2027-01-11T10:00:00Z')];

  expect(listStreaks(hunts)).toEqual([1, 1]);
});

test.each([
  ['2027-01-17T23:00:00Z', 2],
  ['2027-01-18T01:00:00Z', 0],
])('at %s, a streak whose last hunt was on 9 January is %i weeks', (time, expectedWeeks) => {
  const hunts = [buildHunt('2027-01-02T10:00:00Z'), buildHunt('2027-01-09T10:00:00Z')];
  const now = { epochMs: Date.parse(time), utcOffsetMinutes: 0 };

  expect(getCurrentStreakWeeks(hunts, now)).toBe(expectedWeeks);
});
