import { getTrackKey } from '@furrow/core';
import { expect, test, vi } from 'vitest';

import {
  captureRequests,
  disconnectPhone,
  dropConnections,
  getStatus,
  JPEG_CONTENTS,
  logFind,
  logFindWithPhoto,
  readMedia,
  reconnectPhone,
  restartPhone,
  setUpSyncServer,
  syncPhones,
  waitUntilIdle,
} from '../../../test-utils/syncedApps';
import { walkNorth } from '../../../test-utils/walking';

const { signInPhone } = await setUpSyncServer();

async function createPhonesWithPendingUpload() {
  const first = await signInPhone();
  first.adapters.apiClient.beforeRequest = dropConnections('/media');
  const { photoKey } = await logFindWithPhoto(first);
  return { first, second: await signInPhone(first.email), photoKey };
}

test('is not synced until the photo is uploaded', async () => {
  const { first, second } = await createPhonesWithPendingUpload();

  expect([first, second].map(getStatus)).toEqual(['waiting', 'waiting']);
});

test('uploads a photo after a restart that follows the push of its find', async () => {
  const { first, photoKey } = await createPhonesWithPendingUpload();

  await restartPhone(first);

  expect(await readMedia(await signInPhone(first.email), photoKey)).toBe(JPEG_CONTENTS);
});

test('retries a download that answered 404 and reports its arrival', async () => {
  const { first, second, photoKey } = await createPhonesWithPendingUpload();
  const downloadListener = vi.fn();
  second.account.syncService.onMediaDownload(downloadListener);
  await restartPhone(first);

  second.adapters.clock.advanceBy(5000);
  await waitUntilIdle(second);

  expect(downloadListener.mock.calls).toEqual([[photoKey]]);
});

test('stops waiting for a photo that its phone never uploads', async () => {
  const { second } = await createPhonesWithPendingUpload();

  for (let hourCount = 0; hourCount < 12; hourCount += 1) {
    second.adapters.clock.advanceBy(3_600_000);
    await waitUntilIdle(second);
  }

  expect(getStatus(second)).toBe('synced');
});

test('uploads the other photos when some are refused', async () => {
  const phone = await signInPhone();
  await disconnectPhone(phone);
  for (const contents of ['a', 'b', 'c', 'd']) await logFindWithPhoto(phone, contents);
  const { photoKey } = await logFindWithPhoto(phone);

  await reconnectPhone(phone);

  expect(getStatus(phone)).toBe('failed');
  expect(await readMedia(await signInPhone(phone.email), photoKey)).toBe(JPEG_CONTENTS);
});

test('does not retry a failed file before its backoff has passed', async () => {
  const { first } = await createPhonesWithPendingUpload();
  const requests = captureRequests(first);

  await logFind(first);

  expect(requests.map(({ path }) => path)).toEqual(['/sync/push', '/sync/pull']);
});

test('downloads the newest photo first', async () => {
  const first = await signInPhone();
  const second = await signInPhone(first.email);
  const older = await logFindWithPhoto(first);
  first.adapters.clock.advanceBy(1000);
  const newer = await logFindWithPhoto(first);
  const requests = captureRequests(second);

  await syncPhones(second);

  expect(requests.map(({ path }) => path)).toEqual([
    '/sync/pull',
    `/media/${newer.photoKey}`,
    `/media/${older.photoKey}`,
  ]);
});

test.each([
  ['tombstone', (findService, findId) => findService.deleteFind(findId)],
  ['edit', (findService, findId) => findService.updateFind(findId, { photoKeys: [] })],
])('deletes a photo that a pulled %s removes', async (_change, removePhoto) => {
  const first = await signInPhone();
  const { find, photoKey } = await logFindWithPhoto(first);
  const second = await signInPhone(first.email);

  await removePhoto(first.account.findService, find.id);
  await syncPhones(first, second);

  expect(await readMedia(second, photoKey)).toBeNull();
});

test('leaves no file when a find is deleted during the download of its photo', async () => {
  const first = await signInPhone();
  const second = await signInPhone(first.email);
  const { find, photoKey } = await logFindWithPhoto(first);
  second.adapters.apiClient.beforeRequest = ({ path }) =>
    path.startsWith('/media')
      ? second.account.findService.deleteFind(find.id)
      : dropConnections('/sync/push')({ path });

  await syncPhones(second);

  expect(await readMedia(second, photoKey)).toBeNull();
});

test('keeps a photo removed when a later edit lists it again', async () => {
  const phone = await signInPhone();
  const { find, photoKey } = await logFindWithPhoto(phone);
  await phone.account.findService.updateFind(find.id, { photoKeys: [] });
  await phone.account.findService.updateFind(find.id, { photoKeys: [photoKey] });
  await waitUntilIdle(phone);

  await syncPhones(phone);

  expect(await readMedia(phone, photoKey)).toBeNull();
});

test('does not upload the track of an unfinished hunt', async () => {
  const phone = await signInPhone();
  const requests = captureRequests(phone);
  const hunt = await phone.account.recordingService.startHunt();
  await walkNorth(phone, { distanceM: 20 });

  await syncPhones(phone);

  expect(requests.map(({ path }) => path)).not.toContain(`/media/${getTrackKey(hunt.id)}`);
});
