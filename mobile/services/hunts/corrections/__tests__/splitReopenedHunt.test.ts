import { MS_PER_MINUTE } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { TEST_START_MS } from '../../../../test-utils/createTestApp';
import {
  disconnectPhone,
  reconnectPhone,
  setUpTimedSyncServer,
  syncPhones,
} from '../../../../test-utils/syncedApps';
import { walkNorth } from '../../../../test-utils/walking';

const { advanceClocks, signInPhone } = await setUpTimedSyncServer();

/** Takes one minute on every clock. */
async function walk60M(walker, otherPhone) {
  await walkNorth(walker, { distanceM: 60 });
  advanceClocks([otherPhone], MS_PER_MINUTE);
}

/** `first` resumes a hunt of 60 m offline and walks on. `second` then trims it to 30 s. */
async function trimDuringResume() {
  const first = await signInPhone();
  const second = await signInPhone(first.email);
  const { findService, recordingService } = first.account;
  const { id: huntId, trackKey } = await recordingService.startHunt();
  await syncPhones(first);
  await walk60M(first, second);
  await recordingService.endHunt();
  await syncPhones(first, second);
  await second.account.syncService.fetchMedia(trackKey);

  await disconnectPhone(first);
  advanceClocks([first, second], 10 * MS_PER_MINUTE);
  await recordingService.reopenHunt(huntId);
  await walk60M(first, second);
  await findService.logTrash({ huntId });
  const range = { startMs: TEST_START_MS, endMs: TEST_START_MS + 30_000 };
  await second.account.huntCorrectionService.trimHunt(huntId, range);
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
