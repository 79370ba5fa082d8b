import { expect, test } from 'vitest';

import { listCountedHunts } from '../countedHunts';
import { computeDetectorRates } from '../findRates';
import { computeMonthlyTotals } from '../monthlyTotals';
import { computeProgressTotals } from '../progressTotals';

const NOW = { epochMs: Date.parse('2027-01-31T12:00:00Z'), utcOffsetMinutes: 0 };
const HUNT = {
  status: 'finished',
  startedAt: '2027-01-02T09:00:00Z',
  endedAt: '2027-01-02T17:00:00Z',
  utcOffsetMinutes: 0,
  pausedSeconds: 6.5 * 3600,
};

test('leaves pauses out of the time', () => {
  expect(computeProgressTotals([HUNT], []).durationSeconds).toBe(5400);
});

test('counts finds by quantity, apart from trash', () => {
  const finds = [
    { category: 'relic', material: null, quantity: 1 },
    { category: 'coin', material: 'silver', quantity: 3 },
    { category: 'trash', material: 'lead', quantity: 9 },
  ];

  expect(computeProgressTotals([], finds)).toMatchObject({
    findCount: 4,
    categoryCounts: [
      { value: 'coin', findCount: 3 },
      { value: 'relic', findCount: 1 },
    ],
    materialCounts: [
      { value: 'silver', findCount: 3 },
      { value: null, findCount: 1 },
    ],
  });
});

test.each([
  ['nothing', {}, [], 0],
  ['a trail', { distanceM: 40 }, [], 1],
  ['a find or a flag', {}, [{ huntId: 'hunt' }], 1],
  ['a weighed bag', { trashKg: 0.4 }, [], 1],
])('decides whether a hunt with %s counts', (_name, overrides, items, expectedCount) => {
  const hunt = { ...HUNT, id: 'hunt', distanceM: 2, ...overrides };

  expect(listCountedHunts([hunt], items)).toHaveLength(expectedCount);
});

test('groups detector descriptions that differ in case or spaces', () => {
  const hunts = ['Deep 2', 'deep2', null].map((detectorDescription, id) => ({
    ...HUNT,
    id,
    detectorDescription,
  }));

  expect(computeDetectorRates(hunts, new Map([[0, 6]]))).toEqual([
    { name: 'Deep 2', durationSeconds: 10_800, findsPerHour: 2 },
  ]);
});

test('excludes an unfinished hunt', () => {
  const totals = computeProgressTotals([{ ...HUNT, status: 'paused' }], []);

  expect(totals).toMatchObject({ huntCount: 0, durationSeconds: 0 });
});

test('counts unweighed trash as items only', () => {
  const finds = [
    { category: 'trash', quantity: 1, weightKg: 0.25 },
    { category: 'trash', quantity: 1, weightKg: null },
    { category: 'relic', quantity: 1, weightKg: 2 },
  ];

  expect(computeProgressTotals([], finds)).toMatchObject({
    trash: { itemCount: 2, weightKg: 0.25, unweighedCount: 1 },
  });
});

test('lists the twelve months up to now', () => {
  const months = computeMonthlyTotals([], NOW).map(({ month }) => month);

  expect([months.length, months[0], months[11]]).toEqual([12, '2026-02', '2027-01']);
});

test('assigns a hunt to the month at its own location', () => {
  const sydneyHunt = {
    ...HUNT,
    startedAt: '2026-12-31T21:00:00Z',
    endedAt: '2027-01-01T05:00:00Z',
    utcOffsetMinutes: 660,
  };

  expect(computeMonthlyTotals([sydneyHunt], NOW).at(-1)).toEqual({
    month: '2027-01',
    huntCount: 1,
    durationSeconds: 5400,
  });
});
