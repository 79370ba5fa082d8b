import { MS_PER_DAY } from '@furrow/core';
import { expect, test } from 'vitest';

import { runMaintenance } from '../../maintenance/maintenance';
import { listUserFiles } from '../../test-utils/mediaFiles';
import { buildFindRecord, buildHuntRecord, generatePhotoKey } from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createUserClient } from '../../test-utils/testClient';

const { server, clock } = await setUpTestServer();

async function runMaintenanceAfterDays(...dayCounts) {
  for (const dayCount of dayCounts) {
    clock.advanceBy(dayCount * MS_PER_DAY);
    await runMaintenance(server.dependencies);
  }
}

async function uploadUnreferencedPhoto() {
  const client = await createUserClient(server);
  const key = generatePhotoKey();
  await client.uploadPhoto(key).expect(200);
  await runMaintenanceAfterDays(0);
  return { client, key, listFiles: () => listUserFiles(server, client.user.id) };
}

/** Creates the table again with the same rows, as restoring a dump does. */
function restoreReleasedMedia() {
  return server.dependencies.pool.query(`
    ALTER TABLE released_media RENAME TO dumped_media;
    CREATE TABLE released_media (LIKE dumped_media INCLUDING ALL);
    INSERT INTO released_media SELECT * FROM dumped_media;
    DROP TABLE dumped_media`);
}

test.each([
  [29, 1],
  [30, 0],
])('after %i days, holds %i files that no record ever named', async (dayCount, fileCount) => {
  const { listFiles } = await uploadUnreferencedPhoto();

  await runMaintenanceAfterDays(dayCount);

  expect(listFiles()).toHaveLength(fileCount);
});

test('keeps a file whose record arrives later', async () => {
  const { client, key, listFiles } = await uploadUnreferencedPhoto();
  await client.pushRecords([buildFindRecord({ photoKeys: [key] })]);

  await runMaintenanceAfterDays(31, 31);

  expect(listFiles()).toEqual([key]);
});

test('keeps the track of a hunt', async () => {
  const client = await createUserClient(server);
  const hunt = buildHuntRecord();
  await client.pushRecords([hunt]);
  await client.http.put(`/media/${hunt.payload.trackKey}`).type('text/csv').send('1,2');

  await runMaintenanceAfterDays(0, 31);

  expect(listUserFiles(server, client.user.id)).toEqual([hunt.payload.trackKey]);
});

test.each([
  [29, 1],
  [30, 0],
])('%i days after the restore of an old backup, holds %i files', async (dayCount, fileCount) => {
  const { listFiles } = await uploadUnreferencedPhoto();
  clock.advanceBy(40 * MS_PER_DAY);
  await restoreReleasedMedia();

  await runMaintenanceAfterDays(0, dayCount);

  expect(listFiles()).toHaveLength(fileCount);
});
