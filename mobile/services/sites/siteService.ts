import {
  checkPermissionsAt,
  deriveSiteId,
  findSiteAt,
  isPermissionValid,
  SITE_DEFAULTS,
  sortByTime,
  type Hunt,
  type Payload,
  type Position,
  type Site,
} from '@furrow/core';
import { Mutex } from 'async-mutex';

import type { AccountContext } from '../accountContext';
import { normalizeSiteName } from '../hunts/huntRecords';
import { buildHuntMoveEdits, buildHuntRenames, buildMergeEdits, readSiteIndex } from './siteEdits';

type SiteChanges = Partial<Omit<Payload<'site'>, 'mergedIntoId'>>;
type HuntDefaults = Pick<Hunt, 'siteId' | 'siteName' | 'permissionId' | 'detectorDescription'>;

/** A `siteId` of a merged site stands for the site that replaced it. */
export interface SiteService {
  getSite(siteId: string | null): Site | null;
  findSiteAt(position: Position): Site | null;
  /** Ignores case and white space. */
  findSiteByName(name: string): Site | null;
  /** `fields` apply to a new site only. Rejects when `name` is blank. */
  findOrCreateSite(name: string, fields?: Omit<SiteChanges, 'name'>): Promise<Site>;
  /** The site and valid permission at `position`, and the detector of the latest recorded hunt. */
  getHuntDefaults(position: Position | null): HuntDefaults;
  /** A new `name` also renames the hunts that are named after the site. */
  updateSite(siteId: string, changes: SiteChanges): Promise<void>;
  mergeSites(sourceId: string, targetId: string): Promise<void>;
  /** Its hunts, finds and flags stay, without a site. */
  deleteSite(siteId: string): Promise<void>;
  /** Also moves the hunt's finds and flags. */
  setHuntSite(huntId: string, siteId: string | null): Promise<void>;
}

function parseSiteName(text: string): string {
  const name = normalizeSiteName(text);
  if (!name) throw new Error('Cannot name a site: name is blank');
  return name;
}

export function createSiteService(context: AccountContext): SiteService {
  const { adapters, repository, storage, stores, userId } = context;
  const creationMutex = new Mutex();

  const getSite: SiteService['getSite'] = (siteId) => readSiteIndex(stores).resolveSite(siteId);

  /** Throws a `RecordConflictError` for a deleted site. */
  function requireSite(siteId: string): Site {
    return getSite(siteId) ?? repository.getRecord('site', siteId);
  }

  function findSiteAtPosition(position: Position): Site | null {
    return findSiteAt(stores.site.getState().getAll(), stores.hunt.getState().getAll(), position);
  }

  /** Skips the ids of deleted and renamed sites in a fixed order, so two phones choose the same. */
  function deriveUnusedId(seed: string): string {
    const id = deriveSiteId(userId, seed);
    if (!id) throw new Error('Cannot derive a site id: seed is blank');
    return storage.getStoredRecord('site', id) ? deriveUnusedId(id) : id;
  }

  async function insertSite(name: string, fields: SiteChanges): Promise<Site> {
    const id = deriveUnusedId(name);
    const payload: Payload<'site'> = { ...SITE_DEFAULTS, ...fields, name };
    const defaultedFields = Object.entries(payload).flatMap(([field, value]) =>
      field === 'name' || !value ? field : [],
    );
    await repository.writeEdits([{ type: 'insert', entity: 'site', id, payload, defaultedFields }]);
    return requireSite(id);
  }

  return {
    getSite,
    findSiteAt: findSiteAtPosition,
    findSiteByName: (name) => readSiteIndex(stores).findSiteByName(name),

    findOrCreateSite: (name, fields = {}) =>
      creationMutex.runExclusive(
        () => readSiteIndex(stores).findSiteByName(name) ?? insertSite(parseSiteName(name), fields),
      ),

    getHuntDefaults(position) {
      const nowMs = adapters.clock.getNowMs();
      const permissions = stores.permission.getState().getAll();
      const site = position && findSiteAtPosition(position);
      const permission =
        permissions.find(
          (item) => item.id === site?.permissionId && isPermissionValid(item, nowMs),
        ) ??
        (position && checkPermissionsAt(permissions, position, nowMs).suggestion);
      const recordedHunts = stores.hunt
        .getState()
        .getAll()
        .filter(({ importId }) => !importId);
      const latestHunt = sortByTime(recordedHunts, ({ startedAt }) => startedAt).at(-1);
      return {
        siteId: site?.id ?? null,
        siteName: site?.name ?? normalizeSiteName(permission?.siteName ?? null),
        permissionId: permission?.id ?? null,
        detectorDescription: latestHunt?.detectorDescription ?? null,
      };
    },

    async updateSite(siteId, changes) {
      const site = requireSite(siteId);
      const name = changes.name === undefined ? site.name : parseSiteName(changes.name);
      await repository.writeEdits([
        { type: 'update', entity: 'site', id: site.id, changes: { ...changes, name } },
        ...(name === site.name ? [] : buildHuntRenames(stores, site, name)),
      ]);
    },

    async mergeSites(sourceId, targetId) {
      const [source, target] = [requireSite(sourceId), requireSite(targetId)];
      if (source !== target) await repository.writeEdits(buildMergeEdits(stores, source, target));
    },

    async deleteSite(siteId) {
      const site = getSite(siteId);
      const records = stores.site
        .getState()
        .getAll()
        .filter(({ id }) => getSite(id) === site);
      await repository.writeEdits(
        records.map(({ id }) => ({ type: 'delete', entity: 'site', id })),
      );
    },

    async setHuntSite(huntId, siteId) {
      const hunt = repository.getRecord('hunt', huntId);
      const site = siteId === null ? null : requireSite(siteId);
      await repository.writeEdits(buildHuntMoveEdits(stores, hunt, site));
    },
  };
}
