import { expect, test } from 'vitest';

import { computeTrashTotals, countFindsByCategory, getDominantCategory } from '../findTotals';

function buildFinds(...categories) {
  return categories.map((category) => ({ category }));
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

test('counts unweighed trash as an item without weight', () => {
  const finds = [
    { category: 'trash', weightKg: 0.25 },
    { category: 'trash', weightKg: null },
    { category: 'coin', weightKg: 0.01 },
  ];

  expect(computeTrashTotals(finds)).toEqual({ itemCount: 2, weightKg: 0.25 });
});
