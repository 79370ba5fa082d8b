import { expect, test } from 'vitest';

import { parseDecimal } from '../parseDecimal';

test.each([
  [' 18 ', 18],
  ['1.5', 1.5],
  ['1,5', 1.5],
  [',5', 0.5],
  ['12.', 12],
  ['0,250', 0.25],
])('reads "%s" as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ status: 'valid', value });
});

test.each(['1,250', '1.250'])('reports "%s" as ambiguous', (text) => {
  expect(parseDecimal(text)).toEqual({ status: 'ambiguous' });
});

test.each(['', 'deep', '-3', '1e3', '1.2.3', '1 2'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toEqual({ status: 'invalid' });
});
