import { MS_PER_DAY } from '@furrow/core';
import { expect, test } from 'vitest';

import { createRandomSource } from '../../../../dev/simulation/randomSource';
import { backUpUser } from '../../../../server/test-utils/backUpUser';
import { getFinds } from '../../../test-utils/findDrafts';
import {
  createPhotoFile,
  dropConnections,
  getStatus,
  JPEG_CONTENTS,
  logFindWithPhoto,
  reconnectPhone,
  restartPhone,
  setUpTimedSyncServer,
  syncPhones,
  waitUntilIdle,
} from '../../../test-utils/syncedApps';
import { getMediaPath } from '../../media/mediaPaths';

const STEP_COUNT = 150;
const BACKUP_STEP_INDEX = 40;
const RESTORE_STEP_INDEX = 100;
/** Only the phone at the same index edits each of these. Every phone edits `title`. */
const UNCONTESTED_FIELDS = ['notes', 'estAge', 'detectorReading'];

const { server, signInPhone, advanceClocks } = await setUpTimedSyncServer();

/** Each edit also records its result in `expectedById`, from which a deletion removes the find. */
function listEdits({ phone, phoneIndex, random, text, expectedById }) {
  const { findService, stores } = phone.account;
  const heldIds = [...expectedById.keys()].filter((id) => stores.find.getState().getById(id));

  async function logFind() {
    const { find, photoKey } = await logFindWithPhoto(phone);
    expectedById.set(find.id, { photoKeys: new Set([photoKey]) });
  }
  if (heldIds.length === 0) return [logFind];

  const { id, photoKeys } = stores.find.getState().getById(random.pickItem(heldIds.slice(0, 4)));
  const expected = expectedById.get(id);

  async function editFields() {
    const field = UNCONTESTED_FIELDS[phoneIndex];
    expected[field] = text;
    await findService.updateFind(id, { [field]: text, title: text });
  }
  async function addPhoto() {
    const photoKey = await createPhotoFile(phone);
    expected.photoKeys.add(photoKey);
    await findService.updateFind(id, { photoKeys: [...photoKeys, photoKey] });
  }
  async function removePhoto() {
    expected.photoKeys.delete(photoKeys[0]);
    await findService.updateFind(id, { photoKeys: photoKeys.slice(1) });
  }
  async function deleteFind() {
    expectedById.delete(id);
    await findService.deleteFind(id);
  }
  const edits = [logFind, editFields, editFields, addPhoto, addPhoto, removePhoto];
  return [...edits, ...edits, ...edits, deleteFind];
}

function listFaults({ phones, phone, phoneIndex, random }) {
  const { apiClient, clock, connectivity } = phone.adapters;
  const lostPath = random.pickItem(['/sync/push', '/sync/pull', '/media']);
  return [
    () => syncPhones(phone),
    () => connectivity.setIsOnline(!connectivity.hasNetwork),
    () => (apiClient.afterResponse = dropConnections(lostPath)),
    () => clock.advanceBy(random.getInteger(-3 * MS_PER_DAY, 3 * MS_PER_DAY)),
    async () => (phones[phoneIndex] = await restartPhone(phone)),
  ];
}

async function runRandomSteps(phones, seed) {
  const random = createRandomSource(seed);
  const expectedById = new Map();
  let restoreBackup;

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    if (stepIndex === BACKUP_STEP_INDEX)
      restoreBackup = await backUpUser(server, phones[0].account.userId);
    if (stepIndex === RESTORE_STEP_INDEX) await restoreBackup();

    const phoneIndex = random.getInteger(0, phones.length - 1);
    const step = {
      phones,
      phone: phones[phoneIndex],
      phoneIndex,
      random,
      text: `Edit ${stepIndex}`,
      expectedById,
    };
    await random.pickItem(random.pickItem([listEdits, listFaults])(step))();
    // Without these waits, the timing of requests would make a seed irreproducible.
    await waitUntilIdle(phones[phoneIndex]);
    advanceClocks([], 1000);
    for (const phone of phones) {
      phone.adapters.clock.advanceBy(1000);
      await waitUntilIdle(phone);
    }
  }
  return expectedById;
}

function getFindsById(phone) {
  return Object.fromEntries(
    getFinds(phone).map((find) => [find.id, { ...find, photoKeys: new Set(find.photoKeys) }]),
  );
}

test.each([1, 2, 3])(
  'converges three phones through edits, outages, clock errors and a restore (seed %i)',
  async (seed) => {
    const firstPhone = await signInPhone();
    const phones = [
      firstPhone,
      await signInPhone(firstPhone.email),
      await signInPhone(firstPhone.email),
    ];
    const expectedById = await runRandomSteps(phones, seed);

    for (const phone of phones) {
      phone.adapters.apiClient.afterResponse = () => undefined;
      await reconnectPhone(phone);
    }
    await syncPhones(...phones, ...phones);

    const expectedFiles = [...expectedById.values()]
      .flatMap(({ photoKeys }) => [...photoKeys])
      .map((photoKey) => [getMediaPath(firstPhone.account.userId, photoKey), JPEG_CONTENTS]);
    expect(expectedFiles.length).toBeGreaterThan(5);
    for (const phone of [...phones, await signInPhone(firstPhone.email)]) {
      expect(new Set(getFinds(phone))).toEqual(new Set(getFinds(phones[0])));
      expect(getFinds(phone)).toHaveLength(expectedById.size);
      expect(getFindsById(phone)).toMatchObject(Object.fromEntries(expectedById));
      expect(phone.adapters.fileStore.contentsByPath).toEqual(new Map(expectedFiles));
      expect(getStatus(phone)).toBe('synced');
    }
  },
);
