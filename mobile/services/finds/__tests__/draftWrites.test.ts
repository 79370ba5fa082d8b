import { setImmediate as flushPromises } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { createTestApp, restartTestApp } from '../../../test-utils/createTestApp';
import { getDraft, openCoinDraft, openEditDraft } from '../../../test-utils/findDrafts';

/** Resolves while the write of the title is still deferred. */
async function typeTitle() {
  const app = await createTestApp();
  const editor = await openCoinDraft(app);
  await editor.updateFields({ title: 'Groat' });
  return { ...app, editor };
}

async function recoverDraft(app) {
  await flushPromises();
  return (await restartTestApp(app)).account.findDraftService.recoverDraft();
}

test('writes once a second during typing', async () => {
  const { adapters, editor } = await typeTitle();
  const writtenKeys = [];
  adapters.keyValueStore.beforeWrite = (key) => writtenKeys.push(key);

  for (let length = 1; length <= 30; length += 1) {
    await editor.updateFields({ notes: 'a'.repeat(length) });
    adapters.clock.advanceBy(100);
  }
  await flushPromises();

  expect(writtenKeys.filter((key) => key.includes('findDrafts'))).toHaveLength(3);
});

test.each([
  ['a second has passed', ({ adapters }) => adapters.clock.advanceBy(1000)],
  ['the app leaves the foreground', ({ adapters }) => adapters.device.setIsInForeground(false)],
  ['the camera opens', ({ editor }) => editor.setOpenPhotoSource('camera')],
  ['the form unmounts', ({ account, editor }) => account.findDraftService.releaseDraft(editor)],
])('stores the last keystroke when %s', async (_name, triggerWrite) => {
  const app = await typeTitle();

  await triggerWrite(app);

  expect((await recoverDraft(app)).content.fields.title).toBe('Groat');
});

test('drops the deferred write of a discarded draft', async () => {
  const app = await typeTitle();

  await app.editor.discardDraft();
  app.adapters.clock.advanceBy(1000);

  expect(await recoverDraft(app)).toBeNull();
});

test('saves a draft that was stored before a field existed, and leaves that field alone', async () => {
  const app = await createTestApp();
  const editor = await openEditDraft(app, { estAge: '1280' });
  await editor.updateFields({ title: 'Groat' });
  const draft = getDraft(editor);
  await app.adapters.keyValueStore.setItem(
    `users/${app.account.userId}/findDrafts/${draft.findId}`,
    JSON.stringify(draft, (key, value) => (key === 'estAge' ? undefined : value)),
  );

  const { findDraftService } = (await restartTestApp(app)).account;
  const recoveredEditor = await findDraftService.openDraft({ type: 'draft', id: draft.findId });

  expect((await recoveredEditor.saveDraft()).find).toMatchObject({
    title: 'Groat',
    estAge: '1280',
  });
});
