import {
  deriveSiteId,
  findSiteAt,
  SITE_DEFAULTS,
  type Boundary,
  type Payload,
  type Permission,
  type Position,
  type Site,
} from '@furrow/core';
import { Mutex } from 'async-mutex';

import type { AccountContext } from '../accountContext';
import { normalizeSiteName } from '../hunts/huntRecords';
import { getHuntDefaults, type HuntDefaults } from './huntDefaults';
import { linkSiteRecords, type SiteLinks } from './linkSiteRecords';
import { createAreaMeasurer, type AreaMeasurer } from './searchedGround';
import {
  buildHuntMoveEdits,
  buildHuntRenames,
  buildMergeEdits,
  buildPermissionEdits,
  readSiteIndex,
} from './siteEdits';

type SiteChanges = Partial<Omit<Payload<'site'>, 'mergedIntoId'>>;

/** A `siteId` of a merged site stands for the site that replaced it. */
export interface SiteService extends AreaMeasurer {
  getSite(siteId: string | null): Site | null;
  findSiteAt(position: Position): Site | null;
  /** Ignores case and white space. */
  findSiteByName(name: string): Site | null;
  /** Rejects when `name` is blank. */
  createSite(name: string, fields: Omit<SiteChanges, 'name'>): Promise<Site>;
  /** `fields` apply to a new site only. */
  findOrCreateSite(name: string, fields?: Omit<SiteChanges, 'name'>): Promise<Site>;
  /** The site and valid permission at `position`, and the detector of the latest recorded hunt. */
  getHuntDefaults(position: Position | null): HuntDefaults;
  /** The site of a new hunt, linked to its `permission`, whose name a blank `name` stands for. */
  prepareHuntSite(
    name: string,
    permission: Permission | null,
    position: Position | null,
  ): Promise<Site | null>;
  /** A new `name` also renames the hunts that are named after the site. */
  updateSite(siteId: string, changes: SiteChanges): Promise<void>;
  /** The records inside `boundary` that have no site join this one. */
  saveBoundary(siteId: string, boundary: Boundary | null): Promise<SiteLinks>;
  /** A site without a boundary takes the permission's: of several polygons, the one at `position`. */
  linkPermission(
    siteId: string,
    permission: Permission | null,
    position: Position | null,
  ): Promise<void>;
  /** Resolves to a function that undoes the merge. */
  mergeSites(sourceId: string, targetId: string): Promise<() => Promise<void>>;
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
  const { adapters, errorLog, repository, storage, stores, userId } = context;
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

  async function createSite(typedName: string, fields: SiteChanges): Promise<Site> {
    const name = parseSiteName(typedName);
    const id = deriveUnusedId(name);
    const payload: Payload<'site'> = { ...SITE_DEFAULTS, ...fields, name };
    const defaultedFields = Object.entries(payload).flatMap(([field, value]) =>
      field === 'name' || !value ? field : [],
    );
    await repository.writeEdits([{ type: 'insert', entity: 'site', id, payload, defaultedFields }]);
    return requireSite(id);
  }

  const findOrCreateSite: SiteService['findOrCreateSite'] = (name, fields = {}) =>
    creationMutex.runExclusive(
      () => readSiteIndex(stores).findSiteByName(name) ?? createSite(name, fields),
    );

  const linkPermission: SiteService['linkPermission'] = async (siteId, permission, position) => {
    const site = requireSite(siteId);
    await repository.writeEdits(buildPermissionEdits(site, permission, position));
    if (site.boundary || !getSite(site.id)?.boundary) return;
    // Not awaited, because a hunt is waiting to start.
    linkSiteRecords(context, site.id).catch((error: unknown) =>
      errorLog.logError('linkSiteRecords', error),
    );
  };

  return {
    ...createAreaMeasurer(adapters.device.yieldToUi),
    getSite,
    findSiteAt: findSiteAtPosition,
    findSiteByName: (name) => readSiteIndex(stores).findSiteByName(name),
    createSite,
    findOrCreateSite,
    linkPermission,
    getHuntDefaults: (position) => getHuntDefaults(context, position),

    async prepareHuntSite(typedName, permission, position) {
      const name = typedName.trim() || permission?.siteName.trim();
      if (!name) return null;
      const siteAtPosition = position && findSiteAtPosition(position);
      const site = await findOrCreateSite(name);
      const isAtOtherSite = siteAtPosition !== null && siteAtPosition.id !== site.id;
      // At another site, `permission` can be a mere suggestion for that one.
      if (permission && !isAtOtherSite) await linkPermission(site.id, permission, position);
      return site;
    },

    async updateSite(siteId, changes) {
      const site = requireSite(siteId);
      const name = changes.name === undefined ? site.name : parseSiteName(changes.name);
      await repository.writeEdits([
        { type: 'update', entity: 'site', id: site.id, changes: { ...changes, name } },
        ...(name === site.name ? [] : buildHuntRenames(stores, site, name)),
      ]);
    },

    async saveBoundary(siteId, boundary) {
      const { id } = requireSite(siteId);
      await repository.updateRecord('site', id, { boundary });
      return linkSiteRecords(context, id);
    },

    async mergeSites(sourceId, targetId) {
      const [source, target] = [requireSite(sourceId), requireSite(targetId)];
      const { edits, undoEdits } = buildMergeEdits(stores, source, target);
      await repository.writeEdits(edits);
      return () => repository.writeEdits(undoEdits);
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
