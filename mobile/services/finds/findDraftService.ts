import { formatFindFields } from '../../validation/findFields';
import type { PreferencesService } from '../account/preferencesService';
import type { RecordingService } from '../hunts/recordingService';
import { createDraftEditor } from './createDraftEditor';
import { cleanUpDraft, isDraftObsolete, revertCommit, type DraftCommit } from './draftCommit';
import type { DraftContext } from './draftContext';
import type { DraftEditor } from './draftEditor';
import { buildDraftSeed, type DraftSeed, type DraftSource } from './draftSeeds';
import { createDraftStorage } from './draftStorage';
import { shouldRestoreDraft, type FindDraft } from './findDraft';
import { createHuntJoiner } from './huntJoiner';

export interface FindDraftService {
  /** Resolves to null when the source's record or draft does not exist. */
  openDraft(source: DraftSource): Promise<DraftEditor | null>;
  /** Call when a form unmounts. A draft with changes stays available to `recoverDraft`. */
  releaseDraft(editor: DraftEditor): void;
  /** Returns a draft whose form was interrupted, and starts to import its gallery selection. */
  recoverDraft(): FindDraft | null;
  /** Resolves to the draft to reopen, or to null when the find had only a category. */
  undoSave(commit: DraftCommit): Promise<FindDraft | null>;
}

interface Dependencies extends Omit<DraftContext, 'draftStorage' | 'joinNextHunt'> {
  preferencesService: PreferencesService;
  recordingService: RecordingService;
}

function isDraftOf(source: DraftSource, { findId, flagId }: FindDraft): boolean {
  if (source.type === 'flag') return flagId === source.id;
  return (source.type === 'find' || source.type === 'draft') && findId === source.id;
}

export async function openFindDraftService(dependencies: Dependencies): Promise<FindDraftService> {
  const { adapters, closeSignal, errorLog, locationService, stores } = dependencies;
  const { findNumberCounter, preferencesService } = dependencies;
  const context: DraftContext = {
    ...dependencies,
    draftStorage: createDraftStorage(dependencies),
    joinNextHunt: createHuntJoiner(dependencies),
  };
  const editors = new Set<DraftEditor>();

  function addEditor(draft: FindDraft): DraftEditor {
    const editor = createDraftEditor(context, draft);
    editors.add(editor);
    return editor;
  }

  function findEditor(isMatch: (draft: FindDraft) => boolean): DraftEditor | undefined {
    return [...editors].find(({ store }) => {
      const { draft, isClosed } = store.getState();
      return !isClosed && isMatch(draft) && !isDraftObsolete(context, draft);
    });
  }

  async function startDraft({ editedFind, findspot, ...seed }: DraftSeed): Promise<DraftEditor> {
    const { unitSystem } = preferencesService.getPreferences();
    const content = {
      fields: formatFindFields(seed.fields ?? {}, unitSystem),
      photoKeys: editedFind?.photoKeys ?? [],
      findspot: findspot === 'current' ? locationService.getItemPosition() : findspot,
      originChanges: {},
    };
    const editor = addEditor({
      ...seed.origin,
      mode: editedFind ? 'edit' : 'new',
      findId: editedFind?.id ?? adapters.device.createUuid(),
      alternateFindId: adapters.device.createUuid(),
      findNumber: editedFind ? editedFind.findNumber : await findNumberCounter.reserveFindNumber(),
      findNumberSuffix: editedFind?.findNumberSuffix ?? null,
      flagId: seed.flagId ?? null,
      groupId: seed.groupId ?? null,
      unitSystem,
      decimalSeparator: adapters.device.getDecimalSeparator(),
      initialContent: content,
      content,
      importedPhotoKeys: [],
      openPhotoSource: null,
    });
    if (findspot === 'current' && !locationService.getCurrentFix()) void editor.adoptFirstFix();
    return editor;
  }

  /** The user may have written the number of a discarded find on a bag, so it is not released. */
  function releaseUnusedNumber(draft: FindDraft): void {
    if (draft.mode === 'edit' || draft.findNumber === null) return;
    const find = stores.find.getState().getById(draft.findId);
    if (find ? find.findNumber !== null : shouldRestoreDraft(draft)) return;
    findNumberCounter
      .releaseFindNumber(draft.findNumber)
      .catch((error: unknown) => errorLog.logError('releaseFindNumber', error));
  }

  /** Android delivers a selection that was made after it killed the app behind the gallery. */
  async function importPendingPhotos(editor: DraftEditor): Promise<void> {
    try {
      await editor.addPickedPhotos(await adapters.photoPicker.getPendingPhotos());
    } catch (error) {
      errorLog.logError('importPendingPhotos', error);
    }
  }

  for (const draft of await context.draftStorage.readDrafts()) {
    if (isDraftObsolete(context, draft)) await cleanUpDraft(context, draft);
    else addEditor(draft);
  }

  // The system can kill a suspended app, and Android runs no timeout in the background.
  const removeListener = adapters.device.onForegroundChange(() => {
    for (const editor of editors) void editor.flushDraft();
  });
  closeSignal.addEventListener('abort', removeListener);

  return {
    async openDraft(source) {
      const editor = findEditor((draft) => isDraftOf(source, draft));
      if (editor) return editor;
      const seed = buildDraftSeed(dependencies, source);
      return seed ? startDraft(seed) : null;
    },

    releaseDraft(editor) {
      void editor.flushDraft();
      const { draft, isClosed } = editor.store.getState();
      releaseUnusedNumber(draft);
      if (isClosed || !shouldRestoreDraft(draft)) editors.delete(editor);
    },

    recoverDraft() {
      const galleryEditor = findEditor((draft) => draft.openPhotoSource === 'gallery');
      if (galleryEditor) void importPendingPhotos(galleryEditor);
      const editor = galleryEditor ?? findEditor(shouldRestoreDraft);
      return editor?.store.getState().draft ?? null;
    },

    async undoSave(commit) {
      const draft = await revertCommit(context, commit);
      if (draft) addEditor(draft);
      return draft;
    },
  };
}
