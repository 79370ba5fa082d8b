import { formatFindNumber, MS_PER_DAY } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { insertHunt } from '../../../test-utils/buildFinishedHunt';
import { getFinds } from '../../../test-utils/findDrafts';
import { insertPermission } from '../../../test-utils/insertPermission';
import {
  createPhotoFile,
  disconnectPhone,
  dropConnections,
  JPEG_CONTENTS,
  logFind,
  readMedia,
  reconnectPhone,
  restartPhone,
  setUpTimedSyncServer,
  syncPhones,
} from '../../../test-utils/syncedApps';
import { failEachWrite, WRITE_FAULTS } from '../../__tests__/writeFaults';

const THREE_DAYS_MS = 3 * MS_PER_DAY;

const { signInPhone, advanceClocks } = await setUpTimedSyncServer();

/** Two offline phones that hold the record which `insertRecord` creates. */
async function createOfflinePhones(insertRecord = logFind) {
  const first = await signInPhone();
  const { id } = await insertRecord(first);
  await disconnectPhone(first);
  const second = await signInPhone(first.email);
  await disconnectPhone(second);
  advanceClocks([first, second]);
  return { first, second, id };
}

async function reconnectPhones(...phones) {
  for (const phone of phones) await reconnectPhone(phone);
  await syncPhones(...phones);
}

describe('offline edits on two phones', () => {
  test('keep the title, the note and the photo of a find', async () => {
    const { first, second, id } = await createOfflinePhones();
    const photoKey = await createPhotoFile(first);
    await first.account.findService.updateFind(id, { title: 'Groat', photoKeys: [photoKey] });
    advanceClocks([first, second]);
    await second.account.findService.updateFind(id, { notes: 'By the oak', photoKeys: [] });

    await reconnectPhones(second, first);

    expect(getFinds(first)).toEqual(getFinds(second));
    expect(getFinds(second)).toMatchObject([{ title: 'Groat', notes: 'By the oak' }]);
    expect(await readMedia(second, photoKey)).toBe(JPEG_CONTENTS);
  });

  test('keep the notes and the name of a hunt', async () => {
    const { first, second, id } = await createOfflinePhones(insertHunt);
    await first.account.huntService.updateHunt(id, { notes: 'Stubble' });
    await second.account.huntService.updateHunt(id, { siteName: 'Home Close', notes: '' });

    await reconnectPhones(second, first);

    expect(second.account.repository.getRecord('hunt', id)).toMatchObject({
      notes: 'Stubble',
      siteName: 'Home Close',
    });
  });

  test('keep two terms of a permission draft', async () => {
    const { first, second, id } = await createOfflinePhones(insertPermission);
    await first.account.permissionService.updateDraft(id, { conditions: 'Shut the gates' });
    await second.account.permissionService.updateDraft(id, { siteName: 'Home Close' });

    await reconnectPhones(second, first);

    expect(second.account.repository.getRecord('permission', id)).toMatchObject({
      conditions: 'Shut the gates',
      siteName: 'Home Close',
    });
  });

  test("keep each phone's first preference", async () => {
    const { first, second } = await createOfflinePhones();
    await first.account.preferencesService.updatePreferences({ unitSystem: 'imperial' });
    advanceClocks([first, second]);
    await second.account.preferencesService.updatePreferences({ region: 'scotland' });

    await reconnectPhones(second, first);

    expect(second.account.preferencesService.getPreferences()).toMatchObject({
      unitSystem: 'imperial',
      region: 'scotland',
    });
  });
});

