import { computeTrashTotals, type TrashTotals } from '../finds';
import type { Find, Hunt } from '../records';

export interface ProgressTotals {
  huntCount: number;
  recordedSeconds: number;
  activeSeconds: number;
  distanceM: number;
  /** The sum of each hunt's area, so ground that two hunts covered counts twice. */
  areaM2: number;
  /** Includes trash. */
  findCount: number;
  trash: TrashTotals;
  unweighedTrashCount: number;
}

export function isFinishedHunt({ status }: Pick<Hunt, 'status'>): boolean {
  return status === 'finished';
}

/** Excludes pauses, drives and losses of signal. */
export function getRecordedSeconds(hunt: Pick<Hunt, 'activeSeconds' | 'idleSeconds'>): number {
  // `idleSeconds` is capped, because a hunt that was never ended accumulates hours of it.
  return hunt.activeSeconds + Math.min(hunt.idleSeconds, hunt.activeSeconds);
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
    recordedSeconds: sumHunts(getRecordedSeconds),
    activeSeconds: sumHunts((hunt) => hunt.activeSeconds),
    distanceM: sumHunts((hunt) => hunt.distanceM),
    areaM2: sumHunts((hunt) => hunt.areaM2),
    findCount: finds.length,
    trash: computeTrashTotals(finds),
    unweighedTrashCount: finds.filter((find) => find.category === 'trash' && !find.weightKg).length,
  };
}
