import {
  doBoundingBoxesIntersect,
  sortByTime,
  type BoundingBox,
  type Hunt,
  type Payload,
  type TrackAnalysis,
} from '@furrow/core';

import type { AccountContext } from '../accountContext';
import type { RecordEdit } from '../storage/recordEdits';
import { normalizeSiteName } from './huntRecords';
import type { RecordingService } from './recordingService';
import { deleteTrackFile } from './trackFiles';

type HuntChanges = Partial<Pick<Payload<'hunt'>, 'siteName' | 'detectorDescription' | 'notes'>>;

export interface HuntService {
  /** False for a hunt that another device is still recording. */
  canEditHunt(hunt: Hunt): boolean;
  /** A blank `siteName` or `detectorDescription` removes it. */
  updateHunt(huntId: string, changes: HuntChanges): Promise<Hunt>;
  /** Deletes the hunt, its closed flags and its track file. Its finds and open flags stay. */
  deleteHunt(huntId: string): Promise<void>;
  /** Resolves to null when the track file is not on this phone. */
  loadTrack(huntId: string): Promise<TrackAnalysis | null>;
  /** The finished hunts whose bounding box intersects `bbox`, newest first. */
  getFinishedHuntsNear(bbox: BoundingBox): Hunt[];
}

export function createHuntService(
  context: AccountContext,
  recordingService: RecordingService,
): HuntService {
  const { deviceId, repository, stores } = context;

  function canEditHunt(hunt: Hunt): boolean {
    return hunt.status === 'finished' || hunt.recordingDeviceId === deviceId;
  }

  function getHuntsNewestFirst(): Hunt[] {
    return sortByTime(stores.hunt.getState().getAll(), ({ startedAt }) => startedAt, 'newestFirst');
  }

  return {
    canEditHunt,

    async updateHunt(huntId, { siteName, detectorDescription, notes }) {
      const hunt = repository.getRecord('hunt', huntId);
      if (!canEditHunt(hunt)) {
        throw new Error(`Cannot edit hunt ${huntId}: it is ${hunt.status} on another device`);
      }
      const changes: HuntChanges = {};
      if (siteName !== undefined) changes.siteName = normalizeSiteName(siteName);
      if (detectorDescription !== undefined) {
        changes.detectorDescription = detectorDescription?.trim() || null;
      }
      if (notes !== undefined) changes.notes = notes.trim();
      return repository.updateRecord('hunt', huntId, changes);
    },

    async deleteHunt(huntId) {
      const hunt = stores.hunt.getState().getById(huntId);
      const flagEdits = stores.flag
        .getState()
        .getByHuntId(huntId)
        .map(({ id, ...flag }): RecordEdit => {
          if (flag.closedAt) return { type: 'delete', entity: 'flag', id };
          const changes = { huntId: null, siteId: flag.siteId ?? hunt?.siteId };
          return { type: 'update', entity: 'flag', id, changes };
        });
      await repository.writeEdits([...flagEdits, { type: 'delete', entity: 'hunt', id: huntId }]);
      if (hunt) await deleteTrackFile(context, hunt.trackKey);
    },

    async loadTrack(huntId) {
      const hunt = stores.hunt.getState().getById(huntId);
      return hunt ? recordingService.loadAnalysis(hunt) : null;
    },

    getFinishedHuntsNear: (bbox) =>
      getHuntsNewestFirst().filter(
        (hunt) =>
          hunt.status === 'finished' && hunt.bbox && doBoundingBoxesIntersect(hunt.bbox, bbox),
      ),
  };
}
