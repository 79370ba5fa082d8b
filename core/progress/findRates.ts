import { isTrash } from '../finds';
import { getDurationSeconds } from '../hunts';
import type { Find, Hunt } from '../records';
import { getNameKey } from '../storage';
import { SECONDS_PER_HOUR, sortByTime } from '../time';
import { groupBy } from './groupBy';

/** Over a shorter time, one find would read as a rate that no site sustains. */
const MIN_RATE_SECONDS = 600;

export interface FindRate {
  durationSeconds: number;
  /** Null when `durationSeconds` is under `MIN_RATE_SECONDS`. */
  findsPerHour: number | null;
}

type FindCountsByHuntId = ReadonlyMap<string | null, number>;

/** Sums `quantity`, and excludes trash. */
export function countFindsByHunt(finds: readonly Find[]): FindCountsByHuntId {
  const counts = new Map<string | null, number>();
  for (const find of finds) {
    if (!isTrash(find)) counts.set(find.huntId, (counts.get(find.huntId) ?? 0) + find.quantity);
  }
  return counts;
}

/** A find without a hunt has no known search time, so it is in no rate. */
export function computeFindRate(hunts: readonly Hunt[], findCounts: FindCountsByHuntId): FindRate {
  const durationSeconds = hunts.reduce((total, hunt) => total + getDurationSeconds(hunt), 0);
  if (durationSeconds < MIN_RATE_SECONDS) return { durationSeconds, findsPerHour: null };
  const findCount = hunts.reduce((total, { id }) => total + (findCounts.get(id) ?? 0), 0);
  return { durationSeconds, findsPerHour: (findCount * SECONDS_PER_HOUR) / durationSeconds };
}

/** Descriptions that differ only in case or spaces are one detector, named as in its latest hunt. */
export function computeDetectorRates(
  hunts: readonly Hunt[],
  findCounts: FindCountsByHuntId,
): (FindRate & { name: string })[] {
  const huntsByDetector = groupBy(
    sortByTime(hunts, ({ startedAt }) => startedAt, 'newestFirst'),
    ({ detectorDescription }) => getNameKey(detectorDescription ?? ''),
  );
  return [...huntsByDetector.values()].flatMap((detectorHunts) => {
    const name = detectorHunts[0]?.detectorDescription;
    return name ? { name, ...computeFindRate(detectorHunts, findCounts) } : [];
  });
}

/** A stable sort, highest first. A null `findsPerHour` comes last. */
export function sortByFindRate<T extends FindRate>(rates: readonly T[]): T[] {
  return [...rates].sort(
    (first, second) => (second.findsPerHour ?? -1) - (first.findsPerHour ?? -1),
  );
}
