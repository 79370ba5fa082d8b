import { expect, test } from 'vitest';

import { parseDecimal } from '../parseDecimal';

test.each([
  [' 18 ', 18],
  ['1.5', 1.5],
  ['1,5', 1.5],
  [',5', 0.5],
  ['12.', 12],
  ['0,250', 0.25],
  ['1/2', 0.5],
  ['7 1/2', 7.5],
  ['7-3/4', 7.75],
  ['7½', 7.5],
  ['7 ¼', 7.25],
])('reads "%s" as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ status: 'valid', value });
});

test.each(['1,250', '1.250'])('reports "%s" as ambiguous', (text) => {
  expect(parseDecimal(text)).toEqual({ status: 'ambiguous' });
});

test.each(['', 'deep', '-3', '1e3', '1.2.3', '1 2', '1/0', '71/2'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toEqual({ status: 'invalid' });
});

test.each([
  ['1,250', ','],
  ['1.250', '.'],
])('reads "%s" as a decimal where the separator is "%s"', (text, decimalSeparator) => {
  expect(parseDecimal(text, decimalSeparator)).toEqual({ status: 'valid', value: 1.25 });
});

test("reports another locale's separator before three digits as ambiguous", () => {
  expect(parseDecimal('1,250', '.')).toEqual({ status: 'ambiguous' });
});
