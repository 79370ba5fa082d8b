import { getTrackKey } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import {
  disconnectPhone,
  getStatus,
  logFind,
  logFindWithPhoto,
  readMedia,
  reconnectPhone,
  restartPhone,
  setUpSyncServer,
  syncPhones,
} from '../../test-utils/syncedApps';
import { walkNorth } from '../../test-utils/walking';
import { failEachWrite, WRITE_FAULTS } from './writeFaults';

const { signInPhone } = await setUpSyncServer();

async function readContents(phone) {
  const hunts = phone.account.stores.hunt.getState().getAll();
  const finds = phone.account.stores.find.getState().getAll();
  const mediaKeys = [
    ...hunts.map(({ id }) => getTrackKey(id)),
    ...finds.flatMap(({ photoKeys }) => photoKeys),
  ];
  const files = await Promise.all(mediaKeys.map((mediaKey) => readMedia(phone, mediaKey)));
  // A push corrects `updatedAt` by the offset of the phone's clock.
  return { records: [...hunts, ...finds].map(({ updatedAt, ...fields }) => fields), files };
}

/** Two offline phones. `sender` has a new hunt, a new find with a photo and a deletion to send. */
async function createPhonesWithChanges() {
  const sender = await signInPhone();
  const deletedFind = await logFind(sender);
  const receiver = await signInPhone(sender.email);
  await disconnectPhone(sender);
  await disconnectPhone(receiver);

  await sender.account.findService.deleteFind(deletedFind.id);
  await sender.account.recordingService.startHunt();
  await walkNorth(sender, { distanceM: 12 });
  await logFindWithPhoto(sender);
  await sender.account.recordingService.endHunt();
  return { sender, receiver, expectedContents: await readContents(sender) };
}

async function syncAndRestart(fault, phone) {
  await fault.injectInto(phone.adapters, () => reconnectPhone(phone));
  const restartedPhone = await restartPhone(phone);
  await syncPhones(restartedPhone);
  return restartedPhone;
}

describe.each(WRITE_FAULTS)('$name at each write', (faultType) => {
  test('loses and duplicates nothing that it sends', () =>
    failEachWrite(faultType, async (fault) => {
      const { sender, receiver, expectedContents } = await createPhonesWithChanges();

      const restartedSender = await syncAndRestart(fault, sender);
      await reconnectPhone(receiver);

      expect(await readContents(restartedSender)).toEqual(expectedContents);
      expect(await readContents(receiver)).toEqual(expectedContents);
      expect(getStatus(restartedSender)).toBe('synced');
    }));

  test('loses and duplicates nothing that it receives', () =>
    failEachWrite(faultType, async (fault) => {
      const { sender, receiver, expectedContents } = await createPhonesWithChanges();
      await reconnectPhone(sender);

      const restartedReceiver = await syncAndRestart(fault, receiver);

      expect(await readContents(restartedReceiver)).toEqual(expectedContents);
      expect(getStatus(restartedReceiver)).toBe('synced');
    }));
});
