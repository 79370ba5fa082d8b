import { expect, test, vi } from 'vitest';

import { createTestApp } from '../../../test-utils/createTestApp';
import { getDraft, getPhotoFileKeys, openCoinDraft } from '../../../test-utils/findDrafts';

test('accepts at most six photos from overlapping imports', async () => {
  const editor = await openCoinDraft(await createTestApp());
  const fourUris = ['1.jpg', '2.jpg', '3.jpg', '4.jpg'];

  await Promise.all([editor.addPhotos(fourUris), editor.addPhotos(fourUris)]);

  expect(getDraft(editor).content.photoKeys).toHaveLength(6);
});

test('waits for a pending photo before saving', async () => {
  const editor = await openCoinDraft(await createTestApp());
  void editor.addPhotos(['front.jpg', 'back.jpg']);

  const { find } = await editor.saveDraft();

  expect(find.photoKeys).toHaveLength(2);
});

test('imports the other photos when one is unreadable', async () => {
  const app = await createTestApp();
  const editor = await openCoinDraft(app);
  vi.spyOn(app.adapters.photoEncoder, 'encodeJpeg').mockRejectedValueOnce(new Error('Corrupt'));

  await expect(editor.addPhotos(['corrupt.jpg', 'back.jpg'])).rejects.toThrow('Corrupt');

  expect(getDraft(editor).content.photoKeys).toHaveLength(1);
});

test('restores a removed photo at its index', async () => {
  const editor = await openCoinDraft(await createTestApp());
  await editor.addPhotos(['front.jpg', 'back.jpg']);
  const [frontKey, backKey] = getDraft(editor).content.photoKeys;
  await editor.removePhoto(frontKey);

  await editor.restorePhoto(frontKey, 0);

  expect(getDraft(editor).content.photoKeys).toEqual([frontKey, backKey]);
});

test('restores one of six photos after another has been added', async () => {
  const editor = await openCoinDraft(await createTestApp());
  await editor.addPhotos(['1.jpg', '2.jpg', '3.jpg', '4.jpg', '5.jpg', '6.jpg']);
  const [firstKey] = getDraft(editor).content.photoKeys;
  await editor.removePhoto(firstKey);
  await editor.addPhotos(['7.jpg']);

  await editor.restorePhoto(firstKey, 0);

  expect((await editor.saveDraft()).find.photoKeys).toHaveLength(7);
});

test('deletes the file of a removed photo on save', async () => {
  const app = await createTestApp();
  const editor = await openCoinDraft(app);
  await editor.addPhotos(['front.jpg', 'back.jpg']);
  const [frontKey, backKey] = getDraft(editor).content.photoKeys;
  await editor.removePhoto(frontKey);

  await editor.saveDraft();

  expect(getPhotoFileKeys(app)).toEqual([backKey]);
});

test('deletes the photos of a discarded draft, including a pending one', async () => {
  const app = await createTestApp();
  const editor = await openCoinDraft(app);
  await editor.addPhotos(['front.jpg']);

  await Promise.all([editor.addPhotos(['back.jpg']), editor.discardDraft()]);

  expect(getPhotoFileKeys(app)).toEqual([]);
});

test('deletes the photos of a deleted find', async () => {
  const app = await createTestApp();
  const editor = await openCoinDraft(app);
  await editor.addPhotos(['front.jpg']);
  const { find } = await editor.saveDraft();

  await app.account.findService.deleteFind(find.id);

  expect(getPhotoFileKeys(app)).toEqual([]);
});
