import {
  formatTimestamp,
  getLocalDate,
  PERMISSION_DEFAULTS,
  type Payload,
  type Permission,
  type PermissionTerms,
  type UnsignedAgreementType,
} from '@furrow/core';

import type { AccountContext } from '../accountContext';
import { RecordConflictError } from '../storage/recordConflictError';
import type { RecordEdit } from '../storage/recordEdits';
import { openAccountState, type AccountStates } from '../storage/storedState';
import type { SyncService } from '../sync/syncService';
import { openAnswerTracker, type AnswerTracker } from './answerTracker';
import { requestLink } from './requestLink';
import { createUnsavedInputs, type UnsavedInputs } from './unsavedInputs';

export type PermissionInput = Omit<PermissionTerms, 'timeZone'>;

interface AgreementInput extends PermissionInput {
  agreementType: UnsignedAgreementType;
  photoKeys: string[];
}

/** Only `requestPermission` needs a connection. */
export interface PermissionService extends AnswerTracker {
  unsavedBoundaries: UnsavedInputs<AccountStates['unsavedBoundaries'][string]>;
  unsavedForms: UnsavedInputs<AccountStates['unsavedPermissionForms'][string]>;
  /** `input` may be incomplete. `getRequestProblems` lists what a request still needs. */
  createDraft(input: PermissionInput): Promise<Permission>;
  /** Rejects with a `RecordConflictError` once the permission is requested, revoked or deleted. */
  updateDraft(permissionId: string, changes: Partial<PermissionInput>): Promise<Permission>;
  /** Stores a verbal or paper agreement as granted. */
  createAgreement(input: AgreementInput): Promise<Permission>;
  /** `changes.photoKeys` edits `basePhotoKeys`, so a photo that another phone has added stays. */
  updateAgreement(
    permissionId: string,
    changes: Partial<AgreementInput>,
    basePhotoKeys: readonly string[],
  ): Promise<Permission>;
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
  /** Atomically revokes an unanswered request and copies it into a draft, which its sites then link. */
  replaceRequest(permissionId: string): Promise<Permission>;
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

function pickChangedTerms(
  stored: Permission,
  changes: Partial<PermissionInput>,
): Partial<PermissionTerms> {
  const terms = Object.entries(buildPermissionTerms({ ...stored, ...changes }));
  return Object.fromEntries(terms.filter(([field]) => field in changes || field === 'timeZone'));
}

export async function openPermissionService(
  context: AccountContext,
  syncService: SyncService,
): Promise<PermissionService> {
  const { repository } = context;
  const { clock, device } = context.adapters;

  function buildDraft(input: PermissionInput): Payload<'permission'> {
    const createdAt = formatTimestamp(clock.getNowMs());
    return { ...PERMISSION_DEFAULTS, ...buildPermissionTerms(input), createdAt };
  }

  function buildCopy(permissionId: string): Payload<'permission'> {
    const draft = buildDraft(repository.getRecord('permission', permissionId));
    const { validFrom, validTo, timeZone } = draft;
    const today = getLocalDate(clock.getNowMs(), timeZone);
    return {
      ...draft,
      validFrom: validFrom && validFrom >= today ? validFrom : today,
      validTo: validTo && validTo >= today ? validTo : null,
    };
  }

  function insertPermission(payload: Payload<'permission'>): Promise<Permission> {
    return repository.insertRecord('permission', device.createUuid(), payload);
  }

  return {
    ...(await openAnswerTracker(context, syncService.store)),
    unsavedBoundaries: createUnsavedInputs(
      context,
      await openAccountState(context, 'unsavedBoundaries'),
    ),
    unsavedForms: createUnsavedInputs(
      context,
      await openAccountState(context, 'unsavedPermissionForms'),
    ),

    createDraft: (input) => insertPermission(buildDraft(input)),

    async updateDraft(permissionId, changes) {
      const terms = pickChangedTerms(repository.getRecord('permission', permissionId), changes);
      return repository.updateRecord('permission', permissionId, terms);
    },

    createAgreement: ({ agreementType, photoKeys, ...input }) =>
      insertPermission({ ...buildDraft(input), status: 'granted', agreementType, photoKeys }),

    async updateAgreement(permissionId, changes, basePhotoKeys) {
      const stored = repository.getRecord('permission', permissionId);
      const { agreementType = stored.agreementType, photoKeys = basePhotoKeys } = changes;
      const addedKeys = photoKeys.filter((key) => !basePhotoKeys.includes(key));
      const removedKeys = basePhotoKeys.filter((key) => !photoKeys.includes(key));
      return repository.updateRecord('permission', permissionId, {
        ...pickChangedTerms(stored, changes),
        agreementType,
        photoKeys: [...stored.photoKeys.filter((key) => !removedKeys.includes(key)), ...addedKeys],
      });
    },

    requestPermission: (permissionId) => requestLink(context, syncService, permissionId),

    revokePermission: (permissionId) =>
      repository.updateRecord('permission', permissionId, { status: 'revoked' }),

    deletePermission: (permissionId) => repository.deleteRecord('permission', permissionId),

    copyPermission: async (permissionId) => insertPermission(buildCopy(permissionId)),

    async replaceRequest(permissionId) {
      const { status } = repository.getRecord('permission', permissionId);
      if (status !== 'requested') {
        const message = `Cannot replace ${permissionId}: status is ${status}, expected requested`;
        throw new RecordConflictError('frozen', 'permission', message);
      }
      const draftId = device.createUuid();
      const siteEdits = context.stores.site
        .getState()
        .getAll()
        .filter((site) => site.permissionId === permissionId)
        .map(({ id }): RecordEdit => ({
          type: 'update',
          entity: 'site',
          id,
          changes: { permissionId: draftId },
        }));
      await repository.writeEdits([
        { type: 'update', entity: 'permission', id: permissionId, changes: { status: 'revoked' } },
        { type: 'insert', entity: 'permission', id: draftId, payload: buildCopy(permissionId) },
        ...siteEdits,
      ]);
      return repository.getRecord('permission', draftId);
    },
  };
}
