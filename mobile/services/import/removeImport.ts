import { BASE_TIME_NAME, getMediaKeys, type SiteIndex, type SyncRecord } from '@furrow/core';
import { IMPORTED_ENTITIES, isImportedPhotoKey, type ImportedEntity } from '@furrow/core/import';

import type { AccountContext } from '../accountContext';
import { getMediaPath } from '../media/mediaPaths';
import { readSiteIndex } from '../sites/siteEdits';
import type { RecordEdit } from '../storage/recordEdits';
import type { ImportEntry } from './importEntry';

const BATCH_RECORD_COUNT = 200;
/** The app or the server writes these merge units without an edit by the user. */
const AUTOMATIC_UNITS = [BASE_TIME_NAME, 'complianceStatus', 'flagNumber', 'label', 'region'];
const LINK_FIELDS = ['huntId', 'siteId', 'permissionId', 'mergedIntoId'];

/** Renaming or merging a site also writes the `siteName` of each hunt that is named after it. */
function listAutomaticUnits({ entity, payload }: SyncRecord, siteIndex: SiteIndex): string[] {
  if (entity !== 'hunt' || !payload) return AUTOMATIC_UNITS;
  const isNamedAfterSite = payload.siteName === siteIndex.resolveSite(payload.siteId)?.name;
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

/**
 * Deletes the import's records, except those that were edited and those that a remaining record
 * names. Resolves to the number that remain. Running it again finishes an interrupted run.
 */
export async function removeImport(
  context: AccountContext,
  { importId, pendingMediaKeys }: ImportEntry,
): Promise<number> {
  const { adapters, repository, storage, stores } = context;
  const siteIndex = readSiteIndex(stores);
  const linkedIds = new Set<unknown>();
  let keptCount = 0;

  function listDeletions(entity: ImportedEntity, ids: readonly string[]): RecordEdit[] {
    return ids.flatMap((id) => {
      const record = storage.getStoredRecord(entity, id)?.record;
      const fields: Record<string, unknown> = record?.payload ?? {};
      const isImported = record !== undefined && fields.importId === importId;
      if (isImported && !isEdited(record, siteIndex) && !linkedIds.has(id))
        return { type: 'delete', entity, id };
      if (isImported) keptCount += 1;
      for (const field of LINK_FIELDS) linkedIds.add(fields[field]);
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
      await adapters.device.yieldToUi();
    }
  }
  return keptCount;
}
