import type { Find } from '../records';

/** "12" or "12b". Null for a find without a number. */
export function formatFindNumber({
  findNumber,
  findNumberSuffix,
}: Pick<Find, 'findNumber' | 'findNumberSuffix'>): string | null {
  return findNumber === null ? null : `${findNumber}${findNumberSuffix ?? ''}`;
}
