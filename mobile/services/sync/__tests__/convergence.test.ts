import { expect, test } from 'vitest';

import { createRandomSource } from '../../../../dev/simulation/randomSource';
import { getFinds } from '../../../test-utils/findDrafts';
import {
  dropConnections,
  getStatus,
  JPEG_CONTENTS,
  logFindWithPhoto,
  reconnectPhone,
  restartPhone,
  setUpSyncServer,
  syncPhones,
  waitUntilIdle,
} from '../../../test-utils/syncedApps';
import { getMediaPath } from '../../media/mediaPaths';

const STEP_COUNT = 120;
const MAX_CLOCK_STEP_MS = 3_600_000;

const { signInPhone } = await setUpSyncServer();

/** Resolves to the deleted ids, and to the latest version of every other find. */
async function runRandomSteps(phones, seed) {
  const random = createRandomSource(seed);
  const versions = [];
  const deletedIds = new Set();

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const phoneIndex = random.getInteger(0, 1);
    const phone = phones[phoneIndex];
    const { apiClient, clock, connectivity } = phone.adapters;
    const { findService, stores } = phone.account;
    const findId = versions.length > 0 ? random.pickItem(versions).id : '';
    const hasFind = Boolean(stores.find.getState().getById(findId));
    clock.advanceBy(random.getInteger(-MAX_CLOCK_STEP_MS, MAX_CLOCK_STEP_MS));

    async function editFind() {
      if (hasFind)
        versions.push(await findService.updateFind(findId, { title: `Edit ${stepIndex}` }));
    }
    async function deleteFind() {
      if (!hasFind) return;
      deletedIds.add(findId);
      await findService.deleteFind(findId);
    }
    await random.pickItem([
      async () => versions.push((await logFindWithPhoto(phone)).find),
      editFind,
      editFind,
      editFind,
      deleteFind,
      () => syncPhones(phone),
      () => connectivity.setIsOnline(!connectivity.hasNetwork),
      () =>
        (apiClient.afterResponse = dropConnections(
          random.pickItem(['/sync/push', '/sync/pull', '/media']),
        )),
      async () => (phones[phoneIndex] = await restartPhone(phone)),
    ])();
    // Without this wait, the timing of requests would make a seed irreproducible.
    await waitUntilIdle(phones[phoneIndex]);
  }

  versions.sort((first, second) => first.updatedAt.localeCompare(second.updatedAt));
  const latestVersionsById = new Map(versions.map((version) => [version.id, version]));
  return {
    deletedIds,
    liveFinds: [...latestVersionsById.values()].filter(({ id }) => !deletedIds.has(id)),
  };
}

test.each([1, 2, 3])(
  'converges two phones through edits, deletions and faults (seed %i)',
  async (seed) => {
    const firstPhone = await signInPhone();
    const phones = [firstPhone, await signInPhone(firstPhone.email)];
    const { deletedIds, liveFinds } = await runRandomSteps(phones, seed);

    for (const phone of phones) {
      phone.adapters.apiClient.afterResponse = () => undefined;
      await reconnectPhone(phone);
    }
    await syncPhones(...phones);

    expect(Math.min(deletedIds.size, liveFinds.length)).toBeGreaterThan(0);
    for (const phone of phones) {
      const { storage, userId } = phone.account;
      const tombstoneIds = [...deletedIds].filter(
        (id) => storage.getStoredRecord('find', id)?.record.deletedAt,
      );
      expect(new Set(getFinds(phone))).toEqual(new Set(liveFinds));
      expect(tombstoneIds).toEqual([...deletedIds]);
      expect(phone.adapters.fileStore.contentsByPath).toEqual(
        new Map(
          liveFinds.map(({ photoKeys }) => [getMediaPath(userId, photoKeys[0]), JPEG_CONTENTS]),
        ),
      );
      expect(getStatus(phone)).toBe('synced');
    }
  },
);
