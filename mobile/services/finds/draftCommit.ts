import { isTrash, type Find } from '@furrow/core';

import { createSiteService } from '../sites/siteService';
import type { DraftContext } from './draftContext';
import { buildFindChanges, buildNewFind, hasDraftChanges, type FindDraft } from './findDraft';
import type { Findspot } from './findspot';

/** A saved find, with everything needed to undo the save. */
export interface DraftCommit {
  find: Find;
  draft: FindDraft;
}

async function insertFind(context: DraftContext, draft: FindDraft): Promise<Find> {
  const { findNumberCounter, findService, joinNextHunt, stores } = context;
  const input = buildNewFind(draft);
  // The hunt can have been deleted since the form opened.
  if (input.huntId && !stores.hunt.getState().getById(input.huntId)) input.huntId = null;
  const { findspot, originChanges } = draft.content;
  if (!input.huntId && findspot && originChanges.siteId === undefined) {
    input.siteId ??= createSiteService(context).findSiteAt(findspot)?.id;
  }
  if (!isTrash(input))
    input.findNumber = draft.findNumber ?? (await findNumberCounter.reserveFindNumber());

  const find = await findService.createFind(input, draft.flagId);
  if (!find.huntId) joinNextHunt(find.id);
  return find;
}

async function updateFind(context: DraftContext, draft: FindDraft, find: Find): Promise<Find> {
  const changes = buildFindChanges(draft, find);
  if (isTrash(find) && find.findNumber === null && !isTrash({ ...find, ...changes })) {
    changes.findNumber = await context.findNumberCounter.reserveFindNumber();
  }
  return context.findService.updateFind(find.id, changes);
}

/**
 * Removes a saved or discarded draft, and the photos that its find does not use. Never rejects:
 * after a failure the draft remains stored for the next launch.
 */
export async function cleanUpDraft(context: DraftContext, draft: FindDraft): Promise<void> {
  const { draftStorage, errorLog, photoService, stores } = context;
  const finds = stores.find.getState();
  const find = finds.getById(draft.findId) ?? finds.getById(draft.alternateFindId);
  try {
    await draftStorage.removeDraft(draft.findId);
    await photoService.deletePhotos(
      draft.importedPhotoKeys.filter((photoKey) => !find?.photoKeys.includes(photoKey)),
    );
  } catch (error) {
    errorLog.logError('cleanUpDraft', error);
  }
}

/** The edit of a find that has been deleted creates a find, so that no input is lost. */
export async function commitDraft(context: DraftContext, draft: FindDraft): Promise<DraftCommit> {
  const editedFind = draft.mode === 'edit' && context.stores.find.getState().getById(draft.findId);
  const find = editedFind
    ? await updateFind(context, draft, editedFind)
    : await insertFind(context, draft);
  return { find, draft };
}

/** For a find that was saved before the first fix arrived. Never rejects. */
export async function placeSavedFind(
  { errorLog, findService, stores }: DraftContext,
  findId: string,
  findspot: Findspot,
): Promise<void> {
  if (stores.find.getState().getById(findId)?.lat !== null) return;
  await findService
    .updateFind(findId, findspot)
    .catch((error: unknown) => errorLog.logError('placeSavedFind', error));
}

/** True when the draft has already created its find, and for an empty edit of a deleted find. */
export function isDraftObsolete({ storage, stores }: DraftContext, draft: FindDraft): boolean {
  const { findId, alternateFindId } = draft;
  const finds = stores.find.getState();
  if (draft.mode === 'new') {
    // An interrupted `revertCommit` leaves the same find under `alternateFindId`.
    return Boolean(storage.getStoredRecord('find', findId) ?? finds.getById(alternateFindId));
  }
  if (storage.getStoredRecord('find', alternateFindId)) return true;
  return !finds.getById(findId) && !hasDraftChanges(draft);
}

function hasDetails(draft: FindDraft): boolean {
  const fields = { ...draft.content.fields, category: null };
  return hasDraftChanges({ ...draft, content: { ...draft.content, fields } });
}

/** A tombstone is final and deletes its media, so the copy needs a new id and new photo keys. */
async function copyDraft(
  { adapters, photoService }: DraftContext,
  { draft, find }: DraftCommit,
): Promise<FindDraft> {
  const photoKeys: string[] = [];
  for (const photoKey of draft.content.photoKeys) {
    photoKeys.push(await photoService.importPhoto(photoService.getPhotoUri(photoKey)));
  }
  return {
    ...draft,
    findId: adapters.device.createUuid(),
    alternateFindId: find.id,
    // Trash has released the number that its form reserved.
    findNumber: find.findNumber,
    content: { ...draft.content, photoKeys },
    importedPhotoKeys: photoKeys,
  };
}

/**
 * Deletes a newly saved find and reopens its flag. Resolves to a stored copy of its draft, or to
 * null when the user entered nothing but the category.
 */
export async function revertCommit(
  context: DraftContext,
  { find, draft }: DraftCommit,
): Promise<FindDraft | null> {
  const draftCopy = hasDetails(draft) ? await copyDraft(context, { draft, find }) : null;
  // First, so that an interruption leaves both the find and its draft rather than neither.
  if (draftCopy) await context.draftStorage.writeDraft(draftCopy);
  await context.findService.undoFind(find.id, draft.flagId);
  return draftCopy;
}
