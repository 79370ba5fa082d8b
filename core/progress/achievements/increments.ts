import type { Find, Hunt, Payload, Permission, SyncRecord } from '../../records';
import { getRecordedSeconds, isFinishedHunt } from '../progressTotals';
import type { AchievementMetric } from './definitions';

export interface AchievementRecords {
  hunts: readonly Hunt[];
  finds: readonly Find[];
  permissions: readonly Permission[];
}

/** What one record adds to a metric. Every metric except `streakWeeks` is a sum of increments. */
export interface MetricIncrement {
  metric: AchievementMetric;
  amount: number;
  occurredAt: string;
}

function listHuntIncrements(hunt: Payload<'hunt'>): MetricIncrement[] {
  if (!isFinishedHunt(hunt)) return [];
  const occurredAt = hunt.endedAt ?? hunt.startedAt;
  const increments: MetricIncrement[] = [
    { metric: 'huntCount', amount: 1, occurredAt },
    { metric: 'areaM2', amount: hunt.areaM2, occurredAt },
    { metric: 'recordedSeconds', amount: getRecordedSeconds(hunt), occurredAt },
  ];
  if (hunt.summarySharedAt) {
    increments.push({ metric: 'sharedSummaryCount', amount: 1, occurredAt: hunt.summarySharedAt });
  }
  return increments;
}

function listFindIncrements(find: Payload<'find'>): MetricIncrement[] {
  const occurredAt = find.createdAt;
  if (find.category === 'trash') {
    return [
      { metric: 'trashItemCount', amount: 1, occurredAt },
      { metric: 'trashWeightKg', amount: find.weightKg ?? 0, occurredAt },
    ];
  }
  const isDocumented = find.photoKeys.length > 0 && find.depthCm !== null;
  return isDocumented ? [{ metric: 'documentedFindCount', amount: 1, occurredAt }] : [];
}

/** Reads `answer`, so a permission still counts after it expires or is revoked. */
function listPermissionIncrements(permission: Payload<'permission'>): MetricIncrement[] {
  const { answer, respondedAt } = permission;
  if (answer !== 'granted' || !respondedAt) return [];
  return [{ metric: 'grantedPermissionCount', amount: 1, occurredAt: respondedAt }];
}

export function listRecordIncrements({ entity, payload }: SyncRecord): MetricIncrement[] {
  if (entity === 'hunt' && payload) return listHuntIncrements(payload);
  if (entity === 'find' && payload) return listFindIncrements(payload);
  if (entity === 'permission' && payload) return listPermissionIncrements(payload);
  return [];
}

export function listAllIncrements(records: AchievementRecords): MetricIncrement[] {
  return [
    ...records.hunts.flatMap(listHuntIncrements),
    ...records.finds.flatMap(listFindIncrements),
    ...records.permissions.flatMap(listPermissionIncrements),
  ];
}
