import { SECONDS_PER_HOUR } from '../../time';
import { roundToDigits } from '../../units';

/** In display order. `target` is in the unit of `metric`. */
export const ACHIEVEMENT_DEFINITIONS = [
  { code: 'firstFurrow', tier: 'bronze', metric: 'huntCount', target: 1 },
  { code: 'fourWeeks', tier: 'silver', metric: 'streakWeeks', target: 4 },
  { code: 'wideSweep', tier: 'gold', metric: 'areaM2', target: 100_000 },
  { code: 'hundredHours', tier: 'gold', metric: 'durationSeconds', target: 100 * SECONDS_PER_HOUR },
  { code: 'litterPicker', tier: 'bronze', metric: 'trashItemCount', target: 10 },
  { code: 'heavyPouch', tier: 'bronze', metric: 'trashWeightKg', target: 1 },
  { code: 'cleanGround', tier: 'silver', metric: 'trashItemCount', target: 250 },
  { code: 'fieldKeeper', tier: 'gold', metric: 'trashWeightKg', target: 25 },
  { code: 'goodNeighbor', tier: 'bronze', metric: 'grantedPermissionCount', target: 1 },
  { code: 'openBook', tier: 'silver', metric: 'sharedSummaryCount', target: 5 },
  { code: 'recorder', tier: 'silver', metric: 'documentedFindCount', target: 25 },
  { code: 'archivist', tier: 'gold', metric: 'documentedFindCount', target: 100 },
] as const;

export type AchievementDefinition = (typeof ACHIEVEMENT_DEFINITIONS)[number];
export type AchievementCode = AchievementDefinition['code'];
export type AchievementMetric = AchievementDefinition['metric'];

/** Rounds `total` first, because ten times 0.1 is less than 1 in floating point. */
export function isTargetReached(total: number, target: number): boolean {
  return roundToDigits(total, 6) >= target;
}
