import {
  analyzeTrack,
  doBoundingBoxesIntersect,
  type BoundingBox,
  type Hunt,
  type Payload,
  type TrackAnalysis,
} from '@furrow/core';

import type { AccountContext } from '../accountContext';
import type { RecordEdit } from '../storage/recordEdits';
import { normalizeSiteName } from './huntRecords';
import { deleteTrackFile, readTrackEntries } from './trackFiles';

const RECENT_SITE_COUNT = 5;

type HuntChanges = Partial<Pick<Payload<'hunt'>, 'siteName' | 'notes'>>;

export interface HuntService {
  /** False for a hunt that another device is still recording. */
  canEditHunt(hunt: Hunt): boolean;
  /** A blank `siteName` removes the name. */
  updateHunt(huntId: string, changes: HuntChanges): Promise<Hunt>;
  /** Deletes the hunt, its closed flags and its track file. Its finds and open flags stay. */
  deleteHunt(huntId: string): Promise<void>;
  /** Resolves to null when the track file is not on this phone. */
  loadTrack(huntId: string): Promise<TrackAnalysis | null>;
  /** Newest first. Names that differ only in case count as one. */
  getRecentSiteNames(): string[];
  /** The finished hunts whose bounding box intersects `bbox`, newest first. */
  getFinishedHuntsNear(bbox: BoundingBox): Hunt[];
}

export function createHuntService(context: AccountContext): HuntService {
  const { deviceId, repository, stores } = context;

  function canEditHunt(hunt: Hunt): boolean {
    return hunt.status === 'finished' || hunt.recordingDeviceId === deviceId;
  }

  function getHuntsNewestFirst(): Hunt[] {
    return [...stores.hunt.getState().getAll()].sort(
      (first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt),
    );
  }

  return {
    canEditHunt,

    async updateHunt(huntId, { siteName, notes }) {
      const hunt = repository.getRecord('hunt', huntId);
      if (!canEditHunt(hunt)) {
        throw new Error(`Cannot edit hunt ${huntId}: it is ${hunt.status} on another device`);
      }
      const changes: HuntChanges = {};
      if (siteName !== undefined) changes.siteName = normalizeSiteName(siteName);
      if (notes !== undefined) changes.notes = notes.trim();
      return repository.updateRecord('hunt', huntId, changes);
    },

    async deleteHunt(huntId) {
      const siteId = stores.hunt.getState().getById(huntId)?.siteId;
      const flagEdits = stores.flag
        .getState()
        .getByHuntId(huntId)
        .map(({ id, ...flag }): RecordEdit => {
          if (flag.closedAt) return { type: 'delete', entity: 'flag', id };
          const changes = { huntId: null, siteId: flag.siteId ?? siteId };
          return { type: 'update', entity: 'flag', id, changes };
        });
      await repository.writeEdits([...flagEdits, { type: 'delete', entity: 'hunt', id: huntId }]);
      await deleteTrackFile(context, huntId);
    },

    async loadTrack(huntId) {
      const hunt = stores.hunt.getState().getById(huntId);
      const entries = hunt ? await readTrackEntries(context, hunt) : null;
      return entries && analyzeTrack(entries);
    },

    getRecentSiteNames() {
      const siteNamesByKey = new Map<string, string>();
      for (const { siteName } of getHuntsNewestFirst()) {
        if (siteName === null || siteNamesByKey.has(siteName.toLowerCase())) continue;
        siteNamesByKey.set(siteName.toLowerCase(), siteName);
      }
      return [...siteNamesByKey.values()].slice(0, RECENT_SITE_COUNT);
    },

    getFinishedHuntsNear: (bbox) =>
      getHuntsNewestFirst().filter(
        (hunt) =>
          hunt.status === 'finished' && hunt.bbox && doBoundingBoxesIntersect(hunt.bbox, bbox),
      ),
  };
}
