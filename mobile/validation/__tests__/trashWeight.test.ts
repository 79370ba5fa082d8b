import { expect, test } from 'vitest';

import { createTrashWeightSchema } from '../trashWeight';

test.each([
  ['metric', '1.2', 1.2],
  ['metric', ' 0,6 ', 0.6],
  ['metric', '600 G', 0.6],
  ['imperial', '2', 0.90718474],
  ['metric', ' ', null],
])('in %s units, reads "%s" as %s kg', (unitSystem, text, expectedKg) => {
  expect(createTrashWeightSchema(unitSystem, '.').parse({ weight: text }).weight).toBe(expectedKg);
});

test.each(['heavy', '0', '-1', '99999'])('refuses "%s"', (text) => {
  expect(createTrashWeightSchema('metric', '.').safeParse({ weight: text }).success).toBe(false);
});
