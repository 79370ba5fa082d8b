import { RECORD_LIMITS } from '@furrow/core';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CancelTimeout } from '../../adapters/clock/clock';
import type { FindFields } from '../../validation/findFields';
import { cleanUpDraft, commitDraft, type DraftCommit } from './draftCommit';
import type { DraftContext } from './draftContext';
import { shouldRestoreDraft, type DraftContent, type FindDraft } from './findDraft';
import { extractFindspot, type Findspot } from './findspot';

/** After this long, the user may have walked away from the findspot. */
const FIRST_FIX_TIMEOUT_MS = 30_000;
const TYPING_WRITE_INTERVAL_MS = 1000;

export interface DraftState {
  draft: FindDraft;
  isWaitingForFix: boolean;
  /** Photos that are being resized, and are not yet in the draft. */
  pendingPhotoCount: number;
  /** The latest write failed, so the draft is only in memory. */
  hasWriteFailed: boolean;
  /** The draft has been saved or discarded, and ignores further changes. */
  isClosed: boolean;
}

/** One open find form. A change reaches `store` at once, and storage when its promise resolves. */
export interface DraftEditor {
  store: StoreApi<DraftState>;
  /** Writes at most once per `TYPING_WRITE_INTERVAL_MS`, and does not wait for a deferred write. */
  updateFields(changes: Partial<FindFields>): Promise<void>;
  /** Performs the write that `updateFields` has deferred, if there is one. */
  flushDraft(): Promise<void>;
  setFindspot(findspot: Findspot): Promise<void>;
  /** Uses the first accurate fix as the findspot, unless it is late or the pin has been placed. */
  adoptFirstFix(): Promise<void>;
  setOpenPhotoSource(source: FindDraft['openPhotoSource']): Promise<void>;
  pickPhotos(): Promise<void>;
  /** Imports as many as fit. Rejects if one fails, after importing the others. */
  addPhotos(sourceUris: readonly string[]): Promise<void>;
  /** The file is kept until the draft closes, for `restorePhoto`. */
  removePhoto(photoKey: string): Promise<void>;
  restorePhoto(photoKey: string, index: number): Promise<void>;
  /** Waits for pending photos. After a rejection the draft is still open. */
  saveDraft(): Promise<DraftCommit>;
  discardDraft(): Promise<void>;
}

export function getFreePhotoCount({ draft, pendingPhotoCount }: DraftState): number {
  return RECORD_LIMITS.formPhotoCount - draft.content.photoKeys.length - pendingPhotoCount;
}

export function createDraftEditor(context: DraftContext, initialDraft: FindDraft): DraftEditor {
  const { adapters, draftStorage, errorLog, locationService, photoService } = context;
  const mutex = new Mutex();
  const store = createStore<DraftState>(() => ({
    draft: initialDraft,
    isWaitingForFix: false,
    pendingPhotoCount: 0,
    hasWriteFailed: false,
    isClosed: false,
  }));
  const getDraft = (): FindDraft => store.getState().draft;

  let cancelInterval: CancelTimeout | null = null;
  let hasDeferredWrite = false;

  async function writeDraft(): Promise<void> {
    const { draft, isClosed } = store.getState();
    hasDeferredWrite = false;
    if (isClosed) return;
    try {
      if (shouldRestoreDraft(draft)) await draftStorage.writeDraft(draft);
      else await draftStorage.removeDraft(draft.findId);
      store.setState({ hasWriteFailed: false });
    } catch (error) {
      if (!store.getState().hasWriteFailed) errorLog.logError('writeDraft', error);
      store.setState({ hasWriteFailed: true });
    }
  }

  async function updateDraft(changes: Partial<FindDraft>): Promise<void> {
    if (store.getState().isClosed) return;
    store.setState({ draft: { ...getDraft(), ...changes } });
    await writeDraft();
  }

  async function writeAndStartInterval(): Promise<void> {
    cancelInterval = adapters.clock.startTimeout(() => {
      cancelInterval = null;
      if (hasDeferredWrite) void writeAndStartInterval();
    }, TYPING_WRITE_INTERVAL_MS);
    await writeDraft();
  }

  function updateContent(changes: Partial<DraftContent>): Promise<void> {
    return updateDraft({ content: { ...getDraft().content, ...changes } });
  }

  async function addPhoto(sourceUri: string): Promise<void> {
    store.setState((state) => ({ pendingPhotoCount: state.pendingPhotoCount + 1 }));
    await mutex.runExclusive(async () => {
      const photoKey = await photoService.importPhoto(sourceUri).finally(() => {
        store.setState((state) => ({ pendingPhotoCount: state.pendingPhotoCount - 1 }));
      });
      const { content, importedPhotoKeys } = getDraft();
      await updateDraft({
        content: { ...content, photoKeys: [...content.photoKeys, photoKey] },
        importedPhotoKeys: [...importedPhotoKeys, photoKey],
      });
    });
  }

  async function addPhotos(sourceUris: readonly string[]): Promise<void> {
    if (store.getState().isClosed) return;
    const acceptedUris = sourceUris.slice(0, getFreePhotoCount(store.getState()));
    const results = await Promise.allSettled(acceptedUris.map(addPhoto));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  async function closeDraft(): Promise<void> {
    if (store.getState().isClosed) return;
    store.setState({ isClosed: true });
    await cleanUpDraft(context, getDraft());
  }

  return {
    store,
    addPhotos,
    setFindspot: (findspot) => updateContent({ findspot }),
    setOpenPhotoSource: (openPhotoSource) => updateDraft({ openPhotoSource }),

    async updateFields(changes) {
      const { draft, isClosed } = store.getState();
      if (isClosed) return;
      const content = { ...draft.content, fields: { ...draft.content.fields, ...changes } };
      store.setState({ draft: { ...draft, content } });
      if (cancelInterval) hasDeferredWrite = true;
      else await writeAndStartInterval();
    },

    async flushDraft() {
      cancelInterval?.();
      cancelInterval = null;
      if (hasDeferredWrite) await writeDraft();
    },

    async adoptFirstFix() {
      store.setState({ isWaitingForFix: true });
      const fix = await locationService.waitForCurrentFix(FIRST_FIX_TIMEOUT_MS);
      store.setState({ isWaitingForFix: false });
      const { content, initialContent, createdAt } = getDraft();
      if (!fix || content.findspot) return;
      // The timeout does not run while the app is suspended.
      if (fix.recordedAtMs - Date.parse(createdAt) > FIRST_FIX_TIMEOUT_MS) return;
      const findspot = extractFindspot(fix);
      await updateDraft({
        content: { ...content, findspot },
        initialContent: { ...initialContent, findspot },
      });
    },

    async pickPhotos() {
      await updateDraft({ openPhotoSource: 'gallery' });
      try {
        await addPhotos(await adapters.photoPicker.pickPhotos(getFreePhotoCount(store.getState())));
      } finally {
        await updateDraft({ openPhotoSource: null });
      }
    },

    removePhoto: (photoKey) =>
      updateContent({ photoKeys: getDraft().content.photoKeys.filter((key) => key !== photoKey) }),

    async restorePhoto(photoKey, index) {
      if (getFreePhotoCount(store.getState()) === 0) return;
      const photoKeys = [...getDraft().content.photoKeys];
      photoKeys.splice(index, 0, photoKey);
      await updateContent({ photoKeys });
    },

    saveDraft: () =>
      mutex.runExclusive(async () => {
        const commit = await commitDraft(context, getDraft());
        await closeDraft();
        return commit;
      }),

    discardDraft: () => mutex.runExclusive(closeDraft),
  };
}
