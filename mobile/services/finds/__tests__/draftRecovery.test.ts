import { describe, expect, test, vi } from 'vitest';

import { createTestApp, restartTestApp } from '../../../test-utils/createTestApp';
import {
  allowWrites,
  DISTANT_FINDSPOT,
  failWritesTo,
  FINDSPOT,
  getDraft,
  getFlags,
  getPhotoFileKeys,
  openCoinDraft,
  openEditDraft,
  openFlagDraft,
  openNewDraft,
  reportFix,
} from '../../../test-utils/findDrafts';

async function recoverAfterRestart(app) {
  const { account } = await restartTestApp(app);
  const draft = account.findDraftService.recoverDraft();
  return draft && account.findDraftService.openDraft({ type: 'draft', id: draft.findId });
}

/** Resolves once the gallery is open. The picker never returns. */
function openGallery({ adapters }, editor) {
  return new Promise((resolve) => {
    adapters.photoPicker.pickPhotos = () => new Promise(() => resolve());
    void editor.pickPhotos();
  });
}

test('restores typed text and photos', async () => {
  const app = await createTestApp();
  const editor = await openCoinDraft(app, { title: 'Groat', depth: '17,' });
  await editor.addPhotos(['front.jpg']);

  const recoveredEditor = await recoverAfterRestart(app);

  expect(getDraft(recoveredEditor).content).toMatchObject({
    fields: { title: 'Groat', depth: '17,' },
    photoKeys: [getPhotoFileKeys(app)[0]],
  });
});

test('restores the position and hunt of an empty form that was killed in the gallery', async () => {
  const app = await createTestApp();
  const hunt = await app.account.recordingService.startHunt();
  reportFix(app);
  await openGallery(app, await openNewDraft(app));

  const editor = await recoverAfterRestart(app);

  expect(getDraft(editor)).toMatchObject({ huntId: hunt.id, content: { findspot: FINDSPOT } });
});

test('imports the selection that was made after the app was killed', async () => {
  const app = await createTestApp();
  await openGallery(app, await openCoinDraft(app));
  app.adapters.photoPicker.pendingUris = ['front.jpg', 'back.jpg'];

  const editor = await recoverAfterRestart(app);

  await vi.waitFor(() => expect(getDraft(editor).content.photoKeys).toHaveLength(2));
});

test('restores an edit', async () => {
  const app = await createTestApp();
  const editor = await openEditDraft(app);
  await editor.updateFields({ title: 'Groat' });

  const { find } = await (await recoverAfterRestart(app)).saveDraft();

  expect(find).toMatchObject({ id: getDraft(editor).findId, title: 'Groat' });
});

test('restores the edit of a find that has been deleted', async () => {
  const app = await createTestApp();
  const editor = await openEditDraft(app);
  await editor.updateFields({ title: 'Groat' });
  await app.account.findService.deleteFind(getDraft(editor).findId);

  expect(getDraft(await recoverAfterRestart(app)).content.fields.title).toBe('Groat');
});

test('does not restore an untouched form', async () => {
  const app = await createTestApp();
  await openNewDraft(app);

  expect(await recoverAfterRestart(app)).toBeNull();
});

test.each(['saveDraft', 'discardDraft'])('restores nothing after %s', async (method) => {
  const app = await createTestApp();
  await (await openCoinDraft(app))[method]();

  expect(await recoverAfterRestart(app)).toBeNull();
});

test('gives a new find its own position while an earlier draft is left over', async () => {
  const app = await createTestApp();
  await openCoinDraft(app);
  const restartedApp = await restartTestApp(app);
  reportFix(restartedApp, DISTANT_FINDSPOT);

  const editor = await openNewDraft(restartedApp);

  expect(getDraft(editor).content.findspot).toEqual(DISTANT_FINDSPOT);
});

describe('after a crash between saving the find and removing its draft', () => {
  async function saveAndCrash() {
    const app = await createTestApp();
    const editor = await openFlagDraft(app);
    await editor.addPhotos(['front.jpg']);
    failWritesTo(app, /findDrafts/);
    await editor.saveDraft();
    allowWrites(app);
    return restartTestApp(app);
  }

  test('offers no duplicate', async () => {
    const { account } = await saveAndCrash();

    expect(account.findDraftService.recoverDraft()).toBeNull();
  });

  test('keeps the photo', async () => {
    expect(getPhotoFileKeys(await saveAndCrash())).toHaveLength(1);
  });

  test('has closed the flag', async () => {
    expect(getFlags(await saveAndCrash())).toMatchObject([{ outcome: 'find' }]);
  });
});
