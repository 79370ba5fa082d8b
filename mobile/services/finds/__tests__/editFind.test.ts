import { expect, test } from 'vitest';

import { createTestApp } from '../../../test-utils/createTestApp';
import {
  DISTANT_FINDSPOT,
  getDraft,
  getPhotoFileKeys,
  openEditDraft,
  reportFix,
} from '../../../test-utils/findDrafts';

async function openDraftWithReplacedPhoto(app) {
  const originalKey = await app.account.photoService.importPhoto('original.jpg');
  const editor = await openEditDraft(app, { photoKeys: [originalKey] });
  await editor.removePhoto(originalKey);
  await editor.addPhotos(['replacement.jpg']);
  return { editor, originalKey, replacementKey: getDraft(editor).content.photoKeys[0] };
}

test('keeps the findspot when a find is edited 20 km away', async () => {
  const app = await createTestApp();
  reportFix(app, DISTANT_FINDSPOT);
  const editor = await openEditDraft(app, { lat: 51.972, lon: -1.3925, accuracyM: 15 });
  await editor.updateFields({ title: 'Groat' });

  const { find } = await editor.saveDraft();

  expect(find).toMatchObject({ title: 'Groat', lat: 51.972, lon: -1.3925, accuracyM: 15 });
});

test('keeps an untouched depth and weight that imperial units round', async () => {
  const app = await createTestApp();
  await app.account.preferencesService.updatePreferences({ unitSystem: 'imperial' });
  const editor = await openEditDraft(app, { depthCm: 19, weightKg: 0.0001 });
  await editor.updateFields({ title: 'Groat' });

  const { find } = await editor.saveDraft();

  expect(find).toMatchObject({ depthCm: 19, weightKg: 0.0001 });
});

test('clears a field that the user has emptied', async () => {
  const editor = await openEditDraft(await createTestApp(), { depthCm: 19 });
  await editor.updateFields({ depth: '' });

  const { find } = await editor.saveDraft();

  expect(find.depthCm).toBeNull();
});

test('keeps changes to other fields that arrive while the form is open', async () => {
  const app = await createTestApp();
  const editor = await openEditDraft(app);
  await editor.updateFields({ title: 'Groat' });
  const photoKeys = [await app.account.photoService.importPhoto('synced.jpg')];
  await app.account.findService.updateFind(getDraft(editor).findId, {
    notes: 'Clipped',
    photoKeys,
  });

  const { find } = await editor.saveDraft();

  expect(find).toMatchObject({ title: 'Groat', notes: 'Clipped', photoKeys });
});

test('completes a quick find from the watch', async () => {
  const editor = await openEditDraft(await createTestApp(), { needsCompletion: true });
  await editor.updateFields({ title: 'Groat' });

  const { find } = await editor.saveDraft();

  expect(find.needsCompletion).toBe(false);
});

test('leaves a quick find incomplete when nothing is entered', async () => {
  const editor = await openEditDraft(await createTestApp(), { needsCompletion: true });

  const { find } = await editor.saveDraft();

  expect(find.needsCompletion).toBe(true);
});

test('deletes the file of a replaced photo on save', async () => {
  const app = await createTestApp();
  const { editor, replacementKey } = await openDraftWithReplacedPhoto(app);

  await editor.saveDraft();

  expect(getPhotoFileKeys(app)).toEqual([replacementKey]);
});

test('keeps only the original photo on discard', async () => {
  const app = await createTestApp();
  const { editor, originalKey } = await openDraftWithReplacedPhoto(app);

  await editor.discardDraft();

  expect(getPhotoFileKeys(app)).toEqual([originalKey]);
});

test('numbers a piece of trash that proves to be a find', async () => {
  const editor = await openEditDraft(await createTestApp(), {
    category: 'trash',
    findNumber: null,
  });
  await editor.updateFields({ category: 'relic' });

  expect((await editor.saveDraft()).find.findNumber).toBe(1);
});

test('saves the edit of a deleted find with its number and its added photo', async () => {
  const app = await createTestApp();
  const { editor, replacementKey } = await openDraftWithReplacedPhoto(app);
  await app.account.findService.deleteFind(getDraft(editor).findId);

  const { find } = await editor.saveDraft();

  expect(find).toMatchObject({
    findNumber: 1,
    title: 'Hammered penny',
    photoKeys: [replacementKey],
  });
  expect(getPhotoFileKeys(app)).toEqual([replacementKey]);
});
