import { computeTrashTotals, countFinds, type TrashTotals } from '../finds';
import { getDurationSeconds } from '../hunts';
import type { Find, FindCategory, FindMaterial, Hunt } from '../records';
import { isFinishedHunt } from './countedHunts';
import { groupBy } from './groupBy';

interface FindCount<Value> {
  value: Value;
  findCount: number;
}

export interface ProgressTotals {
  huntCount: number;
  durationSeconds: number;
  activeSeconds: number;
  distanceM: number;
  /** The sum of each hunt's area, so ground that two hunts covered counts twice. */
  areaM2: number;
  /** `findCount`, `categoryCounts` and `materialCounts` exclude trash. */
  findCount: number;
  categoryCounts: FindCount<FindCategory>[];
  materialCounts: FindCount<FindMaterial | null>[];
  trash: TrashTotals;
}

/** The most frequent value first. */
function countFindsBy<Value>(
  finds: readonly Find[],
  getValue: (find: Find) => Value,
): FindCount<Value>[] {
  return [...groupBy(finds, getValue)]
    .map(([value, group]) => ({ value, findCount: countFinds(group) }))
    .filter(({ findCount }) => findCount > 0)
    .sort((first, second) => second.findCount - first.findCount);
}

/** An unfinished hunt is excluded, but its finds count. */
export function computeProgressTotals(
  hunts: readonly Hunt[],
  finds: readonly Find[],
): ProgressTotals {
  const finishedHunts = hunts.filter(isFinishedHunt);

  function sumHunts(getValue: (hunt: Hunt) => number): number {
    return finishedHunts.reduce((total, hunt) => total + getValue(hunt), 0);
  }

  return {
    huntCount: finishedHunts.length,
    durationSeconds: sumHunts(getDurationSeconds),
    activeSeconds: sumHunts((hunt) => hunt.activeSeconds),
    distanceM: sumHunts((hunt) => hunt.distanceM),
    areaM2: sumHunts((hunt) => hunt.areaM2),
    findCount: countFinds(finds),
    categoryCounts: countFindsBy(finds, ({ category }) => category),
    materialCounts: countFindsBy(finds, ({ material }) => material),
    trash: computeTrashTotals(finds, finishedHunts),
  };
}
