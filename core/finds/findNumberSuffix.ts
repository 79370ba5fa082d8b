const SUFFIX_LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** The suffix of the find at `index` among those with one number: b, c, … z, aa, ab. */
function formatSuffix(index: number): string {
  const letterCount = SUFFIX_LETTERS.length;
  const prefix = index < letterCount ? '' : formatSuffix(Math.floor(index / letterCount) - 1);
  return prefix + SUFFIX_LETTERS.charAt(index % letterCount);
}

/** The first suffix from `b` on that gives `findNumber` a label outside `usedLabels`. */
export function findFreeSuffix(
  findNumber: number | null,
  usedLabels: ReadonlySet<string | null>,
): string {
  let index = 1;
  while (usedLabels.has(`${findNumber}${formatSuffix(index)}`)) index += 1;
  return formatSuffix(index);
}
