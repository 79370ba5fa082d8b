import { isFixEntry, MS_PER_MINUTE, parseTrackFile } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { backUpUser } from '../../../../../server/test-utils/backUpUser';
import { listUserFiles } from '../../../../../server/test-utils/mediaFiles';
import { TEST_START_MS } from '../../../../test-utils/createTestApp';
import {
  disconnectPhone,
  dropConnections,
  getStatus,
  readMedia,
  reconnectPhone,
  restartPhone,
  setUpTimedSyncServer,
  syncPhones,
  waitUntilIdle,
} from '../../../../test-utils/syncedApps';
import { buildFix, walkNorth } from '../../../../test-utils/walking';
import { describePendingRecord } from '../../../../utils/sync/describePendingRecord';
import { getMediaDirectory } from '../../../media/mediaPaths';

const { server, advanceClocks, signInPhone } = await setUpTimedSyncServer();

/** Two offline phones that hold a hunt of 60 m and 60 s, ten minutes after its end. */
async function createOfflinePhones() {
  const first = await signInPhone();
  const second = await signInPhone(first.email);
  const { id: huntId } = await first.account.recordingService.startHunt();
  await walkNorth(first, { distanceM: 60 });
  advanceClocks([second], MS_PER_MINUTE);
  await first.account.recordingService.endHunt();
  await syncPhones(first, second);
  await disconnectPhone(first);
  await disconnectPhone(second);
  advanceClocks([first, second], 10 * MS_PER_MINUTE);
  return { first, second, huntId };
}

async function reconnectPhones(...phones) {
  for (const phone of phones) await reconnectPhone(phone);
  await syncPhones(...phones);
}

function trimHunt({ account }, huntId, startSeconds = 0, endSeconds = 30) {
  return account.huntCorrectionService.trimHunt(huntId, {
    startMs: TEST_START_MS + startSeconds * 1000,
    endMs: TEST_START_MS + endSeconds * 1000,
  });
}

async function resumeAndWalk60M(phone, huntId) {
  await phone.account.recordingService.reopenHunt(huntId);
  await walkNorth(phone, { distanceM: 60 });
}

function addWatchFixes(phone, huntId, timesSeconds) {
  const entries = timesSeconds.map((seconds) => ({
    ...buildFix(phone, { northM: seconds, recordedAtMs: TEST_START_MS + seconds * 1000 }),
    type: 'watchFix',
  }));
  return phone.account.recordingService.addWatchEntries(huntId, entries);
}

function getHunt({ account }, huntId) {
  return account.repository.getRecord('hunt', huntId);
}

/** The seconds from the hunt's original start to each stored fix of `type`. */
async function readFixSeconds(phone, huntId, type) {
  return parseTrackFile(await readMedia(phone, getHunt(phone, huntId).trackKey))
    .filter((entry) => isFixEntry(entry) && entry.type === type)
    .map(({ recordedAtMs }) => (recordedAtMs - TEST_START_MS) / 1000);
}

describe.each([
  ['the trim syncs first', (trimmer, other) => reconnectPhones(trimmer, other)],
  ['the trim syncs last', (trimmer, other) => reconnectPhones(other, trimmer)],
])('when %s', (_name, reconnectInOrder) => {
  async function trimAfterResume() {
    const { first, second, huntId } = await createOfflinePhones();
    await resumeAndWalk60M(first, huntId);
    await first.account.recordingService.endHunt();
    advanceClocks([second], 2 * MS_PER_MINUTE);
    await trimHunt(second, huntId);
    await reconnectInOrder(second, first);
    return { first, second, huntId };
  }

  test("the other phone's late watch fixes stay only within it", async () => {
    const { first, second, huntId } = await createOfflinePhones();
    await trimHunt(second, huntId);
    await addWatchFixes(first, huntId, [15, 45]);

    await reconnectInOrder(second, first);

    expect(await readFixSeconds(second, huntId, 'watchFix')).toEqual([15]);
  });

  test('the hunt has the kept part and the part that the other phone resumed', async () => {
    const { second, huntId } = await trimAfterResume();

    expect(getHunt(second, huntId)).toMatchObject({
      distanceM: expect.closeTo(90, -1),
      pausedSeconds: 630,
      endedAt: '2027-01-02T09:12:00.000Z',
    });
  });

  test('only the merged track remains on the server and on both phones', async () => {
    const { first, second, huntId } = await trimAfterResume();
    const { userId } = first.account;

    expect([
      listUserFiles(server, userId),
      await first.adapters.fileStore.listFileNames(getMediaDirectory(userId)),
      await second.adapters.fileStore.listFileNames(getMediaDirectory(userId)),
    ]).toEqual(Array(3).fill([getHunt(first, huntId).trackKey]));
  });

  test('a hunt that is still resumed keeps its new part through a kill', async () => {
    const { first, second, huntId } = await createOfflinePhones();
    await resumeAndWalk60M(first, huntId);
    advanceClocks([second], 2 * MS_PER_MINUTE);
    await trimHunt(second, huntId);
    await reconnectInOrder(second, first);

    const restartedPhone = await restartPhone(first);
    await restartedPhone.account.recordingService.endHunt();
    await syncPhones(restartedPhone, second);

    expect(getHunt(second, huntId).distanceM).toBeCloseTo(90, -1);
  });
});

