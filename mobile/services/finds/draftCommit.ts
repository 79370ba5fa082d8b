import type { Find } from '@furrow/core';

import type { DraftContext } from './draftContext';
import { buildFindChanges, buildNewFind, hasDraftChanges, type FindDraft } from './findDraft';

/** A saved find, with everything needed to undo the save. */
export interface DraftCommit {
  find: Find;
  draft: FindDraft;
}

function writeFind(context: DraftContext, draft: FindDraft): Promise<Find> {
  const { findService, repository, stores } = context;
  if (draft.mode === 'edit') {
    const changes = buildFindChanges(draft, repository.getRecord('find', draft.findId));
    return findService.updateFind(draft.findId, changes);
  }
  // The hunt can have been deleted since the form opened.
  const hunt = draft.huntId ? stores.hunt.getState().getById(draft.huntId) : undefined;
  return findService.createFind({ ...buildNewFind(draft), huntId: hunt?.id ?? null }, draft.flagId);
}

/**
 * Removes a saved or discarded draft, and the photos that its find does not use. Never rejects:
 * after a failure the draft remains stored for the next launch.
 */
export async function cleanUpDraft(context: DraftContext, draft: FindDraft): Promise<void> {
  const { draftStorage, errorLog, photoService, stores } = context;
  const find = stores.find.getState().getById(draft.findId);
  try {
    await draftStorage.removeDraft(draft.findId);
    await photoService.deletePhotos(
      draft.importedPhotoKeys.filter((photoKey) => !find?.photoKeys.includes(photoKey)),
    );
  } catch (error) {
    errorLog.logError('cleanUpDraft', error);
  }
}

export async function commitDraft(context: DraftContext, draft: FindDraft): Promise<DraftCommit> {
  return { find: await writeFind(context, draft), draft };
}

/** True for an edit of a deleted find, and for a new find that is already among the records. */
export function isDraftObsolete({ storage, stores }: DraftContext, draft: FindDraft): boolean {
  const finds = stores.find.getState();
  if (draft.mode === 'edit') return !finds.getById(draft.findId);
  if (storage.getStoredRecord('find', draft.findId)) return true;
  // An interrupted `revertCommit` leaves the same find under its previous id.
  return finds
    .getAll()
    .some((find) => find.findNumber === draft.findNumber && find.createdAt === draft.createdAt);
}

function hasDetails(draft: FindDraft): boolean {
  const fields = { ...draft.content.fields, category: null };
  return hasDraftChanges({ ...draft, content: { ...draft.content, fields } });
}

/** A tombstone is final and deletes its media, so the copy needs a new id and new photo keys. */
async function copyDraft(
  { adapters, photoService }: DraftContext,
  draft: FindDraft,
): Promise<FindDraft> {
  const photoKeys: string[] = [];
  for (const photoKey of draft.content.photoKeys) {
    photoKeys.push(await photoService.importPhoto(photoService.getPhotoUri(photoKey)));
  }
  return {
    ...draft,
    findId: adapters.device.createUuid(),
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
  const draftCopy = hasDetails(draft) ? await copyDraft(context, draft) : null;
  // First, so that an interruption leaves both the find and its draft rather than neither.
  if (draftCopy) await context.draftStorage.writeDraft(draftCopy);
  await context.findService.undoFind(find.id, draft.flagId);
  return draftCopy;
}
