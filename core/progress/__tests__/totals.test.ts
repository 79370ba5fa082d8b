import { expect, test } from 'vitest';

import { computeMonthlyTotals } from '../monthlyTotals';
import { computeProgressTotals } from '../progressTotals';

const NOW = { epochMs: Date.parse('2027-01-31T12:00:00Z'), utcOffsetMinutes: 0 };
const HUNT = {
  status: 'finished',
  startedAt: '2027-01-02T09:00:00Z',
  endedAt: '2027-01-02T17:00:00Z',
  utcOffsetMinutes: 0,
  activeSeconds: 3600,
  idleSeconds: 1800,
};

test('counts active and idle time, not the time from start to finish', () => {
  expect(computeProgressTotals([HUNT], []).recordedSeconds).toBe(5400);
});

test('caps the idle time of a forgotten hunt at its active time', () => {
  const forgottenHunt = { ...HUNT, idleSeconds: 14 * 3600 };

  expect(computeProgressTotals([forgottenHunt], []).recordedSeconds).toBe(7200);
});

test('excludes an unfinished hunt', () => {
  const totals = computeProgressTotals([{ ...HUNT, status: 'paused' }], []);

  expect(totals).toMatchObject({ huntCount: 0, recordedSeconds: 0 });
});

test('counts unweighed trash as items only', () => {
  const finds = [
    { category: 'trash', quantity: 1, weightKg: 0.25 },
    { category: 'trash', quantity: 1, weightKg: null },
    { category: 'relic', quantity: 1, weightKg: 2 },
  ];

  expect(computeProgressTotals([], finds)).toMatchObject({
    trash: { itemCount: 2, weightKg: 0.25 },
    unweighedTrashCount: 1,
  });
});

test('lists the twelve months up to now', () => {
  const months = computeMonthlyTotals([], NOW).map(({ month }) => month);

  expect([months.length, months[0], months[11]]).toEqual([12, '2026-02', '2027-01']);
});

test('assigns a hunt to the month at its own location', () => {
  const sydneyHunt = { ...HUNT, startedAt: '2026-12-31T21:00:00Z', utcOffsetMinutes: 660 };

  expect(computeMonthlyTotals([sydneyHunt], NOW).at(-1)).toEqual({
    month: '2027-01',
    huntCount: 1,
    recordedSeconds: 5400,
  });
});
