import { expect, test } from 'vitest';

import {
  computeTrashTotals,
  countFinds,
  countFindsByCategory,
  getDominantCategory,
} from '../findTotals';

function buildFinds(...categories) {
  return categories.map((category) => ({ category, quantity: 1 }));
}

test('counts only the categories that occur', () => {
  expect(countFindsByCategory(buildFinds('trash', 'coin', 'trash'))).toEqual([
    { category: 'coin', findCount: 1 },
    { category: 'trash', findCount: 2 },
  ]);
});

test('ignores trash when choosing the dominant category', () => {
  const finds = buildFinds('trash', 'trash', 'trash', 'coin', 'relic', 'relic');

  expect(getDominantCategory(finds)).toBe('relic');
});

test('has no dominant category when every find is trash', () => {
  expect(getDominantCategory(buildFinds('trash'))).toBeNull();
});

test('counts each object of a find, and no trash', () => {
  const finds = [{ category: 'coin', quantity: 6 }, ...buildFinds('relic', 'trash')];

  expect(countFinds(finds)).toBe(7);
});

test('counts unweighed trash as items without weight', () => {
  const finds = [
    { category: 'trash', quantity: 1, weightKg: 0.25 },
    { category: 'trash', quantity: 3, weightKg: null },
    { category: 'coin', quantity: 1, weightKg: 0.01 },
  ];

  expect(computeTrashTotals(finds)).toEqual({ itemCount: 4, weightKg: 0.25, unweighedCount: 3 });
});

test.each([
  [0.25, 0.6],
  [5, 5],
])('counts an item of %d kg and its bag of 0.6 kg as %d kg', (weightKg, expectedKg) => {
  const finds = [
    { category: 'trash', quantity: 1, huntId: 'hunt', weightKg },
    { category: 'trash', quantity: 1, huntId: 'hunt', weightKg: null },
  ];

  const totals = computeTrashTotals(finds, [{ id: 'hunt', trashKg: 0.6 }]);

  expect(totals).toEqual({ itemCount: 2, weightKg: expectedKg, unweighedCount: 0 });
});

test('counts the bag of a hunt without logged trash', () => {
  expect(computeTrashTotals([], [{ id: 'hunt', trashKg: 2 }]).weightKg).toBe(2);
});
