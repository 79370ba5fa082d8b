import { Readable } from 'node:stream';

import { expect, test } from 'vitest';

import { DEV_RESOURCE_LIMITS } from '../../../dev/server/startDevServer';
import { runMaintenance } from '../../maintenance/maintenance';
import { listUserFiles } from '../../test-utils/mediaFiles';
import { createImage, createOverlayClient } from '../../test-utils/overlays';
import { buildFindRecord, buildTombstone, generatePhotoKey } from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createUserClient, JPEG_BYTES } from '../../test-utils/testClient';

const QUOTA_BYTES = 100;
const QUOTA_SIZED_PHOTO = Buffer.concat([JPEG_BYTES], QUOTA_BYTES);

const { server } = await setUpTestServer({
  resourceLimits: { ...DEV_RESOURCE_LIMITS, mediaBytesPerUser: QUOTA_BYTES, mediaFilesPerUser: 2 },
});
const { mediaStore } = server.dependencies;
const key = generatePhotoKey();

async function createClientAtQuota() {
  const client = await createOverlayClient(server);
  await client.uploadPhoto(key, QUOTA_SIZED_PHOTO).expect(200);
  return client;
}

test('refuses a photo past the quota and stores nothing', async () => {
  const client = await createClientAtQuota();

  const { body } = await client.uploadPhoto(generatePhotoKey()).expect(413);

  expect(body.error).toEqual({
    code: 'quota_exceeded',
    message: 'The limit is 100 bytes in 2 files per user',
  });
  expect(listUserFiles(server, client.user.id)).toEqual([key]);
});

test('refuses a photo past the file count', async () => {
  const client = await createUserClient(server);
  await client.uploadPhoto(generatePhotoKey()).expect(200);
  await client.uploadPhoto(generatePhotoKey()).expect(200);

  expect((await client.uploadPhoto(key)).body.error.code).toBe('quota_exceeded');
});

test('refuses an overlay image past the quota', async () => {
  const client = await createClientAtQuota();

  const { body } = await client.uploadImage(await createImage().jpeg().toBuffer());

  expect(body.error.code).toBe('quota_exceeded');
});

test('accepts a repeated upload at the quota', async () => {
  const client = await createClientAtQuota();

  expect((await client.uploadPhoto(key, QUOTA_SIZED_PHOTO)).status).toBe(200);
});

test("frees the space of a deleted find's photo", async () => {
  const client = await createClientAtQuota();
  const find = buildFindRecord({ photoKeys: [key] });
  await client.pushRecords([find]);

  await client.pushRecords([buildTombstone(find)]);

  expect((await client.uploadPhoto(generatePhotoKey())).status).toBe(200);
});

test('counts a file that was stored before the quota existed', async () => {
  const client = await createUserClient(server);
  await mediaStore.writeFile(client.user.id, key, Readable.from(QUOTA_SIZED_PHOTO));

  await runMaintenance(server.dependencies);

  expect((await client.uploadPhoto(generatePhotoKey())).status).toBe(413);
});

test('stops counting a file that the volume has lost', async () => {
  const client = await createClientAtQuota();
  await mediaStore.deleteFile(client.user.id, key);

  await runMaintenance(server.dependencies);

  expect((await client.uploadPhoto(generatePhotoKey())).status).toBe(200);
});
