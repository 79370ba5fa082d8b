import { formatTimestamp, hasPosition, type Find, type Flag } from '@furrow/core';

import { EMPTY_FIND_FIELDS, formatFindFields } from '../../validation/findFields';
import type { PreferencesService } from '../account/preferencesService';
import type { RecordingService } from '../hunts/recordingService';
import { cleanUpDraft, isDraftObsolete, revertCommit, type DraftCommit } from './draftCommit';
import type { DraftContext } from './draftContext';
import { createDraftEditor, type DraftEditor } from './draftEditor';
import { createDraftStorage } from './draftStorage';
import { shouldRestoreDraft, type FindDraft } from './findDraft';
import type { FindNumberCounter } from './findNumberCounter';
import { extractFindspot } from './findspot';

/** A new find here and now, or the `id` of a flag to convert, a find to edit or a draft to resume. */
export type DraftSource = { type: 'new' } | { type: 'flag' | 'find' | 'draft'; id: string };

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

interface Dependencies extends Omit<DraftContext, 'draftStorage'> {
  findNumberCounter: FindNumberCounter;
  preferencesService: PreferencesService;
  recordingService: RecordingService;
}

type DraftInput = Omit<
  FindDraft,
  'unitSystem' | 'initialContent' | 'importedPhotoKeys' | 'openPhotoSource'
>;

export async function openFindDraftService(dependencies: Dependencies): Promise<FindDraftService> {
  const { adapters, closeSignal, errorLog, locationService, stores } = dependencies;
  const { findNumberCounter, preferencesService, recordingService } = dependencies;
  const context: DraftContext = { ...dependencies, draftStorage: createDraftStorage(dependencies) };
  const editors = new Set<DraftEditor>();
  /** The `findNumber` of a form that was closed without changes. The next new find reuses it. */
  let unusedFindNumber: number | null = null;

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

  function startDraft(input: DraftInput): DraftEditor {
    return addEditor({
      ...input,
      unitSystem: preferencesService.getPreferences().unitSystem,
      initialContent: input.content,
      importedPhotoKeys: [],
      openPhotoSource: null,
    });
  }

  function isAboveAllFindNumbers(findNumber: number): boolean {
    const finds = stores.find.getState().getAll();
    return finds.every((find) => (find.findNumber ?? 0) < findNumber);
  }

  async function takeFindNumber(): Promise<number> {
    const findNumber = unusedFindNumber;
    unusedFindNumber = null;
    if (findNumber && isAboveAllFindNumbers(findNumber)) return findNumber;
    return findNumberCounter.reserveFindNumber();
  }

  async function startNewFind(flag?: Flag): Promise<DraftEditor> {
    const position = flag ?? locationService.getCurrentFix();
    const editor = startDraft({
      mode: 'new',
      findId: adapters.device.createUuid(),
      flagId: flag?.id ?? null,
      huntId: flag?.huntId ?? recordingService.store.getState().huntId,
      createdAt: flag?.createdAt ?? formatTimestamp(adapters.clock.getNowMs()),
      findNumber: await takeFindNumber(),
      findNumberSuffix: null,
      content: {
        fields: { ...EMPTY_FIND_FIELDS, notes: flag?.note ?? '' },
        photoKeys: [],
        findspot: position && hasPosition(position) ? extractFindspot(position) : null,
      },
    });
    if (!position) void editor.adoptFirstFix();
    return editor;
  }

  function startEdit(find: Find): DraftEditor {
    const { id: findId, findNumber, findNumberSuffix, huntId, createdAt, photoKeys } = find;
    const fields = formatFindFields(find, preferencesService.getPreferences().unitSystem);
    const content = {
      fields,
      photoKeys,
      findspot: hasPosition(find) ? extractFindspot(find) : null,
    };
    return startDraft({
      mode: 'edit',
      findId,
      flagId: null,
      huntId,
      createdAt,
      findNumber,
      findNumberSuffix,
      content,
    });
  }

  /** Android delivers a selection that was made after it killed the app behind the gallery. */
  async function importPendingPhotos(editor: DraftEditor): Promise<void> {
    try {
      await editor.addPhotos(await adapters.photoPicker.getPendingPhotos());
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
      if (source.type === 'new') return startNewFind();
      const editor = findEditor(({ findId, flagId }) => [findId, flagId].includes(source.id));
      if (editor) return editor;

      const flag = source.type === 'flag' && stores.flag.getState().getById(source.id);
      if (flag) return startNewFind(flag);
      const find = source.type === 'find' && stores.find.getState().getById(source.id);
      return find ? startEdit(find) : null;
    },

    releaseDraft(editor) {
      void editor.flushDraft();
      const { draft, isClosed } = editor.store.getState();
      const isUntouched = !shouldRestoreDraft(draft);
      if (isUntouched && draft.mode === 'new') unusedFindNumber = draft.findNumber;
      if (isUntouched || isClosed) editors.delete(editor);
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
