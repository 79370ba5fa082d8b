import {
  BASE_TIME_NAME,
  getMediaKeys,
  mapChunks,
  type SiteIndex,
  type SyncRecord,
} from '@furrow/core';
import {
  IMPORTED_ENTITIES,
  isImportedPhotoKey,
  LINKED_ENTITIES,
  type ImportedEntity,
} from '@furrow/core/import';

import { createSlicedYield } from '../../utils/createSlicedYield';
import type { AccountContext } from '../accountContext';
import { getMediaPath } from '../media/mediaPaths';
import { readSiteIndex } from '../sites/siteEdits';
import type { RecordEdit } from '../storage/recordEdits';
import {
  buildUnlinkEdits,
  LINK_FIELDS,
  listDerivedLinks,
  TARGET_ENTITIES,
  type DerivedLink,
} from './derivedLinks';
import type { ImportEntry } from './importEntry';

const BATCH_RECORD_COUNT = 200;
/** Checking a hunt's link decodes its track. */
const LINK_CHUNK_LENGTHS = { site: 50, hunt: 2, find: 50, flag: 50 };
/** The app or the server can write these merge units without an edit by the user. */
const AUTOMATIC_UNITS = [
  BASE_TIME_NAME,
  'complianceStatus',
  'flagNumber',
  'label',
  'region',
  ...LINK_FIELDS,
];

/** Renaming or merging a site also writes the `siteName` of each hunt that is named after it. */
function listAutomaticUnits({ entity, payload }: SyncRecord, siteIndex: SiteIndex): string[] {
  if (entity !== 'hunt' || !payload) return AUTOMATIC_UNITS;
  const isNamedAfterSite = [null, siteIndex.resolveSite(payload.siteId)?.name].includes(
    payload.siteName,
  );
  return isNamedAfterSite ? [...AUTOMATIC_UNITS, 'siteName'] : AUTOMATIC_UNITS;
}

function isEdited(record: SyncRecord, siteIndex: SiteIndex): boolean {
  const { fieldTimes = {}, payload } = record;
  const automaticUnits = listAutomaticUnits(record, siteIndex);
  const photos = payload && 'photoKeys' in payload ? payload : null;
  // A later part of an export also adds photos, so the keys decide and not the time of `photos`.
  const hasEditedPhotos =
    photos !== null &&
    (photos.removedPhotoKeys.length > 0 || !photos.photoKeys.every(isImportedPhotoKey));
  const units = Object.keys(fieldTimes).filter((unit) => !unit.startsWith('photo'));
  return hasEditedPhotos || units.some((unit) => !automaticUnits.includes(unit));
}

/** A merged site comes before the others, because it names one of them. */
function listIds(records: readonly { id: string; mergedIntoId?: string | null }[]): string[] {
  const mergedSites = records.filter(({ mergedIntoId }) => mergedIntoId);
  return [...new Set([...mergedSites, ...records])].map(({ id }) => id);
}

async function deleteUnnamedFiles(
  { adapters, storage, userId }: AccountContext,
  mediaKeys: readonly string[],
): Promise<void> {
  const namedKeys = new Set(
    storage.getStoredRecords().flatMap(({ record }) => getMediaKeys(record)),
  );
  for (const mediaKey of mediaKeys.filter((key) => !namedKeys.has(key))) {
    await adapters.fileStore.deleteFile(getMediaPath(userId, mediaKey));
  }
}

async function collectDerivedLinks(
  context: AccountContext,
  importId: string,
): Promise<DerivedLink[][]> {
  const yieldToUi = createSlicedYield(context.adapters.device.yieldToUi);
  const batches: DerivedLink[][] = [];
  for (const entity of LINKED_ENTITIES) {
    const ids = listIds(context.stores[entity].getState().getAll());
    await mapChunks(ids, LINK_CHUNK_LENGTHS[entity], yieldToUi, (chunk) =>
      batches.push(chunk.flatMap((id) => listDerivedLinks(context, { entity, id }, importId))),
    );
  }
  return batches.filter((links) => links.length > 0);
}

/**
 * Deletes the import's records, except those that were edited and those that a remaining record
 * names. A derived link is neither, and is cleared with what it depended on. Resolves to the number
 * of records that remain. Running it again finishes an interrupted deletion.
 */
export async function removeImport(
  context: AccountContext,
  { importId, pendingMediaKeys }: ImportEntry,
): Promise<number> {
  const { adapters, repository, storage, stores } = context;
  const yieldToUi = createSlicedYield(adapters.device.yieldToUi);
  const siteIndex = readSiteIndex(stores);
  const linkBatches = await collectDerivedLinks(context, importId);
  const derivedKeys = new Set(linkBatches.flat().map(({ id, field }) => `${id}/${field}`));
  const usedIds = new Set<unknown>();
  let keptCount = 0;

  function listDeletions(entity: ImportedEntity, ids: readonly string[]): RecordEdit[] {
    return ids.flatMap((id) => {
      const record = storage.getStoredRecord(entity, id)?.record;
      if (!record) return [];
      const fields: Record<string, unknown> = record.payload ?? {};
      const ownLinkFields = LINK_FIELDS.filter(
        (field) =>
          stores[TARGET_ENTITIES[field]].getState().getById(String(fields[field])) &&
          !derivedKeys.has(`${id}/${field}`),
      );
      if (fields.importId === importId) {
        const isMoved = ownLinkFields.some((field) => record.fieldTimes?.[field] !== undefined);
        if (!isMoved && !isEdited(record, siteIndex) && !usedIds.has(id))
          return { type: 'delete', entity, id };
        keptCount += 1;
      }
      for (const field of [...ownLinkFields, 'permissionId']) usedIds.add(fields[field]);
      return [];
    });
  }

  await deleteUnnamedFiles(context, pendingMediaKeys);
  for (const entity of [...IMPORTED_ENTITIES].reverse()) {
    const ids = listIds(stores[entity].getState().getAll());
    for (let index = 0; index < ids.length; index += BATCH_RECORD_COUNT) {
      await repository.writeEdits(
        listDeletions(entity, ids.slice(index, index + BATCH_RECORD_COUNT)),
      );
      await yieldToUi();
    }
  }
  for (const links of linkBatches) {
    await repository.writeEdits(links.flatMap((link) => buildUnlinkEdits(context, link)));
    await yieldToUi();
  }
  return keptCount;
}
