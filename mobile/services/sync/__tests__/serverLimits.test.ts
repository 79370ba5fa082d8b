import { ApiError } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { DEV_RESOURCE_LIMITS } from '../../../../dev/server/startDevServer';
import { getFinds } from '../../../test-utils/findDrafts';
import {
  captureRequests,
  disconnectPhone,
  getStatus,
  JPEG_CONTENTS,
  logFind,
  logFindWithPhoto,
  readMedia,
  reconnectPhone,
  setUpSyncServer,
  syncPhones,
  waitUntilIdle,
} from '../../../test-utils/syncedApps';
import { describePendingRecord } from '../../../utils/sync/describePendingRecord';

const { signInPhone } = await setUpSyncServer({
  resourceLimits: {
    ...DEV_RESOURCE_LIMITS,
    mediaFilesPerUser: 1,
    recordsPerUser: { ...DEV_RESOURCE_LIMITS.recordsPerUser, find: 3 },
  },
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

describe('past the quota of finds', () => {
  async function logFinds(findCount) {
    const phone = await signInPhone();
    await disconnectPhone(phone);
    const finds = [];
    while (finds.length < findCount) finds.push(await logFind(phone));
    await reconnectPhone(phone);
    return { phone, finds };
  }

  test('explains that a find is only on the phone', async () => {
    const { phone } = await logFinds(4);

    expect(phone.account.syncService.listPendingRecords().map(describePendingRecord)).toEqual([
      expect.stringMatching(/^Kept on this phone: your online backup is full/),
    ]);
  });

  test('sends only one of the refused finds in each sync', async () => {
    const { phone } = await logFinds(6);
    const requests = captureRequests(phone);

    await syncPhones(phone);

    expect(requests.flatMap(({ body }) => body?.records ?? [])).toHaveLength(1);
  });

  test('sends every refused find once deletions have made room', async () => {
    const { phone, finds } = await logFinds(5);
    await disconnectPhone(phone);
    for (const { id } of finds.slice(0, 2)) await phone.account.findService.deleteFind(id);

    await reconnectPhone(phone);

    expect(getFinds(await signInPhone(phone.email))).toEqual(finds.slice(2));
  });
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
