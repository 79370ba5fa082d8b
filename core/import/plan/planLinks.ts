import { groupBy } from '../../progress/groupBy';
import {
  hasPosition,
  type EntityRecord,
  type Find,
  type Flag,
  type Hunt,
  type Site,
} from '../../records';
import { createSiteLocator, getSiteIndex } from '../../sites';
import { mapChunks, type YieldToUi } from '../../time';
import { createHuntIndex } from './huntIndex';
import type { LinkedEntity, PlannedLink } from './importPlan';

const HUNT_CHUNK_LENGTH = 2;
const ITEM_CHUNK_LENGTH = 50;

interface LinkContext {
  records: { [E in LinkedEntity]: readonly EntityRecord<E>[] };
  /** Only a link that depends on a new record is planned, so one that the user removed stays so. */
  isNew(record: EntityRecord<LinkedEntity>): boolean;
  /** In the `notes` of a find whose `createdAt` is not from its file. */
  undatedNote: string;
  yieldToUi: YieldToUi;
}

/** A find or a flag. `huntId` includes the links so far, and is null for a deleted hunt. */
interface Item {
  entity: 'find' | 'flag';
  record: Find | Flag;
  huntId: string | null;
}

/**
 * Gives hunts and sites to the records that have none, so that the order in which records arrive
 * does not matter. Each link depends only on earlier ones, so a partial write is consistent.
 */
export async function planLinks(context: LinkContext): Promise<PlannedLink[]> {
  const { records, isNew, undatedNote, yieldToUi } = context;
  const siteIndex = getSiteIndex(records.site);
  const { resolveSite } = siteIndex;
  const newSiteLocator = createSiteLocator(siteIndex.sites.filter(isNew));
  const huntsById = new Map<string | null, Hunt>(records.hunt.map((hunt) => [hunt.id, hunt]));
  const changedHuntsById = new Map([...huntsById].filter(([, hunt]) => isNew(hunt)));
  const items = (['find', 'flag'] as const).flatMap((entity) =>
    records[entity].map((record): Item => ({
      entity,
      record,
      huntId: huntsById.get(record.huntId)?.id ?? null,
    })),
  );
  const links: PlannedLink[] = [];

  async function visitItems(visitItem: (item: Item) => void): Promise<void> {
    await mapChunks(items, ITEM_CHUNK_LENGTH, yieldToUi, (chunk) => chunk.forEach(visitItem));
  }

  async function linkHuntsToSites(findSite: (hunt: Hunt) => Site | null): Promise<void> {
    const hunts = [...huntsById.values()].filter(({ siteId }) => !resolveSite(siteId));
    await mapChunks(hunts, HUNT_CHUNK_LENGTH, yieldToUi, (chunk) => {
      for (const hunt of chunk) {
        const site = findSite(hunt);
        if (!site) continue;
        const changes = { siteId: site.id, siteName: hunt.siteName ?? site.name };
        links.push({ entity: 'hunt', id: hunt.id, changes });
        huntsById.set(hunt.id, { ...hunt, ...changes });
        changedHuntsById.set(hunt.id, { ...hunt, ...changes });
      }
    });
  }

  function linkItemsToHunts(): Promise<void> {
    const huntIndex = createHuntIndex([...changedHuntsById.values()], siteIndex);
    return visitItems((item) => {
      const { entity, record } = item;
      if (item.huntId || ('notes' in record && record.notes.includes(undatedNote))) return;
      item.huntId = huntIndex.findRecordHunt(record)?.hunt.id ?? null;
      if (item.huntId) links.push({ entity, id: record.id, changes: { huntId: item.huntId } });
    });
  }

  function linkHuntsToSitesOfItems(): Promise<void> {
    const itemsByHuntId = groupBy(items, ({ huntId }) => huntId);
    return linkHuntsToSites((hunt) => {
      const huntRecords = itemsByHuntId.get(hunt.id)?.map(({ record }) => record) ?? [];
      if (![hunt, ...huntRecords].some(isNew)) return null;
      const [site, otherSite] = new Set(
        huntRecords.flatMap(({ siteId }) => resolveSite(siteId) ?? []),
      );
      return site && !otherSite ? site : null;
    });
  }

  function linkItemsToSites(): Promise<void> {
    return visitItems(({ entity, record, huntId }) => {
      if (resolveSite(record.siteId)) return;
      const boundedSite = hasPosition(record) ? newSiteLocator.findPositionSite(record) : null;
      const site = boundedSite ?? resolveSite(changedHuntsById.get(huntId)?.siteId ?? null);
      if (site) links.push({ entity, id: record.id, changes: { siteId: site.id } });
    });
  }

  await linkHuntsToSites(newSiteLocator.findHuntSite);
  await linkItemsToHunts();
  await linkHuntsToSitesOfItems();
  // An item with a site and no position matches a hunt only once that hunt has the site.
  await linkItemsToHunts();
  await linkItemsToSites();
  return links;
}
