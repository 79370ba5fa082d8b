import { expect, test } from 'vitest';

import { createTestApp, restartTestApp } from '../../../test-utils/createTestApp';
import {
  allowWrites,
  failWritesTo,
  FINDSPOT,
  getFinds,
  getFlags,
  getPhotoFileKeys,
  openCoinDraft,
  openFlagDraft,
} from '../../../test-utils/findDrafts';

test('deletes the find', async () => {
  const app = await createTestApp();
  const editor = await openCoinDraft(app);

  await app.account.findDraftService.undoSave(await editor.saveDraft());

  expect(getFinds(app)).toEqual([]);
});

test('leaves no draft when only the category was chosen', async () => {
  const app = await createTestApp();
  const editor = await openCoinDraft(app);

  const draft = await app.account.findDraftService.undoSave(await editor.saveDraft());

  expect(draft).toBeNull();
});

test('leaves a draft that saves the same details, photo and number again', async () => {
  const app = await createTestApp();
  const { findDraftService } = app.account;
  const editor = await openCoinDraft(app, { title: 'Groat' });
  await editor.addPhotos(['front.jpg']);

  const draft = await findDraftService.undoSave(await editor.saveDraft());
  const reopenedEditor = await findDraftService.openDraft({ type: 'draft', id: draft.findId });
  await reopenedEditor.saveDraft();

  expect(getFinds(app)).toMatchObject([
    { ...FINDSPOT, title: 'Groat', findNumber: 1, photoKeys: [getPhotoFileKeys(app)[0]] },
  ]);
});

test('reopens the flag that the find closed', async () => {
  const app = await createTestApp();
  const editor = await openFlagDraft(app);

  await app.account.findDraftService.undoSave(await editor.saveDraft());

  expect(getFlags(app)).toMatchObject([{ ...FINDSPOT, note: 'Deep signal', closedAt: null }]);
});

test('offers no duplicate when the find could not be deleted', async () => {
  const app = await createTestApp();
  const commit = await (await openCoinDraft(app, { title: 'Groat' })).saveDraft();
  failWritesTo(app, /records/);
  await expect(app.account.findDraftService.undoSave(commit)).rejects.toThrow('Cannot write');
  allowWrites(app);

  const { account } = await restartTestApp(app);

  expect(account.findDraftService.recoverDraft()).toBeNull();
});