describe.each([
  ['fast', THREE_DAYS_MS],
  ['slow', -THREE_DAYS_MS],
])('with a clock that is three days %s', (_name, errorMs) => {
  async function editInOrder(id, earlierPhone, laterPhone) {
    await earlierPhone.account.findService.updateFind(id, { title: 'Earlier' });
    advanceClocks([earlierPhone, laterPhone]);
    await laterPhone.account.findService.updateFind(id, { title: 'Later' });
    advanceClocks([earlierPhone, laterPhone]);
  }

  test('its earlier edit loses', async () => {
    const { first, second, id } = await createOfflinePhones();
    first.adapters.clock.advanceBy(errorMs);
    await editInOrder(id, first, second);

    await reconnectPhones(second, first);

    expect(getFinds(first)).toMatchObject([{ title: 'Later' }]);
  });

  test('its later edit wins', async () => {
    const { first, second, id } = await createOfflinePhones();
    first.adapters.clock.advanceBy(errorMs);
    await editInOrder(id, second, first);

    await reconnectPhones(first, second);

    expect(getFinds(second)).toMatchObject([{ title: 'Later' }]);
  });

  test('an earlier edit from before the clock changed loses', async () => {
    const { first, second, id } = await createOfflinePhones();
    await editInOrder(id, first, second);
    first.adapters.clock.advanceBy(errorMs);

    await reconnectPhones(second, first);

    expect(getFinds(first)).toMatchObject([{ title: 'Later' }]);
  });
});

describe('an unsent edit outranks its sent predecessor after a clock jump', () => {
  /** Corrects the time of an edit to 30 s before that of its predecessor. */
  const CLOCK_JUMP_MS = 90_000;

  async function createEditedPhone() {
    const { first: phone, id } = await createOfflinePhones();
    const editTitle = (title) => phone.account.findService.updateFind(id, { title });
    await editTitle('Earlier');
    advanceClocks([phone]);
    return { phone, editTitle };
  }

  test.each(WRITE_FAULTS)('when the response was lost, despite $name at each write', (faultType) =>
    failEachWrite(faultType, async (fault) => {
      const { phone, editTitle } = await createEditedPhone();
      phone.adapters.apiClient.afterResponse = dropConnections('/sync/push');
      await reconnectPhone(phone);
      await disconnectPhone(phone);
      await editTitle('Later');
      phone.adapters.clock.advanceBy(CLOCK_JUMP_MS);

      await fault.injectInto(phone.adapters, () => reconnectPhone(phone));

      expect(getFinds(await restartPhone(phone))).toMatchObject([{ title: 'Later' }]);
    }),
  );

  test('when it was made during the push', async () => {
    const { phone, editTitle } = await createEditedPhone();
    const { apiClient, clock } = phone.adapters;
    apiClient.afterResponse = async () => {
      apiClient.beforeRequest = dropConnections('/sync/push');
      await editTitle('Later');
    };
    await reconnectPhone(phone);

    clock.advanceBy(CLOCK_JUMP_MS);

    expect(getFinds(await restartPhone(phone))).toMatchObject([{ title: 'Later' }]);
  });
});

describe('a find number that two phones issue', () => {
  async function logOnBothPhones() {
    const { first, second } = await createOfflinePhones();
    await logFind(first, { createdAt: '2027-01-02T10:00:00.000Z' });
    const laterFind = await logFind(second, { createdAt: '2027-01-02T11:00:00.000Z' });
    await reconnectPhones(second, first);
    return { first, second, laterFind };
  }

  function getUnannouncedIds({ account }) {
    return account.findService.suffixStore.getState().unannouncedFindIds;
  }

  test('gets a suffix on one find', async () => {
    const { first } = await logOnBothPhones();

    expect(getFinds(first).map(formatFindNumber).sort()).toEqual(['1', '2', '2b']);
  });

  test('is announced only on the phone of the later find', async () => {
    const { first, second, laterFind } = await logOnBothPhones();

    expect([first, await restartPhone(second)].map(getUnannouncedIds)).toEqual([
      [],
      [laterFind.id],
    ]);
  });

  test('is announced once', async () => {
    const { second, laterFind } = await logOnBothPhones();

    await second.account.findService.markSuffixAnnounced(laterFind.id);

    expect(getUnannouncedIds(await restartPhone(second))).toEqual([]);
  });
});
