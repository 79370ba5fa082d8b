import { expect, test, vi } from 'vitest';

import { generateTestEmail } from '../../../../../dev/server/testLogin';
import { getFinds } from '../../../../test-utils/findDrafts';
import {
  listStoredNames,
  relaunchPhone,
  setUpSignInServer,
} from '../../../../test-utils/signInApps';
import {
  disconnectPhone,
  dropConnections,
  JPEG_CONTENTS,
  logFind,
  logFindWithPhoto,
  readMedia,
  waitUntilIdle,
} from '../../../../test-utils/syncedApps';

const { server, serverClock, createSignedOutPhone, createSignedInPhone, requestLink } =
  await setUpSignInServer();

async function createDeletedAccount() {
  const phone = await createSignedInPhone();
  const { user } = phone.session;
  const { photoKey } = await logFindWithPhoto(phone);
  await phone.authService.deleteAccount();
  return { phone, user, photoKey };
}

test('erases the records and files of a deleted account', async () => {
  const { phone, user } = await createDeletedAccount();

  expect(listStoredNames(phone, user.id)).toEqual([]);
});

test('keeps the data of another account on the phone', async () => {
  const phone = await createSignedInPhone();
  const firstUserId = phone.session.user.id;
  await logFindWithPhoto(phone);
  const expectedNames = listStoredNames(phone, firstUserId);
  await phone.sessionService.startSession(await server.createSession());

  await phone.authService.deleteAccount();

  expect(listStoredNames(phone, firstUserId)).toEqual(expectedNames);
});

test('erases nothing when the server is unreachable', async () => {
  const phone = await createSignedInPhone();
  await logFind(phone);
  phone.adapters.connectivity.setIsOnline(false);

  await expect(phone.authService.deleteAccount()).rejects.toThrow('no network');

  expect(getFinds(await relaunchPhone(phone))).toHaveLength(1);
});

test('finishes an interrupted erasure at the next launch', async () => {
  const phone = await createSignedInPhone();
  const { userId } = phone.account;
  await logFindWithPhoto(phone);
  vi.spyOn(phone.adapters.fileStore, 'deleteFile').mockRejectedValueOnce(new Error('I/O error'));
  await phone.authService.deleteAccount();

  await relaunchPhone(phone);

  expect(listStoredNames(phone, userId)).toEqual([]);
});

test('reports the restore deadline when a sign-in meets a deleted account', async () => {
  const { phone, user } = await createDeletedAccount();

  await phone.authService.openLink(await requestLink(phone, user.email));

  expect(Date.parse(phone.attempt.restorableUntil) - serverClock.getNowMs()).toBe(30 * 86_400_000);
});

test('restores with the proof of the refused sign-in', async () => {
  const { phone, user } = await createDeletedAccount();
  await phone.authService.openLink(await requestLink(phone, user.email));

  await phone.authService.submitProof(phone.attempt.proof, 'restore');

  expect(phone.session.user.id).toBe(user.id);
});

test('downloads the photos again after a restore link', async () => {
  const { phone, user, photoKey } = await createDeletedAccount();

  await phone.authService.openLink(await requestLink(phone, user.email, 'restore'));
  await waitUntilIdle(phone);

  expect(await readMedia(phone, photoKey)).toBe(JPEG_CONTENTS);
});

test('reports that there is no account to restore', async () => {
  const phone = await createSignedOutPhone();

  await phone.authService.openLink(await requestLink(phone, generateTestEmail(), 'restore'));

  expect(phone.attempt.problem.failure).toBe('accountNotFound');
});

test('does not resume the hunt of an account that was deleted during it and restored', async () => {
  const phone = await createSignedInPhone();
  const { email } = phone.session.user;
  const { id } = await phone.account.recordingService.startHunt();
  await waitUntilIdle(phone);
  await phone.authService.deleteAccount();

  await phone.authService.openLink(await requestLink(phone, email, 'restore'));
  await waitUntilIdle(phone);

  expect(phone.account.repository.getRecord('hunt', id).status).toBe('finished');
});

test('keeps recording when a deletion fails offline', async () => {
  const phone = await createSignedInPhone();
  await phone.account.recordingService.startHunt();
  await disconnectPhone(phone);

  await expect(phone.authService.deleteAccount()).rejects.toThrow('no network');

  expect(phone.account.recordingService.store.getState().status).toBe('recording');
});

test('completes a deletion whose response was lost', async () => {
  const phone = await createSignedInPhone();
  phone.adapters.apiClient.afterResponse = vi
    .fn()
    .mockImplementationOnce(dropConnections('/account'));

  await phone.authService.deleteAccount();

  const { restorableUntil } = phone.authService.store.getState();
  expect(Date.parse(restorableUntil) - serverClock.getNowMs()).toBe(30 * 86_400_000);
  expect(phone.session.status).toBe('signedOut');
});

test('mails a restore link under a subject about restoring', async () => {
  const { phone, user } = await createDeletedAccount();

  await phone.authService.sendLink(user.email, 'restore');

  expect(server.inbox.listMail(user.email)[0].subject).toBe('Restore your Furrow account');
});

test('opens a page about restoring from a restore link', async () => {
  const { phone, user } = await createDeletedAccount();
  await phone.authService.sendLink(user.email, 'restore');

  const response = await fetch(server.inbox.listMail(user.email)[0].linkUrl);

  expect(await response.text()).toContain('finish restoring your account');
});
