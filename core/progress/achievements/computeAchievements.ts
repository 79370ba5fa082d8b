import type { Hunt } from '../../records';
import { sortByTime } from '../../time';
import type { LocalTime } from '../localCalendar';
import { getCurrentStreakWeeks, listHuntWeeks } from '../weeklyStreak';
import {
  ACHIEVEMENT_DEFINITIONS,
  isTargetReached,
  type AchievementDefinition,
} from './definitions';
import { listAllIncrements, type AchievementRecords, type MetricIncrement } from './increments';

interface AchievementState {
  /** Equals `target` once unlocked. */
  progress: number;
  unlockedAt: string | null;
}

export type Achievement = AchievementDefinition & AchievementState;

function computeSumState(sortedIncrements: MetricIncrement[], target: number): AchievementState {
  let progress = 0;
  for (const { amount, occurredAt } of sortedIncrements) {
    progress += amount;
    if (isTargetReached(progress, target)) return { progress: target, unlockedAt: occurredAt };
  }
  return { progress, unlockedAt: null };
}

function computeStreakState(
  hunts: readonly Hunt[],
  target: number,
  now: LocalTime,
): AchievementState {
  const week = listHuntWeeks(hunts).find(({ streakWeeks }) => streakWeeks === target);
  if (week) return { progress: target, unlockedAt: week.firstHunt.startedAt };
  return { progress: getCurrentStreakWeeks(hunts, now), unlockedAt: null };
}

/** Nothing is stored, so every phone that holds `records` gets the same result. */
export function computeAchievements(records: AchievementRecords, now: LocalTime): Achievement[] {
  const sortedIncrements = sortByTime(listAllIncrements(records), ({ occurredAt }) => occurredAt);

  function computeState({ metric, target }: AchievementDefinition): AchievementState {
    if (metric === 'streakWeeks') return computeStreakState(records.hunts, target, now);
    const increments = sortedIncrements.filter((increment) => increment.metric === metric);
    return computeSumState(increments, target);
  }

  return ACHIEVEMENT_DEFINITIONS.map((definition) => ({
    ...definition,
    ...computeState(definition),
  }));
}
