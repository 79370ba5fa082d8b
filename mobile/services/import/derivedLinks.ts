import {
  createSiteLocator,
  getNameKey,
  getUnitTimeMs,
  hasPosition,
  type Find,
  type Flag,
  type Hunt,
  type Site,
} from '@furrow/core';
import { createHuntIndex, type LinkedEntity } from '@furrow/core/import';

import type { AccountContext } from '../accountContext';
import { readSiteIndex } from '../sites/siteEdits';
import type { RecordEdit } from '../storage/recordEdits';

export const TARGET_ENTITIES = { huntId: 'hunt', siteId: 'site', mergedIntoId: 'site' } as const;
export const LINK_FIELDS = ['huntId', 'siteId', 'mergedIntoId'] as const;

/**
 * A reference that `planLinks` can derive from times, positions and names. It is recognized by its
 * value, so also after another phone wrote it. Removing one loses nothing that the user entered.
 */
export interface DerivedLink {
  entity: LinkedEntity;
  id: string;
  field: (typeof LINK_FIELDS)[number];
  /** What a `siteId` resolved to before the removal. */
  site: Site | null;
}

function getSiteIdTimeMs({ storage }: AccountContext, entity: LinkedEntity, id: string): number {
  const record = storage.getStoredRecord(entity, id)?.record;
  return record ? getUnitTimeMs(record, 'siteId') : 0;
}

function isHuntSiteDerivable(context: AccountContext, hunt: Hunt, site: Site): boolean {
  const { resolveSite } = readSiteIndex(context.stores);
  // A hunt that the user moves gets its `siteId` in one write with its items, and not after them.
  const huntTimeMs = getSiteIdTimeMs(context, 'hunt', hunt.id);
  const hasSiteOfItem = (['find', 'flag'] as const).some((entity) =>
    context.stores[entity]
      .getState()
      .getByHuntId(hunt.id)
      .some(
        ({ id, siteId }) =>
          resolveSite(siteId) === site && getSiteIdTimeMs(context, entity, id) < huntTimeMs,
      ),
  );
  return hasSiteOfItem || createSiteLocator([site]).findHuntSite(hunt) !== null;
}

function isSiteDerivable(
  context: AccountContext,
  record: Hunt | Find | Flag,
  siteId: string | null,
): boolean {
  const { resolveSite } = readSiteIndex(context.stores);
  const site = resolveSite(siteId);
  if (!site) return false;
  if (!('huntId' in record)) return isHuntSiteDerivable(context, record, site);
  const hunt = record.huntId && context.stores.hunt.getState().getById(record.huntId);
  if (hunt && resolveSite(hunt.siteId) === site) return true;
  return hasPosition(record) && createSiteLocator([site]).findPositionSite(record) !== null;
}

function isDerivable(context: AccountContext, { entity, id, field }: DerivedLink): boolean {
  const { stores } = context;
  const record = stores[entity].getState().getById(id);
  if (!record) return false;
  if ('mergedIntoId' in record) {
    const target = record.mergedIntoId && stores.site.getState().getById(record.mergedIntoId);
    return Boolean(target && getNameKey(target.name) === getNameKey(record.name));
  }
  if (field === 'huntId' && 'huntId' in record) {
    const hunt = record.huntId && stores.hunt.getState().getById(record.huntId);
    return Boolean(hunt && createHuntIndex([hunt], readSiteIndex(stores)).findRecordHunt(record));
  }
  return isSiteDerivable(context, record, record.siteId);
}

/** The links of one record that count neither as an edit nor as a use when `importId` is removed. */
export function listDerivedLinks(
  context: AccountContext,
  { entity, id }: Pick<DerivedLink, 'entity' | 'id'>,
  importId: string,
): DerivedLink[] {
  const { payload, fieldTimes = {} } = context.storage.getStoredRecord(entity, id)?.record ?? {};
  if (!payload || !('importId' in payload)) return [];
  const isFromOtherImport = payload.importId !== null && payload.importId !== importId;
  // A find's first `siteId` is excluded, because its row can have named the site.
  const placedField = entity === 'hunt' ? 'siteId' : 'huntId';
  const site =
    'siteId' in payload ? readSiteIndex(context.stores).resolveSite(payload.siteId) : null;
  return LINK_FIELDS.filter(
    (field) => field in fieldTimes || (isFromOtherImport && field === placedField),
  )
    .map((field) => ({ entity, id, field, site }))
    .filter((link) => isDerivable(context, link));
}

/** Clears `link` if it depended on a removed record. */
export function buildUnlinkEdits(context: AccountContext, link: DerivedLink): RecordEdit[] {
  const { entity, id, field, site } = link;
  const record = context.stores[entity].getState().getById(id);
  if (!record || isDerivable(context, link)) return [];
  if (entity === 'site' || field !== 'siteId' || !('siteId' in record)) {
    return [{ type: 'update', entity, id, changes: { [field]: null } }];
  }
  // The removed site can have been merged into `site`.
  if (site && isSiteDerivable(context, record, site.id)) {
    return [{ type: 'update', entity, id, changes: { siteId: site.id } }];
  }
  const { fieldTimes = {} } = context.storage.getStoredRecord(entity, id)?.record ?? {};
  const hasNameOfSite =
    'siteName' in fieldTimes && 'siteName' in record && record.siteName === site?.name;
  return [
    {
      type: 'update',
      entity,
      id,
      changes: { siteId: null, ...(hasNameOfSite && { siteName: null }) },
    },
  ];
}
