import { expect, test } from 'vitest';

import { matchComplianceRule } from '../matchRule';

function buildRule(overrides = {}) {
  return {
    category: 'coin' as const,
    minAgeYears: null,
    cutoffYear: null,
    message: 'Report it.',
    sourceName: 'Museum',
    sourceUrl: 'https://example.com',
    ...overrides,
  };
}

function matchCoin(estAge, rules) {
  return matchComplianceRule({ category: 'coin', estAge }, rules, 2027);
}

test.each([
  ['200 years', { minAgeYears: 200 }],
  ['1649', { cutoffYear: 1650 }],
  ['2027', {}],
  [null, { minAgeYears: 200 }],
  ['no idea', { cutoffYear: 1650 }],
])('matches the age %s to the threshold %o', (estAge, threshold) => {
  const rule = buildRule(threshold);

  expect(matchCoin(estAge, [rule])).toBe(rule);
});

test.each([
  ['199 years', { minAgeYears: 200 }],
  ['1650', { cutoffYear: 1650 }],
])('does not match the age %s to the threshold %o', (estAge, threshold) => {
  expect(matchCoin(estAge, [buildRule(threshold)])).toBeUndefined();
});

test('ignores the rules of other categories', () => {
  expect(matchCoin(null, [buildRule({ category: 'relic' })])).toBeUndefined();
});

test('returns the first of several matching rules', () => {
  const rules = [500, 100, 50].map((minAgeYears) => buildRule({ minAgeYears }));

  expect(matchCoin('120 years', rules)?.minAgeYears).toBe(100);
});