test('applies the trims of both phones', async () => {
  const { first, second, huntId } = await createOfflinePhones();
  await trimHunt(first, huntId, 10, 60);
  await trimHunt(second, huntId, 0, 40);

  await reconnectPhones(first, second);

  expect(getHunt(first, huntId)).toMatchObject({
    startedAt: '2027-01-02T09:00:10.000Z',
    endedAt: '2027-01-02T09:00:40.000Z',
  });
});

test('keeps the parts that both phones resumed', async () => {
  const { first, second, huntId } = await createOfflinePhones();
  await resumeAndWalk60M(first, huntId);
  await first.account.recordingService.endHunt();
  advanceClocks([second], 5 * MS_PER_MINUTE);
  await resumeAndWalk60M(second, huntId);
  await second.account.recordingService.endHunt();

  await reconnectPhones(first, second);

  expect(getHunt(first, huntId).distanceM).toBeCloseTo(180, -1);
});

test('keeps a resumed part that lies in a pause which the other phone trimmed', async () => {
  const { first, second, huntId } = await createOfflinePhones();
  await resumeAndWalk60M(first, huntId);
  await first.account.recordingService.endHunt();
  advanceClocks([second], 5 * MS_PER_MINUTE);
  await resumeAndWalk60M(second, huntId);
  await second.account.recordingService.endHunt();
  await trimHunt(second, huntId);

  await reconnectPhones(second, first);

  expect(getHunt(second, huntId).distanceM).toBeCloseTo(90, -1);
});

test("applies a lost phone's trim to the track of a restored server", async () => {
  const { first: lostPhone, second, huntId } = await createOfflinePhones();
  const restoreBackup = await backUpUser(server, second.account.userId);
  await trimHunt(lostPhone, huntId);
  lostPhone.adapters.apiClient.beforeRequest = dropConnections('/media');
  await reconnectPhone(lostPhone);
  const third = await signInPhone(second.email);
  await restoreBackup();
  await addWatchFixes(second, huntId, [15, 45]);

  await reconnectPhone(second);
  await syncPhones(third, second);

  expect(await readFixSeconds(second, huntId, 'watchFix')).toEqual([15]);
});

test('says that a trim waits for the hunt that is open on another phone', async () => {
  const { first, second, huntId } = await createOfflinePhones();
  await resumeAndWalk60M(first, huntId);
  await trimHunt(second, huntId);

  await reconnectPhones(first, second);

  expect(second.account.syncService.listPendingRecords().map(describePendingRecord)).toEqual([
    'Also changed on another phone. The trails are combined once the hunt has ended and both phones have synced.',
  ]);
});

test("merges by itself once the other phone's track is uploaded", async () => {
  const { first, second, huntId } = await createOfflinePhones();
  await addWatchFixes(first, huntId, [15]);
  await trimHunt(second, huntId);
  first.adapters.apiClient.beforeRequest = dropConnections('/media');
  await reconnectPhones(first, second);
  await restartPhone(first);

  advanceClocks([second], 10 * MS_PER_MINUTE);
  await waitUntilIdle(second);

  expect(await readFixSeconds(second, huntId, 'watchFix')).toEqual([15]);
  expect(getStatus(second)).toBe('synced');
});

describe('a hunt that is trimmed and then resumed', () => {
  test('takes no late watch fix from the trimmed time', async () => {
    const { first, huntId } = await createOfflinePhones();
    await trimHunt(first, huntId);
    await resumeAndWalk60M(first, huntId);

    await addWatchFixes(first, huntId, [15, 45]);

    expect(await readFixSeconds(first, huntId, 'watchFix')).toEqual([15]);
  });

  test('keeps its new part when the clock was set back', async () => {
    const { first, huntId } = await createOfflinePhones();
    await trimHunt(first, huntId);
    first.adapters.clock.advanceBy(-60 * MS_PER_MINUTE);
    await resumeAndWalk60M(first, huntId);

    const { distanceM } = await first.account.recordingService.endHunt();

    expect(distanceM).toBeCloseTo(90, -1);
  });
});
