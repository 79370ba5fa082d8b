import type { Flag } from '../records';
import { isOpenFlag } from './openFlags';

type FlagLabel = Pick<Flag, 'id' | 'flagNumber'>;

/** One more than the highest `flagNumber` in `flags`. */
export function getNextFlagNumber(flags: readonly Pick<Flag, 'flagNumber'>[]): number {
  return (
    flags.reduce((highestNumber, { flagNumber }) => Math.max(highestNumber, flagNumber), 0) + 1
  );
}

function compareByCreation(first: Flag, second: Flag): number {
  const differenceMs = Date.parse(first.createdAt) - Date.parse(second.createdAt);
  return differenceMs || (first.id < second.id ? -1 : 1);
}

/**
 * Returns a new number for each open flag of `siteFlags` that repeats an older open flag's number.
 * The result is independent of the order of `siteFlags`, so every phone computes the same one.
 */
export function renumberDuplicateFlags(siteFlags: readonly Flag[]): FlagLabel[] {
  const openFlags = siteFlags.filter(isOpenFlag);
  const unclaimedNumbers = new Set(openFlags.map(({ flagNumber }) => flagNumber));
  if (unclaimedNumbers.size === openFlags.length) return [];

  const firstNumber = getNextFlagNumber(siteFlags);
  const labels: FlagLabel[] = [];
  for (const { id, flagNumber } of openFlags.sort(compareByCreation)) {
    if (unclaimedNumbers.has(flagNumber)) unclaimedNumbers.delete(flagNumber);
    else labels.push({ id, flagNumber: firstNumber + labels.length });
  }
  return labels;
}
