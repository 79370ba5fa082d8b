import { planLinks, type PlannedLink } from '@furrow/core/import';

import { i18n } from '../../i18n/i18n';
import { createSlicedYield } from '../../utils/createSlicedYield';
import type { AccountContext } from '../accountContext';
import type { RecordEdit } from '../storage/recordEdits';

const BATCH_RECORD_COUNT = 100;

export interface SiteLinks {
  /** The hunts, finds and flags that joined the site. */
  recordCount: number;
  undoLinks(): Promise<void>;
}

/** Skips a record that was deleted after `links` were planned. */
export function buildLinkEdits(
  links: readonly PlannedLink[],
  { stores }: AccountContext,
): RecordEdit[] {
  return links
    .filter(({ entity, id }) => stores[entity].getState().getById(id))
    .map((link) => ({ ...link, type: 'update' }));
}

async function writeLinks(context: AccountContext, links: readonly PlannedLink[]): Promise<void> {
  for (let index = 0; index < links.length; index += BATCH_RECORD_COUNT) {
    const batch = links.slice(index, index + BATCH_RECORD_COUNT);
    await context.repository.writeEdits(buildLinkEdits(batch, context));
    await context.adapters.device.yieldToUi();
  }
}

function invertLink(link: PlannedLink, previousRecord: object = {}): PlannedLink {
  const fields = Object.entries(previousRecord).filter(([field]) => field in link.changes);
  return { ...link, changes: Object.fromEntries(fields) };
}

/** Gives `siteId` to the hunts, finds and flags inside its boundary that have no site. */
export async function linkSiteRecords(context: AccountContext, siteId: string): Promise<SiteLinks> {
  const { site, hunt, find, flag } = context.stores;
  const records = {
    site: site.getState().getAll(),
    hunt: hunt.getState().getAll(),
    find: find.getState().getAll(),
    flag: flag.getState().getAll(),
  };
  const links = await planLinks({
    records,
    isNew: ({ id }) => id === siteId,
    undatedNote: i18n.t('import.recordTexts.undatedFind'),
    yieldToUi: createSlicedYield(context.adapters.device.yieldToUi),
  });
  await writeLinks(context, links);
  return {
    recordCount: links.filter(({ changes }) => 'siteId' in changes).length,
    undoLinks() {
      const previousRecords = [...records.hunt, ...records.find, ...records.flag];
      const recordsById = new Map(previousRecords.map((record) => [record.id, record]));
      return writeLinks(
        context,
        links.map((link) => invertLink(link, recordsById.get(link.id))),
      );
    },
  };
}
