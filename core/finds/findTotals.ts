import type { Find, Hunt } from '../records/entities';
import { FIND_CATEGORIES, type FindCategory } from '../records/find';

type CountedFind = Pick<Find, 'category' | 'quantity'>;

export interface CategoryCount {
  category: FindCategory;
  findCount: number;
}

export interface TrashTotals {
  itemCount: number;
  weightKg: number;
  /** The items that have no `weightKg` and whose hunt has no `trashKg`. They add no weight. */
  unweighedCount: number;
}

export function isTrash({ category }: Pick<Find, 'category'>): boolean {
  return category === 'trash';
}

function sumQuantities(finds: readonly CountedFind[]): number {
  return finds.reduce((total, { quantity }) => total + quantity, 0);
}

/** Sums `quantity` over every category except trash. */
export function countFinds(finds: readonly CountedFind[]): number {
  return sumQuantities(finds.filter((find) => !isTrash(find)));
}

/** Lists the categories that occur in `finds`, trash included, in the order of `FIND_CATEGORIES`. */
export function countFindsByCategory(finds: readonly CountedFind[]): CategoryCount[] {
  return FIND_CATEGORIES.map((category) => ({
    category,
    findCount: sumQuantities(finds.filter((find) => find.category === category)),
  })).filter(({ findCount }) => findCount > 0);
}

/** Returns the most frequent category other than trash, or null when there is none. */
export function getDominantCategory(finds: readonly CountedFind[]): FindCategory | null {
  const [mostFrequent] = countFindsByCategory(finds)
    .filter((count) => !isTrash(count))
    .sort((first, second) => second.findCount - first.findCount);
  return mostFrequent?.category ?? null;
}

/**
 * A hunt's `trashKg` includes its individually weighed items, so the hunt contributes the greater
 * of the two. A find's `weightKg` is that of its whole `quantity`.
 */
export function computeTrashTotals(
  finds: readonly (CountedFind & Pick<Find, 'huntId' | 'weightKg'>)[],
  hunts: readonly Pick<Hunt, 'id' | 'trashKg'>[] = [],
): TrashTotals {
  const bagsByHuntId = new Map<string | null, { bagKg: number; itemsKg: number }>();
  for (const { id, trashKg } of hunts) {
    if (trashKg) bagsByHuntId.set(id, { bagKg: trashKg, itemsKg: 0 });
  }

  const totals = { itemCount: 0, weightKg: 0, unweighedCount: 0 };
  for (const { huntId, quantity, weightKg } of finds.filter(isTrash)) {
    const bag = bagsByHuntId.get(huntId);
    totals.itemCount += quantity;
    if (bag) bag.itemsKg += weightKg ?? 0;
    else if (weightKg) totals.weightKg += weightKg;
    else totals.unweighedCount += quantity;
  }
  for (const { bagKg, itemsKg } of bagsByHuntId.values()) {
    totals.weightKg += Math.max(bagKg, itemsKg);
  }
  return totals;
}
