import { FIND_DEFAULTS, type Find, type Payload } from '@furrow/core';

import type { AccountContext } from '../accountContext';
import type { ComplianceService } from '../compliance/complianceService';
import type { PhotoService } from '../media/photoService';

type FindPayload = Payload<'find'>;

/** The fields that the user can edit after logging a find. */
export type FindDetails = Pick<
  FindPayload,
  | 'category'
  | 'title'
  | 'notes'
  | 'estAge'
  | 'depthCm'
  | 'weightKg'
  | 'photoKeys'
  | 'lat'
  | 'lon'
  | 'accuracyM'
>;

export type FindInput = FindDetails &
  Pick<Find, 'id' | 'findNumber' | 'huntId' | 'createdAt' | 'source' | 'needsCompletion'>;

export interface FindService {
  createFind(input: FindInput): Promise<Find>;
  /** Any edit completes a quick find from the watch. */
  updateFind(findId: string, changes: Partial<FindDetails>): Promise<Find>;
  /** Stores the current result of the find's check. Does nothing for a deleted find. */
  recheckFind(findId: string): Promise<void>;
  deleteFind(findId: string): Promise<void>;
}

export function createFindService(
  { adapters, repository, stores }: AccountContext,
  photoService: PhotoService,
  { checkFind }: ComplianceService,
): FindService {
  /** A watch item can arrive after the phone has left the hunt's time zone. */
  function getUtcOffsetMinutes({ huntId, createdAt }: FindInput): number {
    const hunt = huntId ? stores.hunt.getState().getById(huntId) : undefined;
    return hunt?.utcOffsetMinutes ?? adapters.clock.getUtcOffsetMinutes(Date.parse(createdAt));
  }

  return {
    createFind: (input) =>
      repository.insertRecord('find', input.id, {
        ...FIND_DEFAULTS,
        ...input,
        complianceStatus: checkFind(input).status,
        utcOffsetMinutes: getUtcOffsetMinutes(input),
      }),

    async updateFind(findId, changes) {
      const previousFind = repository.getRecord('find', findId);
      const completedChanges = { ...changes, needsCompletion: false };
      const find = await repository.updateRecord('find', findId, {
        ...completedChanges,
        complianceStatus: checkFind({ ...previousFind, ...completedChanges }).status,
      });
      await photoService.deletePhotos(
        previousFind.photoKeys.filter((photoKey) => !find.photoKeys.includes(photoKey)),
      );
      return find;
    },

    async recheckFind(findId) {
      const find = stores.find.getState().getById(findId);
      if (!find) return;
      const { status } = checkFind(find);
      if (status === find.complianceStatus) return;
      await repository.updateRecord('find', findId, { complianceStatus: status });
    },

    async deleteFind(findId) {
      const { photoKeys } = repository.getRecord('find', findId);
      await repository.deleteRecord('find', findId);
      await photoService.deletePhotos(photoKeys);
    },
  };
}
