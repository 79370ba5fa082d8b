import { describe, expect, test } from 'vitest';

import { backUpUser } from '../../../../server/test-utils/backUpUser';
import { getFinds } from '../../../test-utils/findDrafts';
import { insertPermission } from '../../../test-utils/insertPermission';
import {
  captureRequests,
  dropConnections,
  getStatus,
  JPEG_CONTENTS,
  logFind,
  logFindWithPhoto,
  readMedia,
  restartPhone,
  setUpSyncServer,
  syncPhones,
} from '../../../test-utils/syncedApps';

const { server, signInPhone } = await setUpSyncServer();

async function signInAndBackUp() {
  const phone = await signInPhone();
  return { phone, restoreBackup: await backUpUser(server, phone.account.userId) };
}

function getTitles(phone) {
  return getFinds(phone)
    .map(({ title }) => title)
    .sort();
}

describe('after a restore of the server', () => {
  test('three phones hold the same finds', async () => {
    const { phone, restoreBackup } = await signInAndBackUp();
    await logFind(phone, { title: 'Buckle' });
    const secondPhone = await signInPhone(phone.email);
    await restoreBackup();
    const thirdPhone = await signInPhone(phone.email);
    await logFind(thirdPhone, { title: 'Groat' });
    await logFind(thirdPhone, { title: 'Thimble' });

    await syncPhones(phone, secondPhone, thirdPhone);

    expect([phone, secondPhone, thirdPhone].map(getTitles)).toEqual(
      Array(3).fill(['Buckle', 'Groat', 'Thimble']),
    );
  });

  test('a photo is uploaded again, also when the app is killed first', async () => {
    const { phone, restoreBackup } = await signInAndBackUp();
    const { photoKey } = await logFindWithPhoto(phone);
    await restoreBackup();
    phone.adapters.apiClient.beforeRequest = dropConnections('/media');
    await syncPhones(phone);

    await restartPhone(phone);

    expect(await readMedia(await signInPhone(phone.email), photoKey)).toBe(JPEG_CONTENTS);
  });

  test('only the photo that the backup lacks is uploaded', async () => {
    const phone = await signInPhone();
    await logFindWithPhoto(phone);
    const restoreBackup = await backUpUser(server, phone.account.userId);
    const { photoKey } = await logFindWithPhoto(phone);
    await restoreBackup();
    const requests = captureRequests(phone);

    await syncPhones(phone);

    expect(requests.filter(({ filePath }) => filePath)).toMatchObject([
      { path: `/media/${photoKey}` },
    ]);
  });

  test.each([0, 1])(
    'a photo is uploaded again when the backup has its find (%i syncs between)',
    async (syncCount) => {
      const phone = await signInPhone();
      let restoreBackup;
      phone.adapters.apiClient.beforeRequest = async ({ filePath }) => {
        if (filePath) restoreBackup ??= await backUpUser(server, phone.account.userId);
      };
      const { photoKey } = await logFindWithPhoto(phone);
      await syncPhones(...Array(syncCount).fill(phone));
      await restoreBackup();

      await restartPhone(phone);

      expect(await readMedia(await signInPhone(phone.email), photoKey)).toBe(JPEG_CONTENTS);
    },
  );

  test('a find is pushed again although no pull followed its first push', async () => {
    const { phone, restoreBackup } = await signInAndBackUp();
    phone.adapters.apiClient.beforeRequest = dropConnections('/sync/pull');
    await logFind(phone, { title: 'Buckle' });
    await restoreBackup();

    await restartPhone(phone);

    expect(getTitles(await signInPhone(phone.email))).toEqual(['Buckle']);
  });

  async function loseAnswer(answer, isRequestBackedUp) {
    const phone = await signInPhone();
    let restoreBackup = await backUpUser(server, phone.account.userId);
    const { id } = await insertPermission(phone);
    const shareUrl = await phone.account.permissionService.requestPermission(id);
    if (isRequestBackedUp) restoreBackup = await backUpUser(server, phone.account.userId);
    const body = new URLSearchParams({ answer, signatureName: 'Farm Office' });
    await fetch(shareUrl, { method: 'POST', body });
    await syncPhones(phone);
    await restoreBackup();
    await syncPhones(phone);
    return { phone, id };
  }

  test.each([
    { answer: 'granted', agreementType: 'copy', isRequestBackedUp: false },
    { answer: 'granted', agreementType: 'copy', isRequestBackedUp: true },
    { answer: 'declined', agreementType: null, isRequestBackedUp: true },
  ])(
    "the answer $answer is the user's own copy on every phone (isRequestBackedUp $isRequestBackedUp)",
    async ({ answer, agreementType, isRequestBackedUp }) => {
      const { phone, id } = await loseAnswer(answer, isRequestBackedUp);

      for (const { account } of [phone, await signInPhone(phone.email)]) {
        expect(account.repository.getRecord('permission', id)).toMatchObject({
          status: answer,
          signatureName: 'Farm Office',
          agreementType,
          shareToken: null,
        });
      }
      expect(getStatus(phone)).toBe('synced');
    },
  );

  test('a request whose link is lost is a draft again', async () => {
    const { phone, restoreBackup } = await signInAndBackUp();
    const { id } = await insertPermission(phone);
    await phone.account.permissionService.requestPermission(id);
    await restoreBackup();

    await syncPhones(phone);

    expect(phone.account.repository.getRecord('permission', id).status).toBe('draft');
  });
});

test('downloads a corrupt record again', async () => {
  const phone = await signInPhone();
  const find = await logFind(phone);
  const key = `users/${phone.account.userId}/records/find/${find.id}`;
  await phone.adapters.keyValueStore.setItem(key, '{"rec');

  const restartedPhone = await restartPhone(phone);

  expect(getFinds(restartedPhone)).toEqual([find]);
  expect(restartedPhone.account.storage.getUnreadableIds()).toEqual([]);
});
