import type { Hunt } from '../records';
import { sortByTime } from '../time';
import { isFinishedHunt } from './countedHunts';
import { getLocalWeekIndex, getStartTime, type LocalTime } from './localCalendar';

interface HuntWeek {
  weekIndex: number;
  firstHunt: Hunt;
  /** The consecutive weeks with a hunt, up to and including this one. */
  streakWeeks: number;
}

/** The weeks in which a finished hunt started, oldest first. */
export function listHuntWeeks(hunts: readonly Hunt[]): HuntWeek[] {
  const sortedHunts = sortByTime(hunts.filter(isFinishedHunt), ({ startedAt }) => startedAt);
  const weeksByIndex = new Map<number, HuntWeek>();
  for (const hunt of sortedHunts) {
    const weekIndex = getLocalWeekIndex(getStartTime(hunt));
    if (weeksByIndex.has(weekIndex)) continue;
    const streakWeeks = (weeksByIndex.get(weekIndex - 1)?.streakWeeks ?? 0) + 1;
    weeksByIndex.set(weekIndex, { weekIndex, firstHunt: hunt, streakWeeks });
  }
  return [...weeksByIndex.values()];
}

/** Returns 0 unless a finished hunt started in the week of `now` or the week before. */
export function getCurrentStreakWeeks(hunts: readonly Hunt[], now: LocalTime): number {
  const lastWeek = listHuntWeeks(hunts).at(-1);
  return lastWeek && lastWeek.weekIndex >= getLocalWeekIndex(now) - 1 ? lastWeek.streakWeeks : 0;
}
