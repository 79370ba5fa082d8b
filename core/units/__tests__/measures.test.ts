import { expect, test } from 'vitest';

import { convertFromUnit, getDisplayMeasure } from '../measures';

test.each([
  ['distance', 52.4, 'metric', 52, 'meter'],
  ['distance', 1940, 'metric', 1.9, 'kilometer'],
  ['distance', 50, 'imperial', 164, 'foot'],
  ['distance', 3800, 'imperial', 2.4, 'mile'],
  ['area', 6120, 'metric', 6120, 'squareMeter'],
  ['area', 62_000, 'metric', 6.2, 'hectare'],
  ['area', 6120, 'imperial', 1.51, 'acre'],
  ['weight', 0.00142, 'metric', 1.42, 'gram'],
  ['weight', 8.4, 'imperial', 18.5, 'pound'],
])('shows %s %d in %s as %d %s', (quantity, storedValue, unitSystem, value, unit) => {
  expect(getDisplayMeasure(quantity, storedValue, unitSystem)).toEqual({ value, unit });
});

test('moves to the larger unit when rounding reaches it', () => {
  expect(getDisplayMeasure('distance', 999.7, 'metric')).toEqual({ value: 1, unit: 'kilometer' });
});

test('reads whole inches back as typed after storage in whole centimeters', () => {
  const typedInches = Array.from({ length: 197 }, (_, index) => index);

  const shownInches = typedInches.map(
    (inches) =>
      getDisplayMeasure('depth', Math.round(convertFromUnit(inches, 'inch')), 'imperial').value,
  );

  expect(shownInches).toEqual(typedInches);
});

test.each([7.5, 6.5, 8.5, 0.5, 7.25])('shows a depth of %d in as typed', (inches) => {
  expect(getDisplayMeasure('depth', convertFromUnit(inches, 'inch'), 'imperial').value).toBe(
    inches,
  );
});
