import { MS_PER_MINUTE } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { TEST_START_MS } from '../../../../test-utils/createTestApp';
import {
  disconnectPhone,
  reconnectPhone,
  setUpTimedSyncServer,
  syncPhones,
} from '../../../../test-utils/syncedApps';
import { buildFix, walkNorth } from '../../../../test-utils/walking';

const { advanceClocks, signInPhone } = await setUpTimedSyncServer();
const TRIM_RANGE = { startMs: TEST_START_MS, endMs: TEST_START_MS + 30_000 };

/** Takes one minute on every clock. */
async function walk60M(walker, otherPhone) {
  await walkNorth(walker, { distanceM: 60 });
  advanceClocks([otherPhone], MS_PER_MINUTE);
}

async function recordOnTwoPhones() {
  const first = await signInPhone();
  const second = await signInPhone(first.email);
  const { recordingService } = first.account;
  const { id: huntId, trackKey } = await recordingService.startHunt();
  await syncPhones(first);
  await walk60M(first, second);
  await recordingService.endHunt();
  await syncPhones(first, second);
  await second.account.syncService.fetchMedia(trackKey);
  return { first, second, huntId };
}

/** `first` resumes a hunt of 60 m offline and walks on. `second` then trims it. */
async function trimDuringResume() {
  const { first, second, huntId } = await recordOnTwoPhones();
  const { findService, recordingService } = first.account;
  await disconnectPhone(first);
  advanceClocks([first, second], 10 * MS_PER_MINUTE);
  await recordingService.reopenHunt(huntId);
  await walk60M(first, second);
  await findService.logTrash({ huntId });
  await second.account.huntCorrectionService.trimHunt(huntId, TRIM_RANGE);
  await syncPhones(second);
  await reconnectPhone(first);
  await syncPhones(first);
  return { account: first.account, huntId, laterHunt: await recordingService.endHunt() };
}

describe('a trim on another phone during a resume', () => {
  test('holds', async () => {
    const { account, huntId } = await trimDuringResume();

    expect(account.repository.getRecord('hunt', huntId).endedAt).toBe('2027-01-02T09:00:30.000Z');
  });

  test('leaves the resumed part and its items as a hunt of their own', async () => {
    const { account, laterHunt } = await trimDuringResume();

    expect(laterHunt).toMatchObject({
      startedAt: '2027-01-02T09:11:00.000Z',
      distanceM: expect.closeTo(60, -1),
    });
    expect(account.stores.find.getState().getByHuntId(laterHunt.id)).toHaveLength(1);
  });
});

describe('late fixes from the watch', () => {
  async function addLateFix(phone, huntId) {
    const fix = buildFix(phone, { northM: 45, recordedAtMs: TEST_START_MS + 45_000 });
    await phone.account.recordingService.addWatchEntries(huntId, [{ ...fix, type: 'watchFix' }]);
    return phone.account.repository.getRecord('hunt', huntId);
  }

  test('reach the other phone', async () => {
    const { first, second, huntId } = await recordOnTwoPhones();

    const { trackKey } = await addLateFix(first, huntId);
    await syncPhones(first, second);

    expect(second.account.repository.getRecord('hunt', huntId).trackKey).toBe(trackKey);
  });

  test('do not undo a trim that their phone has yet to pull', async () => {
    const { first, second, huntId } = await recordOnTwoPhones();
    await disconnectPhone(first);
    advanceClocks([first, second]);
    const { trackKey } = await second.account.huntCorrectionService.trimHunt(huntId, TRIM_RANGE);
    await syncPhones(second);
    advanceClocks([first, second]);

    await addLateFix(first, huntId);
    await reconnectPhone(first);
    await syncPhones(first, second);

    expect(first.account.repository.getRecord('hunt', huntId).trackKey).toBe(trackKey);
  });
});
