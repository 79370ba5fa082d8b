import { FIND_DEFAULTS, type Find, type Payload } from '@furrow/core';

import type { AccountContext } from '../accountContext';
import type { ComplianceService } from '../compliance/complianceService';
import { createSuffixTracker, type SuffixTracker } from './findNumberSuffixTracker';

type FindPayload = Payload<'find'>;

/** Set once, by the caller that logs the find. */
type OriginField = 'findNumber' | 'huntId' | 'createdAt' | 'source' | 'needsCompletion';
/** Set by this service, the repository or the server. */
type DerivedField =
  'complianceStatus' | 'utcOffsetMinutes' | 'removedPhotoKeys' | 'findNumberSuffix';
/** A caller that omits one of these gets its default. */
type OptionalField =
  | 'siteId'
  | 'groupId'
  | 'material'
  | 'quantity'
  | 'detectorReading'
  | 'region'
  | 'reportStatus'
  | 'reportReference'
  | 'importId'
  | 'importKey';

/** The fields of the find form. A new field of a find is one of these until it is listed above. */
export type FindDetails = Omit<FindPayload, OriginField | DerivedField | OptionalField>;

type OptionalDetails = Partial<Pick<FindPayload, OptionalField>>;

export type FindInput = FindDetails & OptionalDetails & Pick<Find, 'id' | OriginField>;

/** Sync erases the file of each photo that an edit or a deletion removes. */
export interface FindService extends SuffixTracker {
  /** `siteId` defaults to that of the hunt. */
  createFind(input: FindInput): Promise<Find>;
  /** Any edit completes a quick find from the watch. */
  updateFind(findId: string, changes: Partial<FindDetails> & OptionalDetails): Promise<Find>;
  /** Stores the current result of the find's check. Does nothing for a deleted find. */
  recheckFind(findId: string): Promise<void>;
  deleteFind(findId: string): Promise<void>;
}

export function createFindService(
  context: AccountContext,
  { checkFind }: ComplianceService,
): FindService {
  const { adapters, repository, stores } = context;

  return {
    ...createSuffixTracker(context),

    createFind(input) {
      const hunt = input.huntId ? stores.hunt.getState().getById(input.huntId) : undefined;
      return repository.insertRecord('find', input.id, {
        ...FIND_DEFAULTS,
        siteId: hunt?.siteId ?? null,
        ...input,
        complianceStatus: checkFind(input).status,
        // A watch item can arrive after the phone has left the hunt's time zone.
        utcOffsetMinutes:
          hunt?.utcOffsetMinutes ?? adapters.clock.getUtcOffsetMinutes(Date.parse(input.createdAt)),
      });
    },

    async updateFind(findId, changes) {
      const previousFind = repository.getRecord('find', findId);
      const completedChanges = { ...changes, needsCompletion: false };
      return repository.updateRecord('find', findId, {
        ...completedChanges,
        complianceStatus: checkFind({ ...previousFind, ...completedChanges }).status,
      });
    },

    async recheckFind(findId) {
      const find = stores.find.getState().getById(findId);
      if (!find) return;
      const { status } = checkFind(find);
      if (status === find.complianceStatus) return;
      await repository.updateRecord('find', findId, { complianceStatus: status });
    },

    deleteFind: (findId) => repository.deleteRecord('find', findId),
  };
}
