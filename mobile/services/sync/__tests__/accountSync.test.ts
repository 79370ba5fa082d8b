import { expect, test } from 'vitest';
import { z } from 'zod';

import { buildFlagRecord } from '../../../../dev/server/buildSyncRecords';
import { getFinds } from '../../../test-utils/findDrafts';
import {
  disconnectPhone,
  JPEG_CONTENTS,
  logFind,
  logFindWithPhoto,
  readMedia,
  reconnectPhone,
  setUpSyncServer,
  waitUntilIdle,
} from '../../../test-utils/syncedApps';
import { walkNorth } from '../../../test-utils/walking';

const { server, signInPhone } = await setUpSyncServer();

async function signIn(phone, email) {
  const account = await phone.services.sessionService.startSession(
    await server.createSession(email),
  );
  await waitUntilIdle({ account });
  return { ...phone, account, email };
}

function getContents({ account, adapters }) {
  const stores = Object.values(account.stores);
  const records = stores.flatMap((store) => store.getState().getAll());
  return { records: new Set(records), files: adapters.fileStore.contentsByPath };
}

async function switchAccountWithUnsyncedFind() {
  const first = await signInPhone();
  await disconnectPhone(first);
  const { photoKey } = await logFindWithPhoto(first);
  const second = await signIn(first, `${crypto.randomUUID()}@example.com`);
  await reconnectPhone(second);
  return { first, second, photoKey };
}

test('restores every hunt, track, find, flag and photo on a new phone', async () => {
  const lostPhone = await signInPhone();
  const { preferencesService, recordingService, repository } = lostPhone.account;
  await preferencesService.updatePreferences({ unitSystem: 'imperial' });
  for (const siteName of ['Long Meadow', 'Church Piece']) {
    const { id: huntId } = await recordingService.startHunt({ siteName });
    await walkNorth(lostPhone, { distanceM: 40 });
    await logFindWithPhoto(lostPhone, `${JPEG_CONTENTS} of ${siteName}`, { huntId });
    const flag = buildFlagRecord(huntId);
    await repository.insertRecord('flag', flag.id, flag.payload);
    await recordingService.endHunt();
  }
  await waitUntilIdle(lostPhone);

  const contents = getContents(await signInPhone(lostPhone.email));

  expect(contents).toEqual(getContents(lostPhone));
  expect([contents.records.size, contents.files.size]).toEqual([7, 4]);
});

test('loses nothing when the session is revoked during a hunt', async () => {
  const phone = await signInPhone();
  const { apiClient, recordingService, syncService } = phone.account;
  const { id: huntId } = await recordingService.startHunt();
  await walkNorth(phone, { distanceM: 30 });
  await apiClient.sendRequest({
    method: 'POST',
    path: '/auth/sign-out',
    responseSchema: z.unknown(),
  });

  await logFindWithPhoto(phone, JPEG_CONTENTS, { huntId });
  const { failureCode } = syncService.store.getState();
  await walkNorth(phone, { distanceM: 30, northM: 30 });
  const hunt = await recordingService.endHunt();
  await signIn(phone, phone.email);

  expect(failureCode).toBe('unauthorized');
  expect(hunt.distanceM).toBeCloseTo(60, -1);
  expect(getContents(await signInPhone(phone.email))).toEqual(getContents(phone));
});

test('shows a second account nothing of the first', async () => {
  const { second } = await switchAccountWithUnsyncedFind();

  expect(getFinds(second)).toEqual([]);
});

test('uploads nothing of the first account to the second', async () => {
  const { second, photoKey } = await switchAccountWithUnsyncedFind();

  const otherPhone = await signInPhone(second.email);
  const download = otherPhone.account.apiClient.downloadFile({
    path: `/media/${photoKey}`,
    filePath: 'photo.jpg',
  });

  expect(getFinds(otherPhone)).toEqual([]);
  await expect(download).rejects.toMatchObject({ code: 'not_found' });
});

test('uploads the work of the first account when it signs in again', async () => {
  const { first, second, photoKey } = await switchAccountWithUnsyncedFind();

  await signIn(second, first.email);

  expect(await readMedia(await signInPhone(first.email), photoKey)).toBe(JPEG_CONTENTS);
});

test('stores nothing from a response that arrives after the account closed', async () => {
  const first = await signInPhone();
  const second = await signInPhone(first.email);
  await logFind(first);
  const storedValues = new Map(second.adapters.keyValueStore.valuesByKey);
  second.adapters.apiClient.afterResponse = () => second.account.closeAccount();

  await second.account.syncService.syncRecordsAndMedia();

  expect(second.adapters.keyValueStore.valuesByKey).toEqual(storedValues);
});
