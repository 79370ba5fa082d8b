import { setImmediate as flushPromises } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { insertHunt } from '../../../test-utils/buildFinishedHunt';
import { createTestApp } from '../../../test-utils/createTestApp';
import { finishHunts } from '../../../test-utils/finishHunts';
import { logFind, restartPhone, setUpSyncServer, syncPhones } from '../../../test-utils/syncedApps';

const { signInPhone } = await setUpSyncServer();
const HEAVY_TRASH = { category: 'trash', weightKg: 1.2 };

async function getAnnouncements({ account }) {
  await flushPromises();
  return account.achievementService.store.getState().unannouncedCodes;
}

async function insertWeeklyHunts(phone, huntCount) {
  for (let index = 0; index < huntCount; index += 1) {
    const startedAt = new Date(Date.UTC(2026, 0, 3 + 7 * index)).toISOString();
    const endedAt = new Date(Date.UTC(2026, 0, 3 + 7 * index, 1)).toISOString();
    await insertHunt(phone, { startedAt, endedAt, areaM2: 5000 });
  }
  await syncPhones(phone);
}

test('announces the achievement that finishing a hunt unlocks', async () => {
  const phone = await signInPhone();

  await finishHunts(phone);

  expect(await getAnnouncements(phone)).toEqual(['firstFurrow']);
});

test('announces nothing for an empty hunt', async () => {
  const phone = await signInPhone();

  await insertHunt(phone, { distanceM: 0 });

  expect(await getAnnouncements(phone)).toEqual([]);
});

test('counts an empty hunt once a find is added to it', async () => {
  const phone = await signInPhone();
  const hunt = await insertHunt(phone, { distanceM: 0 });

  await logFind(phone, { huntId: hunt.id });

  expect(await getAnnouncements(phone)).toEqual(['firstFurrow']);
});

test('announces the achievement that a weighed bag unlocks', async () => {
  const phone = await signInPhone();

  await insertHunt(phone, { trashKg: 1.2 });

  expect(await getAnnouncements(phone)).toContain('heavyPouch');
});

test('announces a streak in its fourth week', async () => {
  const phone = await signInPhone();

  await insertWeeklyHunts(phone, 4);

  expect(await getAnnouncements(phone)).toEqual(['firstFurrow', 'fourWeeks']);
});

test('announces an approval that arrives from the server', async () => {
  const phone = await signInPhone();
  const respondedAt = '2027-01-02T09:00:00.000Z';
  const payload = { status: 'granted', answer: 'granted', respondedAt };
  const record = { entity: 'permission', id: crypto.randomUUID(), updatedAt: respondedAt, payload };

  await phone.account.storage.writeRecords(() => [{ record, isDirty: false }]);

  expect(await getAnnouncements(phone)).toEqual(['goodNeighbor']);
});

test('does not announce a verbal agreement that arrives from the server', async () => {
  const phone = await signInPhone();
  const createdAt = '2027-01-02T09:00:00.000Z';
  const payload = { status: 'granted', agreementType: 'verbal', answer: null, createdAt };
  const record = { entity: 'permission', id: crypto.randomUUID(), updatedAt: createdAt, payload };

  await phone.account.storage.writeRecords(() => [{ record, isDirty: false }]);

  expect(await getAnnouncements(phone)).toEqual([]);
});

test('adds the first write after a launch to the totals of the stored records', async () => {
  const phone = await signInPhone();
  await logFind(phone, { category: 'trash', weightKg: 0.6 });
  const restartedPhone = await restartPhone(phone);

  await logFind(restartedPhone, { category: 'trash', weightKg: 0.6 });

  expect(await getAnnouncements(restartedPhone)).toHaveLength(1);
});

test('counts an edited find once', async () => {
  const phone = await signInPhone();
  const find = await logFind(phone, { category: 'trash', weightKg: 0.6 });

  await phone.account.repository.updateRecord('find', find.id, { weightKg: 0.7 });

  expect(await getAnnouncements(phone)).toEqual([]);
});

test('keeps an announcement across a restart', async () => {
  const phone = await signInPhone();
  await logFind(phone, HEAVY_TRASH);

  expect(await getAnnouncements(await restartPhone(phone))).toEqual(['heavyPouch']);
});

test('cancels an announcement when its find is undone', async () => {
  const phone = await signInPhone();
  const find = await logFind(phone, HEAVY_TRASH);

  await phone.account.repository.deleteRecord('find', find.id);

  expect(await getAnnouncements(phone)).toEqual([]);
});

test('does not announce an achievement that is unlocked a second time', async () => {
  const phone = await signInPhone();
  const find = await logFind(phone, HEAVY_TRASH);
  phone.account.achievementService.markAnnounced();
  await phone.account.repository.deleteRecord('find', find.id);
  const restartedPhone = await restartPhone(phone);

  await logFind(restartedPhone, HEAVY_TRASH);

  expect(await getAnnouncements(restartedPhone)).toEqual([]);
});

test('announces nothing on restoring 30 hunts, or after one more', async () => {
  const oldPhone = await signInPhone();
  await insertWeeklyHunts(oldPhone, 30);
  const newPhone = await signInPhone(oldPhone.email);

  await finishHunts(newPhone);

  expect(await getAnnouncements(newPhone)).toEqual([]);
});

test('does not announce what another phone has unlocked', async () => {
  const firstPhone = await signInPhone();
  const secondPhone = await signInPhone(firstPhone.email);
  await finishHunts(firstPhone);

  await syncPhones(secondPhone);

  expect(await getAnnouncements(secondPhone)).toEqual([]);
});

test('announces nothing before the first pull', async () => {
  const phone = await createTestApp();

  await finishHunts(phone);

  expect(await getAnnouncements(phone)).toEqual([]);
});
