import { computeTrashTotals, isTrash } from '../../finds';
import { getDurationSeconds } from '../../hunts';
import { getUnsignedAgreementType } from '../../permissions';
import type { Find, Hunt, Payload, Permission, SyncRecord } from '../../records';
import { isFinishedHunt } from '../countedHunts';
import { groupBy } from '../groupBy';
import type { AchievementMetric } from './definitions';

export interface AchievementRecords {
  /** From `listCountedHunts`. */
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

/** `trashKg` adds only its excess over the weights of `huntFinds`, which are increments too. */
export function listHuntIncrements(hunt: Hunt, huntFinds: readonly Find[]): MetricIncrement[] {
  if (!isFinishedHunt(hunt)) return [];
  const occurredAt = hunt.endedAt ?? hunt.startedAt;
  const increments: MetricIncrement[] = [
    { metric: 'huntCount', amount: 1, occurredAt },
    { metric: 'areaM2', amount: hunt.areaM2, occurredAt },
    { metric: 'durationSeconds', amount: getDurationSeconds(hunt), occurredAt },
  ];
  if (hunt.trashKg) {
    const amount = Math.max(0, hunt.trashKg - computeTrashTotals(huntFinds).weightKg);
    increments.push({ metric: 'trashWeightKg', amount, occurredAt });
  }
  if (hunt.summarySharedAt) {
    increments.push({ metric: 'sharedSummaryCount', amount: 1, occurredAt: hunt.summarySharedAt });
  }
  return increments;
}

function listFindIncrements(find: Payload<'find'>): MetricIncrement[] {
  const occurredAt = find.createdAt;
  if (isTrash(find)) {
    return [
      { metric: 'trashItemCount', amount: find.quantity, occurredAt },
      { metric: 'trashWeightKg', amount: find.weightKg ?? 0, occurredAt },
    ];
  }
  const isDocumented = find.photoKeys.length > 0 && find.depthCm !== null;
  return isDocumented ? [{ metric: 'documentedFindCount', amount: 1, occurredAt }] : [];
}

/** Ignores `status`, so a permission still counts after it expires or is revoked. */
function listPermissionIncrements(permission: Payload<'permission'>): MetricIncrement[] {
  const { answer, respondedAt, createdAt } = permission;
  const isAgreed = answer ? answer === 'granted' : Boolean(getUnsignedAgreementType(permission));
  if (!isAgreed) return [];
  return [{ metric: 'grantedPermissionCount', amount: 1, occurredAt: respondedAt ?? createdAt }];
}

/** Excludes hunts, whose increments also depend on other records. */
export function listRecordIncrements({ entity, payload }: SyncRecord): MetricIncrement[] {
  if (entity === 'find' && payload) return listFindIncrements(payload);
  if (entity === 'permission' && payload) return listPermissionIncrements(payload);
  return [];
}

export function listAllIncrements(records: AchievementRecords): MetricIncrement[] {
  const findsByHuntId = groupBy(records.finds, ({ huntId }) => huntId);
  return [
    ...records.hunts.flatMap((hunt) => listHuntIncrements(hunt, findsByHuntId.get(hunt.id) ?? [])),
    ...records.finds.flatMap(listFindIncrements),
    ...records.permissions.flatMap(listPermissionIncrements),
  ];
}
