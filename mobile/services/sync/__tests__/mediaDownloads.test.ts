import { expect, test, vi } from 'vitest';

import { buildFindRecord, generatePhotoKey } from '../../../../server/test-utils/records';
import { createUserClient } from '../../../../server/test-utils/testClient';
import {
  captureRequests,
  disconnectPhone,
  dropConnections,
  getStatus,
  JPEG_CONTENTS,
  logFindWithPhoto,
  readMedia,
  reconnectPhone,
  setUpSyncServer,
  syncPhones,
} from '../../../test-utils/syncedApps';

const OLD_FIND = { createdAt: '2020-06-01T09:00:00.000Z' };

const { server, signInPhone } = await setUpSyncServer();

/** `phone` is on mobile data, and has pulled a find that another phone logged. */
async function pullFindWithPhoto(overrides = {}, freeSpaceBytes = 64e9) {
  const otherPhone = await signInPhone();
  const phone = await signInPhone(otherPhone.email);
  phone.adapters.connectivity.hasWifi = false;
  phone.adapters.fileStore.freeSpaceBytes = freeSpaceBytes;
  const { photoKey } = await logFindWithPhoto(otherPhone, JPEG_CONTENTS, overrides);
  await syncPhones(phone);
  return { phone, photoKey, syncService: phone.account.syncService };
}

function listMediaPaths(requests) {
  return requests.map(({ path }) => path).filter((path) => path.startsWith('/media/photo'));
}

test('is synced without downloading the 30,000 photos of a ten-year account', async () => {
  const phone = await signInPhone();
  phone.adapters.connectivity.hasWifi = false;
  const client = await createUserClient(server, phone.email);
  for (let year = 2017; year <= 2026; year += 1) {
    const buildFind = () =>
      buildFindRecord({
        findNumber: null,
        createdAt: `${year}-06-01T09:00:00.000Z`,
        photoKeys: Array.from({ length: 6 }, generatePhotoKey),
      });
    await client.pushRecords(Array.from({ length: 500 }, buildFind));
  }
  const requests = captureRequests(phone);

  await syncPhones(phone);

  const { store, listPendingRecords } = phone.account.syncService;
  expect(listMediaPaths(requests)).toEqual([]);
  expect([getStatus(phone), store.getState().deferredFileCount]).toEqual(['synced', 30_000]);
  expect(listPendingRecords()).toEqual([]);
});

test('downloads a recent photo on mobile data', async () => {
  const { phone, photoKey } = await pullFindWithPhoto();

  expect(await readMedia(phone, photoKey)).toBe(JPEG_CONTENTS);
});

test('downloads an old photo on Wi-Fi', async () => {
  const { phone, photoKey, syncService } = await pullFindWithPhoto(OLD_FIND);
  const download = new Promise((resolve) => syncService.onMediaDownload(resolve));

  phone.adapters.connectivity.hasWifi = true;
  await reconnectPhone(phone);

  expect(await download).toBe(photoKey);
  expect(syncService.store.getState().deferredFileCount).toBe(0);
});

test('leaves old photos online on Wi-Fi when less than 2 GB is free', async () => {
  const { phone } = await pullFindWithPhoto(OLD_FIND, 1.9e9);
  const requests = captureRequests(phone);

  phone.adapters.connectivity.hasWifi = true;
  await syncPhones(phone, phone);

  expect(listMediaPaths(requests)).toEqual([]);
});

test('downloads an old photo once for two requests', async () => {
  const { phone, photoKey, syncService } = await pullFindWithPhoto(OLD_FIND);
  const requests = captureRequests(phone);

  const results = await Promise.all([photoKey, photoKey].map((key) => syncService.fetchMedia(key)));

  expect(results).toEqual(['available', 'available']);
  expect(listMediaPaths(requests)).toEqual([`/media/${photoKey}`]);
});

test('drops a request that is aborted before its download starts', async () => {
  const { phone, photoKey, syncService } = await pullFindWithPhoto(OLD_FIND);

  await syncService.fetchMedia(photoKey, AbortSignal.abort());

  expect(await readMedia(phone, photoKey)).toBeNull();
});

test('fetches a file that has disappeared from the phone', async () => {
  const { phone, photoKey, syncService } = await pullFindWithPhoto();
  phone.adapters.fileStore.contentsByPath.clear();

  await syncService.fetchMedia(photoKey);

  expect(await readMedia(phone, photoKey)).toBe(JPEG_CONTENTS);
});

test('reports a request without a network as offline', async () => {
  const { phone, photoKey, syncService } = await pullFindWithPhoto(OLD_FIND);
  await disconnectPhone(phone);

  expect(await syncService.fetchMedia(photoKey)).toBe('offline');
});

test('reports a requested photo that its phone has not uploaded', async () => {
  const first = await signInPhone();
  first.adapters.apiClient.beforeRequest = dropConnections('/media');
  const { photoKey } = await logFindWithPhoto(first);
  const second = await signInPhone(first.email);

  expect(await second.account.syncService.fetchMedia(photoKey)).toBe('notUploaded');
});

test('downloads nothing into the last 500 MB', async () => {
  const { phone, photoKey, syncService } = await pullFindWithPhoto({}, 499e6);

  expect(await syncService.fetchMedia(photoKey)).toBe('lowSpace');
  expect([getStatus(phone), syncService.store.getState().isLowOnSpace]).toEqual(['synced', true]);
});

test('schedules no retry while it is low on space', async () => {
  const { phone, syncService } = await pullFindWithPhoto({}, 499e6);
  const stateListener = vi.fn();
  syncService.store.subscribe(stateListener);

  phone.adapters.clock.advanceBy(60_000);

  expect(stateListener).not.toHaveBeenCalled();
});

test('resumes downloads once there is space', async () => {
  const { phone, photoKey } = await pullFindWithPhoto({}, 499e6);

  phone.adapters.fileStore.freeSpaceBytes = 1e9;
  await syncPhones(phone);

  expect(await readMedia(phone, photoKey)).toBe(JPEG_CONTENTS);
});
