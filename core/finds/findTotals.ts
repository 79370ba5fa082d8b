import type { Find } from '../records/entities';
import { FIND_CATEGORIES, type FindCategory } from '../records/find';

export interface CategoryCount {
  category: FindCategory;
  findCount: number;
}

export interface TrashTotals {
  itemCount: number;
  /** The sum of the recorded weights. An unweighed item adds to `itemCount` only. */
  weightKg: number;
}

/** Lists the categories that occur in `finds`, in the order of `FIND_CATEGORIES`. */
export function countFindsByCategory(finds: readonly Pick<Find, 'category'>[]): CategoryCount[] {
  return FIND_CATEGORIES.map((category) => ({
    category,
    findCount: finds.filter((find) => find.category === category).length,
  })).filter(({ findCount }) => findCount > 0);
}

/** Returns the most frequent category other than trash, or null when there is none. */
export function getDominantCategory(finds: readonly Pick<Find, 'category'>[]): FindCategory | null {
  const [mostFrequent] = countFindsByCategory(finds)
    .filter(({ category }) => category !== 'trash')
    .sort((first, second) => second.findCount - first.findCount);
  return mostFrequent?.category ?? null;
}

export function computeTrashTotals(
  finds: readonly Pick<Find, 'category' | 'weightKg'>[],
): TrashTotals {
  const trashFinds = finds.filter((find) => find.category === 'trash');
  return {
    itemCount: trashFinds.length,
    weightKg: trashFinds.reduce((totalKg, find) => totalKg + (find.weightKg ?? 0), 0),
  };
}
