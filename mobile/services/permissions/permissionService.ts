import {
  formatTimestamp,
  getLocalDate,
  PERMISSION_DEFAULTS,
  type Permission,
  type PermissionTerms,
} from '@furrow/core';

import type { AccountContext } from '../accountContext';
import type { SyncService } from '../sync/syncService';
import { openAnswerTracker, type AnswerTracker } from './answerTracker';
import { requestLink } from './requestLink';

export type PermissionInput = Omit<PermissionTerms, 'timeZone'>;

/** Only `requestPermission` needs a connection. */
export interface PermissionService extends AnswerTracker {
  /** `input` may be incomplete. `getRequestProblems` lists what a request still needs. */
  createDraft(input: PermissionInput): Promise<Permission>;
  /** Rejects with a `RecordConflictError` once the permission is requested, revoked or deleted. */
  updateDraft(permissionId: string, changes: Partial<PermissionInput>): Promise<Permission>;
  /**
   * Freezes the terms and resolves to the landowner's link, without sending it to anyone. It
   * resolves to the same link while the status is `requested`. Its `ApiError` is `invalid_request`
   * for an incomplete draft, `link_used` after an answer and `link_expired` for any other end.
   */
  requestPermission(permissionId: string): Promise<string>;
  /** The link closes at the next sync. A signed answer stays on the record. */
  revokePermission(permissionId: string): Promise<Permission>;
  /** The link closes at the next sync. Hunts keep their `permissionId`, which then finds nothing. */
  deletePermission(permissionId: string): Promise<void>;
  /** Creates a draft with the same terms. A past `validFrom` becomes today, a past `validTo` null. */
  copyPermission(permissionId: string): Promise<Permission>;
}

/** Returns the terms that a draft stores for `input`: trimmed, and in the phone's time zone. */
export function buildPermissionTerms(input: PermissionInput): PermissionTerms {
  return {
    requesterName: input.requesterName.trim(),
    ownerName: input.ownerName.trim(),
    ownerContact: input.ownerContact.trim(),
    siteName: input.siteName.trim(),
    boundary: input.boundary,
    validFrom: input.validFrom,
    validTo: input.validTo,
    conditions: input.conditions.trim(),
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

export async function openPermissionService(
  context: AccountContext,
  syncService: SyncService,
): Promise<PermissionService> {
  const { repository } = context;
  const { clock, device } = context.adapters;

  function createDraft(input: PermissionInput): Promise<Permission> {
    return repository.insertRecord('permission', device.createUuid(), {
      ...PERMISSION_DEFAULTS,
      ...buildPermissionTerms(input),
      createdAt: formatTimestamp(clock.getNowMs()),
    });
  }

  return {
    ...(await openAnswerTracker(context, syncService.store)),
    createDraft,

    async updateDraft(permissionId, changes) {
      const input = { ...repository.getRecord('permission', permissionId), ...changes };
      const changedTerms = Object.entries(buildPermissionTerms(input)).filter(
        ([field]) => field in changes || field === 'timeZone',
      );
      return repository.updateRecord('permission', permissionId, Object.fromEntries(changedTerms));
    },

    requestPermission: (permissionId) => requestLink(context, syncService, permissionId),

    revokePermission: (permissionId) =>
      repository.updateRecord('permission', permissionId, { status: 'revoked' }),

    deletePermission: (permissionId) => repository.deleteRecord('permission', permissionId),

    async copyPermission(permissionId) {
      const terms = buildPermissionTerms(repository.getRecord('permission', permissionId));
      const { validFrom, validTo, timeZone } = terms;
      const today = getLocalDate(clock.getNowMs(), timeZone);
      return createDraft({
        ...terms,
        validFrom: validFrom && validFrom >= today ? validFrom : today,
        validTo: validTo && validTo >= today ? validTo : null,
      });
    },
  };
}
