import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface RandomSource {
  /** From `min` up to, but not including, `max`. */
  getFloat(min: number, max: number): number;
  /** From `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  /** Normally distributed, with mean 0 and standard deviation 1. */
  getGaussian(): number;
  pickItem<T>(items: readonly T[]): T;
}

/** The same `seed` gives the same sequence on every JavaScript engine. */
export function createRandomSource(seed: number): RandomSource {
  const generator = mersenne(seed);

  return {
    getFloat: (min, max) => min + (max - min) * uniformFloat64(generator),

    getInteger: (min, max) => uniformInt(generator, min, max),

    getGaussian() {
      // The Box-Muller transform.
      const radius = Math.sqrt(-2 * Math.log(1 - uniformFloat64(generator)));
      return radius * Math.cos(2 * Math.PI * uniformFloat64(generator));
    },

    pickItem(items) {
      const item = items[Math.floor(uniformFloat64(generator) * items.length)];
      if (item === undefined) throw new Error('Cannot pick an item: items is empty');
      return item;
    },
  };
}
