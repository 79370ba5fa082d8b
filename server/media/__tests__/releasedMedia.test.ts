import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MS_PER_DAY } from '@furrow/core';

import { expect, test } from 'vitest';

import { runMaintenance } from '../../maintenance/maintenance';
import { listTemporaryFiles, listUserFiles } from '../../test-utils/mediaFiles';
import {
  buildEdit,
  buildFindRecord,
  buildHuntRecord,
  buildTombstone,
  generatePhotoKey,
} from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createUserClient } from '../../test-utils/testClient';

const { server, clock } = await setUpTestServer();

async function createFindWithPhoto() {
  const client = await createUserClient(server);
  const key = generatePhotoKey();
  const find = buildFindRecord({ photoKeys: [key] });
  await client.pushRecords([find]);
  await client.uploadPhoto(key).expect(200);
  return { client, find, key };
}

function runMaintenanceAfterDays(dayCount: number) {
  clock.advanceBy(dayCount * MS_PER_DAY);
  return runMaintenance(server.dependencies);
}

test('erases the photos of a deleted find', async () => {
  const { client, find } = await createFindWithPhoto();

  await client.pushRecords([buildTombstone(find)]);

  expect(listUserFiles(server, client.user.id)).toEqual([]);
});

test('erases the track of a deleted hunt', async () => {
  const client = await createUserClient(server);
  const hunt = buildHuntRecord();
  await client.pushRecords([hunt]);
  await client.http.put(`/media/track-${hunt.id}.csv`).type('text/csv').send('1,2').expect(200);

  await client.pushRecords([buildTombstone(hunt)]);

  expect(listUserFiles(server, client.user.id)).toEqual([]);
});

test('erases a photo that arrives after the deletion of its find', async () => {
  const { client, find, key } = await createFindWithPhoto();
  await client.pushRecords([buildTombstone(find)]);

  await client.uploadPhoto(key).expect(200);

  expect(listUserFiles(server, client.user.id)).toEqual([]);
});

test('keeps a photo when another user deletes a find with the same id and key', async () => {
  const { client, find, key } = await createFindWithPhoto();
  const otherClient = await createUserClient(server);
  await otherClient.pushRecords([find]);

  await otherClient.pushRecords([buildTombstone(find)]);

  expect(listUserFiles(server, client.user.id)).toEqual([key]);
});

test('stops serving a photo that an edit removed', async () => {
  const { client, find, key } = await createFindWithPhoto();

  await client.pushRecords([buildEdit(find, { photoKeys: [], removedPhotoKeys: [key] })]);

  expect((await client.http.get(`/media/${key}`)).status).toBe(404);
});

test('erases a photo 30 days after an edit removed it', async () => {
  const { client, find, key } = await createFindWithPhoto();
  await client.pushRecords([buildEdit(find, { photoKeys: [], removedPhotoKeys: [key] })]);

  await runMaintenanceAfterDays(30);

  expect(listUserFiles(server, client.user.id)).toEqual([]);
});

test('erases a removed photo at once when its find is deleted', async () => {
  const { client, find, key } = await createFindWithPhoto();
  await client.pushRecords([buildEdit(find, { photoKeys: [], removedPhotoKeys: [key] })]);

  await client.pushRecords([buildTombstone(find, 2)]);

  expect(listUserFiles(server, client.user.id)).toEqual([]);
});

test('keeps a photo that an edit omits without removing it', async () => {
  const { client, find, key } = await createFindWithPhoto();

  await client.pushRecords([buildEdit(find, { photoKeys: [] })]);

  expect((await client.http.get(`/media/${key}`)).status).toBe(200);
});

test('deletes the temporary file of a killed process', async () => {
  await writeFile(join(server.mediaDirectory, 'temporary', 'abandoned'), 'partial');

  await runMaintenanceAfterDays(2);

  expect(listTemporaryFiles(server)).toEqual([]);
});
