import {
  ACHIEVEMENT_DEFINITIONS,
  isTargetReached,
  listHuntIncrements,
  listHuntWeeks,
  listRecordIncrements,
  type AchievementDefinition,
  type AchievementMetric,
  type MetricIncrement,
  type SyncRecord,
} from '@furrow/core';

import { listSyncRecords } from '../../store/recordStore';
import type { RecordStorage, RecordWrite } from '../storage/recordStorage';
import { isCountedHunt } from './countedHunt';

export interface MetricTotals {
  applyWrites(writes: readonly RecordWrite[]): void;
  listReachedDefinitions(): AchievementDefinition[];
}

/** The hunt whose increments depend on `record`. */
function getHuntId(record: SyncRecord | undefined): string | null {
  if (record?.entity === 'hunt') return record.id;
  return record?.payload && 'huntId' in record.payload ? record.payload.huntId : null;
}

/** The totals follow writes by differences, so the cost of a write does not grow with the finds. */
export function createMetricTotals(storage: RecordStorage): MetricTotals {
  const { stores } = storage;
  const totalsByMetric = new Map<AchievementMetric, number>();
  /** Has a key for each counted hunt. */
  const incrementsByHuntId = new Map<string, MetricIncrement[]>();

  function addIncrements(increments: MetricIncrement[], sign: 1 | -1): void {
    for (const { metric, amount } of increments) {
      totalsByMetric.set(metric, (totalsByMetric.get(metric) ?? 0) + sign * amount);
    }
  }

  /** Returns true when the hunt starts or stops counting. */
  function updateHunt(huntId: string): boolean {
    addIncrements(incrementsByHuntId.get(huntId) ?? [], -1);
    const wasCounted = incrementsByHuntId.delete(huntId);
    const hunt = stores.hunt.getState().getById(huntId);
    if (!hunt || !isCountedHunt(stores, hunt)) return wasCounted;

    const increments = listHuntIncrements(hunt, stores.find.getState().getByHuntId(huntId));
    addIncrements(increments, 1);
    incrementsByHuntId.set(huntId, increments);
    return !wasCounted;
  }

  function updateLongestStreak(): void {
    const hunts = stores.hunt.getState().getAll();
    const weeks = listHuntWeeks(hunts.filter(({ id }) => incrementsByHuntId.has(id)));
    totalsByMetric.set('streakWeeks', Math.max(0, ...weeks.map((week) => week.streakWeeks)));
  }

  for (const record of listSyncRecords(stores)) addIncrements(listRecordIncrements(record), 1);
  for (const { id } of stores.hunt.getState().getAll()) updateHunt(id);
  updateLongestStreak();

  return {
    applyWrites(writes) {
      const huntIds = new Set<string | null>();
      for (const { previous, next } of writes) {
        if (previous) addIncrements(listRecordIncrements(previous.record), -1);
        addIncrements(listRecordIncrements(next.record), 1);
        huntIds.add(getHuntId(previous?.record)).add(getHuntId(next.record));
      }
      let isStreakOutdated = false;
      for (const huntId of huntIds) if (huntId && updateHunt(huntId)) isStreakOutdated = true;
      if (isStreakOutdated) updateLongestStreak();
    },

    listReachedDefinitions: () =>
      ACHIEVEMENT_DEFINITIONS.filter(({ metric, target }) =>
        isTargetReached(totalsByMetric.get(metric) ?? 0, target),
      ),
  };
}
