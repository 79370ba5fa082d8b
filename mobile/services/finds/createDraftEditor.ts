import { buildItemPosition } from '@furrow/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { CancelTimeout } from '../../adapters/clock/clock';
import type { PickedPhoto } from '../../adapters/photos/photoPicker';
import { cleanUpDraft, commitDraft, placeSavedFind } from './draftCommit';
import type { DraftContext } from './draftContext';
import { getFreePhotoCount, type DraftEditor, type DraftState } from './draftEditor';
import { shouldRestoreDraft, type DraftContent, type FindDraft } from './findDraft';

/** After this long, the user may have walked away from the findspot. */
const FIRST_FIX_TIMEOUT_MS = 30_000;
const TYPING_WRITE_INTERVAL_MS = 1000;

export function createDraftEditor(context: DraftContext, initialDraft: FindDraft): DraftEditor {
  const { adapters, draftStorage, errorLog, locationService, photoService } = context;
  const mutex = new Mutex();
  const store = createStore<DraftState>(() => ({
    draft: initialDraft,
    isWaitingForFix: false,
    pendingPhotoCount: 0,
    datedPhoto: null,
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

  async function addPickedPhotos(photos: readonly PickedPhoto[]): Promise<void> {
    const nowMs = adapters.clock.getNowMs();
    const datedPhoto = photos.find(({ takenAtMs }) => takenAtMs !== null && takenAtMs <= nowMs);
    if (datedPhoto) store.setState({ datedPhoto });
    await addPhotos(photos.map(({ uri }) => uri));
  }

  async function closeDraft(): Promise<void> {
    if (store.getState().isClosed) return;
    store.setState({ isClosed: true });
    await cleanUpDraft(context, getDraft());
  }

  return {
    store,
    addPhotos,
    addPickedPhotos,
    setFindspot: (findspot) => updateContent({ findspot }),
    setOpenPhotoSource: (openPhotoSource) => updateDraft({ openPhotoSource }),

    setOrigin({ createdAt, huntId, siteId }) {
      const draft = getDraft();
      const originChanges = {
        ...(createdAt !== draft.createdAt && { createdAt }),
        ...(huntId !== draft.huntId && { huntId }),
        ...(siteId !== draft.siteId && { siteId }),
      };
      return updateContent({ originChanges });
    },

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
      if (!fix || content.findspot !== initialContent.findspot || content.originChanges.createdAt)
        return;
      // The timeout does not run while the app is suspended.
      if (fix.recordedAtMs - Date.parse(createdAt) > FIRST_FIX_TIMEOUT_MS) return;
      const findspot = buildItemPosition(fix, Date.parse(createdAt));
      if (findspot.accuracyM >= (content.findspot?.accuracyM ?? Infinity)) return;
      await updateDraft({
        content: { ...content, findspot },
        initialContent: { ...initialContent, findspot },
      });
      await mutex.runExclusive(() => placeSavedFind(context, initialDraft.findId, findspot));
    },

    async pickPhotos() {
      await updateDraft({ openPhotoSource: 'gallery' });
      try {
        await addPickedPhotos(
          await adapters.photoPicker.pickPhotos(getFreePhotoCount(store.getState())),
        );
      } finally {
        await updateDraft({ openPhotoSource: null });
      }
    },

    removePhoto: (photoKey) =>
      updateContent({ photoKeys: getDraft().content.photoKeys.filter((key) => key !== photoKey) }),

    async restorePhoto(photoKey, index) {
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
