import { expect, test } from 'vitest';

import { getYearlySavingPercent } from '../yearlySaving';

test.each([
  [60.1, 49],
  [120, null],
  [130, null],
])('at 10 a month, a yearly price of %d saves %s percent', (price, expectedPercent) => {
  const plans = [
    { period: 'month', price: 10 },
    { period: 'year', price },
  ];

  expect(getYearlySavingPercent(plans)).toBe(expectedPercent);
});
