import { ApiError } from '@furrow/core';
import { expect, test } from 'vitest';

import { DEV_RESOURCE_LIMITS } from '../../../../dev/server/startDevServer';
import {
  captureRequests,
  getStatus,
  JPEG_CONTENTS,
  logFind,
  logFindWithPhoto,
  readMedia,
  setUpSyncServer,
  syncPhones,
  waitUntilIdle,
} from '../../../test-utils/syncedApps';
import { describePendingRecord } from '../../../utils/sync/describePendingRecord';

const { signInPhone } = await setUpSyncServer({
  resourceLimits: { ...DEV_RESOURCE_LIMITS, mediaFilesPerUser: 1 },
});

async function createPhonePastQuota() {
  const phone = await signInPhone();
  const { find: uploadedFind } = await logFindWithPhoto(phone);
  const { photoKey: refusedPhotoKey } = await logFindWithPhoto(phone);
  return { phone, uploadedFind, refusedPhotoKey };
}

test('explains a photo that is past the quota', async () => {
  const { phone } = await createPhonePastQuota();

  const descriptions = phone.account.syncService.listPendingRecords().map(describePendingRecord);

  expect(descriptions).toEqual([expect.stringMatching(/^1 photo .* online backup is full/)]);
});

test('uploads no other photo while one is past the quota', async () => {
  const { phone } = await createPhonePastQuota();
  const requests = captureRequests(phone);

  await logFindWithPhoto(phone);

  expect(requests.map(({ path }) => path)).toEqual(['/sync/push', '/sync/pull']);
});

test('uploads the refused photo once a deletion has made room', async () => {
  const { phone, uploadedFind, refusedPhotoKey } = await createPhonePastQuota();

  await phone.account.findService.deleteFind(uploadedFind.id);
  await syncPhones(phone);

  expect(await readMedia(await signInPhone(phone.email), refusedPhotoKey)).toBe(JPEG_CONTENTS);
});

test('retries a push that a busy server refused', async () => {
  const phone = await signInPhone();
  phone.adapters.apiClient.beforeRequest = () => {
    throw new ApiError('rate_limited', '/sync/push answered 429', { retryAfterSeconds: 5 });
  };
  await logFind(phone);
  phone.adapters.apiClient.beforeRequest = () => undefined;

  phone.adapters.clock.advanceBy(15_000);
  await waitUntilIdle(phone);

  expect(getStatus(phone)).toBe('synced');
});
