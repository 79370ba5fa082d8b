import {
  ACHIEVEMENT_DEFINITIONS,
  isTargetReached,
  listAllIncrements,
  listHuntWeeks,
  listRecordIncrements,
  type AchievementDefinition,
  type AchievementMetric,
  type MetricIncrement,
} from '@furrow/core';

import type { RecordStores, RecordWrite } from '../storage/recordStorage';

interface MetricTotals {
  applyWrites(writes: readonly RecordWrite[]): void;
  listReachedDefinitions(): AchievementDefinition[];
}

function isFinishedHuntWrite({ next: { record } }: RecordWrite): boolean {
  return record.entity === 'hunt' && record.payload?.status === 'finished';
}

/** The totals follow writes by differences, so the cost of a write does not grow with the finds. */
export function createMetricTotals(stores: RecordStores): MetricTotals {
  const totalsByMetric = new Map<AchievementMetric, number>();

  function addIncrements(increments: MetricIncrement[], sign: 1 | -1): void {
    for (const { metric, amount } of increments) {
      totalsByMetric.set(metric, (totalsByMetric.get(metric) ?? 0) + sign * amount);
    }
  }

  function updateLongestStreak(): void {
    const weeks = listHuntWeeks(stores.hunt.getState().getAll());
    totalsByMetric.set('streakWeeks', Math.max(0, ...weeks.map((week) => week.streakWeeks)));
  }

  const initialIncrements = listAllIncrements({
    hunts: stores.hunt.getState().getAll(),
    finds: stores.find.getState().getAll(),
    permissions: stores.permission.getState().getAll(),
  });
  addIncrements(initialIncrements, 1);
  updateLongestStreak();

  return {
    applyWrites(writes) {
      for (const { previous, next } of writes) {
        if (previous) addIncrements(listRecordIncrements(previous.record), -1);
        addIncrements(listRecordIncrements(next.record), 1);
      }
      if (writes.some(isFinishedHuntWrite)) updateLongestStreak();
    },

    listReachedDefinitions: () =>
      ACHIEVEMENT_DEFINITIONS.filter(({ metric, target }) =>
        isTargetReached(totalsByMetric.get(metric) ?? 0, target),
      ),
  };
}
