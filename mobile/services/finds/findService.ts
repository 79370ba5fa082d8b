import type { Find, Payload } from '@furrow/core';

import type { AccountContext } from '../accountContext';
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
  deleteFind(findId: string): Promise<void>;
}

export function createFindService(
  { adapters, repository, stores }: AccountContext,
  photoService: PhotoService,
): FindService {
  /** A watch item can arrive after the phone has left the hunt's time zone. */
  function getUtcOffsetMinutes({ huntId, createdAt }: FindInput): number {
    const hunt = huntId ? stores.hunt.getState().getById(huntId) : undefined;
    return hunt?.utcOffsetMinutes ?? adapters.clock.getUtcOffsetMinutes(Date.parse(createdAt));
  }

  return {
    createFind: (input) =>
      repository.insertRecord('find', input.id, {
        ...input,
        complianceStatus: 'none',
        utcOffsetMinutes: getUtcOffsetMinutes(input),
      }),

    async updateFind(findId, changes) {
      const previousPhotoKeys = repository.getRecord('find', findId).photoKeys;
      const find = await repository.updateRecord('find', findId, {
        ...changes,
        needsCompletion: false,
      });
      await photoService.deletePhotos(
        previousPhotoKeys.filter((photoKey) => !find.photoKeys.includes(photoKey)),
      );
      return find;
    },

    async deleteFind(findId) {
      const { photoKeys } = repository.getRecord('find', findId);
      await repository.deleteRecord('find', findId);
      await photoService.deletePhotos(photoKeys);
    },
  };
}
