import { expect, test, vi } from 'vitest';

import { exportAndOpen } from '../../../test-utils/exportedArchive';
import {
  dropConnections,
  JPEG_CONTENTS,
  logFindWithPhoto,
  setUpSyncServer,
  syncPhones,
} from '../../../test-utils/syncedApps';
import { walkNorth } from '../../../test-utils/walking';

const { signInPhone } = await setUpSyncServer();

async function createPhoneWithPhotosOnServer() {
  const phone = await signInPhone();
  for (const findNumber of [1, 2]) await logFindWithPhoto(phone, JPEG_CONTENTS, { findNumber });
  phone.adapters.fileStore.contentsByPath.clear();
  return phone;
}

test('downloads the photos that are not on this phone', async () => {
  const { archive, readBinary } = await exportAndOpen(await createPhoneWithPhotosOnServer());

  expect(archive.photoCount).toBe(2);
  expect(await readBinary('photos/find-2-1.jpg')).toBe(JPEG_CONTENTS);
});

test('keeps no download outside the archive', async () => {
  const phone = await createPhoneWithPhotosOnServer();

  await exportAndOpen(phone);

  expect(phone.adapters.fileStore.contentsByPath.size).toBe(0);
});

test('writes the trail of a downloaded track', async () => {
  const phone = await signInPhone();
  await phone.account.recordingService.startHunt();
  await walkNorth(phone, { distanceM: 30 });
  await phone.account.recordingService.endActiveHunt();
  await syncPhones(phone);
  phone.adapters.fileStore.contentsByPath.clear();

  const [trail] = await (await exportAndOpen(phone)).readGpxFeatures();

  expect(trail.geometry.type).toBe('LineString');
});

test('counts the remaining photos as missing after a download loses its connection', async () => {
  const phone = await createPhoneWithPhotosOnServer();
  phone.adapters.apiClient.beforeRequest = vi.fn(dropConnections('/media'));

  const { archive } = await exportAndOpen(phone);

  expect([archive.photoCount, archive.missingCounts.image]).toEqual([0, 2]);
  expect(phone.adapters.apiClient.beforeRequest).toHaveBeenCalledOnce();
});

test('downloads nothing into the last 500 MB', async () => {
  const phone = await createPhoneWithPhotosOnServer();
  phone.adapters.fileStore.freeSpaceBytes = 499e6;

  expect((await exportAndOpen(phone)).archive.missingCounts.image).toBe(2);
});
