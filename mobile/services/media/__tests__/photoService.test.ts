import { expect, test } from 'vitest';

import { createTestApp, restartTestApp } from '../../../test-utils/createTestApp';
import { getMediaPath } from '../mediaPaths';

test('keeps a resized copy of a photo when the cache is emptied', async () => {
  const { account, adapters } = await createTestApp();
  const photoKey = await account.photoService.importPhoto('coin.heic');

  adapters.fileStore.cacheContentsByUri.clear();

  const contents = await adapters.fileStore.readText(getMediaPath(account.userId, photoKey));
  expect(contents).toBe('coin.heic encoded at 2048 px');
});

test('locates a photo after the document directory has moved', async () => {
  const app = await createTestApp();
  const photoKey = await app.account.photoService.importPhoto('coin.jpg');

  app.adapters.fileStore.documentDirectoryUri = 'file:///moved';
  const { account } = await restartTestApp(app);

  expect(account.photoService.getPhotoUri(photoKey)).toBe(
    `file:///moved/users/${account.userId}/media/${photoKey}`,
  );
});
