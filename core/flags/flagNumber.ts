import type { Flag } from '../records';

/** One more than the highest `flagNumber` in `flags`. */
export function getNextFlagNumber(flags: readonly Pick<Flag, 'flagNumber'>[]): number {
  return (
    flags.reduce((highestNumber, { flagNumber }) => Math.max(highestNumber, flagNumber), 0) + 1
  );
}
