import fc from 'fast-check';
import { expect, test } from 'vitest';

import { IntervalSet } from '../intervalSet';

test('grows by the length that an interval newly covers', () => {
  const intervalArbitrary = fc.record({ westX: fc.nat(100), length: fc.nat(12) });
  const property = fc.property(fc.array(intervalArbitrary, { minLength: 30 }), (intervals) => {
    const set = new IntervalSet();
    const coveredXs = new Set();

    for (const { westX, length } of intervals) {
      const previousCount = coveredXs.size;
      for (let x = westX; x < westX + length; x += 1) coveredXs.add(x);

      expect(set.addInterval({ westX, eastX: westX + length })).toBe(
        coveredXs.size - previousCount,
      );
    }
  });

  fc.assert(property, { seed: 1, numRuns: 20 });
});

test('leaves the source of a copy unchanged', () => {
  const source = new IntervalSet();
  source.addInterval({ westX: 0, eastX: 10 });

  new IntervalSet(source).addInterval({ westX: 5, eastX: 15 });

  expect(source.addInterval({ westX: 5, eastX: 15 })).toBe(5);
});
